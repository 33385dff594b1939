import type { Page } from '@campus/domain/schemas/common';
import type { Db, EscortRow, PointRow } from '../database/tables';
import { fetchPage, NUMBER_THEN_ID, TWO_NUMBERS, type Order, type PageRequest } from './paging';

export type NamedEscort = EscortRow & {
  userName: string | null;
  acknowledgedBy: string | null;
  walkerPhone?: string | null;
  responderNote?: string | null;
};

const CONSOLE: Order = { by: ['escorts.watchRank', 'escorts.id'], cursor: NUMBER_THEN_ID };
const NEWEST_FIRST: Order = { by: ['escorts.startedAt', 'escorts.id'], cursor: NUMBER_THEN_ID, descending: true };
const TRAIL: Order = { by: ['escort_points.at', 'escort_points.phoneAt'], cursor: TWO_NUMBERS, descending: true };

function escorts(db: Db) {
  return db
    .selectFrom('escorts')
    .leftJoin('users as walker', 'walker.id', 'escorts.userId')
    .leftJoin('users as officer', 'officer.id', 'escorts.acknowledgedById')
    .selectAll('escorts')
    .select(['walker.displayName as userName', 'officer.displayName as acknowledgedBy'])
    .select(['walker.phone as walkerPhone', 'walker.responderNote']);
}

const watched = (db: Db, orgIds: string[]) =>
  escorts(db).where('orgId', 'in', orgIds).where('watchRank', 'is not', null);

export function findEscort(db: Db, id: string): Promise<NamedEscort | undefined> {
  return escorts(db).where('escorts.id', '=', id).executeTakeFirst();
}

export function findStartedEscort(db: Db, userId: string, clientId: string): Promise<NamedEscort | undefined> {
  return escorts(db).where('userId', '=', userId).where('clientId', '=', clientId).executeTakeFirst();
}

export function runningEscortsOf(db: Db, userId: string): Promise<NamedEscort[]> {
  return escorts(db).where('userId', '=', userId).where('endedAt', 'is', null).execute();
}

export function pageOwnEscorts(db: Db, orgId: string, userId: string, page: PageRequest): Promise<Page<NamedEscort>> {
  return fetchPage(escorts(db).where('userId', '=', userId).where('orgId', '=', orgId), NEWEST_FIRST, page);
}

export function pageWatched(db: Db, orgId: string, page: PageRequest): Promise<Page<NamedEscort>> {
  return fetchPage(watched(db, [orgId]), CONSOLE, page);
}

export function pageAlarms(db: Db, orgIds: string[], page: PageRequest): Promise<Page<NamedEscort>> {
  return fetchPage(
    watched(db, orgIds).where('status', '=', 'alarm').where('acknowledgedAt', 'is', null),
    CONSOLE,
    page,
  );
}

export function dueEscorts(db: Db, now: number): Promise<{ id: string }[]> {
  return db.selectFrom('escorts').select('id').where('dueAt', '<=', now).orderBy('dueAt').limit(50).execute();
}

export async function insertEscort(db: Db, escort: EscortRow): Promise<void> {
  await db.insertInto('escorts').values(escort).execute();
}

export async function lockEscort(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('escorts')
    .set((row) => ({ heardAt: row.ref('heardAt') }))
    .where('id', '=', id)
    .execute();
}

export async function saveEscort(tx: Db, id: string, change: Partial<EscortRow>): Promise<void> {
  await tx.updateTable('escorts').set(change).where('id', '=', id).execute();
}

export async function insertPoints(db: Db, points: PointRow[]): Promise<void> {
  await db
    .insertInto('escort_points')
    .values(points)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function pagePoints(db: Db, escortId: string, page: PageRequest): Promise<Page<PointRow>> {
  return fetchPage(db.selectFrom('escort_points').selectAll().where('escortId', '=', escortId), TRAIL, page);
}

export async function eraseTrails(tx: Db, which: { userId: string } | { dueBy: number }): Promise<void> {
  const all = tx.selectFrom('escorts').select('id');
  const ids =
    'userId' in which ? all.where('userId', '=', which.userId) : all.where('trailDiscardAt', '<=', which.dueBy);
  await tx.deleteFrom('escort_points').where('escortId', 'in', ids).execute();
  await tx.updateTable('escorts').set({ lastPoint: null, trailDiscardAt: null }).where('id', 'in', ids).execute();
}
