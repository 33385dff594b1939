import { MINUTE, SECOND } from '@campus/domain/rules/time';
import { expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { serverForFile } from './support/serverForFile';
import { pointAt, startWalk, WALK } from './support/walks';

const server = await serverForFile();

async function walking() {
  const campus = await createCampus(server);
  const params = await startWalk(campus.reporter, campus.params);
  const sendPoints = (points: object[], phoneNow?: number) =>
    campus.reporter.call('addEscortPoints', {
      params,
      body: { points, sentAt: phoneNow && new Date(phoneNow).toISOString() },
    });
  return { ...campus, orgParams: campus.params, params, sendPoints };
}

test('overdue and the alarm come across a restart, with the last point', async () => {
  const { dispatcher, reporter, params, sendPoints } = await walking();
  await sendPoints([pointAt(server.clock.now(), 49.25)]);
  await server.advance(5 * MINUTE);
  expect(await dispatcher.call('getEscort', { params })).toMatchObject({ status: 'overdue', alarm: null });
  expect((await reporter.request('cancelEscort', { params })).status).toBe(403);
  await server.restart(2 * MINUTE);
  await server.advance(0);
  expect((await dispatcher.call('listAlarms')).items).toMatchObject([
    { id: params.id, alarm: { reason: 'overdue' }, lastPoint: { lat: 49.25 } },
  ]);
});

test('signal lost goes by arrival and clears itself, and each side hears of everything once', async () => {
  const { dispatcher, reporter, params, sendPoints } = await walking();
  const sides = { desk: await dispatcher.connect(), walker: await reporter.connect() };
  await server.advance(3 * MINUTE);
  await server.advance(SECOND);
  expect((await dispatcher.call('getEscort', { params })).signalLost).toBe(true);
  expect((await sendPoints([pointAt(server.clock.now() - 60 * MINUTE)])).signalLost).toBe(false);
  await reporter.call('callForHelp', { params });
  for (const [audience, socket] of Object.entries(sides)) {
    await socket.waitFor('escort:status', ({ status }) => status === 'alarm');
    for (const name of ['escort:signal_lost', 'escort:point', 'escort:alarm'] as const) {
      // Through PostgreSQL, events can overtake each other.
      await socket.waitFor(name);
      expect(socket.received(name)).toMatchObject([{ escortId: params.id, audience }]);
    }
  }
});

test('starts at once make one escort', async () => {
  const { reporter, params } = await createCampus(server);
  const answers = await Promise.all([1, 2, 3].map(() => reporter.request('startEscort', { params, body: WALK })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('Help and “I’m safe” count in the order pressed', async () => {
  const { reporter, dispatcher, params } = await walking();
  const press = (name: 'callForHelp' | 'declareSafe', second: number) =>
    reporter.call(name, { params, body: { pressedAt: `2027-01-01T00:00:0${second}Z` } });
  expect((await press('declareSafe', 1)).status).toBe('completed');
  expect(await press('callForHelp', 2)).toMatchObject({ status: 'alarm', endedAt: null });
  expect((await press('declareSafe', 1)).endedAt).toBeNull();
  await dispatcher.call('acknowledgeAlarm', { params });
  expect((await press('callForHelp', 2)).alarm?.acknowledgedAt).not.toBeNull();
  expect((await press('callForHelp', 3)).alarm?.acknowledgedAt).toBeNull();
  expect(await press('declareSafe', 4)).toMatchObject({ status: 'alarm', endedAt: expect.any(String) });
});

test('an alarm stays until staff acknowledge and close it, and their notes are kept from the walker', async () => {
  const { reporter, dispatcher, params, orgParams } = await walking();
  const close = async (note: string) => (await dispatcher.request('closeAlarm', { params, body: { note } })).status;
  const watched = async () => (await dispatcher.call('listEscorts', { params: orgParams })).items;
  for (const note of ['Found safe', 'Walked home']) {
    await reporter.call('callForHelp', { params });
    await reporter.call('declareSafe', { params });
    expect(await watched()).toMatchObject([{ status: 'alarm', alarm: { walkerSafeAt: expect.any(String) } }]);
    expect(await close(note)).toBe(403);
    await dispatcher.call('acknowledgeAlarm', { params });
    expect([await close(note), await close(note), await close('Another')]).toEqual([200, 200, 409]);
    expect(await watched()).toEqual([]);
  }
  expect((await dispatcher.call('getEscort', { params })).alarm?.note).toBe('Found safe\n\nWalked home');
  expect((await reporter.call('getEscort', { params })).alarm?.note).toBeNull();
});

test.each([-10, 10])('points from a phone %i minutes off are dated by the server’s clock', async (minutes) => {
  const { sendPoints } = await walking();
  const before = server.clock.now();
  const phoneNow = before + minutes * MINUTE;
  const { lastPoint } = await sendPoints([pointAt(phoneNow - 20 * SECOND)], phoneNow);
  const arrival = Date.parse(lastPoint?.at ?? '') + 20 * SECOND;
  expect(arrival).toBeGreaterThanOrEqual(before);
  expect(arrival).toBeLessThanOrEqual(server.clock.now());
});

test('a backlog or a repeat never replaces the newest point, but a phone whose clock was set back does', async () => {
  const { dispatcher, params, sendPoints } = await walking();
  const now = server.clock.now();
  const [newest, backlog] = [[pointAt(now, 3)], [pointAt(now - 30 * SECOND, 1), pointAt(now - 15 * SECOND, 2)]];
  for (const points of [newest, backlog, backlog, newest])
    expect((await sendPoints(points, now)).lastPoint?.lat).toBe(3);
  await server.advance(15 * SECOND);
  const setBack = now - 60 * MINUTE;
  expect((await sendPoints([pointAt(setBack, 4)], setBack)).lastPoint?.lat).toBe(4);
  const trail = (await dispatcher.call('listEscortPoints', { params })).items.map(({ lat }) => lat);
  expect([trail[0], trail.toSorted()]).toEqual([4, [1, 2, 3, 4]]);
});

test('a point dated in the future does not hide those that follow', async () => {
  const { sendPoints } = await walking();
  const { lastPoint, serverTime } = await sendPoints([pointAt(server.clock.now() + 60 * MINUTE, 1)]);
  expect(Date.parse(lastPoint?.at ?? '')).toBeLessThanOrEqual(Date.parse(serverTime));
  await server.advance(15 * SECOND);
  expect((await sendPoints([pointAt(server.clock.now(), 2)])).lastPoint?.lat).toBe(2);
});

test('no point is kept once the escort has ended, and a removed walker can still call for help', async () => {
  const { admin, reporter, params, orgParams, sendPoints } = await walking();
  await admin.call('removeMember', { params: { ...orgParams, userId: reporter.user.id } });
  expect((await reporter.call('callForHelp', { params })).status).toBe('alarm');
  await reporter.call('declareSafe', { params });
  expect((await sendPoints([pointAt(server.clock.now())])).lastPoint).toBeNull();
  expect((await admin.call('listEscortPoints', { params })).items).toEqual([]);
});
