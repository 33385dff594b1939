import { MINUTE } from '@campus/domain/rules/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCampus } from '../../../backend/test/support/campus';
import { startTestServer } from '../../../backend/test/support/testServer';
import { createEscortPhone } from './support/escortPhone';

let server, campus, phone, desk, params;

const PLAN = { destLat: 49.28, destLon: -123.25 };
const atDesk = () => campus.dispatcher.call('getEscort', { params });
const trail = async () => (await campus.dispatcher.call('listEscortPoints', { params, query: { limit: 200 } })).items;
const gaps = (points) => points.slice(1).map(({ at }, index) => (Date.parse(points[index].at) - Date.parse(at)) / 1000);
const presses = () => phone.requests.map(({ to }) => to).filter((to) => to === 'help' || to === 'safe');

async function start(expectedMinutes = 30) {
  await phone.escort().start(campus.org.id, { ...PLAN, expectedMinutes });
  params = { id: phone.escort().walk.getState().escort.id };
}

/** Starts, pockets the phone, and lets the system replace the app with a process that has only the task. */
async function setOff(expectedMinutes?) {
  await start(expectedMinutes);
  phone.locked = true;
  await phone.launch('background');
}

beforeEach(async () => {
  server = await startTestServer({ liftRateLimits: true });
  campus = await createCampus(server);
  desk = await campus.dispatcher.connect();
  phone = await createEscortPhone(server, campus.reporter);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  await server.stop();
});

test('a locked phone, with the app killed, sends a point every 15 s', async () => {
  await setOff();
  await phone.walk(60);
  await phone.reportError();
  await phone.launch('background');
  await phone.walk(65);
  expect(gaps(await trail())).toEqual(Array(8).fill(15));
  expect((await atDesk()).lastPoint).toMatchObject({ lat: phone.lat(), accuracyM: 8, batteryPct: 80 });
});

test('ten minutes standing still give a point a minute, and never "Signal lost"', async () => {
  await setOff();
  await phone.walk(605, { metresPerSecond: 0, afterFix: async () => expect((await atDesk()).signalLost).toBe(false) });
  expect(gaps(await trail())).toEqual(Array(10).fill(60));
});

test('a tunnel: points wait on disk, the newest goes first, and "Signal lost" clears itself', async () => {
  await setOff();
  await phone.walk(20);
  phone.signal = false;
  await phone.walk(120);
  await phone.launch('background');
  await phone.walk(120);
  expect((await atDesk()).signalLost).toBe(true);

  phone.signal = true;
  phone.requests = [];
  await phone.walk(15);
  expect(phone.requests.map(({ body }) => body.points.length)).toEqual([1, 16]);
  expect(phone.requests[0].body.points[0].lat).toBe(phone.lat());
  expect(await atDesk()).toMatchObject({ signalLost: false, lastPoint: { lat: phone.lat() } });
  expect(gaps(await trail())).toEqual(Array(18).fill(15));
  expect(desk.received('escort:signal_lost')).toHaveLength(1);
});

test('a battery that dies: one warning, slower points, one at 5%, then "Signal lost" with the last level', async () => {
  phone.level = 0.16;
  await setOff(5);
  await phone.walk(35);
  phone.level = 0.14;
  await phone.walk(130);
  phone.level = 0.05;
  await phone.walk(5);
  expect(gaps(await trail()).reverse()).toEqual([15, 15, 60, 60, 15]);
  expect(phone.titles()).toEqual(['Battery below 15%']);

  phone.level = 0;
  await phone.walk(180);
  expect(await atDesk()).toMatchObject({ signalLost: true, status: 'overdue', lastPoint: { batteryPct: 5 } });
  await phone.walk(70);
  expect(await atDesk()).toMatchObject({ status: 'alarm', alarm: { reason: 'overdue' } });
});

test('an unknown battery level is not a low one', async () => {
  phone.level = -1;
  await setOff();
  await phone.walk(35);
  expect(gaps(await trail())).toEqual([15, 15]);
  expect((await atDesk()).lastPoint.batteryPct).toBeNull();
  expect(phone.titles()).toEqual([]);
});

test.each([10, -10])('a phone clock %i minutes wrong changes no time that matters', async (minutes) => {
  await server.advance(minutes * MINUTE);
  await setOff(5);
  expect(phone.notifications).toMatchObject([{ title: 'Are you safe?', afterMs: 5 * MINUTE }]);
  await phone.walk(290);
  const { lastPoint, serverTime, status, signalLost } = await atDesk();
  expect([lastPoint.at, status, signalLost]).toEqual([serverTime, 'active', false]);
  expect(phone.titles()).toEqual([]);

  await phone.walk(30);
  expect(phone.titles()).toEqual(['Are you safe?']);
  await phone.escort().pressSafe();
  expect((await atDesk()).status).toBe('completed');
});

test('a server restart loses no point, and the alarm still comes on time', async () => {
  await setOff(5);
  await phone.walk(65);
  phone.signal = false;
  await phone.walk(60);
  await server.restart();
  phone.signal = true;
  await phone.walk(290);
  expect((await atDesk()).status).toBe('overdue');
  await phone.walk(5);
  expect((await atDesk()).status).toBe('alarm');
  expect(gaps(await trail())).toEqual(Array(27).fill(15));
});

