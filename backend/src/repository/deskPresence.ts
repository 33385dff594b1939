import type { Role } from '@campus/domain/rules/access';
import type { Db, Tables } from '../database/tables';

export async function savePresence(db: Db, presence: Tables['desk_presence']): Promise<void> {
  await db
    .insertInto('desk_presence')
    .values(presence)
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'sessionId', 'consoleId']).doUpdateSet({ expiresAt: presence.expiresAt }),
    )
    .execute();
}

/** Reads each role as it is now, so a demotion empties the desk at once. */
export async function rolesPresent(db: Db, orgId: string, now: number): Promise<Role[]> {
  const rows = await db
    .selectFrom('desk_presence')
    .innerJoin('sessions', 'sessions.id', 'desk_presence.sessionId')
    .innerJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'sessions.userId').onRef('memberships.orgId', '=', 'desk_presence.orgId'),
    )
    .select('role')
    .where('desk_presence.orgId', '=', orgId)
    .where('desk_presence.expiresAt', '>', now)
    .execute();
  return rows.map(({ role }) => role);
}
