import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCampus } from '../../../backend/test/support/campus';
import { makePhoto } from '../../../backend/test/support/photos';
import { startTestServer } from '../../../backend/test/support/testServer';
import { createEscortPhone } from './support/escortPhone';

/** Shorter than any timeout that would end a hanging request or socket by itself. */
const PROMPTLY = { timeout: 14_000 };
let server, campus, wifi, phone;

/** Once `leave` is called, what is open and whatever opens until `join` carries nothing, and nobody is told. */
async function openLink(port) {
  const sockets = [];
  let dead = false;
  const link = { swallowed: '' };
  const swallow = (socket) =>
    socket
      .unpipe()
      .on('data', (bytes) => (link.swallowed += bytes))
      .resume();
  const relay = createServer((near) => {
    sockets.push(near.on('error', () => {}));
    if (dead) return void swallow(near);
    const far = connect(port, '127.0.0.1').on('error', () => {});
    sockets.push(far);
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${relay.address().port}`,
    leave() {
      dead = true;
      sockets.forEach(swallow);
    },
    /** The system closes idle connections with their network. */
    async join() {
      dead = false;
      const { globalAgent } = await import('node:http');
      for (const idle of Object.values(globalAgent.freeSockets).flat()) idle.destroy();
    },
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  });
}

beforeEach(async () => {
  server = await startTestServer();
  campus = await createCampus(server);
  wifi = await openLink(Number(new URL(server.url).port));
  phone = await createEscortPhone({ ...server, url: wifi.url }, campus.reporter, { live: true });
  const jpeg = await makePhoto({ width: 32, height: 8 });
  phone.preparePhoto = async (uri) => ({ uri, part: new Blob([jpeg]) });
  const { connection } = await import('@/services/websocket/realtime');
  await vi.waitFor(() => expect(connection.getState()).toBe('online'), PROMPTLY);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  wifi.close();
  await server.stop();
});

async function moveToCellular() {
  await wifi.join();
  phone.changeNetwork({ type: 'cellular' });
}

const content = () => ({ clientId: randomUUID(), categoryId: campus.categories[0].id, destination: 'security' });
const onServer = async () => (await campus.reporter.call('listReports', { params: campus.params })).items;

test('after a change from Wi-Fi to cellular, events arrive again', async () => {
  const { connection, serverEvents } = await import('@/services/websocket/realtime');
  const [states, events] = [[], []];
  connection.subscribe((state) => states.push(state));
  serverEvents.listen(({ payload }) => events.push(payload));
  wifi.leave();
  await moveToCellular();
  await vi.waitFor(() => expect(states).toContain('online'), PROMPTLY);

  const body = { ...content(), text: 'Help' };
  const { id } = await campus.reporter.call('createReport', { params: campus.params, body });
  await campus.dispatcher.call('postMessage', { params: { id }, body: { text: 'Coming' } });
  await vi.waitFor(() => expect(events).toContainEqual(expect.objectContaining({ reportId: id })), PROMPTLY);
});

test.each([
  ['text', 'Help', '/reports HTTP'],
  ['upload', '', '/photos HTTP'],
])('a report whose %s hangs on the old network goes again at once, and arrives once', async (_, text, hanging) => {
  const outbox = (await import('@/services/outbox/deviceOutbox')).outboxOf(campus.reporter.user.id);
  wifi.leave();
  await outbox.add({
    ...{ ...content(), orgId: campus.org.id, categoryName: 'Category', text, anonymous: false },
    ...{ location: null, locationNote: '', locationOff: true, wantsFix: false, photoNames: ['photo'] },
  });
  await vi.waitFor(() => expect(wifi.swallowed).toContain(hanging), PROMPTLY);
  await moveToCellular();
  await vi.waitFor(async () => expect(await onServer()).toMatchObject([{ text, photos: [{ width: 32 }] }]), PROMPTLY);
});

test('so does a reply’s photo', async () => {
  const { attachToReply } = await import('@/services/reports/replyDraft');
  const { sendTyped } = await import('@/services/reports/replies');
  const { running } = await import('@/services/live/deviceLive');
  const body = { ...content(), text: 'Help' };
  const { id } = await campus.reporter.call('createReport', { params: campus.params, body });
  const thread = { reportId: id, orgId: campus.org.id, side: 'reporter' };
  await attachToReply(campus.reporter.user.id, thread, 'file:///cache/photo');
  wifi.leave();
  sendTyped(running.getState().queryClient, thread);
  await vi.waitFor(() => expect(wifi.swallowed).toContain('/photos HTTP'), PROMPTLY);
  await moveToCellular();
  const messages = async () => (await campus.reporter.call('listMessages', { params: { id } })).items;
  await vi.waitFor(async () => expect(await messages()).toMatchObject([{ photo: { width: 32 } }]), PROMPTLY);
});

test('news of the same network, such as its strength, disturbs nothing', async () => {
  const listener = vi.fn();
  (await import('@/services/device/network')).onNetworkChange(listener);
  phone.changeNetwork({ details: { strength: 40 } });
  expect(listener).not.toHaveBeenCalled();
});
