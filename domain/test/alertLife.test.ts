import { expect, test } from 'vitest';
import { bannerAlerts, isExpired, lifeMs } from '../src/rules/alertLife';
import { DAY, HOUR, MINUTE } from '../src/rules/time';

const alert = (severity, createdAt, expiresAt) => ({
  severity,
  createdAt: new Date(createdAt).toISOString(),
  expiresAt: new Date(expiresAt).toISOString(),
});

test('an alert expires at its expiry time, and not before', () => {
  expect([99, 100].map((now) => isExpired(alert('info', 0, 100), now))).toEqual([false, true]);
});

test('Home shows the latest active alert, but nothing newer hides an emergency', () => {
  const [fire, gas, heat, party] = [
    alert('emergency', 1, 50),
    alert('emergency', 2, 40),
    alert('warning', 3, 90),
    alert('info', 4, 70),
  ];
  const shownAt = (now) => bannerAlerts([heat, fire, party, gas], now);
  expect([10, 45, 60, 80, 95].map(shownAt)).toEqual([[gas, fire], [fire], [party], [heat], []]);
});

test('a length of time is read as people type it, or refused', () => {
  expect([' 4 ', '1.5', '1,5', '.5'].map((text) => lifeMs(text, 'hours') / HOUR)).toEqual([4, 1.5, 1.5, 0.5]);
  expect([lifeMs('1', 'minutes'), lifeMs('365', 'days')]).toEqual([MINUTE, 365 * DAY]);
  for (const text of ['', '0', '-1', '4h', '1e2', '1,000', '366']) expect(lifeMs(text, 'days'), text).toBeNull();
  expect(lifeMs('0.5', 'minutes')).toBeNull();
});