test('Help on a low battery goes at once, with a point, and the walker hears when it is acknowledged', async () => {
  phone.level = 0.1;
  await setOff();
  await phone.walk(30);
  await phone.escort().pressHelp();
  expect(await atDesk()).toMatchObject({ status: 'alarm', lastPoint: { lat: phone.lat() } });
  await campus.dispatcher.call('acknowledgeAlarm', { params });
  await phone.walk(30);
  expect(gaps(await trail())).toEqual([15, 15, 25]);
  expect(phone.titles()).toEqual(['Security has seen your alarm']);
});

test('Help with no signal outlives the app, and arrives before a later "I’m safe"', async () => {
  await start();
  phone.signal = false;
  await phone.walk(20);
  await phone.escort().pressHelp();
  expect(phone.escort().walk.getState().pressFailed).toBe(true);
  await phone.escort().pressSafe();
  const saidSafeAt = phone.lat();
  await phone.launch('background');
  await phone.walk(60);
  phone.signal = true;
  await phone.walk(5);

  expect(presses()).toEqual(['help', 'safe']);
  expect(await atDesk()).toMatchObject({
    status: 'alarm',
    alarm: { reason: 'help', walkerSafeAt: expect.any(String) },
    lastPoint: { lat: saidSafeAt },
  });
  expect(phone.registration).toBeNull();
});

test('Help discards a waiting "I’m safe", and overrules one whose reply was lost', async () => {
  await start();
  phone.loseReplyTo = 'safe';
  await phone.escort().pressSafe();
  phone.signal = false;
  await phone.escort().pressHelp();
  phone.signal = true;
  await phone.walk(20);
  expect(presses()).toEqual(['safe', 'help']);
  expect(await atDesk()).toMatchObject({ status: 'alarm', endedAt: null, alarm: { walkerSafeAt: null } });
  expect(phone.registration).not.toBeNull();
});

test('a full disk stops neither points nor Help', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  await start();
  phone.diskFull = true;
  await phone.walk(35);
  await phone.escort().pressHelp();
  expect((await atDesk()).status).toBe('alarm');
  expect(gaps(await trail())).toEqual([15, 15]);
});

test.each([
  ['"I’m safe"', () => phone.escort().pressSafe()],
  ['cancelling', () => phone.escort().cancel(params.id)],
  ['an end on another device', () => campus.reporter.call('declareSafe', { params })],
  ['signing out', () => phone.app.dropSession()],
  [
    'deleting the account elsewhere',
    () => campus.reporter.call('declareSafe', { params }).then(() => campus.reporter.call('deleteMe')),
  ],
])('tracking and the overdue prompt stop after %s', async (_, end) => {
  await start();
  await phone.walk(10);
  await end();
  await phone.walk(20);
  expect(phone.registration).toBeNull();
  expect(phone.notifications.filter(({ afterMs }) => afterMs)).toEqual([]);
});

test.each([
  ['no session', () => phone.keychain.clear()],
  ['no walk', () => phone.disk.delete(`account/${campus.reporter.user.id}/walk/current`)],
])('a background task that finds %s stops tracking', async (_, lose) => {
  await start();
  expect(lose()).not.toBe(false);
  await phone.launch('background');
  await phone.walk(5);
  expect(phone.registration).toBeNull();
  expect(await trail()).toEqual([]);
});

test('a client from before a sign-out leaves the next session’s tracking alone', async () => {
  await start();
  const old = phone.escort();
  const session = phone.app.currentSession.getState();
  await phone.app.dropSession();
  await phone.app.saveSession(session);
  await phone.escort().resume();
  await old.takeFixes([]);
  await old.resume();
  expect(phone.registration).not.toBeNull();
});

test('a reopened app resumes tracking, even with no signal', async () => {
  await start();
  phone.registration = null;
  phone.signal = false;
  await phone.launch('active');
  await expect(phone.escort().resume()).rejects.toThrow('could not be reached');
  expect(phone.registration).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
});

test('an escort whose start was never confirmed is tracked once the server says that it runs', async () => {
  phone.loseReplyTo = 'escorts';
  await expect(start()).rejects.toThrow('could not be reached');
  expect(phone.registration).toBeNull();
  phone.loseReplyTo = null;
  expect(await phone.escort().resume()).toMatchObject({ status: 'active' });
  expect(phone.registration).not.toBeNull();
});

test('a second device shows the escort, and shares its position only when told to', async () => {
  await campus.reporter.call('startEscort', { params: campus.params, body: { ...PLAN, expectedMinutes: 20 } });
  expect(await phone.escort().resume()).toMatchObject({ status: 'active' });
  expect(phone.registration).toBeNull();
  await phone.escort().trackFromHere();
  expect(phone.registration).not.toBeNull();
});

test('the phone learns its own rate from unplugged stretches, once they show enough drop', async () => {
  const userId = campus.reporter.user.id;
  for (const learned of [false, true]) {
    await start();
    await phone.walk(600, { pctPerHour: 48 });
    phone.pluggedIn = true;
    await phone.walk(300);
    phone.pluggedIn = false;
    await phone.escort().pressSafe();
    expect((await phone.app.readDrainRate(userId)).learned).toBe(learned);
  }
  expect(Math.abs((await phone.app.readDrainRate(userId)).pctPerHour - 48)).toBeLessThan(2);
  expect(await phone.app.loggedWalk(userId, params.id)).toMatchObject({
    startPct: 72,
    forecastUsePct: 6,
    latest: { pct: 64 },
  });
});
