import { goOnUnsaved } from './failures';
import type { KeyValueStore } from './types';

type Migration = (store: KeyValueStore) => Promise<void>;

const FORMAT_KEY = 'format';

/** Entry 0 turns format 1 into format 2, and so on. Each must be safe to run twice. Caches are never migrated. */
const MIGRATIONS: readonly Migration[] = [];

export const DEVICE_FORMAT = MIGRATIONS.length + 1;

export async function upgradeStorage(store: KeyValueStore, migrations = MIGRATIONS): Promise<void> {
  const newest = migrations.length + 1;
  const stored = await store.get(FORMAT_KEY);
  if (stored === null) return store.set(FORMAT_KEY, String(newest)).catch(goOnUnsaved);

  let format = Number(stored);
  if (format > newest)
    throw new Error('The data on this device comes from a newer version. Update the app to open it.');
  for (const migrate of migrations.slice(format - 1)) {
    await migrate(store);
    await store.set(FORMAT_KEY, String(++format));
  }
}
