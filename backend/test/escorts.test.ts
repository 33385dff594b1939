import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ smtp: true })));
afterAll(() => server.stop());

async function walking() {
  const campus = await createCampus(server);
  const { id } = await campus.reporter.call('startEscort', {
    params: campus.params,
    body: { destLat: 49.26, destLon: -123.25, expectedMinutes: 5 },
  });
  return { ...campus, params: { id } };
}

test('overdue, alarm and its one mail come across restarts', async () => {
  const { dispatcher, params } = await walking();
  await server.advance(5 * 60_000);
  expect(await dispatcher.call('getEscort', { params })).toMatchObject({ status: 'overdue', signalLost: true });
  await server.restart(2 * 60_000);
  await server.advance(0);
  expect((await dispatcher.call('getEscort', { params })).alarm?.reason).toBe('overdue');
  await server.advance(60_000);
  await server.restart(5 * 60_000);
  await server.advance(0);
  expect(
    server.mails.filter(({ to, subject }) => to === dispatcher.user.email && subject.includes('alarm')),
  ).toHaveLength(1);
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

test('an emergency alert is mailed once to every member', async () => {
  const { dispatcher, params } = await createCampus(server);
  const body = {
    title: 'Shelter now',
    body: 'Stay inside',
    severity: 'emergency',
    expiresAt: '2999-01-01T00:00:00Z',
    clientId: crypto.randomUUID(),
  };
  await Promise.all([1, 2, 3].map(() => dispatcher.call('sendAlert', { params, body })));
  await server.advance(0);
  expect(server.mails.filter(({ subject }) => subject.includes('Shelter now'))).toHaveLength(4);
});
