import { allPages } from '@campus/domain/contract/pages';
import type { ReplyOf } from '@campus/domain/contract/route';
import type { Routes } from '@campus/domain/contract/routes';
import type { Destination } from '@campus/domain/rules/access';
import { OPEN_STATUSES, type ReportStatus } from '@campus/domain/rules/status';
import type { ReportNews, UrgentReport } from '@campus/domain/schemas/news';
import type { Report, ReportDetail, ReportFilter } from '@campus/domain/schemas/report';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Paged } from '@/components/common/PagedList';
import { api } from '@/services/api/api';
import { isRefusal } from '@/services/api/failures';
import { dropReceipt } from '@/services/outbox/receipts';
import { refreshReport, rememberReport, REPORT_KEYS, type CachedNews } from '@/services/reports/reportCache';
import { useAccount } from '../account/useAccount';
import { useOrg } from '../organizations/useOrgs';
import { usePagedQuery } from '../server/usePagedQuery';

export function useMyReports(): Paged<Report> {
  const { id } = useOrg();
  return usePagedQuery(REPORT_KEYS.list(id, 'reporter'), (cursor) =>
    api('listReports', { params: { id }, query: { scope: 'mine', cursor } }),
  );
}

export function useQueue(filter: ReportFilter, enabled = true): Paged<Report> {
  const { id, role } = useOrg();
  return usePagedQuery(
    [...REPORT_KEYS.list(id, 'desk'), role, filter],
    (cursor) => api('listReports', { params: { id }, query: { ...filter, scope: 'queue', cursor } }),
    { enabled, keepPrevious: true, meta: { persist: !filter.q } },
  );
}

export function useReportCounts(): UseQueryResult<ReplyOf<Routes['countReports']>> {
  const { id } = useOrg();
  return useQuery({ queryKey: REPORT_KEYS.counts(id), queryFn: () => api('countReports', { params: { id } }) });
}

/** Resolved and closed reports with an unread reply, such as "He is back". The list of open reports leaves them out. */
export function useAnsweredAfterResolving(): Report[] {
  const { id, role } = useOrg();
  const anyUnread = Boolean(useReportCounts().data?.unread);
  const { data } = useQuery({
    queryKey: [...REPORT_KEYS.list(id, 'desk'), role, 'unread'],
    queryFn: () =>
      allPages((page) => api('listReports', { params: { id }, query: { ...page, scope: 'queue', unread: 'true' } })),
    enabled: anyUnread,
  });
  return (anyUnread && data?.filter(({ status }) => !OPEN_STATUSES.includes(status))) || [];
}

function useNews(): CachedNews | undefined {
  return useQuery<CachedNews>({ queryKey: REPORT_KEYS.news, queryFn: skipToken }).data;
}

/** The unacknowledged urgent reports at all of the user's desks, oldest first. */
export function useUrgentReports(): UrgentReport[] {
  return useNews()?.urgent ?? [];
}

/** The newest staff reply that the user has not read, in any of their organizations. */
export function useUnreadReply(): ReportNews | undefined {
  return useNews()?.reports.find(({ side, kind }) => side === 'reporter' && kind === 'reply');
}

/** A report that was withdrawn or handed over has no `data`: its copy on this device is dropped. */
export function useReport(id: string | undefined): UseQueryResult<ReportDetail> {
  return useQuery({
    queryKey: REPORT_KEYS.detail(id ?? ''),
    enabled: id !== undefined,
    queryFn: ({ client, queryKey }) =>
      api('getReport', { params: { id: id ?? '' } }).catch((error: unknown) => {
        if (isRefusal(error, 'not_found', 'report_withdrawn'))
          for (const query of client.getQueryCache().findAll({ queryKey: queryKey.slice(0, -1) }))
            query.setState({ data: undefined });
        throw error;
      }),
  });
}

/** Takes the report's id. */
export function useDeleteReport(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const orgId = useOrg().id;
  const userId = useAccount().user.id;
  return useMutation({
    mutationFn: (id) =>
      api('deleteReport', { params: { id } }).catch((error: unknown) => {
        // An earlier try arrived, and only its answer was lost.
        if (!isRefusal(error, 'report_withdrawn')) throw error;
      }),
    onSuccess: (_result, id) => dropReceipt(userId, id),
    onSettled: (_result, _error, id) => refreshReport(queryClient, { id, orgId }),
  });
}

/** Says which status the user saw, so that the slower of two dispatchers is told instead of obeyed. */
export function useChangeStatus(report: Report): UseMutationResult<ReportDetail, Error, ReportStatus> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status) => api('changeStatus', { params: { id: report.id }, body: { status, from: report.status } }),
    onSuccess: (changed) => rememberReport(queryClient, changed),
    onError: () => refreshReport(queryClient, report),
  });
}

export function useSetUrgency(report: Report): UseMutationResult<ReportDetail, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (urgent) => api('setUrgency', { params: { id: report.id }, body: { urgent } }),
    onSuccess: (changed) => rememberReport(queryClient, changed),
  });
}

export function useHandOver(report: Report, onDone: () => void): UseMutationResult<void, Error, Destination> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (destination) => api('handOverReport', { params: { id: report.id }, body: { destination } }),
    onSuccess: onDone,
    onSettled: () => refreshReport(queryClient, report),
  });
}
