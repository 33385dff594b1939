import type { Page } from '@campus/domain/schemas/common';
import type { AlertRow, Db } from '../database/tables';
import { fetchPage, NUMBER_THEN_ID, type Order, type PageRequest } from './paging';

export type NamedAlert = AlertRow & { authorName: string | null };

const NEWEST_FIRST: Order = { by: ['alerts.createdAt', 'alerts.id'], cursor: NUMBER_THEN_ID, descending: true };

function alerts(db: Db) {
  return db
    .selectFrom('alerts')
    .leftJoin('users', 'users.id', 'alerts.authorId')
    .selectAll('alerts')
    .select('users.displayName as authorName');
}

export function findAlert(db: Db, id: string): Promise<NamedAlert | undefined> {
  return alerts(db).where('alerts.id', '=', id).executeTakeFirst();
}

export function findSentAlert(
  db: Db,
  orgId: string,
  authorId: string,
  clientId: string,
): Promise<NamedAlert | undefined> {
  return alerts(db)
    .where('orgId', '=', orgId)
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function pageAlerts(
  db: Db,
  orgIds: string[],
  { active, ...page }: PageRequest & { active?: boolean },
  now: number,
): Promise<Page<NamedAlert>> {
  const all = alerts(db).where('orgId', 'in', orgIds);
  return fetchPage(active === undefined ? all : all.where('expiresAt', active ? '>' : '<=', now), NEWEST_FIRST, page);
}

export async function insertAlert(db: Db, alert: AlertRow): Promise<void> {
  await db.insertInto('alerts').values(alert).execute();
}

/** False if it had already expired. */
export async function expireAlert(db: Db, id: string, now: number): Promise<boolean> {
  const result = await db
    .updateTable('alerts')
    .set({ expiresAt: now })
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}
