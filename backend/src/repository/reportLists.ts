import type { Destination, Side } from '@campus/domain/rules/access';
import { OPEN_STATUSES } from '@campus/domain/rules/status';
import type { Page } from '@campus/domain/schemas/common';
import type { UrgentReport } from '@campus/domain/schemas/news';
import { sql } from 'kysely';
import type { Db, ReportRow, StoredStatus } from '../database/tables';
import { contains, fetchPage, NUMBER_THEN_ID, seek, type Order, type PageRequest } from './paging';
import { unreadReportIds } from './reportNews';

export interface ReportSelection {
  orgId: string;
  desks: readonly Destination[];
  statuses: readonly StoredStatus[];
  categoryId: string | undefined;
  /** Only those that are unread for this person. */
  unreadFor: { userId: string; side: Side } | undefined;
  /** Each word must be in the report's own text, or in the name of its category. */
  words: { word: string; categoryIds: string[] }[];
}

const NEWEST_FIRST: Order = { by: ['reports.createdAt', 'reports.id'], cursor: NUMBER_THEN_ID, descending: true };
const QUEUE: Order = { by: ['reports.queueRank', 'reports.id'], cursor: NUMBER_THEN_ID };

/** Unread reports are found by id alone. With `orgId` too, SQLite would read the organization's whole index. */
function reportsIn(db: Db, orgId: string, unreadFor?: ReportSelection['unreadFor']) {
  const reports = db.selectFrom('reports');
  return unreadFor
    ? reports.where('id', 'in', unreadReportIds(db, orgId, unreadFor.userId, unreadFor.side))
    : reports.where('orgId', '=', orgId);
}

function matching(db: Db, { orgId, categoryId, unreadFor, words }: ReportSelection) {
  let query = reportsIn(db, orgId, unreadFor);
  if (categoryId) query = query.where('categoryId', '=', categoryId);
  for (const { word, categoryIds } of words) {
    query = query.where((row) =>
      row.or([...categoryIds.map((id) => row('categoryId', '=', id)), contains('search', word)]),
    );
  }
  return query;
}

export function pageOwnReports(
  db: Db,
  reporterId: string,
  selection: ReportSelection,
  page: PageRequest,
): Promise<Page<{ id: string }>> {
  const query = matching(db, selection)
    .select(['id', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .where('status', 'in', selection.statuses)
    .where('destination', 'in', selection.desks);
  return fetchPage(query, NEWEST_FIRST, page);
}

/** Each desk and status is one ordered run of the index, so a page reads only the head of each run. */
export function pageQueue(db: Db, selection: ReportSelection, page: PageRequest): Promise<Page<{ id: string }>> {
  const heads = selection.desks.flatMap((desk) =>
    selection.statuses.map((status) => {
      const run = matching(db, selection)
        .select(['id', 'queueRank'])
        .where('destination', '=', desk)
        .where('status', '=', status);
      return sql`select * from ${seek(run, QUEUE, page)} as head`;
    }),
  );
  const merged = sql<{ id: string; queueRank: number }>`(${sql.join(heads, sql` union all `)})`.as('reports');
  return fetchPage(db.selectFrom(merged).selectAll(), QUEUE, { limit: page.limit });
}

type WaitingReport = Omit<UrgentReport, 'createdAt' | 'mine'> & Pick<ReportRow, 'createdAt' | 'reporterId'>;

/** Oldest first. */
export function waitingUrgentReports(
  db: Db,
  orgId: string,
  desks: readonly Destination[],
  limit: number,
): Promise<WaitingReport[]> {
  return db
    .selectFrom('reports')
    .innerJoin('categories', 'categories.id', 'reports.categoryId')
    .select(['reports.id as reportId', 'reports.orgId', 'name as categoryName', 'text', 'address', 'createdAt'])
    .select('reporterId')
    .where('reports.orgId', '=', orgId)
    .where('destination', 'in', desks)
    .where('status', '=', 'submitted')
    .where('queueRank', '<', 0)
    .orderBy('queueRank')
    .limit(limit)
    .execute();
}

export async function tallyReports(
  db: Db,
  orgId: string,
  userId: string,
  desks: readonly Destination[],
): Promise<{ mineOpen: number; waiting: number; unread: number }> {
  const all = reportsIn(db, orgId);
  const count = async (query: typeof all): Promise<number> =>
    (await query.select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
  const mineOpen = await count(all.where('reporterId', '=', userId).where('status', 'in', OPEN_STATUSES));
  if (desks.length === 0) return { mineOpen, waiting: 0, unread: 0 };
  const unread = reportsIn(db, orgId, { userId, side: 'desk' });
  return {
    mineOpen,
    waiting: await count(all.where('destination', 'in', desks).where('status', '=', 'submitted')),
    unread: await count(unread.where('destination', 'in', desks).where('status', '!=', 'submitted')),
  };
}
