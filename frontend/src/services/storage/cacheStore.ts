import { Directory, File, Paths } from 'expo-file-system';
import { cacheOn } from './cacheOn';
import type { CacheStore } from './types';

// Files, because AsyncStorage is small on Android and belongs to unsent reports.
// In documents, because the report form needs its categories after the system purges caches.
const folder = (): Directory => new Directory(Paths.document, 'server-cache');
const fileOf = (key: string): File => new File(folder(), key.replace(/[^\w-]/g, '.'));
const discard = (entry: () => File | Directory): Promise<void> =>
  Promise.resolve().then(() => (entry().exists ? entry().delete() : undefined));

export const cacheStore: CacheStore = cacheOn({
  get: async (key) => (fileOf(key).exists ? await fileOf(key).text() : null),
  set: async (key, value) => {
    folder().create({ idempotent: true });
    const partial = fileOf(`${key}/partial`);
    partial.write(value);
    await partial.move(fileOf(key), { overwrite: true });
  },
  remove: (key) => discard(() => fileOf(key)),
  clear: () => discard(folder),
});
