import type { ReportDetail } from '@campus/domain/schemas/report';
import type { QueryClient } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { listOwnReport } from '../reports/ownReports';
import { rememberReport, REPORT_KEYS } from '../reports/reportCache';
import type { Outbox } from './outbox';
import { changeReceipts, type Receipt } from './receipts';

/**
 * Shows the screens what the server confirms, and what it confirmed since the cache was last saved.
 * It waits until the cache is `filled` from the disk, since what is written sooner would replace the saved lists.
 */
export function showDelivered(outbox: Outbox, client: QueryClient, filled: Promise<unknown>): Unsubscribe {
  function show(report: ReportDetail): void {
    listOwnReport(client, report);
    rememberReport(client, report);
  }

  const isNewerThanList = ({ report, at }: Receipt): boolean =>
    at > (client.getQueryState(REPORT_KEYS.list(report.orgId, 'reporter'))?.dataUpdatedAt ?? 0);

  async function restore(): Promise<void> {
    await filled;
    const receipts = await changeReceipts(outbox.userId, (all) => all.filter(isNewerThanList));
    for (const { report } of receipts) show(report);
  }

  inBackground(restore());
  return outbox.onConfirmed((report) => inBackground(filled.then(() => show(report))));
}
