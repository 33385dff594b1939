import { expect, test } from 'vitest';
import { createCampus, uniqueEmail } from './support/campus';
import { connectSocket, until, type RecordingSocket } from './support/client';
import { serverForFile } from './support/serverForFile';
import type { TestUser } from './support/testServer';
import { startWalk } from './support/walks';

const server = await serverForFile({ liftRateLimits: true });

type Exit = (actor: TestUser, target: TestUser, id: string) => Promise<{ status: number }>;
const EXITS: Record<string, Exit> = {
  demote: (actor, { user }, id) =>
    actor.request('changeRole', { params: { id, userId: user.id }, body: { role: 'reporter' } }),
  remove: (actor, { user }, id) => actor.request('removeMember', { params: { id, userId: user.id } }),
  leave: (actor, _target, id) => actor.request('removeMember', { params: { id, userId: actor.user.id } }),
  delete: (actor) => actor.request('deleteMe'),
};

const adminsOf = (orgId: string) =>
  server.db.selectFrom('memberships').select('userId').where('orgId', '=', orgId).where('role', '=', 'admin').execute();

test.each(Object.entries(EXITS))('the last admin is kept: %s', async (_name, exit) => {
  const { admin, org } = await createCampus(server);
  expect(await exit(admin, admin, org.id)).toMatchObject({ status: 403, body: { error: { code: 'last_admin' } } });
  expect(await adminsOf(org.id)).toEqual([{ userId: admin.user.id }]);
});

const races = Object.entries(EXITS).flatMap(([first, one], index, all) =>
  all.slice(index).map(([second, other]) => [first, second, one, other] as const),
);

test.each(races)('two admins at once leave one: %s against %s', async (_first, _second, one, other) => {
  const { admin, org, addMember } = await createCampus(server);
  const second = await addMember('admin');
  const answers = await Promise.all([one(admin, second, org.id), other(second, admin, org.id)]);
  expect(Math.max(...answers.map(({ status }) => status))).toBeLessThan(500);
  expect(await adminsOf(org.id)).toHaveLength(1);
});

test('a lone admin may go, and then nobody can join', async () => {
  const [admin, newcomer] = [await server.signIn(uniqueEmail()), await server.signIn(uniqueEmail())];
  const { joinCode } = await admin.call('createOrg', { body: { name: 'Empty' } });
  await admin.call('deleteMe');
  expect((await newcomer.request('joinOrg', { body: { joinCode } })).status).toBe(404);
});

test('a join code ignores case, spaces and dashes, grants only reporter, and can be replaced', async () => {
  const { admin, org, params } = await createCampus(server);
  const join = async (joinCode = '') =>
    (await (await server.signIn(uniqueEmail())).request('joinOrg', { body: { joinCode, role: 'admin' } })).body;
  const joined = await join(org.joinCode?.toLowerCase().replace(/..../, ' $& - '));
  expect([joined.id, joined.role, joined.joinCode]).toEqual([org.id, 'reporter', undefined]);
  expect((await admin.call('joinOrg', { body: { joinCode: org.joinCode } })).role).toBe('admin');
  const { joinCode } = await admin.call('replaceJoinCode', { params });
  expect([(await join(org.joinCode)).error?.code, (await join(joinCode)).id]).toEqual(['unknown_join_code', org.id]);
});

/** Events keep their order, so once a new one has come, all before it have. */
async function heardSoFar(person: TestUser, socket: RecordingSocket): Promise<string[]> {
  const { id } = await person.call('createOrg', { body: { name: 'Last' } });
  await socket.waitFor('membership:changed', ({ orgId }) => orgId === id);
  return socket.events.map(({ name }) => name).filter((name) => name !== 'membership:changed');
}

test.each([
  ['demote', ['org:updated']],
  ['remove', []],
])('an open socket leaves the desk at once: %s', async (exit, heard) => {
  const { admin, dispatcher, reporter, params, sendReport } = await createCampus(server);
  const socket = await dispatcher.connect();
  await EXITS[exit]?.(admin, dispatcher, params.id);
  await sendReport();
  await reporter.call('callForHelp', { params: await startWalk(reporter, params) });
  await admin.call('updateOrg', { params, body: { name: 'South' } });
  expect(await heardSoFar(dispatcher, socket)).toEqual(heard);
});

test('an open socket joins the desk on promotion, and a removed reporter hears no more of their report', async () => {
  const { admin, facilities, reporter, params, sendReport } = await createCampus(server);
  const { id } = await sendReport();
  const [promoted, removed] = [await facilities.connect(), await reporter.connect()];
  await admin.call('changeRole', { params: { ...params, userId: facilities.user.id }, body: { role: 'dispatcher' } });
  await admin.call('removeMember', { params: { ...params, userId: reporter.user.id } });
  await admin.call('postMessage', { params: { id }, body: { text: 'On our way' } });
  expect([await heardSoFar(facilities, promoted), await heardSoFar(reporter, removed)]).toEqual([['message:new'], []]);
});

test('sign-out closes that session’s socket and no other', async () => {
  const { dispatcher, sendReport } = await createCampus(server);
  const [here, elsewhere] = [await dispatcher.connect(), await (await server.signIn(dispatcher.user.email)).connect()];
  await dispatcher.call('signOut');
  await sendReport();
  await elsewhere.waitFor('report:new');
  await until(() => here.socket.disconnected, 'the socket to close');
  expect(here.events).toEqual([]);
  await expect(connectSocket(server.url, dispatcher.token)).rejects.toMatchObject({ data: { code: 'no_session' } });
});

test('a desk is staffed only while a visible Console of its staff says so', async () => {
  const { admin, dispatcher, reporter, params } = await createCampus(server);
  const staffing = () => reporter.call('getDeskStaffing', { params });
  const show = (visible: boolean) => dispatcher.call('setDeskPresence', { params, body: { consoleId: 'a', visible } });
  const empty = { security: false, facilities: false };
  await dispatcher.connect();
  expect(await staffing()).toEqual(empty);
  for (const leave of [
    () => show(false),
    () => server.advance(45_000),
    () => EXITS.demote?.(admin, dispatcher, params.id),
  ]) {
    await show(true);
    expect(await staffing()).toEqual({ ...empty, security: true });
    await leave();
    expect(await staffing()).toEqual(empty);
  }
});
