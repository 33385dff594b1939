import { writeFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { makePhoto } from '../backend/test/support/photos';
import { DESK, HERE } from '../e2e/support/browser';
import { importHalls } from '../e2e/support/places';
import { expect, test } from './support/fixtures';

/** As narrow as these browsers' windows go. */
const PHONE = { width: 500, height: 900 };
/** How long after a click WebKit still lets a page take a wake lock, or play a new element, with a margin. */
const TAP_LASTS_MS = { wakeLock: 6_000, sound: 32_000 };

for (const engine of ['WebKit', 'Firefox'] as const) {
  test(`${engine}: sign in, report with a photo, reply, escort and Help`, async ({ campus, signIn }, testInfo) => {
    const { reporter, dispatcher, params } = campus;
    const outlastTap = (ms: number) => pause(engine === 'WebKit' ? Math.max(0, ms) : 0);
    await importHalls(campus);
    const [phone, desk] = await Promise.all([signIn(engine, reporter, PHONE), signIn(engine, dispatcher, DESK)]);

    await desk.press(engine === 'WebKit' ? 'Not now' : 'Continue');
    await desk.press('Console');
    await desk.shows('No open reports');
    const heard = await desk.recordSounds();

    await test.step('location, once allowed, stays on after a reload', async () => {
      if (engine === 'WebKit') await phone.press('Allow location');
      await phone.allowUntil('Allowed');
      await phone.press('Continue');
      await phone.shows('Report a Problem');
      await phone.reload();
      await phone.press('Report a Problem');
      await phone.allowUntil('From GPS');
    });

    await test.step('a report with a photo reaches the desk', async () => {
      const photo = testInfo.outputPath('photo.jpg');
      await writeFile(photo, await makePhoto({ width: 3000, height: 2000, orientation: 6 }));
      await phone.press('Suspicious person');
      await phone.type('What is happening?', 'Someone is trying doors');
      await phone.chooseFile('Gallery', photo);
      await expect.poll(() => phone.read(`!!document.querySelector('[aria-label="Remove photo 1"]')`)).toBe(true);
      await phone.press('Send to ');
      await expect
        .poll(async () => (await reporter.call('listReports', { params })).items)
        .toMatchObject([{ lat: HERE.latitude, lon: HERE.longitude, photos: [{ width: 1600, height: 1067 }] }]);
      await expect.poll(() => heard('chime')).toBe('visible');
      await desk.press('Someone is trying doors');
      await expect
        .poll(() => desk.read('[...document.images].some((it) => it.naturalWidth > it.naturalHeight)'))
        .toBe(true);
    });

    await test.step('the desk’s reply reaches the phone', async () => {
      await desk.type('Message', 'Officer en route');
      await desk.press('Send message');
      await phone.shows('Officer en route');
    });
    const deskLeftAt = Date.now();

    await test.step('an escort starts and keeps the screen on, however slowly the prompt is answered', async () => {
      await phone.press('Back');
      await phone.shows('Escort Me');
      await phone.reload();
      const lockHeld = await phone.recordWakeLock();
      await phone.press('Escort Me');
      await phone.prompted();
      await phone.press('Choose destination');
      await phone.type('Search campus places', 'cafe');
      for (const name of ['Café Émile', 'Use this location', 'Continue', 'Start escort']) await phone.press(name);
      await outlastTap(TAP_LASTS_MS.wakeLock);
      await phone.allowUntil('Location on');
      await expect
        .poll(async () => (await reporter.call('listMyEscorts')).items)
        .toMatchObject([{ lastPoint: { lat: HERE.latitude } }]);
      await expect.configure({ soft: true }).poll(lockHeld).toBe(true);
    });

    await test.step('Help sounds the siren at a desk that nobody has touched', async () => {
      await outlastTap(deskLeftAt + TAP_LASTS_MS.sound - Date.now());
      await phone.press('Help');
      await phone.shows('Alarm sent to security');
      await desk.shows('Pressed Help');
      await expect.poll(() => heard('siren')).toBe('visible');
      // It goes on past the end of its file.
      await pause(2_000);
      await desk.driver.executeScript('localStorage.removeItem("heard siren")');
      await expect.poll(() => heard('siren')).toBe('visible');
      await desk.press('Acknowledge');
      await phone.shows('Security has seen your alarm');
    });
  });
}
