import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { retryDelayMs } from '../src/rules/delivery';
import { suggestedMinutes } from '../src/rules/escortTiming';
import { placeAt } from '../src/rules/geo';
import { uploadSize } from '../src/rules/photoSize';
import { nextStatuses, REPORT_STATUSES } from '../src/rules/status';
import { phoneSchema } from '../src/schemas/common';
import { joinRequest } from '../src/schemas/organization';
import { reportText } from '../src/schemas/report';

const north = (metres) => ({ lat: 49 + metres / 111_195, lon: -123 });

it('allows only the forward order, and resolved back to in progress', () => {
  const moves = REPORT_STATUSES.flatMap((from) => nextStatuses(from).map((to) => `${from}>${to}`));
  expect(moves).toEqual([
    'submitted>acknowledged',
    'acknowledged>in_progress',
    'in_progress>resolved',
    'resolved>closed',
    'resolved>in_progress',
  ]);
});

it('backs off at 5 s, 30 s, 2 min and then 10 min for ever', () => {
  expect([1, 2, 3, 4, 99].map(retryDelayMs)).toEqual([5000, 30_000, 120_000, 600_000, 600_000]);
});

it('suggests the walk at 1.2 m/s plus 3 minutes, within 5 to 120', () => {
  expect([10, 700, 50_000].map((metres) => suggestedMinutes(north(0), north(metres)))).toEqual([5, 13, 120]);
});

it('fits any photo within 1,600 px and never enlarges it', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = uploadSize({ width, height });
      expect(Math.max(size.width, size.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});

describe('the place at a point', () => {
  const top = north(400).lat;
  const ring = [
    [-123.001, 49],
    [-122.999, 49],
    [-122.999, top],
    [-123.001, top],
    [-123.001, 49],
  ];
  const hall = { name: 'Hall', ...north(200), outline: [[ring]] };
  const kiosk = { name: 'Kiosk', ...north(-10) };

  it('prefers the outline that holds it to a nearer point', () => {
    expect(placeAt(north(5), [kiosk, hall]).name).toBe('Hall');
  });

  it('measures to the wall of a large building, not to its middle', () => {
    expect(placeAt(north(-2), [kiosk, hall]).name).toBe('Hall');
    expect([474, 476].map((metres) => placeAt(north(metres), [hall])?.name)).toEqual(['Hall', undefined]);
  });

  it('falls back to the nearest within 75 m', () => {
    expect(placeAt(north(-84), [hall, kiosk]).name).toBe('Kiosk');
    expect(placeAt(north(-86), [hall, kiosk])).toBeUndefined();
  });
});

describe('typed input', () => {
  it('counts an emoji as one character', () => {
    expect(reportText.safeParse('🚨'.repeat(2000)).success).toBe(true);
    expect(reportText.safeParse('🚨'.repeat(2001)).error.issues[0].message).toContain('at most 2,000');
  });

  it('refuses what a database would alter', () => {
    expect(['a\0b', '\ud83d'].map((text) => reportText.safeParse(text).success)).toEqual([false, false]);
  });

  it('reads a join code in any case, with spaces and dashes', () => {
    expect(joinRequest.parse({ joinCode: ' abcd – 2345 ' }).joinCode).toBe('ABCD2345');
  });

  it('takes phone numbers as people write them, and nothing that changes a tel: link', () => {
    const valid = (phone) => phoneSchema.safeParse(phone).success;
    expect(['911', '+1 (604) 822-2222', '(604) 822.2222'].every(valid)).toBe(true);
    expect(['', 'call us', '911;x', '*21*555#'].some(valid)).toBe(false);
  });
});
