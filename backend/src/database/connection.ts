import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { StartupError, type Settings } from '../config/settings';
import { migrate } from './migrate';
import type { Db } from './tables';

export interface Store {
  db: Db;
  /** Set on PostgreSQL. */
  pool?: pg.Pool;
}

export const SQLITE_FILE = 'campus-safety.sqlite';

function openSqlite(path: string): SqliteDatabase {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // What a user deletes must not linger in the file's free pages.
  file.pragma('secure_delete = ON');
  // Kysely prepares a statement anew for every query, which costs more than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // A deferred transaction fails at its first write if another process, such as a backup, wrote since its first read.
    memoMethod: (text) => file.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

export function openPool(connectionString: string, max: number): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, max, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its query, which reports it. Without these listeners it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function openStore({ DATABASE_URL, DATA_DIR }: Settings, inMemory = false): Promise<Store> {
  const pool = DATABASE_URL ? openPool(DATABASE_URL, 10) : undefined;
  const path = inMemory ? ':memory:' : join(DATA_DIR, SQLITE_FILE);
  const dialect = pool
    ? new PostgresDialect({ pool })
    : new SqliteDialect({ database: () => Promise.resolve(openSqlite(path)) });
  const db: Db = new Kysely({ dialect });
  try {
    await migrate(db, pool !== undefined);
  } catch (error) {
    await db.destroy();
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `The database in ${pool ? 'DATABASE_URL' : 'DATA_DIR'} cannot be opened: ${message || code}.`,
    );
  }
  return { db, pool };
}
