import { CRITICAL_BATTERY_PCT, isBatteryLow } from './battery';

/** The battery must outlast the walk by this much: people run late, and an alarm takes time to answer. */
export const RESERVE_MINUTES = 10;

export type BatteryOutlook = 'fine' | 'willSlow' | 'mayNotLast';

export interface BatteryForecast {
  nowPct: number;
  arrivalPct: number;
  outlook: BatteryOutlook;
}

/** Takes the phone to be unplugged for the whole walk. There is no forecast from an unknown level. */
export function forecastBattery(nowPct: number | null, minutes: number, pctPerHour: number): BatteryForecast | null {
  if (nowPct === null || nowPct < 0) return null;
  const after = (elapsed: number): number => nowPct - (pctPerHour * elapsed) / 60;
  const arrivalPct = Math.max(0, Math.round(after(minutes)));
  if (after(minutes + RESERVE_MINUTES) < CRITICAL_BATTERY_PCT) return { nowPct, arrivalPct, outlook: 'mayNotLast' };
  return { nowPct, arrivalPct, outlook: isBatteryLow(arrivalPct) ? 'willSlow' : 'fine' };
}
