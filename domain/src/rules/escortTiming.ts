import { metresBetween, type LatLon } from './geo';
import { MINUTE } from './time';

export const MIN_ESCORT_MINUTES = 5;
export const MAX_ESCORT_MINUTES = 120;
export const OVERDUE_GRACE_MS = 2 * MINUTE;
export const SIGNAL_LOST_AFTER_MS = 3 * MINUTE;

const WALKING_METRES_PER_MINUTE = 1.2 * 60;
const SPARE_MINUTES = 3;

export function suggestedMinutes(from: LatLon, to: LatLon): number {
  const minutes = Math.ceil(metresBetween(from, to) / WALKING_METRES_PER_MINUTE) + SPARE_MINUTES;
  return Math.min(MAX_ESCORT_MINUTES, Math.max(MIN_ESCORT_MINUTES, minutes));
}
