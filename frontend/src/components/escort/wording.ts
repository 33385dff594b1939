import { batteryBand, type BatteryBand } from '@campus/domain/rules/battery';
import { SECOND } from '@campus/domain/rules/time';
import type { Escort } from '@campus/domain/schemas/escort';
import type { Tone } from '@/theme';
import { formatPoint } from '../map/formatPoint';

export const BATTERY_TONES: Record<BatteryBand, Tone> = {
  unknown: 'neutral',
  ok: 'brand',
  low: 'caution',
  critical: 'danger',
};

/** "4:05". */
export function formatClock(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function destinationOf({ destName, destLat, destLon }: Escort): string {
  return destName ?? formatPoint({ lat: destLat, lon: destLon });
}

export function alarmReason({ alarm }: Escort): string {
  return alarm?.reason === 'help' ? 'Pressed Help' : 'Overdue, with no answer';
}

/** After a lost signal, the last level is how staff tell a flat battery from trouble. */
export function batteryForStaff({ lastPoint, signalLost }: Escort): string {
  const pct = lastPoint?.batteryPct;
  const band = batteryBand(pct);
  if (band === 'unknown') return 'Battery unknown';
  if (!signalLost) return `Battery ${pct}%`;
  const reading = { ok: 'a flat battery is unlikely', low: 'it may be flat', critical: 'it is probably flat' }[band];
  return `Battery was ${pct}%, so ${reading}`;
}
