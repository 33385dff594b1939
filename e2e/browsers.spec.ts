import type { Locator, Page } from '@playwright/test';
import { DESK, HERE, PHONE, SMALL_PHONE } from './support/browser';
import { button, recordSignals, setVisible } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { importHalls, searchFor } from './support/places';
import { description, fillReport, sendButton } from './support/reportForm';
import { ANDROID, imitate, IPHONE, setKeyboard } from './support/safari';

const PLAN = { destLat: HERE.latitude + 0.001, destLon: HERE.longitude, expectedMinutes: 20 };
const latest = async ({ reporter, params }) => (await reporter.call('listReports', { params })).items[0];

async function startEscort(page: Page) {
  await button(page, 'Choose destination').click();
  await searchFor(page, 'cafe', 'Café Émile');
  for (const name of ['Use this location', 'Continue', 'Start escort']) await button(page, name).click();
  await button(page, 'Help').waitFor();
}

test.describe('where the permission query always answers "prompt"', () => {
  test('a grant of location is remembered, until a request is denied', async ({ campus, open }) => {
    const phone = await open(campus.reporter, '/report');
    await imitate(phone, 'forgetfulQuery');
    await button(phone, 'Turn on location').click();
    await expect(phone.getByText('From GPS')).toBeVisible();

    await phone.reload();
    await expect(phone.getByText('From GPS')).toBeVisible();
    await fillReport(phone, 'After a reload');
    await sendButton(phone).click();
    await expect.poll(() => latest(campus)).toMatchObject({ lat: HERE.latitude, locationOff: false });

    await phone.context().clearPermissions();
    await phone.context().grantPermissions([]);
    await phone.goto('/report');
    await expect(phone.getByText('Location off').filter({ visible: true })).toBeVisible();
    await phone.reload();
    await expect(button(phone, 'Turn on location')).toBeVisible();
  });

  test('an escort starts', async ({ campus, open }) => {
    await importHalls(campus);
    const phone = await open(campus.reporter, '/escort');
    await imitate(phone, 'forgetfulQuery');
    await startEscort(phone);
    const running = async () => (await campus.reporter.call('listMyEscorts')).items;
    await expect.poll(running).toMatchObject([{ lastPoint: { lat: HERE.latitude } }]);
  });

  test('the camera stays open after a look at another tab', async ({ campus, open }) => {
    const phone = await open(campus.reporter, '/report');
    await imitate(phone, 'forgetfulQuery');
    await button(phone, 'Camera').click();
    await phone.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await setVisible(phone, false);
    await setVisible(phone, true);
    await button(phone, 'Take photo').click();
    await expect(phone.getByText('1 photo taken')).toBeVisible();
  });
});

test('the camera’s photo arrives 1,600 px wide', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/report');
  await fillReport(phone, 'A number plate');
  await button(phone, 'Camera').click();
  await phone.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await button(phone, 'Take photo').click();
  await phone.getByText('1 photo taken').waitFor();
  await button(phone, 'Done').click();
  await sendButton(phone).click();
  await expect.poll(async () => (await latest(campus))?.photos).toMatchObject([{ width: 1600 }]);
});

test('one silent click lets the chime and the siren sound later', async ({ campus, open }) => {
  const desk = await open(campus.dispatcher, '/console', { viewport: DESK });
  await imitate(desk, 'soundPerElement');
  await desk.getByText('No open reports').waitFor();
  const signals = await recordSignals(desk);
  const sounds = async () => (await signals()).sounds.map((src) => src.match(/chime|siren/)[0]);
  await desk.getByRole('heading', { name: 'Console' }).click();

  await campus.sendReport();
  await expect.poll(sounds).toEqual(['chime']);
  const { id } = await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
  await campus.reporter.call('callForHelp', { params: { id } });
  await expect.poll(sounds).toEqual(['chime', 'siren']);
});

test('Start shift plays the siren, asks for notifications, and leaves only what is still off', async ({
  campus,
  open,
}) => {
  const desk = await open(campus.dispatcher, '/console', { viewport: DESK, permissions: [] });
  await button(desk, 'Start shift').waitFor();
  await expectAccessible(desk, 'shift-offer');
  const signals = await recordSignals(desk);
  await desk.evaluate(`Notification.requestPermission = async () => ((window.asked = true), 'denied'); 0`);
  await button(desk, 'Start shift').click();
  await expect.poll(async () => (await signals()).sounds).toEqual([expect.stringContaining('siren')]);
  expect(await desk.evaluate('asked')).toBe(true);
  await expect(desk.getByText('Notifications are off')).toBeVisible();
  await expectAccessible(desk, 'shift-notifications-off');

  await desk.context().grantPermissions(['notifications']);
  await setVisible(desk, false);
  await setVisible(desk, true);
  await expect(desk.getByText(/shift|siren|blocked|notifications/i)).toHaveCount(0);
});

