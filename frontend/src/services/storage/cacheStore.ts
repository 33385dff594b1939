import { Directory, File, Paths } from 'expo-file-system';
import type { CacheStore } from './types';

// Files, because AsyncStorage is small on Android and belongs to unsent reports.
// In documents, because the report form needs its categories after the system purges caches.
const folder = (): Directory => new Directory(Paths.document, 'server-cache');
const fileOf = (key: string): File => new File(folder(), key.replace(/[^\w-]/g, '.'));

export const cacheStore: CacheStore = {
  get: async (key) => (fileOf(key).exists ? await fileOf(key).text() : null),
  set: async (key, value) => {
    folder().create({ idempotent: true });
    const partial = fileOf(`${key}/partial`);
    partial.write(value);
    await partial.move(fileOf(key), { overwrite: true });
  },
  clear: () => Promise.resolve().then(() => (folder().exists ? folder().delete() : undefined)),
};
