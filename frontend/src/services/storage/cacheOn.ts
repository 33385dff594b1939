import { goOnUnsaved } from './failures';
import type { CacheStore, Disk } from './types';
import { withMemory } from './withMemory';

/** A cache that never fails a read or a write: all that it holds can be fetched again. */
export function cacheOn(disk: Disk<string> & Pick<CacheStore, 'clear'>): CacheStore {
  const store = withMemory(disk, { assumeMissing: 'always' });
  /** Writes under way. A slow read that one overtakes would otherwise put back what it replaced. */
  const writing = new Map<string, string>();
  return {
    get: (key) => store.get(key).then((stored) => writing.get(key) ?? stored),
    set: async (key, value) => {
      writing.set(key, value);
      await store.set(key, value).catch(goOnUnsaved);
      if (writing.get(key) === value) writing.delete(key);
    },
    clear: () => {
      store.forget();
      return disk.clear().finally(store.forget);
    },
  };
}
