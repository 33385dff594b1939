import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { extract } from 'tar';
import type { Settings } from '../../src/config/settings';
import { restore } from '../../src/operations/restore';

const pathOf = (name: string) => fileURLToPath(new URL(`../released/${name}`, import.meta.url));

export const readReleased = (name: string) => JSON.parse(readFileSync(pathOf(name), 'utf8'));

/** Fills an empty store with what release 0.1.0 wrote, as an operator would. */
export async function loadReleasedStore(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL) return void (await restore(settings, pathOf('sqlite-backup.tar.gz')));
  const client = new pg.Client({ connectionString: settings.DATABASE_URL });
  await client.connect();
  await client.query(readFileSync(pathOf('postgres-dump.sql'), 'utf8')).finally(() => client.end());
  await extract({ file: pathOf('postgres-photos.tar.gz'), cwd: settings.DATA_DIR, preserveOwner: false });
}
