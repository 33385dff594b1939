import { clear, createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import { StoreUnavailable } from './failures';
import type { Disk } from './types';

const isFull = (error: unknown): boolean => error instanceof DOMException && error.name === 'QuotaExceededError';

/** One IndexedDB store. Safari closes connections without the event that idb-keyval waits for, so a failure reopens it. */
export function browserDatabase<Value>(
  database: string,
  name: string,
): Required<Disk<Value>> & { clear: () => Promise<void> } {
  let connection = createStore(database, name);
  let everOpened = false;

  const store: UseStore = async (mode, work) => {
    const attempt = async (): Promise<Awaited<ReturnType<typeof work>>> =>
      await connection(mode, (opened) => {
        everOpened = true;
        return work(opened);
      });
    const tried = connection;
    try {
      return await attempt();
    } catch (error) {
      if (isFull(error)) throw error;
      if (connection === tried) connection = createStore(database, name);
      return attempt().catch((again: unknown) => {
        throw everOpened ? again : new StoreUnavailable(again);
      });
    }
  };

  return {
    get: async (key) => (await get<Value>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
    clear: () => clear(store),
  };
}
