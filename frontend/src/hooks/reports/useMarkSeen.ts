import type { Side } from '@campus/domain/rules/access';
import type { Report } from '@campus/domain/schemas/report';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api/api';
import { refresh, REPORT_KEYS } from '@/services/reports/reportCache';
import { newsCheck } from '@/services/websocket/realtime';
import { inBackground } from '@/utils/inBackground';

/** Marks the report seen by this side, for as long as someone is `looking`. `checkedAt` renews a try that failed. */
export function useMarkSeen(report: Report, side: Side, looking: boolean, checkedAt: number): void {
  const queryClient = useQueryClient();
  const { id } = report;
  const unseen = side === 'desk' ? report.seenAt === null || report.unreadByStaff : report.unreadByReporter;
  useEffect(() => {
    if (!looking || !unseen) return;
    const mark = async (): Promise<void> => {
      // What is read is no longer news, so its sound must have had its turn.
      await newsCheck.getState().done;
      await api('markReportSeen', { params: { id }, body: { fromDesk: side === 'desk' } });
      refresh(queryClient, REPORT_KEYS.detail(id));
    };
    inBackground(mark());
  }, [queryClient, id, side, looking, unseen, checkedAt]);
}
