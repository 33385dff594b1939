import type { Destination } from './access';
import { isApproximate } from './geo';
import { OPEN_STATUSES, type ReportStatus } from './status';
import { MINUTE, SECOND } from './time';

export const REQUEST_TIMEOUT_MS = 15 * SECOND;
/** One photo of about 500 kB takes 20 s at 200 kbit/s, and a weak signal is slower still. */
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE;
const OFFER_CALL_UNDELIVERED_MS = 10 * SECOND;
const OFFER_CALL_UNSEEN_MS = 60 * SECOND;
/** How long a security report or an alarm may stand unacknowledged before staff are mailed. */
export const ESCALATE_AFTER_MS = 60 * SECOND;
/** How long a reply may stand unread before a reporter who asked for it is mailed. */
export const MAIL_REPLY_AFTER_MS = 2 * MINUTE;
export const LATE_FIX_WINDOW_MS = 30 * SECOND;
export const DRAFT_FRESH_MS = 15 * MINUTE;
/** How often staff catch up, whatever the socket says, and how often anyone does while it is down. */
export const STAFF_POLL_MS = 15 * SECOND;
export const FALLBACK_POLL_MS = 20 * SECOND;
export const DESK_HEARTBEAT_MS = 20 * SECOND;
export const DESK_PRESENCE_TTL_MS = 45 * SECOND;

const EARLY_RETRY_DELAYS_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];

/** The wait after the given number of failures in a row, counted from 1. */
export function retryDelayMs(failures: number): number {
  return EARLY_RETRY_DELAYS_MS[failures - 1] ?? 10 * MINUTE;
}

/** Exact enough to find a door, and not a position that the system remembers from somewhere else. */
export function isGoodFix({ accuracyM, at }: { accuracyM: number | null; at: number }, now: number): boolean {
  return !isApproximate(accuracyM) && now - at < 2 * MINUTE;
}

export function isUndeliveredTooLong(report: { destination: Destination; writtenAt: number }, now: number): boolean {
  return report.destination === 'security' && now - report.writtenAt >= OFFER_CALL_UNDELIVERED_MS;
}

interface Delivered {
  destination: Destination;
  status: ReportStatus;
  seenAt: string | null;
  unreadByStaff: boolean;
  createdAt: string;
}

/** Whether security has left a report unopened: a waiting one, or one that another desk took up and handed over. */
export function isUnseenTooLong(report: Delivered, now: number): boolean {
  const waiting = report.status === 'submitted' || (report.unreadByStaff && OPEN_STATUSES.includes(report.status));
  const late = now - Date.parse(report.createdAt) >= OFFER_CALL_UNSEEN_MS;
  return report.destination === 'security' && waiting && !report.seenAt && late;
}
