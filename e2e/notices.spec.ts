import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE } from '../domain/src/rules/time';
import { DESK, HERE, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, setVisible } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { description, fillReport } from './support/reportForm';
import { upgradable } from './support/upgradable';

const PLAN = { destLat: HERE.latitude + 0.001, destLon: HERE.longitude + 0.003, expectedMinutes: 5 };
const SMALL = { viewport: SMALL_PHONE };

const broadcast = (campus, title, severity = 'emergency', body = 'Lock the door and stay inside.') =>
  campus.dispatcher.call('sendAlert', {
    params: campus.params,
    body: { title, body, severity, expiresAt: new Date(Date.now() + HOUR).toISOString() },
  });
const say = (user, { id }, text) => user.call('postMessage', { params: { id }, body: { text } });
const notice = (page, name) => page.getByRole('button', { name: new RegExp(name) });
const toast = (page, text) => page.getByRole('status').filter({ hasText: text });
const tab = (page, name) => page.getByRole('tab', { name });

/** Asserts that its top, middle and bottom are on screen, with nothing over them. */
const expectInSight = (locator) =>
  expect
    .poll(() =>
      locator.evaluate((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return [0.1, 0.5, 0.9].every((part) =>
          element.contains(document.elementFromPoint(left + width / 2, top + height * part)),
        );
      }),
    )
    .toBe(true);

/** Where the screen's controls are, and which of them a notice overlaps. */
const controlsOf = (page) =>
  page.evaluate(() => {
    const NOTICE = '[role=status], [role=alert]';
    const notices = [...document.querySelectorAll(NOTICE)].filter((each) => each.querySelector('[role=button]'));
    return [...document.querySelectorAll('[role=button], [role=radio], [role=tab], input, textarea')]
      .filter((control) => !control.closest(NOTICE) && control.getBoundingClientRect().height > 0)
      .map((control) => {
        const { left, top, width, height } = control.getBoundingClientRect();
        const covered = [0.1, 0.5, 0.9].some((part) => {
          const over = document.elementFromPoint(left + width * part, top + height * part);
          return notices.some((each) => each.contains(over));
        });
        return { name: control.ariaLabel ?? control.textContent, top, covered };
      });
  });
const expectNoneCovered = async (page) => expect((await controlsOf(page)).filter(({ covered }) => covered)).toEqual([]);

test('emergencies take one strip that covers nothing, and Back from one finds the check-in intact', async ({
  campus,
  open,
}) => {
  const report = await campus.sendReport();
  const phone = await open(campus.reporter, '/check-in', SMALL);
  await phone.getByLabel('Note (optional)').fill('Room 204');
  for (const title of ['Gas leak', 'Flood', 'Lockdown']) await broadcast(campus, title);
  await expectInSight(notice(phone, 'Lockdown'));
  await expectNoneCovered(phone);
  await expect(notice(phone, 'Lockdown')).toContainText('1 of 3 · North Campus');
  expect((await button(phone, 'Back').boundingBox()).y).toBeLessThan(70);
  await phone.getByRole('radio', { name: 'Need Help' }).click();

  await say(campus.dispatcher, report, 'Stay where you are');
  await expectInSight(toast(phone, 'Stay where you are'));
  await expectNoneCovered(phone);
  await expectAccessible(phone, 'notices-check-in');

  await notice(phone, 'Lockdown').click();
  await expectInSight(phone.getByRole('article', { name: 'Lockdown' }));
  await expect(notice(phone, 'Lockdown')).toHaveCount(0);
  await expectAccessible(phone, 'notices-alert');
  await button(phone, 'Back').click();
  await expect(phone.getByLabel('Note (optional)')).toHaveValue('Room 204');
  await expect(phone.getByRole('radio', { name: 'Need Help' })).toBeChecked();

  await button(phone, 'Back').click();
  await expect(notice(phone, 'Flood')).toHaveCount(1);
  await button(phone, /^Report a Problem/).click();
  await expectInSight(notice(phone, '1 of 2.*Flood'));
  await expectNoneCovered(phone);
});

test('an emergency opens as that very alert from its strip, Home and the tray, with no signal', async ({
  campus,
  open,
}) => {
  for (let count = 0; count < 8; count++) await broadcast(campus, `Old news ${count}`, 'info');
  const phone = await open(campus.reporter, '/alerts', SMALL);
  await phone.getByRole('article', { name: 'Old news 3' }).scrollIntoViewIfNeeded();
  const { id } = await broadcast(campus, 'Lockdown');
  await notice(phone, 'Emergency: Lockdown').waitFor();
  await phone.context().setOffline(true);

  const tapInTray = `navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data: { link: '/alerts/${id}' } }))`;
  for (const tap of [
    () => notice(phone, 'Emergency: Lockdown').click(),
    () => phone.evaluate(tapInTray),
    () =>
      tab(phone, 'Home')
        .click()
        .then(() => notice(phone, 'Lockdown').click()),
  ]) {
    await tap();
    await expectInSight(phone.getByRole('article', { name: 'Lockdown' }));
    await button(phone, 'Back').click();
  }
});

