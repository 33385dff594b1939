import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@campus/domain/rules/time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCampus } from '../../../backend/test/support/campus';
import { makePhoto } from '../../../backend/test/support/photos';
import { startTestServer } from '../../../backend/test/support/testServer';
import { createEscortPhone } from './support/escortPhone';

let server, campus, phone;

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const outbox = async () => (await import('@/services/outbox/deviceOutbox')).outboxOf(campus.reporter.user.id);
const queue = async () => (await outbox()).items.getState();
const onServer = async () => (await campus.reporter.call('listReports', { params: campus.params })).items;
const scheduled = () => phone.notifications.filter(({ afterMs }) => afterMs).map(({ title }) => title);
const answer = ({ id }) => campus.dispatcher.call('postMessage', { params: { id }, body: { text: 'On our way' } });
const setOnDuty = async (onDuty) => (await import('@/services/session/preferences')).writePreferences({ onDuty });
const signOut = async () => (await import('@/services/session/endSession')).endSession({ erase: false });
const sendEmergency = () =>
  campus.dispatcher.call('sendAlert', {
    params: campus.params,
    body: { title: 'Shelter', body: 'Stay in', severity: 'emergency', expiresAt: '2999-01-01T00:00:00Z' },
  });

async function connected() {
  const { connection, newsCheck } = await import('@/services/websocket/realtime');
  await eventually(() => expect(connection.getState()).toBe('online'));
  await newsCheck.getState().done;
}

async function open(user, os = 'android') {
  phone = await createEscortPhone(server, user, { os, live: true });
  await connected();
}

function pocketUntilItDozes() {
  phone.pocket();
  phone.dozing = true;
}

async function write(fields = {}) {
  const report = {
    ...campus.reportBody({ orgId: campus.org.id, categoryName: 'Suspicious', destination: 'security' }),
    ...{ anonymous: false, location: null, locationNote: '', locationOff: false, wantsFix: false, photoNames: [] },
    ...fields,
  };
  await (await outbox()).add(report);
  return report.clientId;
}

async function writeWithNoSignal() {
  phone.signal = false;
  const clientId = await write();
  await eventually(async () => expect((await queue()).at(0).failures).toBe(1));
  await eventually(() => expect([Boolean(phone.service), scheduled()]).toEqual([true, ['Not sent yet']]));
  return clientId;
}

const delivered = () => eventually(async () => expect(await queue()).toEqual([]));
const serviceIs = (on) => eventually(() => expect(Boolean(phone.service)).toBe(on));

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  server = await startTestServer({ liftRateLimits: true });
  campus = await createCampus(server);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  await server.stop();
  expect(phone.crash).toBeUndefined();
});

describe('a reporter’s Android phone', () => {
  beforeEach(() => open(campus.reporter));

  test('sends from the pocket, hears the answer, and rests 30 minutes after it', async () => {
    expect(phone.service).toBeNull();
    await writeWithNoSignal();
    expect(phone.service.foregroundServiceType).toEqual(['specialUse']);
    expect(phone.service.taskTitle + phone.service.taskDesc).not.toMatch(/report|secur|safe|duty|sen[dt]/i);
    pocketUntilItDozes();
    await phone.wait(HOUR);
    expect([phone.titles(), phone.noises]).toEqual([['Not sent yet'], []]);
    expect(JSON.stringify(phone.notifications)).not.toMatch(/doors|Suspicious/);

    phone.signal = true;
    await eventually(async () => {
      await phone.wait(5 * SECOND);
      expect(await queue()).toEqual([]);
    });
    await eventually(() => expect(phone.notifications).toEqual([]));

    await phone.wait(29 * MINUTE);
    await answer((await onServer())[0]);
    await eventually(() => expect(phone.titles()).toContain('New reply to your report'));
    await phone.wait(29 * MINUTE);
    await pause(20);
    expect(phone.service).not.toBeNull();
    await phone.wait(MINUTE + SECOND);
    await serviceIs(false);
  });

  test('listens after a reply of its own, also when the app is reopened meanwhile', async () => {
    const { id } = await campus.sendReport();
    const { running } = await import('@/services/live/deviceLive');
    const { sendReady, repliesUnderWay } = await import('@/services/reports/replies');
    sendReady(running.getState().queryClient, { reportId: id, orgId: campus.org.id, side: 'reporter' }, 'I am safe');
    await serviceIs(true);
    await eventually(() => expect(repliesUnderWay.getState()).toEqual([]));
    await phone.wait(20 * MINUTE);
    await phone.launch('active');
    await serviceIs(true);
    await phone.wait(10 * MINUTE + SECOND);
    await serviceIs(false);
  });

  test('shows no notice for a report that goes at once, and says when only its photo is left', async () => {
    await write();
    await delivered();
    await eventually(() => expect(scheduled()).toEqual([]));

    const part = new Blob([await makePhoto({ width: 8, height: 8 })]);
    let finish;
    phone.preparePhoto = () => new Promise((resolve) => (finish = () => resolve({ part })));
    await write({ photoNames: ['photo'] });
    await eventually(() => expect(scheduled()).toEqual(['Photos not sent yet']));
    finish();
    await delivered();
    await eventually(() => expect(phone.notifications).toEqual([]));
  });

  test.each([
    ['a discard', async (clientId) => (await outbox()).discard(clientId)],
    ['sign-out', signOut],
  ])('ends the service and the notice at %s', async (_, end) => {
    await end(await writeWithNoSignal());
    await eventually(() => expect([phone.service, phone.notifications]).toEqual([null, []]));
  });

  test('does not stay awake for a refused report, and says once that it has not gone', async () => {
    await write({ categoryId: randomUUID() });
    await eventually(async () => expect((await queue())[0].refusal).not.toBeNull());
    await eventually(() => expect([phone.service, scheduled()]).toEqual([null, ['Not sent yet']]));
    phone.notifications = [];
    await phone.launch('background');
    await phone.runPeriodicTask();
    expect(phone.notifications).toEqual([]);
  });
});

