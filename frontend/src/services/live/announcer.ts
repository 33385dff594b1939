import { isExpired } from '@campus/domain/rules/alertLife';
import { DAY, SECOND } from '@campus/domain/rules/time';
import type { Alert } from '@campus/domain/schemas/alert';
import type { Escort } from '@campus/domain/schemas/escort';
import type { ReportNews, UrgentReport } from '@campus/domain/schemas/news';
import type { Organization } from '@campus/domain/schemas/organization';
import { hashKey } from '@tanstack/react-query';
import type { Unsubscribe } from '@/utils/signal';
import { ALERT_KEYS } from '../alerts/alertCache';
import { ORGS_KEY } from '../api/keys';
import { unacknowledged } from '../escort/deskList';
import { ESCORT_KEYS } from '../escort/escortCache';
import { REPORT_KEYS, type CachedNews } from '../reports/reportCache';
import { openLedger } from './ledger';
import type { LiveSetup } from './types';
import { alarmNotice, alertNotice, backlogNotice, deskNotice, reporterNotice, urgentNotice } from './wording';

const CHIME_GAP_MS = 2 * SECOND;
const RING_EVERY_MS = 4 * SECOND;
/** More than this at once, as after an outage, get one notice together. */
const MOST_DESK_NOTICES = 5;

const newsId = ({ reportId, kind, at }: ReportNews): string => `${reportId}/${kind}/${at}`;

/**
 * Keeps notices and sounds in step with the cached alerts, alarms and news, whoever writes those.
 * It hears of a write at once, where a screen would wait for a timer that a pocketed phone never fires.
 */
export async function startAnnouncer(setup: LiveSetup): Promise<Unsubscribe> {
  const { queryClient, clock, sound, walk } = setup;
  const [alerts, alarms, urgent, own, desk] = await Promise.all([
    openLedger(setup, 'alerts'),
    openLedger(setup, 'alarms'),
    openLedger(setup, 'urgent'),
    openLedger(setup, 'ownNews'),
    openLedger(setup, 'deskNews'),
  ]);
  /** Alerts that an earlier run announced. Until the first catch-up, that the cache lacks one does not show it to be over. */
  const unaccounted = new Set(alerts.ids());
  let cancelExpiry: Unsubscribe | undefined;
  let stopSiren: Unsubscribe | undefined;
  let cancelRing: Unsubscribe | undefined;
  let chimedAt = -Infinity;
  let omittedUpTo = '';

  const sourceOf = ({ orgId }: { orgId: string }): string | undefined =>
    queryClient.getQueryData<Organization[]>(ORGS_KEY)?.find(({ id }) => id === orgId)?.name;

  function matchAlerts(): void {
    const now = clock.now();
    const known = queryClient.getQueryData<Alert[]>(ALERT_KEYS.active) ?? [];
    const active = known.filter((alert) => !isExpired(alert, now));
    for (const { id } of known) unaccounted.delete(id);
    alerts.match([
      ...[...unaccounted].map((id) => ({ id, notice: null })),
      ...[...active].reverse().map((alert) => ({ id: alert.id, notice: alertNotice(alert, sourceOf(alert)) })),
    ]);
    cancelExpiry?.();
    // No event tells of an expiry. A timer cannot span a year.
    const nextMs = Math.min(DAY, ...active.map(({ expiresAt }) => Date.parse(expiresAt) - now));
    if (active.length > 0) cancelExpiry = setup.after(nextMs, matchAlerts);
  }

  function matchAlarms(): void {
    // An officer who calls for help may be hiding: the phone in their own hand stays quiet.
    const sounding = unacknowledged(queryClient.getQueryData<Escort[]>(ESCORT_KEYS.alarms) ?? []).filter(
      ({ id }) => id !== walk.id() || !walk.isHeld(),
    );
    alarms.match(
      sounding.map((escort) => ({ id: `${escort.id}/${escort.alarm?.raisedAt}`, notice: alarmNotice(escort) })),
    );
    if (sounding.length > 0) stopSiren ??= sound.siren();
    else stopSiren = void stopSiren?.();
  }

  function chime(): void {
    if (Math.abs(clock.now() - chimedAt) < CHIME_GAP_MS) return;
    chimedAt = clock.now();
    sound.chime();
  }

  function ring(): void {
    chime();
    cancelRing = setup.after(RING_EVERY_MS, ring);
  }

  function matchUrgent(waiting: UrgentReport[]): void {
    // As with an alarm, an officer's own call for help does not ring in their hand.
    const ringing = waiting.filter(({ mine }) => !mine);
    const notice = urgentNotice(ringing);
    urgent.match(ringing.map(({ reportId }) => ({ id: reportId, notice })));
    if (ringing.length === 0) cancelRing = void cancelRing?.();
    else if (!cancelRing) ring();
  }

  function matchNews(): void {
    unaccounted.clear();
    const news = queryClient.getQueryData<CachedNews>(REPORT_KEYS.news);
    const sideOf = (wanted: ReportNews['side']): ReportNews[] =>
      news?.reports.filter(({ side }) => side === wanted).reverse() ?? [];
    own.match(sideOf('reporter').map((item) => ({ id: newsId(item), notice: reporterNotice(item, sourceOf(item)) })));

    const waiting = news?.urgent ?? [];
    matchUrgent(waiting);
    const isUrgentArrival = ({ kind, reportId }: ReportNews): boolean =>
      kind !== 'reply' && waiting.some((report) => report.reportId === reportId);
    // What an earlier list left out was part of that backlog, and is no news when it comes into view.
    const isNew = (item: ReportNews): boolean =>
      !desk.has(newsId(item)) && item.at > omittedUpTo && !isUrgentArrival(item);
    const { length } = sideOf('desk').filter(isNew);
    const backlog = length > MOST_DESK_NOTICES ? backlogNotice(length) : undefined;
    const announced = desk.match(
      sideOf('desk').map((item) => ({
        id: newsId(item),
        notice: isNew(item) ? (backlog ?? deskNotice(item, sourceOf(item))) : null,
      })),
    );
    if (news?.omittedUpTo && news.omittedUpTo > omittedUpTo) omittedUpTo = news.omittedUpTo;
    if (announced) chime();
  }

  const matchers = new Map([
    [hashKey(ALERT_KEYS.active), matchAlerts],
    [hashKey(ESCORT_KEYS.alarms), matchAlarms],
    [hashKey(REPORT_KEYS.news), matchNews],
  ]);
  const stopListening = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') matchers.get(event.query.queryHash)?.();
  });
  matchAlerts();

  return () => {
    stopListening();
    cancelExpiry?.();
    stopSiren?.();
    cancelRing?.();
  };
}