test('passing notices say what arrived, in turn, move nothing, and keep out of their own thread', async ({
  campus,
  open,
}) => {
  const [first, second, third] = [await campus.sendReport(), await campus.sendReport(), await campus.sendReport()];
  const phone = await open(campus.reporter, `/reports/${first.id}`, SMALL);
  await say(campus.dispatcher, first, 'We are coming');
  await messagesOf(phone).getByText('We are coming').waitFor();
  await say(campus.dispatcher, second, 'Which door?');
  await say(campus.dispatcher, third, 'Which floor?');
  await toast(phone, /New reply/).waitFor();
  expect(await toast(phone, /New reply/).textContent()).toContain('Which door?');
  await expectInSight(toast(phone, 'Which door?'));
  await expectNoneCovered(phone);
  await expectAccessible(phone, 'notices-thread');
  const controls = await controlsOf(phone);
  await expectInSight(toast(phone, 'Which floor?'));
  await button(phone, 'Dismiss').click();
  await expect(toast(phone, /New reply/)).toHaveCount(0);
  expect((await controlsOf(phone))[0]).toEqual(controls[0]);
});

for (const viewport of [SMALL_PHONE, { width: 900, height: 700 }])
  test(`the Console ${viewport.width} wide tells of other threads only, and covers no control`, async ({
    campus,
    open,
  }) => {
    const report = await campus.sendReport();
    const desk = await open(campus.dispatcher, `/console/reports/${report.id}`, { viewport });
    await messageBox(desk).waitFor();
    await say(campus.reporter, report, 'He has a knife');
    await messagesOf(desk).getByText('He has a knife').waitFor();
    await campus.sendReport({ text: 'Smoke in the lab' });
    await toast(desk, /New re/).waitFor();
    expect(await toast(desk, /New re/).textContent()).toContain('Smoke in the lab');
    await expectInSight(toast(desk, 'Smoke in the lab'));
    await expectNoneCovered(desk);
    await expectAccessible(desk, `notices-console-${viewport.width}`);

    await tab(desk, 'Home').click();
    await button(desk, /^Check-In/).click();
    await desk.getByLabel('Note (optional)').fill('On my rounds');
    await campus.sendReport({ text: 'A broken window' });
    await notice(desk, 'A broken window').click();
    await expectInSight(messageBox(desk));
    await button(desk, 'Back').click();
    await expect(desk.getByLabel('Note (optional)')).toHaveValue('On my rounds');
  });

test('“Are you safe?” and an emergency come in front of the camera, and leave it as it was', async ({
  server,
  campus,
  open,
}) => {
  await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
  const phone = await open(campus.reporter, '/report', SMALL);
  await fillReport(phone, 'He is behind me');
  await button(phone, 'Camera').click();
  await expectInSight(button(phone, 'Done'));

  await server.advance(5 * MINUTE);
  await expectInSight(phone.getByRole('heading', { name: 'Are you safe?' }));
  await broadcast(campus, 'Flood');
  await expectInSight(notice(phone.getByRole('dialog', { name: 'Your escort' }), 'Flood'));
  await expectInSight(button(phone, 'Help'));
  await button(phone.getByRole('dialog', { name: 'Your escort' }), 'Dismiss').click();
  await button(phone.getByRole('dialog', { name: 'Your escort' }), 'Back').click();
  await expectInSight(button(phone, 'Done'));

  await broadcast(campus, 'Lockdown');
  await expectInSight(phone.getByRole('dialog', { name: 'Emergency' }).getByText('Lock the door and stay inside.'));
  await button(phone, 'I have read it').click();
  await button(phone, 'Done').click();
  await expect(description(phone)).toHaveValue('He is behind me');
});

test('“I’m safe” in the overdue prompt ends the walk and shows its summary', async ({ server, campus, open }) => {
  const { id } = await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
  const phone = await open(campus.reporter);
  await phone.getByText('Escort running').waitFor();
  await server.advance(5 * MINUTE);
  await button(phone, 'I’m safe').waitFor();
  await expectAccessible(phone, 'notices-overdue');
  await button(phone, 'I’m safe').click();
  await expect(phone).toHaveURL(new RegExp(`${id}/summary`));
  await expectInSight(button(phone, 'Done'));
});

