import { MINUTE } from '@campus/domain/rules/time';
import type { Page } from '@playwright/test';
import { DESK, HERE, SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';
import { importHalls, searchFor } from './support/places';

const PLAN = { destLat: HERE.latitude + 0.001, destLon: HERE.longitude + 0.003, expectedMinutes: 20 };
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const alarmOn = (page: Page) => page.getByRole('dialog', { name: 'Escort alarm' });
const running = async ({ reporter }) => (await reporter.call('listMyEscorts')).items;
const point = (batteryPct = 80, north = 0) => ({
  points: [{ lat: HERE.latitude + north, lon: HERE.longitude, accuracyM: 9, batteryPct, at: new Date().toISOString() }],
});

function setBattery(page: Page, level: number) {
  return page.evaluate(`navigator.getBattery = async () => ({ level: ${level}, charging: false }); 0`);
}

async function chooseDestination(page: Page) {
  await button(page, 'Choose destination').click();
  await searchFor(page, 'cafe', 'Café Émile');
  await button(page, 'Use this location').click();
}

async function start(page: Page) {
  await button(page, 'Continue').click();
  await button(page, 'Start escort').click();
  await button(page, 'Help').waitFor();
}

test.beforeEach(async ({ campus: { admin, params } }) => {
  await importHalls({ admin, params });
  await admin.call('updateOrg', { params, body: { securityPhone: '604 555 0100', emergencyPhone: '911' } });
});

test('Acceptance 8: an unanswered escort is overdue at 5 minutes, and alarms the console at 7', async ({
  server,
  campus,
  open,
}) => {
  const desk = await open(campus.dispatcher, '/alerts', { viewport: DESK });
  const phone = await open(campus.reporter, '/escort', { viewport: SMALL_PHONE });
  await setBattery(phone, 0.62);
  await chooseDestination(phone);
  await shown(phone, /Suggested: 7 min/);
  await button(phone, 'Less time').click();
  await start(phone);
  await expect.poll(async () => (await running(campus))[0].lastPoint).not.toBeNull();
  await button(phone, 'Back').click();
  await shown(phone, 'Escort running');
  await expectAccessible(phone, 'escort-home');

  await server.advance(5 * MINUTE);
  await expect(phone.getByRole('heading', { name: 'Are you safe?' })).toBeVisible();
  expect(await running(campus)).toMatchObject([{ status: 'overdue', expectedMinutes: 5 }]);
  await expect(alarmOn(desk)).toHaveCount(0);

  await server.advance(2 * MINUTE);
  const alarm = alarmOn(desk);
  await expect(alarm).toContainText('Riley Reporter');
  await expect(alarm).toContainText('Overdue, with no answer');
  await expect(alarm).toContainText(/Last point \d+ (s|min) ago, near Marsh Library/);
  await expect(alarm).toContainText('49.26665, -123.2551');
  await expect(alarm).toContainText(/Battery (was )?62%/);
  await expect(alarm.getByTestId('map-marker-alarm')).toBeVisible();
  await shown(phone, 'Alarm sent to security');
  await expectAccessible(desk, 'escort-alarm-desk');
});

test('Acceptance 9: with location denied, Start escort explains why and creates nothing', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/escort', { permissions: [], viewport: SMALL_PHONE });
  await chooseDestination(phone);
  await button(phone, 'Continue').click();
  await button(phone, 'Start escort').click();
  await expect(phone.getByRole('alert')).toContainText('The escort has not started. Location is not allowed');
  await expect(phone.getByRole('alert')).toContainText('site settings');
  await expectAccessible(phone, 'escort-denied');
  expect((await campus.reporter.call('listEscorts', { params: campus.params })).items).toEqual([]);
});

test('a walk from the battery warning to its summary, through a reload', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/escort');
  await setBattery(phone, 0.62);
  await shown(phone, 'Nobody is at the security desk');
  await chooseDestination(phone);
  for (let step = 0; step < 3; step++) await button(phone, 'More time').click();
  await expectAccessible(phone, 'escort-plan');
  await button(phone, 'Continue').click();
  await shown(phone, '62% now. About 58% when you arrive in 20 minutes.');
  await shown(phone, 'A browser can’t track in the background');
  await expectAccessible(phone, 'escort-warning');
  await phone.evaluate('navigator.wakeLock.request = async () => ((window.awake = true), {}); 0');
  await button(phone, 'Start escort').click();
  await expect.poll(() => phone.evaluate('window.awake')).toBe(true);
  await shown(phone, /Location on · Battery 62% · Every (15|60) s/);
  await expect(phone.getByRole('timer')).toContainText(/^(1\d|20):/);
  await expectAccessible(phone, 'escort-active');

  await phone.addInitScript('navigator.getBattery = async () => ({ level: 0.14, charging: false })');
  await phone.reload();
  await shown(phone, 'Location on · Battery 14% · Every 60 s');
  await setBattery(phone, 0.05);
  await expect.poll(async () => (await running(campus))[0].lastPoint.batteryPct).toBe(5);
  await shown(phone, 'Your phone may die soon');
  await expectAccessible(phone, 'escort-dying');

  await button(phone, 'I’m safe').click();
  await shown(phone, 'Battery used: 57%');
  await shown(phone, 'The forecast was about 4% for 20 minutes.');
  await shown(phone, 'Background location is off');
  await expectAccessible(phone, 'escort-summary');
  expect(await running(campus)).toEqual([]);
  await button(phone, 'Done').click();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the warning shows at every start, and its red level does not block', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/', { viewport: SMALL_PHONE, colorScheme: 'dark' });
  for (const [level, title] of [
    [0.15, 'Updates will slow down'],
    [0.07, 'Your battery may not last'],
  ] as const) {
    await setBattery(phone, level);
    await button(phone, /Escort Me/).click();
    await chooseDestination(phone);
    await button(phone, 'Continue').click();
    await shown(phone, title);
    await expect(button(phone, 'Call security')).toHaveCount(level < 0.1 ? 1 : 0);
    await expectAccessible(phone, `escort-warning-${(level * 100) | 0}`);
    await button(phone, 'Start escort').click();
    await button(phone, 'Cancel escort').click();
    await button(phone, 'Stop the escort').click();
    await shown(phone, 'Escort cancelled');
    await button(phone, 'Done').click();
  }
});

