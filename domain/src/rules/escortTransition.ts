import { ESCALATE_AFTER_MS } from './delivery';
import { announcementsOf, type EscortAnnouncement } from './escortAnnouncements';
import { timersOf, type Alarm, type EscortState, type PhonePoint, type TrailPoint } from './escortState';
import { MINUTE } from './time';

const REMEMBERED_PRESSES = 50;
const NOTE_BREAK = '\n\n';

/** All that can happen to an escort. `sentAt` and `pressedAt` are the phone's clock, or null if it gave none. */
export type EscortEvent =
  | { type: 'points'; points: PhonePoint[]; sentAt: number | null }
  | { type: 'help'; pressedAt: number | null; onAnotherEscort: boolean }
  | { type: 'safe'; pressedAt: number | null }
  | { type: 'cancel' }
  | { type: 'acknowledge'; by: string }
  | { type: 'close'; note: string }
  | { type: 'tick' };

/** Work that must be saved together with the new state. */
export type EscortEffect = { type: 'storePoints'; points: TrailPoint[] } | { type: 'mailStaff' };

interface Refused {
  refusal: { code: 'wrong_status' | 'conflict' | 'escort_ended'; message?: string };
}

export type EscortOutcome =
  Refused | { state: EscortState; effects: EscortEffect[]; announcements: EscortAnnouncement[] };

type Step = Refused | { state: EscortState; effects?: EscortEffect[] };
type EventOf<Type> = Extract<EscortEvent, { type: Type }>;

const refuse = (code: Refused['refusal']['code'], message?: string): Refused => ({ refusal: { code, message } });
const NO_ALARM = refuse('wrong_status', 'This escort has no alarm.');

/** Applies an event to an escort. One that changes nothing, such as a repeat, returns the same state object. */
export function escortTransition(state: EscortState, event: EscortEvent, now: number): EscortOutcome {
  const step = stepFor(state, event, now);
  if ('refusal' in step) return step;
  return { state: step.state, effects: step.effects ?? [], announcements: announcementsOf(state, step.state) };
}

function stepFor(state: EscortState, event: EscortEvent, now: number): Step {
  switch (event.type) {
    case 'points':
      return onPoints(state, event, now);
    case 'help':
      return onHelp(state, event, now);
    case 'safe':
      return onSafe(state, event, now);
    case 'cancel':
      return onCancel(state, now);
    case 'acknowledge':
      return onAcknowledge(state, event, now);
    case 'close':
      return onClose(state, event, now);
    case 'tick':
      return onTick(state, now);
  }
}

/** A fresh alarm. Help can reopen a closed one, and what staff wrote the first time must stay. */
function newAlarm({ alarm }: EscortState, reason: Alarm['reason'], now: number): Alarm {
  return {
    reason,
    raisedAt: now,
    escalateAt: now + ESCALATE_AFTER_MS,
    acknowledged: null,
    walkerSafeAt: alarm?.walkerSafeAt ?? null,
    closedAt: null,
    note: alarm?.note ?? null,
  };
}

function stopTracking(state: EscortState, now: number): EscortState {
  return { ...state, endedAt: state.endedAt ?? now, signalLost: false };
}

/** Corrected times carry each request's delay, so the phone's own order decides unless its clock was reset. */
function isNewer(point: TrailPoint, than: TrailPoint): boolean {
  if (point.phoneAt === than.phoneAt) return false;
  const sameClock = Math.abs(point.at - point.phoneAt - (than.at - than.phoneAt)) < MINUTE;
  return sameClock ? point.phoneAt > than.phoneAt : point.at > than.at;
}

function onPoints(state: EscortState, { points: sent, sentAt }: EventOf<'points'>, now: number): Step {
  if (state.endedAt !== null || sent.length === 0) return { state };
  const shift = sentAt === null ? 0 : now - sentAt;
  const points = sent.map((point) => ({ ...point, at: Math.max(0, Math.min(now, point.phoneAt + shift)) }));
  const newest = points.reduce((best, point) => (point.phoneAt > best.phoneAt ? point : best));
  const lastPoint = !state.lastPoint || isNewer(newest, state.lastPoint) ? newest : state.lastPoint;
  return {
    state: { ...state, heardAt: now, signalLost: false, lastPoint },
    effects: [{ type: 'storePoints', points }],
  };
}

