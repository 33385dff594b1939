import { OPEN_STATUSES } from '@campus/domain/rules/status';
import type { Page } from '@campus/domain/schemas/common';
import type { Report, reportCountsSchema } from '@campus/domain/schemas/report';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type * as z from 'zod';
import { refreshReport, REPORT_KEYS } from './reportCache';

export type OwnReports = InfiniteData<Page<Report>, string | null>;

const NONE_LOADED: OwnReports = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export const listed = (list: OwnReports | undefined): Report[] => list?.pages.flatMap(({ items }) => items) ?? [];

/** Puts a delivered report in its writer's list and count, which then need no further request to show it. */
export function listOwnReport(client: QueryClient, report: Report): void {
  const listKey = REPORT_KEYS.list(report.orgId, 'reporter');
  const countsKey = REPORT_KEYS.counts(report.orgId);
  const before = client.getQueryData<OwnReports>(listKey) ?? NONE_LOADED;
  const known = listed(before).find(({ id }) => id === report.id);
  const latest = known && known.updatedAt >= report.updatedAt ? known : report;
  const pages = before.pages.map((page, index) => {
    const items = known || index > 0 ? page.items : [report, ...page.items];
    return { ...page, items: items.map((one) => (one.id === report.id ? latest : one)) };
  });
  const list = { ...before, pages };
  const open = listed(list).filter(({ status }) => OPEN_STATUSES.includes(status)).length;

  // An answer that is on its way may be from before the report.
  for (const queryKey of [listKey, countsKey]) void client.cancelQueries({ queryKey });
  client.setQueryData(listKey, list);
  client.setQueryData<z.infer<typeof reportCountsSchema>>(
    countsKey,
    (counts) => counts && { ...counts, mineOpen: Math.max(counts.mineOpen, open) },
  );
  refreshReport(client, report);
}