test('the escort keeps the screen on from a tap, and says when it cannot', async ({ campus, open }) => {
  await importHalls(campus);
  const phone = await open(campus.reporter, '/escort', { viewport: SMALL_PHONE });
  await imitate(phone, 'wakeLockInTap');
  const locks = () => phone.evaluate('locks.size');
  const notice = phone.getByText('The screen may lock');
  await startEscort(phone);
  await expect.poll(locks).toBe(1);
  await expect(notice).toHaveCount(0);

  await phone.reload();
  await expect(notice).toBeInViewport();
  await expectAccessible(phone, 'escort-screen-may-lock');
  await button(phone, 'Keep it on').click();
  await expect.poll(locks).toBe(1);
  await expect(notice).toHaveCount(0);

  await phone.evaluate('locks.forEach((lock) => lock.release())');
  await button(phone, 'Keep it on').click();
  await expect.poll(locks).toBe(1);
  await button(phone, 'I’m safe').click();
  await expect.poll(locks).toBe(0);
});

test.describe('installing', () => {
  test('an iPhone tab gives the steps before sign-in, and the installed app does not', async ({ open }) => {
    const phone = await open(null, '/', { ...IPHONE, viewport: SMALL_PHONE });
    await imitate(phone, 'noNotifications');
    await expect(phone.getByText(/Share.*Add to Home Screen/)).toBeInViewport({ ratio: 1 });
    await expect(button(phone, 'Send code')).toBeInViewport({ ratio: 1 });
    await expectAccessible(phone, 'install-iphone');

    await imitate(phone, 'installed');
    await button(phone, 'Send code').waitFor();
    await expect(phone.getByText('Home Screen')).toHaveCount(0);
  });

  test('Android offers the browser’s own prompt, once', async ({ open }) => {
    const phone = await open(null, '/', ANDROID);
    await button(phone, 'Send code').waitFor();
    await phone.evaluate(`dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {
      prompt: async () => void (window.prompted = true) }))`);
    await button(phone, 'Install').waitFor();
    await expectAccessible(phone, 'install-android');
    await button(phone, 'Install').click();
    await expect(button(phone, 'Install')).toHaveCount(0);
    expect(await phone.evaluate('prompted')).toBe(true);
  });

  test('Settings points only to settings that exist', async ({ campus, open }) => {
    const tab = await open(campus.reporter, '/settings', { ...IPHONE, permissions: [] });
    await imitate(tab, 'noNotifications');
    await expect(tab.getByText(/Share.*Add to Home Screen/)).toBeVisible();
    await expect(button(tab, 'Allow notifications')).toHaveCount(0);
    await expectAccessible(tab, 'settings-iphone-tab');

    for (const [device, way] of [
      [IPHONE, 'Location Services'],
      [ANDROID, 'hold this app’s icon'],
    ] as const) {
      const app = await open(campus.reporter, '/settings', { ...device, permissions: [] });
      await imitate(app, 'installed');
      await expect(app.getByText(way)).toBeVisible();
      await expect(app.getByText('beside the address')).toHaveCount(0);
    }
  });
});

test('the iOS keyboard covers neither Send, nor the field, nor a sheet’s button', async ({ campus, open }) => {
  const KEYBOARD = 380;
  const phone = await open(campus.reporter, '/report', IPHONE);
  const expectAbove = (control: Locator, top = 0) =>
    expect(async () => {
      const { y, height } = await control.boundingBox();
      expect(y).toBeGreaterThanOrEqual(top);
      expect(y + height).toBeLessThanOrEqual(top + PHONE.height - KEYBOARD);
    }).toPass({ timeout: 20_000 });

  await fillReport(phone, 'Typing');
  await setKeyboard(phone, KEYBOARD);
  await expectAbove(sendButton(phone));
  await expect(description(phone)).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(phone, 'keyboard-report');
  await setKeyboard(phone, KEYBOARD, 120);
  await expectAbove(button(phone, 'Back'), 120);
  await expectAbove(sendButton(phone), 120);
  await setKeyboard(phone, 0);
  await expect.poll(async () => (await sendButton(phone).boundingBox()).y).toBeGreaterThan(PHONE.height - 100);

  await phone.goto('/settings');
  await button(phone, 'Change name').click();
  await phone.getByRole('dialog').getByRole('textbox').click();
  await setKeyboard(phone, KEYBOARD);
  await expectAbove(phone.getByRole('dialog').getByRole('button', { name: /^Save/ }));
  await expectAccessible(phone, 'keyboard-sheet');
});
