import { desksOf, DESTINATIONS } from '@campus/domain/rules/access';
import { OPEN_STATUSES, REPORT_STATUSES } from '@campus/domain/rules/status';
import { foldForSearch } from '@campus/domain/rules/text';
import type { Page } from '@campus/domain/schemas/common';
import type { Report, reportCountsSchema, ReportDetail, reportQuery } from '@campus/domain/schemas/report';
import type * as z from 'zod';
import { allCategories } from '../../repository/categories';
import { searchWords } from '../../repository/paging';
import { photosOfReports } from '../../repository/photos';
import { pageOwnReports, pageQueue, tallyReports, type ReportSelection } from '../../repository/reportLists';
import { findReports } from '../../repository/reports';
import { requireMembership } from '../organizations/access';
import type { Caller, Context } from '../context';
import { readStateOf } from './readState';
import { openReport, accessTo } from './reportAccess';
import { reportDetail, reportView } from './reportViews';

export async function listReports(
  { db }: Context,
  caller: Caller,
  orgId: string,
  query: z.output<typeof reportQuery>,
): Promise<Page<Report>> {
  const { status, destination, categoryId } = query;
  const queue = query.scope === 'queue';
  const { role } = await requireMembership(db, caller, orgId, queue ? 'staff' : 'member');
  const desks = (queue ? desksOf(role) : DESTINATIONS).filter((desk) => !destination || desk === destination);
  if (desks.length === 0) return { items: [], nextCursor: null };

  const categories = query.q ? await allCategories(db, orgId) : [];
  const words = searchWords(query.q).map((word) => ({
    word,
    categoryIds: categories.filter(({ name }) => foldForSearch(name).includes(word)).map(({ id }) => id),
  }));
  const statuses = status === undefined ? REPORT_STATUSES : status === 'open' ? OPEN_STATUSES : [status];
  const unreadFor = query.unread ? ({ userId: caller.id, side: queue ? 'desk' : 'reporter' } as const) : undefined;
  const selection: ReportSelection = { orgId, desks, statuses, categoryId, unreadFor, words };
  const { items, nextCursor } = await (queue
    ? pageQueue(db, selection, query)
    : pageOwnReports(db, caller.id, selection, query));
  if (items.length === 0) return { items: [], nextCursor };

  const ids = items.map(({ id }) => id);
  const photos = await photosOfReports(db, ids);
  const read = await readStateOf(db, ids);
  const reports = (await findReports(db, ids))
    // One may have been handed over or withdrawn since its id was read.
    .filter((report) => desks.includes(report.destination) && selection.statuses.includes(report.status))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items: reports.map((report) => reportView(accessTo(report, caller, role), photos, read)), nextCursor };
}

export async function countReports(
  { db }: Context,
  caller: Caller,
  orgId: string,
): Promise<z.output<typeof reportCountsSchema>> {
  const { role } = await requireMembership(db, caller, orgId);
  return tallyReports(db, orgId, caller.id, desksOf(role));
}

export async function getReport({ db }: Context, caller: Caller, id: string): Promise<ReportDetail> {
  return reportDetail(db, await openReport(db, caller, id));
}
