import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIRST_CADENCE, nextCadence, pointIntervalMs } from '../src/rules/pointCadence';

const METRE = 1 / 111_195;

/** The seconds at which fixes, one every `step` seconds, become points. */
function pointTimes(seconds, { step = 1, metres = (s) => 1.2 * s, battery = () => 80, alarmed = false } = {}) {
  const times = [];
  let cadence = FIRST_CADENCE;
  for (let second = 0; second <= seconds; second += step) {
    const sample = { lat: metres(second) * METRE, lon: 0, at: second * 1000, batteryPct: battery(second) };
    cadence = nextCadence(cadence, sample, alarmed);
    if (cadence.last === sample) times.push(second);
  }
  return times;
}

test.each([
  [true, 15, 15_000],
  [true, 14, 60_000],
  [true, -1, 15_000],
  [true, null, 15_000],
  [false, 100, 60_000],
])('moving %s at %s%% is every %i ms', (moving, batteryPct, interval) => {
  expect(pointIntervalMs({ moving, batteryPct, alarmed: false })).toBe(interval);
});

test('a walk gives a point every 15 s, and standing still or a low battery one a minute', () => {
  expect(pointTimes(60)).toEqual([0, 15, 30, 45, 60]);
  expect(pointTimes(120, { metres: (s) => 4 * Math.sin(s) })).toEqual([0, 60, 120]);
  expect(pointTimes(120, { battery: () => 14 })).toEqual([0, 60, 120]);
});

test('reaching 5% gives one point at once', () => {
  expect(pointTimes(130, { battery: (s) => (s < 7 ? 6 : s < 20 ? 5 : 4) })).toEqual([0, 7, 67, 127]);
});

test('an alarm is never throttled', () => {
  expect(pointTimes(45, { metres: () => 0, battery: () => 3, alarmed: true })).toEqual([0, 15, 30, 45]);
});

test('a fix that is a moment early, or follows a clock set back, still counts', () => {
  const last = { lat: 0, lon: 0, at: 600_000, batteryPct: 80 };
  for (const at of [614_980, 1000]) {
    expect(nextCadence({ last, moving: true }, { ...last, lat: 18 * METRE, at }, false).last.at).toBe(at);
  }
});

test('on any walk, points come no closer than 15 s and no further apart than a minute and one fix', () => {
  const perSecond = (value) => fc.array(value, { minLength: 301, maxLength: 301 });
  const batteries = perSecond(fc.option(fc.integer({ min: 6, max: 100 })));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), perSecond(fc.nat(15)), batteries, (step, places, levels) => {
      const times = pointTimes(300, { step, metres: (s) => places[s], battery: (s) => levels[s] });
      expect(times.at(-1)).toBeGreaterThan(300 - 60 - step);
      for (const [index, time] of times.slice(1).entries()) {
        expect(time - times[index]).toBeGreaterThanOrEqual(15);
        expect(time - times[index]).toBeLessThan(60 + step);
      }
    }),
    { seed: 15 },
  );
});