describe('"On duty"', () => {
  test('brings reports to a dozing phone all shift, and goes on after a restart', async () => {
    await open(campus.dispatcher);
    await setOnDuty(true);
    await serviceIs(true);
    await phone.launch('background');
    await phone.runPeriodicTask();
    expect(phone.service).toBeNull();
    phone.takeOut();
    await serviceIs(true);
    await connected();

    pocketUntilItDozes();
    await phone.wait(12 * HOUR);
    await campus.sendReport();
    await eventually(() => expect(phone.noises).toEqual(['sound: New report for Security']));
    phone.takeOut();
    await setOnDuty(false);
    await serviceIs(false);
  });

  test('ends with the role', async () => {
    await open(campus.dispatcher);
    await setOnDuty(true);
    await serviceIs(true);
    pocketUntilItDozes();
    const params = { ...campus.params, userId: campus.dispatcher.user.id };
    await campus.admin.call('changeRole', { params, body: { role: 'reporter' } });
    await serviceIs(false);
  });

  test('survives a double tap, and a start that Android refuses without a word', async () => {
    await open(campus.dispatcher);
    async function startSlowly(meanwhile) {
      let proceed;
      phone.slowServiceStart = new Promise((resolve) => (proceed = resolve));
      await setOnDuty(true);
      await eventually(() => expect(phone.serviceStarting).toBeTruthy());
      await meanwhile();
      proceed();
      await eventually(() => expect([phone.serviceStarting, phone.service]).toEqual([null, null]));
    }
    await startSlowly(() => setOnDuty(false));
    await startSlowly(phone.pocket);
    await phone.wait(MINUTE);
    phone.takeOut();
    await serviceIs(true);
  });
});

test('an iPhone asks for time only while it sends, and again after iOS has taken it back', async () => {
  await open(campus.reporter, 'ios');
  await writeWithNoSignal();
  pocketUntilItDozes();
  await phone.wait(30 * SECOND);
  expect([phone.service, phone.titles(), phone.noises]).toEqual([null, ['Not sent yet'], []]);

  phone.takeOut();
  await serviceIs(true);
  await eventually(async () => expect((await queue())[0].failures).toBeGreaterThan(1));
  pocketUntilItDozes();
  phone.signal = true;
  await (await outbox()).sendNow();
  expect(await onServer()).toHaveLength(1);
  await eventually(() => expect([phone.service, phone.notifications]).toEqual([null, []]));
});

describe.each(['android', 'ios'])('a dozing phone on %s', (os) => {
  beforeEach(() => open(campus.reporter, os));

  test('is woken with no screen, and has sent and told everything before its task ends', async () => {
    await answer(await campus.sendReport());
    await eventually(() => expect(phone.titles()).toEqual(['New reply to your report']));
    await writeWithNoSignal();
    pocketUntilItDozes();
    await phone.launch('background');
    await phone.wait(15 * MINUTE);
    await sendEmergency();
    phone.signal = true;
    expect(phone.titles()).toEqual(['New reply to your report', 'Not sent yet']);

    await phone.runPeriodicTask();
    expect(phone.titles()).toEqual(['New reply to your report', 'Emergency: Shelter']);
    expect(await onServer()).toHaveLength(2);
    expect(phone.service).toBeNull();
  });

  test('is woken with nothing to send, until its user has signed out', async () => {
    pocketUntilItDozes();
    await sendEmergency();
    await pause(50);
    expect(phone.titles()).toEqual([]);
    phone.slowTray = true;
    await phone.runPeriodicTask();
    expect(phone.titles()).toEqual(['Emergency: Shelter']);

    await signOut();
    await phone.runPeriodicTask();
    expect(phone.periodicTask).toBeNull();
  });

  test('tells a walker of an emergency within a minute, asking once a minute', async () => {
    await phone.escort().start(campus.org.id, { destLat: 49.28, destLon: -123.25, expectedMinutes: 30 });
    pocketUntilItDozes();
    await phone.launch('background');
    await phone.walk(5);
    await connected();
    await sendEmergency();
    await phone.walk(60);
    expect(phone.titles()).toEqual(['Emergency: Shelter']);

    phone.requests = [];
    await phone.walk(120);
    expect(phone.requests.filter(({ to }) => to === 'news')).toHaveLength(2);
  });
});
