import { goOnUnsaved } from './failures';
import type { CacheStore, Disk } from './types';
import { withMemory } from './withMemory';

/** A cache that never fails a read or a write: all that it holds can be fetched again. */
export function cacheOn(disk: Disk<string> & Pick<CacheStore, 'clear'>): CacheStore {
  const store = withMemory(disk, { assumeMissing: 'always' });
  return {
    get: store.get,
    set: (key, value) => store.set(key, value).catch(goOnUnsaved),
    clear: () => {
      store.forget();
      return disk.clear().finally(store.forget);
    },
  };
}
