import { Migrator, sql, type Migration } from 'kysely';
import { StartupError } from '../config/settings';
import { initial } from './migrations/001-initial';
import { readMarks } from './migrations/002-read-marks';
import { replyMail } from './migrations/003-reply-mail';
import { urgency } from './migrations/004-urgency';
import type { Db } from './tables';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, typeof initial> = {
  '001-initial': initial,
  '002-read-marks': readMarks,
  '003-reply-mail': replyMail,
  '004-urgency': urgency,
};

/** After a failure, close the database: that rolls back. */
export async function migrate(db: Db, postgres: boolean): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, step] of Object.entries(MIGRATIONS))
    migrations[name] = { up: (handle: Db) => step(handle, postgres) };

  const provider = { getMigrations: () => Promise.resolve(migrations) };

  // Kysely gives migrations a transaction on PostgreSQL only. SQLite's one connection has no other user yet.
  if (!postgres) await sql`begin`.execute(db);
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) {
    if (!/previously executed migration .* is missing/.test(error.message)) throw error;
    throw new StartupError('The database was written by a newer version of campus-safety. Upgrade to open it.');
  }
  if (!postgres) await sql`commit`.execute(db);
}
