import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { batteryPercent, batteryBand, isBatteryLow } from '../src/rules/battery';
import { addStretch, drainRate, NO_DRAIN } from '../src/rules/batteryDrain';
import { forecastBattery } from '../src/rules/batteryForecast';
import { HOUR, MINUTE } from '../src/rules/time';

const seeded = { seed: 15 };
const pct = fc.integer({ min: 0, max: 100 });
const minutes = fc.integer({ min: 5, max: 120 });
const rate = fc.integer({ min: 1, max: 80 });
const severity = ({ outlook }) => ['fine', 'willSlow', 'mayNotLast'].indexOf(outlook);

test('levels: 15% is not low, 14% is, 5% is critical, and −1 is unknown', () => {
  expect([15, 14, 6, 5, 0, -1, null].map(batteryBand)).toEqual([
    'ok',
    'low',
    'low',
    'critical',
    'critical',
    'unknown',
    'unknown',
  ]);
  expect(isBatteryLow(batteryPercent(-1))).toBe(false);
  // Phones hand over a 32-bit float.
  expect([0, Math.fround(0.14), Math.fround(0.15), 1, -1, NaN].map(batteryPercent)).toEqual([
    0,
    14,
    15,
    100,
    null,
    null,
  ]);
});

describe('the forecast', () => {
  test.each([
    [62, 20, 58, 'fine'],
    [19, 20, 15, 'fine'],
    [18, 20, 14, 'willSlow'],
    [11, 20, 7, 'willSlow'],
    [10, 20, 6, 'mayNotLast'],
    [3, 120, 0, 'mayNotLast'],
  ])('%i%% and %i minutes leave %i%%: %s', (nowPct, walk, arrivalPct, outlook) => {
    expect(forecastBattery(nowPct, walk, 12)).toEqual({ nowPct, arrivalPct, outlook });
  });

  test('is not made from an unknown level', () => {
    expect([forecastBattery(null, 20, 12), forecastBattery(-1, 20, 12)]).toEqual([null, null]);
  });

  test('stays between empty and the present level, and its words agree with its figure', () => {
    fc.assert(
      fc.property(pct, minutes, rate, (now, walk, perHour) => {
        const { arrivalPct, outlook } = forecastBattery(now, walk, perHour);
        expect(arrivalPct).toBeGreaterThanOrEqual(0);
        expect(arrivalPct).toBeLessThanOrEqual(now);
        if (outlook !== 'mayNotLast') expect(outlook).toBe(arrivalPct < 15 ? 'willSlow' : 'fine');
        expect(outlook === 'mayNotLast').toBe(now * 60 - perHour * (walk + 10) < 5 * 60);
      }),
      seeded,
    );
  });

  test('never improves with less battery, a longer walk or a faster drain', () => {
    fc.assert(
      fc.property(pct, minutes, rate, fc.tuple(fc.nat(20), fc.nat(20), fc.nat(20)), (now, walk, perHour, more) => {
        const before = forecastBattery(now, walk, perHour);
        const after = forecastBattery(Math.max(0, now - more[0]), walk + more[1], perHour + more[2]);
        expect(after.arrivalPct).toBeLessThanOrEqual(before.arrivalPct);
        expect(severity(after)).toBeGreaterThanOrEqual(severity(before));
      }),
      seeded,
    );
  });
});

describe('the learned rate', () => {
  const reading = (pct, minute, pluggedIn = false) => ({ pct, pluggedIn, at: minute * MINUTE });
  const drainOf = (readings) =>
    readings.slice(1).reduce((sum, to, index) => addStretch(sum, readings[index], to), NO_DRAIN);

  test('is assumed until the drops add up to 15%', () => {
    const walk = { dropPct: 5, ms: HOUR / 4 };
    expect(drainRate([])).toEqual({ pctPerHour: 12, learned: false });
    expect(drainRate([walk, walk])).toEqual({ pctPerHour: 12, learned: false });
    expect(drainRate([walk, walk, walk])).toEqual({ pctPerHour: 20, learned: true });
  });

  test.each([
    ['on a charger', reading(50, 0, true), reading(49, 1, true)],
    ['that ends on a charger', reading(50, 0), reading(49, 1, true)],
    ['with a rise', reading(50, 0), reading(55, 1)],
    ['of unknown level', reading(50, 0), reading(null, 1)],
    ['with the phone off', reading(50, 0), reading(20, 30)],
    ['with the clock set back', reading(50, 10), reading(49, 1)],
  ])('ignores a stretch %s', (_, from, to) => {
    expect(addStretch(NO_DRAIN, from, to)).toEqual(NO_DRAIN);
  });

  test('sees past 5% steps: walks too short to show a step still count', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8, max: 30 }), fc.double({ min: 0, max: 0.16, noNaN: true }), (perHour, phase) => {
        const walks = Array.from({ length: 30 }, (_, walk) => {
          const start = 80 + phase + walk / 6;
          const shown = (minute) => Math.floor((start - (perHour * minute) / 60) / 5) * 5;
          return drainOf(Array.from({ length: 21 }, (_, minute) => reading(shown(minute), minute)));
        });
        expect(Math.abs(drainRate(walks).pctPerHour - perHour)).toBeLessThanOrEqual(0.6);
      }),
      seeded,
    );
  });

  test('is positive and finite whatever the phone reports', () => {
    const readings = fc.array(fc.tuple(fc.option(pct), fc.nat(12), fc.boolean()), { maxLength: 60 });
    fc.assert(
      fc.property(readings, (rows) => {
        const { pctPerHour } = drainRate([drainOf(rows.map((row) => reading(...row)))]);
        expect(pctPerHour > 0 && Number.isFinite(pctPerHour)).toBe(true);
      }),
      seeded,
    );
  });
});
