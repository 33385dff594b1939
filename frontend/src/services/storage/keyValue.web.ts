import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './types';

// Not localStorage, which browsers write to disk seconds later: a killed browser would lose a report.
const store = createStore('campus-safety-records', 'records');

export const keyValue: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
  keys: () => keys<string>(store),
};
