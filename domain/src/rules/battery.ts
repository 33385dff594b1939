export const LOW_BATTERY_BELOW_PCT = 15;
export const CRITICAL_BATTERY_PCT = 5;

export type BatteryBand = 'unknown' | 'ok' | 'low' | 'critical';

/** Phones give the level from 0 to 1, or −1 when they do not know it. */
export function batteryPercent(level: number): number | null {
  return level >= 0 ? Math.round(Math.min(1, level) * 100) : null;
}

export function batteryBand(pct: number | null | undefined): BatteryBand {
  if (pct === null || pct === undefined || pct < 0) return 'unknown';
  if (pct <= CRITICAL_BATTERY_PCT) return 'critical';
  return pct < LOW_BATTERY_BELOW_PCT ? 'low' : 'ok';
}

export function isBatteryLow(pct: number | null | undefined): boolean {
  const band = batteryBand(pct);
  return band === 'low' || band === 'critical';
}
