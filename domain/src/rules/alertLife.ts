import { DAY, HOUR, MINUTE } from './time';

interface Expiring {
  expiresAt: string;
}

interface Ranked extends Expiring {
  severity: string;
  createdAt: string;
}

export const LIFE_UNITS = { minutes: MINUTE, hours: HOUR, days: DAY } as const;
export type LifeUnit = keyof typeof LIFE_UNITS;
export const LONGEST_LIFE_DAYS = 365;

export function isExpired({ expiresAt }: Expiring, now: number): boolean {
  return Date.parse(expiresAt) <= now;
}

export function newestFirst<A extends Pick<Ranked, 'createdAt'>>(alerts: readonly A[]): A[] {
  return [...alerts].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** What Home shows: every active emergency, which nothing newer may hide, or else the latest active alert. */
export function bannerAlerts<A extends Ranked>(alerts: readonly A[], now: number): A[] {
  const active = newestFirst(alerts.filter((alert) => !isExpired(alert, now)));
  const emergencies = active.filter(({ severity }) => severity === 'emergency');
  return emergencies.length > 0 ? emergencies : active.slice(0, 1);
}

/** A typed length of time, such as "1.5" or "1,5" hours. Null unless it is from a minute to a year. */
export function lifeMs(amount: string, unit: LifeUnit): number | null {
  // Two decimals at most, so that "1,000" is never read as one.
  if (!/^(\d+|\d*[.,]\d{1,2})$/.test(amount.trim())) return null;
  const ms = Math.round(Number(amount.replace(',', '.')) * LIFE_UNITS[unit]);
  return ms >= MINUTE && ms <= LONGEST_LIFE_DAYS * DAY ? ms : null;
}
