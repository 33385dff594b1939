import { clear, createStore, get, set } from 'idb-keyval';
import type { CacheStore } from './types';

const store = createStore('campus-safety-cache', 'cache');

export const cacheStore: CacheStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  clear: () => clear(store),
};
