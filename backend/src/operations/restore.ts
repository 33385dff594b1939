import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar';
import { StartupError, type Settings } from '../config/settings';
import { openStore, SQLITE_FILE } from '../database/connection';
import { PHOTO_FOLDER } from '../gateways/photoFiles';
import { ARCHIVE_FORMAT, MANIFEST_FILE, manifestSchema, requireSqlite } from './archive';

const PHOTO_PATH = new RegExp(`^${PHOTO_FOLDER}/[\\w.-]+\\.jpg$`);

async function holdsData(dataDir: string): Promise<boolean> {
  const names = await readdir(dataDir);
  if (names.some((name) => name.startsWith(SQLITE_FILE))) return true;
  return names.includes(PHOTO_FOLDER) && (await readdir(join(dataDir, PHOTO_FOLDER))).length > 0;
}

/** Returns when the backup was made. */
async function unpack(file: string, folder: string): Promise<string> {
  await mkdir(join(folder, PHOTO_FOLDER), { mode: 0o700 });
  const files = extract({
    cwd: folder,
    sync: true,
    strict: true,
    preserveOwner: false,
    filter: (path, entry) =>
      'type' in entry &&
      entry.type === 'File' &&
      ([MANIFEST_FILE, SQLITE_FILE].includes(path) || PHOTO_PATH.test(path)),
  });
  await pipeline(createReadStream(file), createGunzip(), files);
  if (![MANIFEST_FILE, SQLITE_FILE].every((name) => existsSync(join(folder, name))))
    throw new Error('it is not a campus-safety backup');
  const { format, createdAt } = manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8')));
  if (format > ARCHIVE_FORMAT) throw new Error('it was made by a newer version of campus-safety');
  return createdAt;
}

/** Fills a `DATA_DIR` that holds no data, wholly or not at all. Returns a line for the operator. */
export async function restore(settings: Settings, file: string): Promise<string> {
  requireSqlite(settings, 'pg_restore');
  const dataDir = settings.DATA_DIR;
  let staging: string | undefined;
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    if (await holdsData(dataDir))
      throw new StartupError(`DATA_DIR (${dataDir}) already holds data. Restore into an empty folder.`);
    staging = await mkdtemp(join(dataDir, 'restore-'));
    const createdAt = await unpack(file, staging);
    // Opening it refuses a database that this version could not serve.
    await (await openStore({ ...settings, DATA_DIR: staging })).db.destroy();
    if (existsSync(join(dataDir, PHOTO_FOLDER))) await rmdir(join(dataDir, PHOTO_FOLDER));
    for (const name of [PHOTO_FOLDER, SQLITE_FILE]) await rename(join(staging, name), join(dataDir, name));
    return `Restored the backup of ${createdAt} into ${dataDir}.`;
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${file} was not restored: ${(error as Error).message}.`);
  } finally {
    if (staging) await rm(staging, { recursive: true, force: true });
  }
}
