import { randomUUID } from 'node:crypto';
import { readEvent } from '@campus/domain/contract/readEvent';
import { ROUTES } from '@campus/domain/contract/routes';
import { tolerant } from '@campus/domain/schemas/tolerance';
import axios from 'axios';
import { afterEach, expect, test } from 'vitest';
import * as z from 'zod';
import { createApi } from '@/services/api/client';
import { NetworkFailure } from '@/services/api/failures';
import { createOutbox } from '@/services/outbox/outbox';
import { exclusive } from '@/services/storage/exclusive';
import { createCampus } from '../../../backend/test/support/campus';
import { serverForFile } from '../../../backend/test/support/serverForFile';
import { startWalk } from '../../../backend/test/support/walks';

const server = await serverForFile({ liftRateLimits: true });
const campus = await createCampus(server);
const { params, reporter, dispatcher } = campus;
const api = createApi({ serverUrl: server.url, session: () => reporter, onSessionRefused() {} });
const newAlert = { title: 'Gas', body: 'Leave', severity: 'info', expiresAt: new Date(Date.now() + 3e6).toISOString() };

/** Edits the real server's replies on their way to the app. */
const editReplies = (edit) => axios.interceptors.response.use((reply) => ({ ...reply, data: edit(reply.data) }));
/** Gives these fields an unknown value wherever they occur. */
const renameValues = (...fields) =>
  editReplies((data) => JSON.parse(JSON.stringify(data), (key, value) => (fields.includes(key) ? 'novel' : value)));

afterEach(() => axios.interceptors.response.clear());

test('an alert of unknown severity is shown as a warning, and unknown fields are dropped', async () => {
  const alert = await dispatcher.call('sendAlert', { params, body: newAlert });
  editReplies((page) => ({ ...page, total: 1, items: [{ ...alert, severity: 'novel', area: 'north' }] }));
  expect(await api('listAlerts', { params })).toEqual({ items: [{ ...alert, severity: 'warning' }], nextCursor: null });
});

test('a report of unknown status stays, and history that the app cannot tell is skipped', async () => {
  const { id } = await campus.sendReport();
  await dispatcher.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
  const report = await api('getReport', { params: { id } });
  const known = report.history.at(-1);
  editReplies(() => ({
    ...report,
    status: 'novel',
    history: [{ ...known, kind: 'novel' }, known, { ...known, status: 'novel' }],
  }));
  expect(await api('getReport', { params: { id } })).toEqual({ ...report, status: 'submitted', history: [known] });
});

test('a report leaves the outbox when the reply has an unknown status', async () => {
  renameValues('status', 'destination', 'locationSource');
  const disk = new Map();
  const store = {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
  const outbox = createOutbox({
    userId: reporter.user.id,
    api,
    store,
    exclusive,
    now: Date.now,
    after: () => () => {},
  });
  const clientId = randomUUID();
  await outbox.add({
    ...campus.reportBody({ clientId, orgId: params.id, categoryName: 'Theft', destination: 'security' }),
    ...{ anonymous: false, location: null, locationNote: '', locationOff: false, photoNames: [], wantsFix: false },
  });
  await outbox.sendNow();
  expect(outbox.deliveredAs.getState()).toEqual({ [clientId]: expect.any(String) });
  expect(disk.size).toBe(0);
});

test('an unknown role gives no rights, and its messages are not taken for the reporter’s', async () => {
  const { id } = await campus.sendReport();
  await dispatcher.call('postMessage', { params: { id }, body: { text: 'Coming' } });
  renameValues('role', 'authorRole');
  expect((await api('listOrgs')).items).toMatchObject([{ id: params.id, role: 'reporter' }]);
  expect((await api('listMessages', { params: { id } })).items).toMatchObject([{ authorRole: 'dispatcher' }]);
});

test('an escort of unknown status keeps running, and an alarm for an unknown reason is a call for help', async () => {
  const walk = await startWalk(reporter, params);
  await reporter.call('callForHelp', { params: walk });
  renameValues('status', 'reason');
  expect(await api('getEscort', { params: walk })).toMatchObject({
    status: 'active',
    endedAt: null,
    alarm: { reason: 'help' },
  });
});

test.each([
  ['a captive portal’s JSON', () => ({ status: 'login_required' })],
  ['a missing status', (report) => ({ ...report, status: undefined })],
  ['a status that is no text', (report) => ({ ...report, status: 200 })],
  ['history that is no list', (report) => ({ ...report, history: 'none' })],
])('%s still counts as no reply', async (_, edit) => {
  editReplies(edit);
  await expect(api('createReport', { params, body: campus.reportBody() })).rejects.toBeInstanceOf(NetworkFailure);
});

test('the server still refuses a value that it does not know', async () => {
  expect((await dispatcher.request('sendAlert', { params, body: { ...newAlert, severity: 'novel' } })).status).toBe(
    400,
  );
});

test('no reply keeps a closed list that an unknown value would break', () => {
  const isClosed = (schema) => /"(enum|const)":/.test(JSON.stringify(z.toJSONSchema(schema, { io: 'input' })));
  const replies = Object.entries(ROUTES).filter(([, { response }]) => response && isClosed(response));
  expect(replies.length).toBeGreaterThan(20);
  expect(replies.filter(([, { response }]) => isClosed(tolerant(response))).map(([name]) => name)).toEqual([]);
});

test.each([
  ['alert:new', { severity: 'novel' }, 'alert:new', { severity: 'warning' }],
  ['alert:new', { severity: 'emergency' }, 'alert:new', { severity: 'emergency' }],
  ['report:new', { destination: 'novel' }, 'report:new', { destination: 'security' }],
  ['report:status', { status: 'resolved' }, 'report:status', { status: 'resolved' }],
  ['report:status', { status: 'novel' }, 'report:status', { status: 'submitted' }],
  ['novel:event', {}, 'novel:event', {}],
])('the event %s with %j is read as %s with %j', (sent, fields, name, read) => {
  expect(readEvent(sent, { orgId: 'a', ...fields })).toEqual({ name, payload: { orgId: 'a', ...read } });
});
