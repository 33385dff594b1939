import { SECOND } from '@campus/domain/rules/time';
import { after as afterWait } from '@/utils/after';
import type { Unsubscribe } from '@/utils/signal';
import { NotSaved, StoreUnavailable } from './failures';
import { createTurns } from './turns';
import type { Disk } from './types';
import { noteUnsaved } from './unsaved';

export const STORE_RETRY_MS = 5 * SECOND;

interface Options {
  /**
   * When a key that cannot be read, and that memory does not know, reads as missing. Otherwise the read rejects.
   * `ifLikely`: the store never opened, or its last list of keys lacked this one.
   */
  assumeMissing: 'never' | 'ifLikely' | 'always';
  after?: (ms: number, run: () => void) => Unsubscribe;
}

export interface StoreWithMemory<Value> extends Required<Disk<Value>> {
  /** Drops all that memory holds, written or not. */
  forget: () => void;
}

/**
 * A store that goes on from memory while its disk fails, and catches up when the disk is back.
 * The disk is asked first, since other tabs write to it too. A write that it refuses rejects with `NotSaved`.
 */
export function withMemory<Value>(
  disk: Disk<Value>,
  { assumeMissing, after = afterWait }: Options,
): StoreWithMemory<Value> {
  /** The disk as it was last seen. */
  const seen = new Map<string, Value | null>();
  let listed: readonly string[] | undefined;
  /** Changes that the disk has refused. Null is a removal. */
  const waiting = new Map<string, Value | null>();
  /** Keys that were taken for missing unread. What the disk turns out to have under them is never overwritten. */
  const assumed = new Set<string>();
  const inTurn = createTurns();
  let retryPlanned = false;

  const wasOnDisk = (key: string): boolean => (seen.has(key) ? seen.get(key) !== null : Boolean(listed?.includes(key)));

  function mayAssumeMissing(key: string, error: unknown): boolean {
    if (assumeMissing !== 'ifLikely') return assumeMissing === 'always';
    return error instanceof StoreUnavailable || listed?.includes(key) === false;
  }

  function planRetry(): void {
    if (retryPlanned) return;
    retryPlanned = true;
    after(STORE_RETRY_MS, () => {
      retryPlanned = false;
      for (const key of waiting.keys()) inTurn(key, () => save(key)).catch(() => undefined);
    });
  }

  async function save(key: string): Promise<void> {
    const value = waiting.get(key);
    if (value === undefined) return;
    try {
      if (assumed.has(key) && (await disk.get(key)) !== null) throw new Error('The disk holds what was never read.');
      await (value === null ? disk.remove(key) : disk.set(key, value));
    } catch (error) {
      if (!waiting.has(key)) return;
      noteUnsaved(key, value === null ? undefined : wasOnDisk(key) ? 'outdated' : 'missing');
      planRetry();
      if (value !== null || wasOnDisk(key)) throw new NotSaved(error);
      return;
    }
    seen.set(key, value);
    assumed.delete(key);
    waiting.delete(key);
    noteUnsaved(key, undefined);
  }

  const write = (key: string, value: Value | null): Promise<void> =>
    inTurn(key, () => {
      waiting.set(key, value);
      return save(key);
    });

  async function read(key: string): Promise<Value | null> {
    if (waiting.has(key)) return waiting.get(key) ?? null;
    try {
      seen.set(key, await disk.get(key));
      assumed.delete(key);
    } catch (error) {
      if (!seen.has(key)) {
        if (!mayAssumeMissing(key, error)) throw error;
        assumed.add(key);
      }
    }
    return seen.get(key) ?? null;
  }

  async function keysOnDisk(): Promise<readonly string[]> {
    try {
      return (listed = (await disk.keys?.()) ?? []);
    } catch (error) {
      if (!listed && !(error instanceof StoreUnavailable)) throw error;
      return [...(listed ?? []), ...seen.keys()].filter(wasOnDisk);
    }
  }

  return {
    get: (key) => inTurn(key, () => read(key)),
    set: write,
    remove: (key) => write(key, null),
    keys: async () =>
      [...new Set([...(await keysOnDisk()), ...waiting.keys()])].filter((key) => waiting.get(key) !== null),
    forget: () => {
      for (const key of waiting.keys()) noteUnsaved(key, undefined);
      for (const memory of [seen, waiting, assumed]) memory.clear();
      listed = undefined;
    },
  };
}
