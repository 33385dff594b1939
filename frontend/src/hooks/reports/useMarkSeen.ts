import type { Side } from '@campus/domain/rules/access';
import type { ReportDetail } from '@campus/domain/schemas/report';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api/api';
import { isMarkDue } from '@/services/reports/reading';
import { refresh, REPORT_KEYS } from '@/services/reports/reportCache';
import { newsCheck } from '@/services/websocket/realtime';
import { inBackground } from '@/utils/inBackground';

/**
 * Tells the server how far this side of the thread has been on screen. `upTo` is null while nobody is looking.
 * `checkedAt` renews a try that failed.
 */
export function useMarkSeen(report: ReportDetail, side: Side, upTo: number | null, checkedAt: number): void {
  const queryClient = useQueryClient();
  const { id } = report;
  const due = upTo !== null && isMarkDue(report, side, upTo) ? upTo : null;
  useEffect(() => {
    if (due === null) return;
    const mark = async (): Promise<void> => {
      // What is read is no longer news, so its sound must have had its turn.
      await newsCheck.getState().done;
      const body = { fromDesk: side === 'desk', upTo: new Date(due).toISOString() };
      await api('markReportSeen', { params: { id }, body });
      refresh(queryClient, REPORT_KEYS.detail(id));
    };
    inBackground(mark());
  }, [queryClient, id, side, due, checkedAt]);
}