function onHelp(state: EscortState, { pressedAt, onAnotherEscort }: EventOf<'help'>, now: number): Step {
  if (pressedAt !== null && state.helpPresses.includes(pressedAt)) return { state };
  const alarm: Alarm =
    state.alarm && !state.alarm.acknowledged ? { ...state.alarm, reason: 'help' } : newAlarm(state, 'help', now);
  const helpPresses = [...state.helpPresses, pressedAt ?? now].slice(-REMEMBERED_PRESSES);
  const alarmed: EscortState = { ...state, status: 'alarm', alarm, helpPresses };
  if (state.endedAt === null) return { state: alarmed };

  // Overtaken by a later "I'm safe": staff still hear of it, marked so.
  if (pressedAt !== null && state.safePressedAt !== null && pressedAt < state.safePressedAt)
    return { state: { ...alarmed, alarm: { ...alarm, walkerSafeAt: alarm.walkerSafeAt ?? state.endedAt } } };

  const reopened = { ...alarmed, alarm: { ...alarm, walkerSafeAt: null } };
  return { state: onAnotherEscort ? reopened : { ...reopened, endedAt: null, heardAt: now } };
}

function onSafe(state: EscortState, { pressedAt }: EventOf<'safe'>, now: number): Step {
  if (pressedAt !== null && state.helpPresses.some((help) => help > pressedAt)) return { state };
  const { status, alarm, endedAt } = state;
  const ended = { ...stopTracking(state, now), safePressedAt: pressedAt ?? now };
  // Only staff end an alarm: someone else may be holding the phone.
  if (status === 'alarm' && alarm)
    return { state: { ...ended, alarm: { ...alarm, walkerSafeAt: alarm.walkerSafeAt ?? now } } };
  return { state: endedAt === null ? { ...ended, status: 'completed' } : state };
}

function onCancel(state: EscortState, now: number): Step {
  if (state.status === 'cancelled') return { state };
  if (state.endedAt !== null) return refuse('escort_ended');
  if (state.status !== 'active' || now >= state.deadline)
    return refuse('wrong_status', 'An overdue or alarmed escort cannot be cancelled. Press “I’m safe” instead.');
  return { state: { ...stopTracking(state, now), status: 'cancelled' } };
}

function onAcknowledge(state: EscortState, { by }: EventOf<'acknowledge'>, now: number): Step {
  const { alarm } = state;
  if (!alarm) return NO_ALARM;
  if (alarm.acknowledged) return { state };
  return { state: { ...state, alarm: { ...alarm, acknowledged: { at: now, by }, escalateAt: null } } };
}

function onClose(state: EscortState, { note }: EventOf<'close'>, now: number): Step {
  const { alarm } = state;
  if (!alarm) return NO_ALARM;
  if (!alarm.acknowledged) return refuse('wrong_status', 'Acknowledge the alarm before closing it.');
  if (alarm.closedAt !== null) {
    const repeat = `${NOTE_BREAK}${alarm.note}`.endsWith(NOTE_BREAK + note);
    return repeat ? { state } : refuse('conflict', 'Someone else already closed this alarm.');
  }
  const closed = { ...alarm, closedAt: now, note: alarm.note === null ? note : alarm.note + NOTE_BREAK + note };
  return { state: { ...stopTracking(state, now), status: 'completed', alarm: closed } };
}

function onTick(state: EscortState, now: number): Step {
  const due = timersOf(state);
  let next = state;
  if (now >= due.signalLost) next = { ...next, signalLost: true };
  if (now >= due.overdue) next = { ...next, status: 'overdue' };
  if (now >= due.alarm) next = { ...next, status: 'alarm', alarm: newAlarm(next, 'overdue', now) };
  if (now < due.mail || !next.alarm) return { state: next };
  return { state: { ...next, alarm: { ...next.alarm, escalateAt: null } }, effects: [{ type: 'mailStaff' }] };
}
