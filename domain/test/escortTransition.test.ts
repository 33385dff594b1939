import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deskRank } from '../src/rules/escortDeskOrder';
import { nextDueAt, startingState } from '../src/rules/escortState';
import { escortTransition } from '../src/rules/escortTransition';
import { DAY, MINUTE, SECOND } from '../src/rules/time';

const START = Date.UTC(2027, 0, 1);
const TICK = { type: 'tick' } as const;
const POINT = { lat: 49, lon: -123, accuracyM: 5, batteryPct: 80, phoneAt: START };

// Few distinct times, so that presses repeat and overtake each other.
const phoneTime = fc.nat(8).map((minutes) => START + minutes * MINUTE);
const maybeTime = fc.option(phoneTime, { freq: 4 });
const point = fc.record({ phoneAt: phoneTime, batteryPct: fc.constantFrom(null, 3, 80) });
const event = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const anyEvent = fc.oneof(
  event('points', {
    points: fc.array(
      point.map((part) => ({ ...POINT, ...part })),
      { minLength: 1, maxLength: 3 },
    ),
    sentAt: maybeTime,
  }),
  event('help', { pressedAt: maybeTime, onAnotherEscort: fc.boolean() }),
  event('safe', { pressedAt: maybeTime }),
  event('cancel'),
  event('acknowledge', { by: fc.constantFrom('ana', 'ben') }),
  event('close', { note: fc.constantFrom('Found safe', 'Walked home') }),
  event('tick'),
  event('tick'),
);
const wait = fc.constantFrom(0, SECOND, MINUTE, 2 * MINUTE, 5 * MINUTE);
const walks = fc.array(fc.tuple(wait, anyEvent), { maxLength: 25, size: 'max' });

/** Gives `check` the steps of each random walk. A refused event is a step that changes nothing. */
function forEveryWalk(check) {
  const property = fc.property(walks, (walk) => {
    let [state, now] = [startingState(5, START), START];
    const steps = walk.map(([waited, event]) => {
      now += waited;
      const before = state;
      const outcome = { state, effects: [], announcements: [], ...escortTransition(before, event, now) };
      state = outcome.state;
      return { ...outcome, before, event, now };
    });
    check(steps);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
}
const forEveryStep = (check) => forEveryWalk((steps) => steps.forEach(check));

test('no order of events loses a Help: it sounds until acknowledged and stays until closed', () => {
  forEveryWalk((steps) => {
    const heard = new Set();
    let owed = null;
    for (const { event, state, now, refusal, announcements } of steps) {
      if (event.type === 'help' && !heard.has(event.pressedAt)) {
        heard.add(event.pressedAt ?? now);
        expect(announcements).toContainEqual({ type: 'alarm' });
        owed = 'acknowledge';
      } else if (event.type === owed) {
        expect(refusal).toBeUndefined();
        owed = owed === 'acknowledge' ? 'close' : null;
      }
      if (!owed) continue;
      expect(state).toMatchObject({ status: 'alarm', alarm: { reason: 'help', closedAt: null } });
      expect(state.alarm.acknowledged === null).toBe(owed === 'acknowledge');
      expect(deskRank(state)).not.toBeNull();
    }
  });
});

test('an “I’m safe” pressed before a Help never stops the tracking', () => {
  forEveryStep(({ before, event, state }) => {
    if (event.type === 'safe' && event.pressedAt !== null && event.pressedAt < Math.max(...before.helpPresses))
      expect(state).toBe(before);
  });
});

test('nothing tracks after the end, and only a Help starts it again', () => {
  forEveryStep(({ before, event, state, effects, announcements }) => {
    if (state.status === 'completed' || state.status === 'cancelled') expect(state.endedAt).not.toBeNull();
    if (state.endedAt !== null) expect(state.signalLost).toBe(false);
    if (before.endedAt === null) return;
    expect(state.lastPoint).toBe(before.lastPoint);
    expect(effects.map(({ type }) => type)).not.toContain('storePoints');
    expect(announcements.map(({ type }) => type)).not.toContain('point');
    if (event.type !== 'help' || event.onAnotherEscort) expect(state.endedAt).toBe(before.endedAt);
  });
});

test('the next due time is exact, and a second tick does nothing', () => {
  forEveryStep(({ state, now }) => {
    const due = nextDueAt(state);
    expect(escortTransition(state, TICK, due === null ? now + DAY : due - 1).state).toBe(state);
    if (due !== null) expect(escortTransition(state, TICK, due).state).not.toEqual(state);
    const ticked = escortTransition(state, TICK, now).state;
    expect(escortTransition(ticked, TICK, now)).toEqual({ state: ticked, effects: [], announcements: [] });
  });
});

test('a walker who goes quiet raises an alarm, and staff are mailed once', () => {
  let state = startingState(5, START);
  const seen = [];
  for (let due = nextDueAt(state); due !== null && seen.length < 9; due = nextDueAt(state)) {
    const outcome = escortTransition(state, TICK, due);
    state = outcome.state;
    seen.push([...outcome.announcements, ...outcome.effects].map((item) => item.status ?? item.type));
  }
  expect(seen).toEqual([['signalLost'], ['overdue'], ['alarm', 'alarm'], ['mailStaff']]);
});

test('the desk’s order goes by urgency, then time, and agrees with the ranks that 0.1.0 stored', () => {
  const walking = startingState(5, START);
  const alarmed = (acknowledged) => ({ ...walking, status: 'alarm', alarm: { raisedAt: START, acknowledged } });
  const ranks = [
    alarmed(null),
    alarmed({ at: START, by: 'ana' }),
    { ...startingState(120, START), status: 'overdue' },
    { ...startingState(60, START), signalLost: true },
    { ...startingState(30, START), lastPoint: { ...POINT, batteryPct: 5 } },
    walking,
    startingState(6, START),
  ].map(deskRank);
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => a - b));
  expect(ranks.every(Number.isSafeInteger)).toBe(true);
  expect([ranks[0], ranks[1], ranks[2], ranks[5]]).toEqual([
    START,
    1e15 + START,
    2e15 + START + 120 * MINUTE,
    3e15 + START + 5 * MINUTE,
  ]);
  for (const status of ['completed', 'cancelled']) expect(deskRank({ ...walking, status })).toBeNull();
});
