import { setTimeout as pause } from 'node:timers/promises';
import { DESK, HERE } from '../e2e/support/browser';
import { expect, test } from './support/fixtures';

test('Chromium: a desk in a background tab sounds the chime and the siren', async ({ server, campus, signIn }) => {
  const { reporter, dispatcher, params } = campus;
  const desk = await signIn('Chromium', dispatcher, DESK);
  await desk.press('Continue');
  await desk.press('Console');
  await desk.shows('No open reports');
  const heard = await desk.recordSounds();

  await desk.driver.switchTo().newWindow('tab');
  await desk.driver.get(`${server.url}/icon-192.png`);
  // Until the last click no longer counts.
  await pause(10_000);

  const body = { destLat: HERE.latitude, destLon: HERE.longitude, expectedMinutes: 20 };
  const { id } = await reporter.call('startEscort', { params, body });
  await reporter.call('callForHelp', { params: { id } });
  await expect.poll(() => heard('siren')).toBe('hidden');
  await campus.sendReport();
  await expect.poll(() => heard('chime')).toBe('hidden');
});
