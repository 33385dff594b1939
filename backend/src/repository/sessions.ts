import type { Db, Tables, UserRow } from '../database/tables';

export async function insertSession(db: Db, session: Tables['sessions']): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function findSessionUser(db: Db, id: string): Promise<(UserRow & { expiresAt: number }) | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.expiresAt')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
}

export async function extendSession(db: Db, id: string, expiresAt: number): Promise<void> {
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function isWalking(db: Db, userId: string): Promise<boolean> {
  const running = db.selectFrom('escorts').select('id').where('userId', '=', userId).where('endedAt', 'is', null);
  return (await running.executeTakeFirst()) !== undefined;
}

/** Spares those of anyone on an escort. */
export function deleteExpiredSessions(db: Db, now: number): Promise<{ userId: string }[]> {
  const walkers = db
    .selectFrom('escorts')
    .select('userId')
    .where('endedAt', 'is', null)
    .where('userId', 'is not', null);
  return db
    .deleteFrom('sessions')
    .where('expiresAt', '<=', now)
    .where('userId', 'not in', walkers)
    .returning('userId')
    .execute();
}
