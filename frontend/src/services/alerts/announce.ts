import { isExpired, newestFirst } from '@campus/domain/rules/alertLife';
import { DAY } from '@campus/domain/rules/time';
import { alertSchema, type Alert } from '@campus/domain/schemas/alert';
import { deliverNotice, recallNotice } from '../notifications/pushGateway';
import type { Notice } from '../notifications/types';
import { currentSession } from '../session/credentials';
import { exclusive } from '../storage/exclusive';
import { keyValue } from '../storage/keyValue';
import { accountRecords } from '../storage/records';

const announcedSchema = alertSchema.pick({ id: true, expiresAt: true }).array();
const RECORD = 'announced';
/** Long enough that a phone whose clock runs ahead does not forget an alert that is still active. */
const REMEMBER_PAST_EXPIRY_MS = 7 * DAY;

const noticeId = (alert: Alert): string => `alert/${alert.id}`;

function noticeOf(alert: Alert): Notice {
  const emergency = alert.severity === 'emergency';
  return {
    id: noticeId(alert),
    title: emergency ? `Emergency: ${alert.title}` : alert.title,
    body: alert.body,
    channel: emergency ? 'emergency' : 'alerts',
    link: '/alerts',
  };
}

/** Notifies of those among these alerts, which the server holds to be active, that this device has not told of yet. */
export function announceOnce(userId: string, alerts: readonly Alert[]): Promise<void> {
  const records = accountRecords(keyValue, userId, 'alerts', announcedSchema);
  return exclusive('announceAlerts', async () => {
    // When storage fails, telling twice is better than not telling.
    const announced = (await records.get(RECORD).catch(() => null)) ?? [];
    const known = new Set(announced.map(({ id }) => id));
    const fresh = newestFirst(alerts.filter(({ id }) => !known.has(id))).reverse();
    if (fresh.length === 0 || currentSession.getState()?.user.id !== userId) return;

    fresh.forEach((alert) => deliverNotice(noticeOf(alert)));
    const kept = announced.filter((alert) => !isExpired(alert, Date.now() - REMEMBER_PAST_EXPIRY_MS));
    await records.set(RECORD, announcedSchema.parse([...kept, ...fresh]));
  });
}

export function withdrawNotice(alert: Alert): void {
  recallNotice(noticeId(alert));
}
