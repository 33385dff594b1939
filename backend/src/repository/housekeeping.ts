import { sql } from 'kysely';
import type { Db } from '../database/tables';

export async function ping(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
}

export async function deleteExpiredRows(db: Db, now: number): Promise<void> {
  for (const table of ['sign_in_codes', 'passkey_challenges', 'desk_presence'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db.deleteFrom('rate_limits').where('expire', '<=', now).execute();
}
