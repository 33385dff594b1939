import * as z from 'zod';
import { StartupError, type Settings } from '../config/settings';

/** A backup is a gzipped tar of this file, the photo folder and the SQLite file, laid out as in `DATA_DIR`. */
export const MANIFEST_FILE = 'backup.json';
export const ARCHIVE_FORMAT = 1;

export const manifestSchema = z.object({ format: z.number(), createdAt: z.string() });

export function requireSqlite({ DATABASE_URL }: Settings, tool: 'pg_dump' | 'pg_restore'): void {
  if (DATABASE_URL) throw new StartupError(`DATABASE_URL is set: use ${tool}, and copy the photos in DATA_DIR.`);
}
