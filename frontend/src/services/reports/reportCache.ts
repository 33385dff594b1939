import type { News } from '@campus/domain/schemas/news';
import type { ReportDetail } from '@campus/domain/schemas/report';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';

export type CachedNews = Pick<News, 'reports' | 'omittedUpTo' | 'urgent'>;

export const REPORT_KEYS = {
  list: (orgId: string, side: 'reporter' | 'desk'): QueryKey => ['reports', orgId, side],
  counts: (orgId: string): QueryKey => ['reports', orgId, 'counts'],
  detail: (id: string): QueryKey => ['report', id, 'detail'],
  messages: (id: string): QueryKey => ['report', id, 'messages'],
  /** Written by the catch-up. Notices follow it. */
  news: ['news'],
};

/** For each key that is being fetched, whether it has been asked for again since. */
const running = new WeakMap<QueryClient, Map<string, boolean>>();

/** Refetches at once. However many calls come meanwhile, they share one more fetch after it. */
export function refresh(client: QueryClient, queryKey: QueryKey): void {
  const askedAgain = running.get(client) ?? new Map<string, boolean>();
  running.set(client, askedAgain);
  const hash = hashKey(queryKey);
  if (askedAgain.has(hash)) return void askedAgain.set(hash, true);

  async function fetchUntilCurrent(): Promise<void> {
    do {
      // A first load is joined, not restarted, and its answer may be older than the news.
      askedAgain.set(hash, client.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined }) > 0);
      await client.invalidateQueries({ queryKey });
    } while (askedAgain.get(hash));
    askedAgain.delete(hash);
  }
  inBackground(fetchUntilCurrent());
}

/** The report, and the lists and counts that it is part of. */
export function refreshReport(client: QueryClient, { id, orgId }: { id: string; orgId: string }): void {
  refresh(client, REPORT_KEYS.list(orgId, 'desk'));
  refresh(client, REPORT_KEYS.list(orgId, 'reporter'));
  refresh(client, REPORT_KEYS.detail(id));
  refresh(client, REPORT_KEYS.counts(orgId));
}

/** Shows a report that the server has just returned, unless a later state of it is already known. */
export function rememberReport(queryClient: QueryClient, report: ReportDetail): void {
  queryClient.setQueryData<ReportDetail>(REPORT_KEYS.detail(report.id), (known) =>
    known && known.updatedAt >= report.updatedAt ? known : report,
  );
  // The ringing stops with the answer to Acknowledge, not a request later.
  if (report.status !== 'submitted' || !report.urgent)
    queryClient.setQueryData<CachedNews>(
      REPORT_KEYS.news,
      (news) => news && { ...news, urgent: news.urgent.filter(({ reportId }) => reportId !== report.id) },
    );
  refreshReport(queryClient, report);
}
