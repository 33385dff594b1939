import { OVERDUE_GRACE_MS, SIGNAL_LOST_AFTER_MS } from './escortTiming';
import { MINUTE } from './time';

export type EscortStatus = 'active' | 'overdue' | 'alarm' | 'completed' | 'cancelled';

/** A position as the phone sent it. A retry repeats `phoneAt` exactly. */
export interface PhonePoint {
  lat: number;
  lon: number;
  accuracyM: number;
  batteryPct: number | null;
  phoneAt: number;
}

/** A position with its time corrected to the server's clock. */
export interface TrailPoint extends PhonePoint {
  at: number;
}

/** An escort's latest alarm. It stays after staff close it. */
export interface Alarm {
  reason: 'help' | 'overdue';
  raisedAt: number;
  /** When staff are mailed. Null once they have been, or have acknowledged. */
  escalateAt: number | null;
  /** `by` is null if that account has been deleted. */
  acknowledged: { at: number; by: string | null } | null;
  walkerSafeAt: number | null;
  closedAt: number | null;
  note: string | null;
}

/** All that the rules know of an escort. Times are on the server's clock unless they say otherwise. */
export interface EscortState {
  status: EscortStatus;
  deadline: number;
  /** When tracking stopped. An alarm can outlast it. */
  endedAt: number | null;
  /** When a point last arrived, or when tracking began. */
  heardAt: number;
  signalLost: boolean;
  lastPoint: TrailPoint | null;
  alarm: Alarm | null;
  /** The latest presses of Help, by the phone's clock. */
  helpPresses: readonly number[];
  /** The latest press of "I'm safe", by the phone's clock. */
  safePressedAt: number | null;
}

export function startingState(expectedMinutes: number, now: number): EscortState {
  return {
    status: 'active',
    deadline: now + expectedMinutes * MINUTE,
    endedAt: null,
    heardAt: now,
    signalLost: false,
    lastPoint: null,
    alarm: null,
    helpPresses: [],
    safePressedAt: null,
  };
}

/** When each thing that time alone brings about falls due. Infinity for one that is not coming. */
export function timersOf(state: EscortState): Record<'overdue' | 'alarm' | 'signalLost' | 'mail', number> {
  const { status, deadline, endedAt, heardAt, signalLost, alarm } = state;
  return {
    overdue: status === 'active' ? deadline : Infinity,
    alarm: status === 'active' || status === 'overdue' ? deadline + OVERDUE_GRACE_MS : Infinity,
    signalLost: endedAt === null && !signalLost ? heardAt + SIGNAL_LOST_AFTER_MS : Infinity,
    mail: alarm?.escalateAt ?? Infinity,
  };
}

/** The first time at which a tick changes the escort, or null if none will. */
export function nextDueAt(state: EscortState): number | null {
  const due = Math.min(...Object.values(timersOf(state)));
  return due === Infinity ? null : due;
}