test('a fault in a screen or a map leaves the tabs, the notices and the alarm', async ({ campus, open }) => {
  const desk = await open(campus.dispatcher, '/console/reports', { viewport: DESK });
  await tab(desk, 'Home').waitFor();
  await desk.evaluate(`{
    const { toLocaleString } = Number.prototype;
    window.mend = () => void (Number.prototype.toLocaleString = toLocaleString);
    Number.prototype.toLocaleString = function (...args) {
      if (this.valueOf() === 0) throw new Error('A fault in the list of escorts');
      return toLocaleString.apply(this, args);
    };
    const { add } = DOMTokenList.prototype;
    DOMTokenList.prototype.add = function (...names) {
      if (names[0] === 'leaflet-container') throw new Error('A fault in the map');
      add.apply(this, names);
    };
  }`);
  await desk.getByRole('radio', { name: 'Escorts' }).click();
  await expectInSight(desk.getByText('Something went wrong'));
  await expectInSight(tab(desk, 'Home'));
  await campus.sendReport({ text: 'Smoke in the lab' });
  await expectInSight(toast(desk, 'Smoke in the lab'));
  await expectAccessible(desk, 'notices-crash');
  await button(desk, 'Start again').click();
  await expectInSight(desk.getByRole('radio', { name: 'Escorts' }));

  await desk.evaluate('mend()');
  const { id } = await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
  await campus.reporter.call('callForHelp', { params: { id }, body: {} });
  const alarm = desk.getByRole('dialog', { name: 'Escort alarm' });
  await expectInSight(alarm.getByText('The map could not be drawn.'));
  await expectInSight(button(alarm, 'Acknowledge'));
});

test('with WebSocket blocked, staff get one calm line and a member gets none', async ({ campus, open }) => {
  const [desk, phone] = [await open(campus.dispatcher, '/icon-192.png'), await open(campus.reporter, '/icon-192.png')];
  for (const page of [phone, desk]) {
    await page.addInitScript(`WebSocket = class extends WebSocket {
      constructor(url) { super(url.replace('socket.io', 'blocked')); }
    }`);
    await page.goto('/');
    await tab(page, 'Home').waitFor();
  }
  await expectInSight(desk.getByText('Live updates are blocked on this network. Checking every 15 seconds.'));
  await expectAccessible(desk, 'notices-polling');
  await expect(desk.getByText('No connection')).toHaveCount(0);
  await expect(phone.getByText(/No connection|Live updates/)).toHaveCount(0);
});

/** Changes the web app's files as a new build would. The new one sets `window.upgraded`. */
async function upgradeFiles(root) {
  const read = (file) => readFile(join(root, file), 'utf8');
  const [script, hash] = (await read('index.html')).match(/_expo\/static\/js\/web\/index-(\w+)\.js/);
  const newHash = 'a'.repeat(32);
  await writeFile(join(root, script.replace(hash, newHash)), `window.upgraded = true;${await read(script)}`);
  await writeFile(join(root, 'index.html'), (await read('index.html')).replace(hash, newHash));
  const worker = (await read('sw.js')).replace(hash, newHash).replace(/"revision":"/g, '"revision":"new');
  await writeFile(join(root, 'sw.js'), worker);
}

upgradable(
  'an open app offers a reload that gives the new version',
  async ({ serverOptions, server, campus, open }) => {
    const report = await campus.sendReport();
    const desk = await open(campus.dispatcher, `/console/reports/${report.id}`, { viewport: DESK });
    const phone = await open(campus.reporter);
    for (const page of [desk, phone]) await page.waitForFunction(() => navigator.serviceWorker.controller);
    await button(phone, /^Report a Problem/).click();
    await fillReport(phone, 'Half written');
    await messageBox(desk).fill('Half a reply');
    await expect(button(desk, 'Reload')).toHaveCount(0);

    await upgradeFiles(serverOptions.webRoot);
    await server.restart();
    await expectInSight(button(desk, 'Reload'));
    await expectNoneCovered(desk);
    await expectAccessible(desk, 'notices-upgrade');
    expect(await desk.evaluate('window.upgraded')).toBeUndefined();
    await Promise.all([desk.waitForEvent('load'), button(desk, 'Reload').click()]);
    await messageBox(desk).waitFor();
    expect(await desk.evaluate('window.upgraded')).toBe(true);
    await expect(messageBox(desk)).toHaveValue('Half a reply');
    await expect(button(desk, 'Reload')).toHaveCount(0);

    await setVisible(phone, false);
    await setVisible(phone, true);
    await expect(button(phone, 'Reload')).toHaveCount(0);
    await button(phone, 'Back').click();
    await Promise.all([phone.waitForEvent('load'), button(phone, 'Reload').click()]);
    await button(phone, /^Report a Problem/).click();
    await expect(
      phone.getByText('Half written').or(description(phone).filter({ hasText: 'Half written' })),
    ).toBeVisible();
  },
);
