import { OPEN_STATUSES } from '@campus/domain/rules/status';
import { foldForSearch } from '@campus/domain/rules/text';
import type { Db, ReportChangeRow, ReportRow } from '../database/tables';

export type ReportFields = Omit<ReportRow, 'queueRank' | 'search'>;
export type NamedReport = ReportFields & {
  categoryName: string;
  reporterName: string | null;
  reporterPhone: string | null;
  responderNote: string | null;
};
export type NamedChange = ReportChangeRow & { byName: string | null };

/**
 * Four bands: urgent and waiting, urgent and open, waiting, the rest. The urgent ones are below zero.
 * Waiting reports rank by arrival, and the others by their latest change.
 */
function queueRankOf({ status, urgent, createdAt, updatedAt }: ReportFields): number {
  if (status === 'submitted') return urgent ? createdAt - Number.MAX_SAFE_INTEGER : createdAt;
  return urgent && OPEN_STATUSES.some((open) => open === status) ? -updatedAt : Number.MAX_SAFE_INTEGER - updatedAt;
}

function derived(report: ReportFields) {
  const { text, address, locationNote } = report;
  return {
    queueRank: queueRankOf(report),
    search: foldForSearch([text, address, locationNote].join('\n')),
  };
}

export function findReports(db: Db, ids: string[]): Promise<NamedReport[]> {
  return db
    .selectFrom('reports')
    .innerJoin('categories', 'categories.id', 'reports.categoryId')
    .leftJoin('users', 'users.id', 'reports.reporterId')
    .selectAll('reports')
    .select(['categories.name as categoryName', 'users.displayName as reporterName'])
    .select(['users.phone as reporterPhone', 'users.responderNote'])
    .where('reports.id', 'in', ids)
    .execute();
}

export function findSentReport(
  db: Db,
  reporterId: string,
  clientId: string,
): Promise<Pick<ReportRow, 'id' | 'status'> | undefined> {
  return db
    .selectFrom('reports')
    .select(['id', 'status'])
    .where('reporterId', '=', reporterId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function waitingReportsOf(db: Db, reporterId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('status', '=', 'submitted')
    .execute();
}

/** False if this reporter has already used the `clientId`. */
export async function insertReport(db: Db, report: ReportFields): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('reports')
    .values({ ...report, ...derived(report) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** The report must be locked. Returns it as changed. */
export async function saveReport(tx: Db, report: NamedReport, change: Partial<ReportFields>): Promise<NamedReport> {
  const changed = { ...report, ...change };
  await tx
    .updateTable('reports')
    .set({ ...change, ...derived(changed) })
    .where('id', '=', report.id)
    .execute();
  return changed;
}

export async function lockReport(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('reports')
    .set((row) => ({ updatedAt: row.ref('updatedAt') }))
    .where('id', '=', id)
    .execute();
}

export async function insertChange(db: Db, change: ReportChangeRow): Promise<void> {
  await db.insertInto('report_changes').values(change).execute();
}

export function changesOf(db: Db, reportId: string): Promise<NamedChange[]> {
  return db
    .selectFrom('report_changes')
    .leftJoin('users', 'users.id', 'report_changes.byId')
    .selectAll('report_changes')
    .select('users.displayName as byName')
    .where('reportId', '=', reportId)
    .orderBy('report_changes.createdAt')
    .execute();
}

export async function deleteThread(db: Db, reportId: string): Promise<void> {
  for (const table of ['messages', 'report_changes', 'report_news', 'read_marks'] as const)
    await db.deleteFrom(table).where('reportId', '=', reportId).execute();
}

/** The reporters in whose threads this user has written since that time. */
export function reportersAnsweredBy(
  db: Db,
  userId: string,
  since: number,
): Promise<{ reporterId: string | null; orgId: string }[]> {
  const written = db
    .selectFrom('messages')
    .select('reportId')
    .where('authorId', '=', userId)
    .where('createdAt', '>', since);
  const changed = db
    .selectFrom('report_changes')
    .select('reportId')
    .where('byId', '=', userId)
    .where('createdAt', '>', since);
  return db
    .selectFrom('reports')
    .select(['reporterId', 'orgId'])
    .distinct()
    .where('id', 'in', written.union(changed))
    .execute();
}
