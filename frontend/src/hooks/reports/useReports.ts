import type { ReplyOf } from '@campus/domain/contract/route';
import type { Routes } from '@campus/domain/contract/routes';
import type { Destination } from '@campus/domain/rules/access';
import type { ReportStatus } from '@campus/domain/rules/status';
import type { Report, ReportDetail, ReportFilter } from '@campus/domain/schemas/report';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Paged } from '@/components/common/PagedList';
import type { Side } from '@/components/reports/wording';
import { api } from '@/services/api/api';
import { isRefusal } from '@/services/api/failures';
import { refresh, refreshReport, REPORT_KEYS } from '@/services/reports/reportCache';
import { inBackground } from '@/utils/inBackground';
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

/** Resolved reports with an unread reply, such as "He is back". The list of open reports leaves them out. */
export function useAnsweredAfterResolving(): Report[] {
  const anyUnread = Boolean(useReportCounts().data?.unread);
  const resolved = useQueue({ status: 'resolved' }, anyUnread).data;
  return (anyUnread && resolved?.filter(({ unreadByStaff }) => unreadByStaff)) || [];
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

/** Shows a report that the server has just returned, unless a later state of it is already known. */
export function rememberReport(queryClient: QueryClient, report: ReportDetail): void {
  queryClient.setQueryData<ReportDetail>(REPORT_KEYS.detail(report.id), (known) =>
    known && known.updatedAt >= report.updatedAt ? known : report,
  );
  refreshReport(queryClient, report);
}

/** Takes the report's id. */
export function useDeleteReport(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const orgId = useOrg().id;
  return useMutation({
    mutationFn: (id) =>
      api('deleteReport', { params: { id } }).catch((error: unknown) => {
        // An earlier try arrived, and only its answer was lost.
        if (!isRefusal(error, 'report_withdrawn')) throw error;
      }),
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

export function useHandOver(report: Report, onDone: () => void): UseMutationResult<void, Error, Destination> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (destination) => api('handOverReport', { params: { id: report.id }, body: { destination } }),
    onSuccess: onDone,
    onSettled: () => refreshReport(queryClient, report),
  });
}

/** Marks the report seen by this side, for as long as someone is `looking`. `checkedAt` renews a try that failed. */
export function useMarkSeen(report: Report, side: Side, looking: boolean, checkedAt: number): void {
  const queryClient = useQueryClient();
  const { id } = report;
  const unseen = side === 'desk' ? report.seenAt === null || report.unreadByStaff : report.unreadByReporter;
  useEffect(() => {
    if (!looking || !unseen) return;
    const marking = api('markReportSeen', { params: { id }, body: { fromDesk: side === 'desk' } });
    inBackground(marking.then(() => refresh(queryClient, REPORT_KEYS.detail(id))));
  }, [queryClient, id, side, looking, unseen, checkedAt]);
}
