import { batteryBand } from './battery';
import type { EscortStatus } from './escortState';

/** What decides an escort's place on the desk. */
export interface DeskSigns {
  status: EscortStatus;
  deadline: number;
  signalLost: boolean;
  lastPoint: { batteryPct?: number | null } | null;
  alarm: { raisedAt: number; acknowledged: object | boolean | null } | null;
}

/**
 * The rank at which each group starts, further apart than any time added to it.
 * Ranks are stored, so a group keeps its value for good and a new one goes between two others.
 */
const GROUP = {
  unacknowledgedAlarm: 0,
  acknowledgedAlarm: 1e15,
  overdue: 2e15,
  signalLost: 2.25e15,
  dyingBattery: 2.5e15,
  walking: 3e15,
};

function groupOf({ status, alarm, signalLost, lastPoint }: DeskSigns): number {
  if (status === 'alarm') return alarm?.acknowledged ? GROUP.acknowledgedAlarm : GROUP.unacknowledgedAlarm;
  if (status === 'overdue') return GROUP.overdue;
  if (signalLost) return GROUP.signalLost;
  return batteryBand(lastPoint?.batteryPct) === 'critical' ? GROUP.dyingBattery : GROUP.walking;
}

/** An escort's place on the desk, lowest first: by group, then by alarm time or deadline. Null once it is off the desk. */
export function deskRank(escort: DeskSigns): number | null {
  if (escort.status === 'completed' || escort.status === 'cancelled') return null;
  return groupOf(escort) + (escort.alarm?.raisedAt ?? escort.deadline);
}
