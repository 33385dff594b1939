import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { Header, Pack, ReadEntry } from 'tar';
import { StartupError, type Settings } from '../config/settings';
import { SQLITE_FILE } from '../database/connection';
import { PHOTO_FOLDER } from '../gateways/photoFiles';
import { ARCHIVE_FORMAT, MANIFEST_FILE, requireSqlite } from './archive';

/** Resolves once the archive has taken the bytes, so only one file is in memory at a time. */
async function addFile(archive: Pack, path: string, bytes: Buffer): Promise<void> {
  const entry = new ReadEntry(new Header({ path, size: bytes.length, type: 'File', mode: 0o600, mtime: new Date() }));
  archive.add(entry);
  await entry.end(bytes).promise();
}

async function readPhoto(dataDir: string, id: string): Promise<{ path: string; bytes: Buffer }[] | undefined> {
  const paths = [`${id}.jpg`, `${id}.thumb.jpg`].map((name) => `${PHOTO_FOLDER}/${name}`);
  try {
    return await Promise.all(paths.map(async (path) => ({ path, bytes: await readFile(join(dataDir, path)) })));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
}

/** Returns how many photos went in, and how many that a report still shows have no file. */
async function fill(archive: Pack, dataDir: string, staging: string): Promise<{ photos: number; missing: number }> {
  const live = new Sqlite(join(dataDir, SQLITE_FILE), { fileMustExist: true });
  let copy: Sqlite.Database | undefined;
  const tally = { photos: 0, missing: 0 };
  try {
    const manifest = { format: ARCHIVE_FORMAT, createdAt: new Date().toISOString() };
    // One read transaction: the copy is of a single instant, and the server goes on writing.
    live.prepare('vacuum into ?').run(join(staging, SQLITE_FILE));
    copy = new Sqlite(join(staging, SQLITE_FILE));
    await addFile(archive, MANIFEST_FILE, Buffer.from(JSON.stringify(manifest)));
    const isAttached = live.prepare('select 1 from photos where id = ? and "reportId" is not null');
    for (const id of copy.prepare<[], string>('select id from photos').pluck().all()) {
      const files = await readPhoto(dataDir, id);
      for (const { path, bytes } of files ?? []) await addFile(archive, path, bytes);
      if (files) tally.photos += 1;
      else if (isAttached.get(id)) tally.missing += 1;
      // Deleted since the copy was made, or still being uploaded.
      else copy.prepare('delete from photos where id = ?').run(id);
    }
  } finally {
    live.close();
    copy?.close();
  }
  archive.end(SQLITE_FILE);
  return tally;
}

/** Safe while the server runs. `file` appears only once it is whole. Returns a line for the operator. */
export async function backup(settings: Settings, file: string): Promise<string> {
  requireSqlite(settings, 'pg_dump');
  const dataDir = settings.DATA_DIR;
  if (!existsSync(join(dataDir, SQLITE_FILE))) throw new StartupError(`DATA_DIR (${dataDir}) holds no database.`);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose a new name.`);

  let staging: string | undefined;
  try {
    staging = await mkdtemp(`${file}.partial-`);
    const partial = join(staging, 'archive');
    // Photos do not shrink. The gzip is for its checksum.
    const archive = new Pack({ cwd: staging, portable: true, strict: true, gzip: { level: 1 } });
    const [{ photos, missing }] = await Promise.all([
      fill(archive, dataDir, staging),
      pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true })),
    ]);
    await rename(partial, file);
    const warning = missing > 0 ? ` ${missing} more had no file in DATA_DIR.` : '';
    return `Saved the database and ${photos} photos to ${file}.${warning}`;
  } catch (error) {
    throw new StartupError(`No backup was made: ${(error as Error).message}.`);
  } finally {
    if (staging) await rm(staging, { recursive: true, force: true });
  }
}
