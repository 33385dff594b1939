import { HOUR, MINUTE } from './time';

const ASSUMED_PCT_PER_HOUR = 12;
/** Three of the 5% steps in which some phones report. */
const ENOUGH_DROP_PCT = 15;
/** Older walks are forgotten, so the rate follows an ageing battery. */
export const REMEMBERED_WALKS = 30;
/** Across a longer gap the phone may have been off, or on a charger. */
const LONGEST_GAP_MS = 5 * MINUTE;

export interface BatteryReading {
  pct: number | null;
  pluggedIn: boolean;
  at: number;
}

/** What the battery lost while it was unplugged and watched, and over how long. */
export interface Drain {
  dropPct: number;
  ms: number;
}

export interface DrainRate {
  pctPerHour: number;
  /** From this phone's own walks, not assumed. */
  learned: boolean;
}

export const NO_DRAIN: Drain = { dropPct: 0, ms: 0 };

/** Adds the stretch between two readings, if it says anything about drain. A stretch with no drop does. */
export function addStretch(drain: Drain, from: BatteryReading, to: BatteryReading): Drain {
  if (from.pct === null || to.pct === null || from.pluggedIn || to.pluggedIn) return drain;
  const ms = to.at - from.at;
  if (ms <= 0 || ms > LONGEST_GAP_MS || to.pct > from.pct) return drain;
  return { dropPct: drain.dropPct + from.pct - to.pct, ms: drain.ms + ms };
}

/** Pools the walks: one alone reads 0% or 5% by luck, and those errors cancel in the sum. */
export function drainRate(walks: readonly Drain[]): DrainRate {
  const dropPct = walks.reduce((sum, walk) => sum + walk.dropPct, 0);
  const ms = walks.reduce((sum, walk) => sum + walk.ms, 0);
  if (dropPct < ENOUGH_DROP_PCT) return { pctPerHour: ASSUMED_PCT_PER_HOUR, learned: false };
  return { pctPerHour: (dropPct * HOUR) / ms, learned: true };
}
