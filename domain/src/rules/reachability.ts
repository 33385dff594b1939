import { MINUTE } from './time';

/** How long a phone goes on listening after a report or a reply. */
export const LISTEN_AFTER_EXCHANGE_MS = 30 * MINUTE;
/** How often a walker's phone catches up, whatever its socket says. */
export const WALKER_CATCH_UP_MS = MINUTE;

export interface ReasonsToRun {
  /** A report, a photo or a reply is on its way or waiting for a signal. */
  sending: boolean;
  /** When the last report or reply was sent, or a reply came. */
  exchangedAt: number | null;
  onDuty: boolean;
  isStaff: boolean;
}

/** Until when the app should run with the screen off. iOS grants only moments, which are for finishing a send. */
export function runInBackgroundUntil(system: 'android' | 'ios', reasons: ReasonsToRun): number {
  if (reasons.sending) return Infinity;
  if (system === 'ios') return -Infinity;
  if (reasons.onDuty && reasons.isStaff) return Infinity;
  return reasons.exchangedAt === null ? -Infinity : reasons.exchangedAt + LISTEN_AFTER_EXCHANGE_MS;
}
