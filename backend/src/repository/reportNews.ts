import type { Destination, Side } from '@campus/domain/rules/access';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, NewsRow, ReadMarkRow, ReportRow, Tables } from '../database/tables';

export type NamedNews = Omit<NewsRow, 'mailAt'> &
  Pick<ReportRow, 'clientId' | 'destination' | 'status' | 'text'> & { categoryName: string; replyText: string | null };

/** The news that makes a report "Unread". A new report and a status have signs of their own. */
export const UNREAD_KINDS: readonly NewsRow['kind'][] = ['reply', 'handover'];

/** Later news of the same kind moves `at` alone, so that a run of replies is mailed once. */
export async function saveNews(tx: Db, news: NewsRow): Promise<void> {
  await tx
    .insertInto('report_news')
    .values(news)
    .onConflict((conflict) => conflict.columns(['reportId', 'side', 'kind']).doUpdateSet({ at: news.at }))
    .execute();
}

export async function deleteNews(
  tx: Db,
  { reportId, side, kind }: Pick<NewsRow, 'reportId' | 'side' | 'kind'>,
): Promise<void> {
  await tx
    .deleteFrom('report_news')
    .where('reportId', '=', reportId)
    .where('side', '=', side)
    .where('kind', '=', kind)
    .execute();
}

export async function saveMark(tx: Db, mark: ReadMarkRow): Promise<void> {
  await tx
    .insertInto('read_marks')
    .values(mark)
    .onConflict((conflict) => conflict.columns(['reportId', 'side', 'userId']).doUpdateSet({ upTo: mark.upTo }))
    .execute();
}

export function newsOfReports(db: Db, reportIds: string[]): Promise<NewsRow[]> {
  return db.selectFrom('report_news').selectAll().where('reportId', 'in', reportIds).execute();
}

export function marksOfReports(db: Db, reportIds: string[]): Promise<ReadMarkRow[]> {
  return db.selectFrom('read_marks').selectAll().where('reportId', 'in', reportIds).execute();
}

/** One side's news that this user has not read. */
function unreadNews(db: Db, userId: string, side: Side) {
  return db
    .selectFrom('report_news')
    .where('report_news.side', '=', side)
    .where((news) =>
      news.not(
        news.exists(
          news
            .selectFrom('read_marks')
            .select('upTo')
            .whereRef('read_marks.reportId', '=', 'report_news.reportId')
            .where('read_marks.side', '=', side)
            .where('userId', '=', userId)
            .whereRef('upTo', '>=', 'at'),
        ),
      ),
    );
}

/** A subquery: the organization's reports that show as "Unread" to this user. */
export function unreadReportIds(
  db: Db,
  orgId: string,
  userId: string,
  side: Side,
): SelectQueryBuilder<Tables, 'report_news', { reportId: string }> {
  return unreadNews(db, userId, side).select('reportId').where('orgId', '=', orgId).where('kind', 'in', UNREAD_KINDS);
}

/** Newest first: news of the user's own reports in these organizations, or of those at some desks of one. */
export function listUnreadNews(
  db: Db,
  userId: string,
  scope: { orgIds: string[] } | { orgId: string; desks: readonly Destination[] },
  limit: number,
): Promise<NamedNews[]> {
  const news = unreadNews(db, userId, 'desks' in scope ? 'desk' : 'reporter')
    .innerJoin('reports', 'reports.id', 'report_news.reportId')
    .innerJoin('categories', 'categories.id', 'reports.categoryId')
    .leftJoin('messages', (join) =>
      join.onRef('messages.reportId', '=', 'reports.id').onRef('messages.createdAt', '=', 'report_news.at'),
    )
    .select(['report_news.reportId', 'report_news.orgId', 'reports.clientId', 'side', 'kind', 'at'])
    .select(['destination', 'status', 'reports.text', 'categories.name as categoryName', 'messages.text as replyText'])
    .orderBy('at', 'desc')
    .limit(limit);
  return 'desks' in scope
    ? news.where('report_news.orgId', '=', scope.orgId).where('destination', 'in', scope.desks).execute()
    : news.where('reporterId', '=', userId).where('reports.orgId', 'in', scope.orgIds).execute();
}

/**
 * Deletes news that somebody on its side has read and that nobody else needs: the reporter's, and the desk's
 * on a report that is over. Without this, each reply would stay unread for every colleague who was off duty.
 */
export async function deleteReadNews(
  db: Db,
  side: Side,
  which: { reportId: string } | { before: number },
): Promise<void> {
  await db
    .deleteFrom('report_news')
    .where('side', '=', side)
    .where((news) => ('before' in which ? news('at', '<', which.before) : news('reportId', '=', which.reportId)))
    .where((news) =>
      news.exists(
        news
          .selectFrom('read_marks')
          .innerJoin('reports', 'reports.id', 'read_marks.reportId')
          .select('upTo')
          .whereRef('read_marks.reportId', '=', 'report_news.reportId')
          .whereRef('read_marks.side', '=', 'report_news.side')
          .whereRef('upTo', '>=', 'report_news.at')
          .where((row) =>
            row.or([row('read_marks.side', '=', 'reporter'), row('status', 'in', ['resolved', 'closed'])]),
          ),
      ),
    )
    .execute();
}

/** A status that its reporter never looked at stops being news. */
export async function deleteStatusNews(db: Db, before: number): Promise<void> {
  await db.deleteFrom('report_news').where('kind', '=', 'status').where('at', '<', before).execute();
}
