import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCampus } from '../../../backend/test/support/campus';
import { startTestServer } from '../../../backend/test/support/testServer';
import { createEscortPhone } from './support/escortPhone';

let server, campus, phone;

const PLAN = { destLat: 49.28, destLon: -123.25, expectedMinutes: 5 };
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const start = (options?) => phone.escort().start(campus.org.id, PLAN, options);
const myEscorts = async () => (await campus.reporter.call('listMyEscorts')).items;
const running = async () => (await myEscorts())[0];
const pointsSent = () => phone.requests.filter(({ to }) => to === 'points');
const lastFixAt = () => phone.escort().tracking.getState().lastFixAt;

beforeEach(async () => {
  server = await startTestServer({ liftRateLimits: true });
  campus = await createCampus(server);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  await server.stop();
});

describe('a walker who taps Start and pockets the phone', () => {
  beforeEach(async () => void (phone = await createEscortPhone(server, campus.reporter)));

  /** Gives the function that lets the server's answer through, and tells how the start ended. */
  async function tapAndPocket() {
    const release = phone.holdReplyTo('escorts');
    const ended = start().catch(({ message }) => message);
    await eventually(() => expect(phone.requests.map(({ to }) => to)).toContain('escorts'));
    phone.pocket();
    return () => (release(), ended);
  }

  test('is tracked, and nothing is shared or stored until the server confirms', async () => {
    const answer = await tapAndPocket();
    expect(phone.registration).not.toBeNull();
    await phone.walk(10);
    expect(pointsSent()).toEqual([]);
    expect(phone.escort().walk.getState()).toBeNull();
    expect([...phone.disk.values()].join()).not.toContain('accuracyM');

    expect(await answer()).toBe('granted');
    await eventually(async () => expect((await running()).lastPoint?.lat).toBe(phone.lat()));
    await phone.walk(15);
    expect((await running()).lastPoint.lat).toBe(phone.lat());
  });

  test('is told of a refusal, and tracking stops', async () => {
    await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
    const answer = await tapAndPocket();
    await phone.walk(5);
    await answer();
    expect(phone.registration).toBeNull();
    expect(pointsSent()).toEqual([]);
    await eventually(() => expect(phone.titles()).toEqual(['Your escort has not started']));
  });

  test('is tracked though the reply is lost, once the server says that the escort runs', async () => {
    phone.loseReplyTo = 'escorts';
    expect(await (await tapAndPocket())()).toMatch('could not be reached');
    await phone.walk(30);
    expect(pointsSent()).toEqual([]);
    phone.loseReplyTo = null;
    await phone.walk(20);
    expect((await running()).lastPoint.lat).toBe(phone.lat());
    expect(phone.titles()).toEqual([]);
  });

  test('is told when no confirmation ever comes, and tracking stops', async () => {
    phone.loseReplyTo = 'escorts';
    const answer = await tapAndPocket();
    await answer();
    await phone.walk(115);
    expect(phone.registration).not.toBeNull();
    await phone.walk(5);
    expect(phone.registration).toBeNull();
    expect(pointsSent()).toEqual([]);
    await eventually(() => expect(phone.titles()).toEqual(['Your escort has not started']));
  });
});

describe('a task that is registered and gives no fixes', () => {
  beforeEach(async () => {
    phone = await createEscortPhone(server, campus.reporter, { live: true });
    await start();
    await phone.walk(5);
    phone.pocket();
    phone.stalled = true;
    await phone.walk(30);
    phone.signal = false;
  });

  test('is started again when the app is reopened with no signal, and counts as on only once a fix comes', async () => {
    await phone.launch('active');
    await eventually(() => expect(phone.stalled).toBe(false));
    expect(lastFixAt()).toBeUndefined();
    await phone.reportError();
    expect(lastFixAt()).toBeUndefined();
    await phone.walk(5);
    expect(lastFixAt()).toBe(Date.now());
  });

  test('is started again at each return to the foreground', async () => {
    for (let returns = 0; returns < 2; returns++) {
      phone.takeOut();
      await eventually(() => expect(phone.stalled).toBe(false));
      phone.pocket();
      phone.stalled = true;
    }
  });
});

test.each(['android', 'ios'])('approximate location on %s creates nothing until the walker knows', async (os) => {
  phone = await createEscortPhone(server, campus.reporter, { os });
  phone.precise = false;
  expect(await start()).toBe('approximate');
  expect([phone.registration, await myEscorts()]).toEqual([null, []]);
  expect(await start({ knowsApproximate: true })).toBe('granted');
  expect((await running()).status).toBe('active');
});

describe('an Android phone on silent', () => {
  beforeEach(async () => {
    phone = await createEscortPhone(server, campus.reporter);
    phone.ringerOn = false;
    // The channels that release 0.1.0 made.
    for (const id of ['emergency', 'escort']) phone.channels.set(id, { importance: 7, enableVibrate: true });
    await start();
    phone.pocket();
  });

  test('sounds "Are you safe?" at the deadline, with no signal and no fixes', async () => {
    Object.assign(phone, { signal: false, stalled: true });
    await phone.walk(295);
    expect(phone.noises).toEqual([]);
    await phone.walk(5);
    expect(phone.noises).toEqual(['sound: Are you safe?']);
  });

  test('does not ask after a Help that has not got through', async () => {
    phone.signal = false;
    await phone.escort().pressHelp();
    await phone.walk(320);
    expect([phone.noises, phone.titles()]).toEqual([[], []]);
  });
});

test.each(['android', 'ios'])('after Help, %s makes no sound and no buzz: the walker may be hiding', async (os) => {
  phone = await createEscortPhone(server, campus.reporter, { os });
  await start();
  await phone.escort().pressHelp();
  await phone.launch('background');
  const params = { id: (await running()).id };
  await campus.dispatcher.call('acknowledgeAlarm', { params });
  phone.level = 0.1;
  await phone.walk(20);
  await eventually(() => expect(phone.titles().sort()).toEqual(['Battery below 15%', 'Security has seen your alarm']));
  await campus.dispatcher.call('closeAlarm', { params, body: { note: 'An officer is with them.' } });
  await phone.walk(20);
  await eventually(() => expect(phone.titles()).toEqual(['Your escort has ended']));
  expect(phone.noises).toEqual([]);
});

describe('a dispatcher with the screen off', () => {
  async function raiseAlarm(os) {
    phone = await createEscortPhone(server, campus.dispatcher, { os, live: true });
    const { connection } = await import('@/services/websocket/realtime');
    await eventually(() => expect(connection.getState()).toBe('online'));
    phone.ringerOn = os === 'ios';
    phone.pocket();
    const params = { id: (await campus.reporter.call('startEscort', { params: campus.params, body: PLAN })).id };
    await campus.reporter.call('callForHelp', { params, body: {} });
    return params;
  }

  test('hears an alarm on a silent Android phone, until a colleague acknowledges it', async () => {
    const params = await raiseAlarm('android');
    await eventually(() => expect(phone.noises).toEqual(['sound: Escort alarm']));
    await campus.admin.call('acknowledgeAlarm', { params });
    await eventually(() => expect([phone.titles(), phone.playing.size]).toEqual([[], 0]));
  });

  test('gets the notice on an iPhone, and the siren on opening the app', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    await raiseAlarm('ios');
    await eventually(() => expect(phone.noises).toEqual(['sound: Escort alarm']));
    expect(phone.playing.size).toBe(0);
    phone.takeOut();
    expect(phone.playing.size).toBe(1);
  });
});
