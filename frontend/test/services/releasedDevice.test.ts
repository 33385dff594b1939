import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { apiClient } from '../../../backend/test/support/client';
import { loadReleasedStore, readReleased } from '../../../backend/test/support/released';
import { startTestServer } from '../../../backend/test/support/testServer';
import { files } from '../native/support/memoryFileSystem';
import device from '../released/device.json';
import { createEscortPhone } from './support/escortPhone';
import { openPhoneFiles } from './support/phoneFiles';

const { now, tokens } = readReleased('sqlite-contents.json');
const { read } = device;
const userId = read.session.user.id;
const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
let server, phone, desk, photos, outbox;

/** Today's app starts, with no signal, on the storage that release 0.1.0 left. */
beforeEach(async () => {
  vi.spyOn(Date, 'now').mockReturnValue(now);
  server = await startTestServer({ store: 'sqlite', prepare: loadReleasedStore });
  desk = apiClient(server.url, tokens.dispatcher);
  phone = await createEscortPhone(server, read.session);
  phone.signal = false;
  phone.disk = new Map(Object.entries(device.disk));
  phone.keychain = new Map(Object.entries(device.keychain));
  phone.registration = device.registration;
  await phone.launch('active');
  ({ photos, outbox } = await openPhoneFiles(phone, userId, device.files));
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  await server.stop();
});

test('the session, settings, contacts, check-ins and last position open whole', async () => {
  const { restoreSession } = await import('@/services/session/credentials');
  const { readPreferences } = await import('@/services/session/preferences');
  const { contactRecords } = await import('@/services/checkin/contacts');
  const { readHistory } = await import('@/services/checkin/history');
  const { lastPosition } = await import('@/services/checkin/lastPosition');
  expect(await restoreSession()).toMatchObject(read.session);
  expect(await readPreferences()).toMatchObject(read.preferences);
  expect(byId(await contactRecords(userId).all())).toMatchObject(byId(read.contacts));
  expect(await readHistory(userId)).toMatchObject(read.checkIns);
  expect(await lastPosition(userId)).toMatchObject(read.lastPosition);
});

test('the draft opens whole, with its photo', async () => {
  const drafts = await (await import('@/services/drafts/draft')).draftsOf(userId).all();
  expect(drafts).toMatchObject(read.drafts);
  const { uri } = await photos.prepare(drafts[0].photoNames[0]);
  expect(files.get(uri)).toBe(Object.values(device.files)[0]);
});

test('the push token is kept, and no alert is announced a second time', async () => {
  const { openLedger } = await import('@/services/live/ledger');
  const { alertNotice } = await import('@/services/live/wording');
  const { keyValue } = await import('@/services/storage/keyValue');
  const { pushGateway, deliverNotice } = await import('@/services/notifications/pushGateway');
  expect(await pushGateway.register()).toBe(read.pushToken);
  const ledger = await openLedger({ store: keyValue, userId, notices: { deliver: deliverNotice } }, 'alerts');
  const alerts = [...read.announced, { ...read.announced[1], id: 'new', title: 'New' }];
  ledger.match(alerts.map((alert) => ({ id: alert.id, notice: alertNotice(alert) })));
  await vi.waitFor(() =>
    expect(phone.titles().filter((title) => title.startsWith('Emergency'))).toEqual(['Emergency: New']),
  );
});

test('queued reports open whole, and reach the desk with their photos', async () => {
  let opened;
  const stop = outbox.items.subscribe((items) => (opened ??= items));
  phone.signal = true;
  await outbox.sendNow();
  stop();
  expect(opened).toMatchObject(read.outbox);

  const [unsent, halfSent, refused] = read.outbox;
  const { items } = await desk.call('listReports', { params: { id: unsent.orgId }, query: { scope: 'queue' } });
  for (const { clientId, text, anonymous, categoryId, locationNote, location, photos } of [unsent, halfSent]) {
    const { lat, lon, accuracyM } = location;
    expect(items.filter((report) => report.clientId === clientId)).toMatchObject([
      { text, anonymous, categoryId, locationNote, lat, lon, accuracyM, photos: photos.map(() => ({ width: 32 })) },
    ]);
  }
  expect(outbox.items.getState()).toMatchObject([{ clientId: refused.clientId, refusal: refused.refusal }]);
});

test('the running escort goes on: its waiting Help and points reach the desk, and it still tracks', async () => {
  const params = { id: read.walk.escort.id };
  await phone.launch('background');
  phone.signal = true;
  await phone.walk(20);
  expect(await desk.call('getEscort', { params })).toMatchObject({ status: 'alarm', alarm: { reason: 'help' } });
  expect(phone.requests).toContainEqual({ to: 'help', body: { pressedAt: new Date(read.walk.helpAt).toISOString() } });
  const { items } = await desk.call('listEscortPoints', { params });
  expect(items).toEqual(expect.arrayContaining(read.points.map((point) => expect.objectContaining(point))));
  expect(Date.parse(items[0].at)).toBeGreaterThan(now);
});

test('the running escort and the battery log open whole', async () => {
  const { meter: batteryUse, ...walk } = read.walk;
  await phone.escort().retryPresses();
  expect(phone.escort().walk.getState()).toMatchObject({ ...walk, batteryUse });
  expect(await phone.app.loggedWalk(userId, read.finishedWalk.escortId)).toMatchObject(read.finishedWalk.battery);
});
