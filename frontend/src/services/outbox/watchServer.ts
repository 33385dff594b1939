import type { Organization } from '@campus/domain/schemas/organization';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { ORGS_KEY } from '../api/keys';
import { listed, type OwnReports } from '../reports/ownReports';
import { REPORT_KEYS, type CachedNews } from '../reports/reportCache';
import { serverEvents } from '../websocket/realtime';
import { UNTRIED, type QueuedReport } from './item';
import type { Outbox } from './outbox';

/** Tells the queue what the app learns by other ways: that a report has arrived, or that its campus was joined again. */
export function watchServer(outbox: Outbox, client: QueryClient): Unsubscribe {
  const undelivered = (): QueuedReport[] => outbox.items.getState()?.filter(({ delivered }) => !delivered) ?? [];
  const checked = new Set<string>();
  let orgs: Organization[] | undefined;

  /** Asks whether a report of the user's own is one that the queue still holds. */
  function check({ reportId, orgId }: { reportId: string; orgId: string }): void {
    if (checked.has(reportId) || !undelivered().some((item) => item.orgId === orgId)) return;
    checked.add(reportId);
    outbox.recognize(reportId).catch(() => checked.delete(reportId));
  }

  function checkLists(): void {
    for (const { clientId, orgId } of undelivered()) {
      const list = client.getQueryData<OwnReports>(REPORT_KEYS.list(orgId, 'reporter'));
      const report = listed(list).find((one) => one.clientId === clientId);
      if (report) inBackground(outbox.markDelivered(report));
    }
  }

  function checkNews(): void {
    const news = client.getQueryData<CachedNews>(REPORT_KEYS.news)?.reports ?? [];
    news.filter(({ clientId }) => undelivered().some((item) => item.clientId === clientId)).forEach(check);
  }

  function retryInJoinedOrgs(): void {
    const before = orgs;
    orgs = client.getQueryData(ORGS_KEY);
    const joined = orgs?.filter(({ id }) => before?.every((org) => org.id !== id)) ?? [];
    for (const { clientId, orgId } of outbox.items.getState() ?? []) {
      if (!joined.some(({ id }) => id === orgId)) continue;
      const retried = (item: QueuedReport): QueuedReport => ({
        ...item,
        ...UNTRIED,
        photos: item.photos.map((photo) => ({ ...photo, ...UNTRIED })),
      });
      inBackground(outbox.change(clientId, retried));
    }
  }

  const stops = [
    serverEvents.listen(({ payload }) => {
      if ('reportId' in payload && payload.audience === 'reporter') check(payload);
    }),
    client.getQueryCache().subscribe((event) => {
      const fresh = event.type === 'updated' && event.action.type === 'success';
      if (!fresh && event.type !== 'added') return;
      if (matchQuery({ queryKey: ORGS_KEY, exact: true }, event.query)) retryInJoinedOrgs();
      else if (matchQuery({ queryKey: REPORT_KEYS.news }, event.query)) checkNews();
      else if (fresh && !('manual' in event.action && event.action.manual)) checkLists();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
