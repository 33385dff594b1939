import { batteryBand, isBatteryLow } from './battery';
import { metresBetween, type LatLon } from './geo';
import { SECOND } from './time';

export const FAST_INTERVAL_MS = 15 * SECOND;
export const SLOW_INTERVAL_MS = 60 * SECOND;
/** A walk covers 18 m in 15 s. A good fix wanders by less than this. */
const MOVED_M = 10;
/** Without it, a fix that comes a few milliseconds early would wait for the next. */
const SLACK_MS = SECOND / 2;

export interface Sample extends LatLon {
  at: number;
  batteryPct: number | null;
}

export interface Cadence {
  /** The last sample that became a point. */
  last: Sample | null;
  moving: boolean;
}

export const FIRST_CADENCE: Cadence = { last: null, moving: true };

/** An alarm is never throttled. */
export function pointIntervalMs(walk: { moving: boolean; batteryPct: number | null; alarmed: boolean }): number {
  return walk.alarmed || (walk.moving && !isBatteryLow(walk.batteryPct)) ? FAST_INTERVAL_MS : SLOW_INTERVAL_MS;
}

/** Thins the phone's fixes to points: `sample` is one if it comes back as `last`. */
export function nextCadence(cadence: Cadence, sample: Sample, alarmed: boolean): Cadence {
  const { last } = cadence;
  if (!last) return { ...cadence, last: sample };
  // Absolute, so that a clock set back does not silence the escort.
  const elapsed = Math.abs(sample.at - last.at) + SLACK_MS;
  const moving = elapsed < FAST_INTERVAL_MS ? cadence.moving : metresBetween(last, sample) >= MOVED_M;
  const dying = batteryBand(sample.batteryPct) === 'critical' && batteryBand(last.batteryPct) !== 'critical';
  const due = dying || elapsed >= pointIntervalMs({ moving, batteryPct: sample.batteryPct, alarmed });
  return { last: due ? sample : last, moving };
}
