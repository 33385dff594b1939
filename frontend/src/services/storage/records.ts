import type * as z from 'zod';
import type { KeyValueStore } from './types';

/** One account's records of one kind, each under its own key. */
export interface Records<Value> {
  get: (id: string) => Promise<Value | null>;
  set: (id: string, value: Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
  all: () => Promise<Value[]>;
}

const accountPrefix = (userId: string): string => `account/${userId}/`;

async function keysUnder(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.keys()).filter((key) => key.startsWith(prefix));
}

/** A damaged record reads as missing and stays on disk, so that it blocks no other. */
export function parseRecord<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn('A stored record could not be read.', error);
    return null;
  }
}

export function accountRecords<Value>(
  store: KeyValueStore,
  userId: string,
  kind: string,
  schema: z.ZodType<Value>,
): Records<Value> {
  const prefix = `${accountPrefix(userId)}${kind}/`;
  const read = async (key: string): Promise<Value | null> => parseRecord(schema, await store.get(key));
  return {
    get: (id) => read(prefix + id),
    set: (id, value) => store.set(prefix + id, JSON.stringify(value)),
    remove: (id) => store.remove(prefix + id),
    all: async () => (await Promise.all((await keysUnder(store, prefix)).map(read))).filter((value) => value !== null),
  };
}

export async function everyAccountsRecords<Value>(
  store: KeyValueStore,
  kind: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const userIds = new Set((await keysUnder(store, 'account/')).flatMap((key) => key.split('/')[1] ?? []));
  return (await Promise.all([...userIds].map((userId) => accountRecords(store, userId, kind, schema).all()))).flat();
}

export async function eraseAccountRecords(store: KeyValueStore, userId: string): Promise<void> {
  await Promise.all((await keysUnder(store, accountPrefix(userId))).map(store.remove));
}