test('Help with no signal says so, arrives later, and is acknowledged and closed', async ({ campus, open }) => {
  const desk = await open(campus.dispatcher, '/', { viewport: DESK });
  const phone = await open(campus.reporter, '/escort', { viewport: SMALL_PHONE });
  await chooseDestination(phone);
  await start(phone);
  await expectAccessible(phone, 'escort-active-small');
  await phone.context().setOffline(true);
  await button(phone, 'Help').click();
  await shown(phone, 'Help was not delivered');
  await expect(button(phone, 'Call security')).toBeVisible();
  await expectAccessible(phone, 'escort-undelivered');

  await desk.evaluate(`window.sounds = []; HTMLMediaElement.prototype.play = new Proxy(HTMLMediaElement.prototype.play, {
    apply: (play, audio) => (sounds.push(audio), play.call(audio)) }); 0`);
  const sirenSounds = () => desk.evaluate('sounds.some((audio) => audio.loop && !audio.paused)');
  await desk.getByRole('tab', { name: 'Settings' }).click();
  await phone.context().setOffline(false);
  await expect(alarmOn(desk)).toContainText('Pressed Help');
  await expect.poll(sirenSounds).toBe(true);
  await button(desk, 'Acknowledge').click();
  await expect.poll(sirenSounds).toBe(false);
  await shown(phone, 'Acknowledged by Dana Dispatcher.');
  await expectAccessible(phone, 'escort-acknowledged');

  await button(phone, 'I’m safe').click();
  await shown(desk, 'Now says safe');
  await button(desk, 'Close alarm').click();
  await shown(desk, 'The note is required.');
  await desk.getByLabel('What happened?').fill('Met at the library. All well.');
  await expectAccessible(desk, 'escort-closing');
  await button(desk, 'Close alarm').click();
  await shown(desk, 'No active escorts');
});

test('the console follows points without reading the list again, and tells a flat battery from trouble', async ({
  server,
  campus,
  open,
}) => {
  const other = await campus.addMember('reporter', 'Sam Walker');
  const [riley, sam] = await Promise.all(
    [campus.reporter, other].map((walker) => walker.call('startEscort', { params: campus.params, body: PLAN })),
  );
  const desk = await open(campus.dispatcher, '/console/escorts', { viewport: DESK });
  await shown(desk, 'Active Escorts (2)');
  await other.call('addEscortPoints', { params: { id: sam.id }, body: point(80, 0.001) });
  await expect(desk.getByTestId('map-marker-person')).toHaveCount(1);

  const reads: string[] = [];
  desk.on('request', (request) => /\/orgs\/.*\/escorts/.test(request.url()) && reads.push(request.url()));
  await campus.reporter.call('addEscortPoints', { params: { id: riley.id }, body: point(14) });
  await expect(button(desk, /Low battery.*Riley Reporter/i)).toBeVisible();
  await campus.reporter.call('addEscortPoints', { params: { id: riley.id }, body: point(4) });
  await shown(desk, 'Phone may die');
  await server.advance(3 * MINUTE);
  await shown(desk, 'Battery was 4%, so it is probably flat');
  await shown(desk, 'Battery was 80%, so a flat battery is unlikely');
  await expect(desk.getByText('Signal lost')).toHaveCount(2);
  expect(reads).toEqual([]);
  await expectAccessible(desk, 'escort-desk');

  await desk.setViewportSize(SMALL_PHONE);
  await expectAccessible(desk, 'escort-desk-small');
  await other.call('callForHelp', { params: { id: sam.id } });
  await expect(alarmOn(desk)).toContainText('Sam Walker');
  await expectAccessible(desk, 'escort-alarm-small');
  await campus.admin.call('acknowledgeAlarm', { params: { id: sam.id } });
  await expect(alarmOn(desk)).toHaveCount(0);
});

test('an officer’s own Help does not sound on the phone in their hand', async ({ campus, open }) => {
  const phone = await open(campus.dispatcher, '/escort');
  const desk = await open(campus.admin);
  await chooseDestination(phone);
  await start(phone);
  await button(phone, 'Help').click();
  await expect(alarmOn(desk)).toContainText('Dana Dispatcher');
  await shown(phone, 'Alarm sent to security');
  await expect(alarmOn(phone)).toHaveCount(0);
});
