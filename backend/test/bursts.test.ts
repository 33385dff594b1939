import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../src/gateways/secrets';
import { insertReport } from '../src/repository/reports';
import { createCampus } from './support/campus';
import { startTestServer } from './support/testServer';

let server, campus;

beforeAll(async () => {
  server = await startTestServer();
  campus = await createCampus(server);
});
afterAll(() => server.stop());

async function reportMaker() {
  const { id } = await campus.sendReport();
  const model = await server.db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return (fields = {}) => ({ ...model, id: newId(), clientId: randomUUID(), ...fields });
}

test('of many reports stored together, each is stored once and only a repeat is turned down', async () => {
  const report = await reportMaker();
  const clientId = randomUUID();
  const rows = [report({ clientId }), report({ clientId }), ...Array.from({ length: 150 }, () => report())];
  const [first, twin, ...others] = await Promise.all(rows.map((row) => insertReport(server.db, row)));
  expect([[first, twin].sort(), others]).toEqual([[false, true], Array(150).fill(true)]);
  const ids = rows.map(({ id }) => id);
  expect(await server.db.selectFrom('reports').select('id').where('id', 'in', ids).execute()).toHaveLength(151);
});

test('a report that cannot be stored does not take those that came with it', async () => {
  const report = await reportMaker();
  const rows = [report(), report({ reporterId: 'deleted-meanwhile' }), report()];
  const outcomes = await Promise.allSettled(rows.map((row) => insertReport(server.db, row)));
  expect(outcomes).toMatchObject([{ value: true }, { status: 'rejected' }, { value: true }]);
});

test('in a rush where many phones hang up while they wait, the others all connect and catch up', async () => {
  const upgrade = [
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
    'Host: localhost',
    'Connection: Upgrade',
    'Upgrade: websocket',
    'Sec-WebSocket-Version: 13',
    `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}\r\n\r\n`,
  ].join('\r\n');
  async function hangUp() {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(socket, 'connect');
    socket.write(upgrade);
    setTimeout(() => socket.resetAndDestroy(), 5);
  }
  const phones = Array.from({ length: 60 }, async () => {
    await hangUp();
    const { socket } = await campus.reporter.connect();
    return [socket.connected, (await campus.reporter.request('listMyAlerts')).status];
  });
  expect(await Promise.all(phones)).toEqual(Array(60).fill([true, 200]));
});
