import type { EventName } from '@campus/domain/contract/events';
import { ROUTES, type RouteName } from '@campus/domain/contract/routes';
import { expect, test } from 'vitest';
import { createCampus, uniqueEmail } from './support/campus';
import { connectSocket, type Input } from './support/client';
import { makePhoto } from './support/photos';
import { serverForFile } from './support/serverForFile';
import type { TestUser } from './support/testServer';
import { pointAt, WALK } from './support/walks';

const server = await serverForFile({ liftRateLimits: true });

const file = await makePhoto({ width: 16, height: 16 });
const spot = { name: 'Library', lat: 49.2666, lon: -123.2551 };
const points = [pointAt(0)];
const alert = { title: 'Closed', body: 'No heat', severity: 'info', expiresAt: '2999-01-01T00:00:00Z' };

async function setting() {
  const campus = await createCampus(server);
  const { admin, dispatcher, facilities, reporter, params } = campus;
  const { admin: outsider } = await createCampus(server);
  const upload = () => reporter.call('uploadPhoto', { params, file });
  const at = ({ id }: { id: string }, body?: object): Input => ({ params: { id }, body });
  return {
    ...campus,
    people: [admin, dispatcher, facilities, reporter, await campus.addMember(), outsider],
    upload,
    at,
    org: (body?: object): Input => ({ params, body }),
    joinCode: campus.org.joinCode,
    report: async (body?: object) => at(await campus.sendReport(), body),
    place: async (body?: object) =>
      at(await admin.call('createPlace', { params, body: { ...spot, name: uniqueEmail() } }), body),
    member: async (body?: object) => ({ params: { ...params, userId: (await campus.addMember()).user.id }, body }),
    async escort(body?: object, alarm?: 'raised' | 'acknowledged') {
      for (const running of (await reporter.call('listMyEscorts')).items)
        await reporter.call('declareSafe', at(running));
      const escort = await reporter.call('startEscort', { params, body: WALK });
      if (alarm) await reporter.call('callForHelp', at(escort));
      if (alarm === 'acknowledged') await admin.call('acknowledgeAlarm', at(escort));
      return at(escort, body);
    },
  };
}
type Setting = Awaited<ReturnType<typeof setting>>;

// Admin, dispatcher, facilities, the owner of the record, another reporter, another organization's admin, signed out.
const ANYONE = 'ok ok ok ok ok ok ok';
const SIGNED_IN = 'ok ok ok ok ok ok 401';
const MEMBERS = 'ok ok ok ok ok 404 401';
const STAFF = 'ok ok ok 403 403 404 401';
const SECURITY = 'ok ok 403 403 403 404 401';
const ADMIN = 'ok 403 403 403 403 404 401';
const BOTH_SIDES = 'ok ok 404 ok 404 404 401';
const OWNER = '403 403 404 ok 404 404 401';
const DESK = 'ok ok 404 403 404 404 401';

const none = () => ({});
const forged = () => ({ body: { challengeId: 'unknown', credential: {} } });

// prettier-ignore
const ROUTE_ACCESS: Record<RouteName, [string, (s: Setting) => Input | Promise<Input>]> = {
  getConfig: [ANYONE, none],
  requestCode: [ANYONE, () => ({ body: { email: uniqueEmail() } })],
  verifyCode: [ANYONE, async () => {
    const email = uniqueEmail();
    await server.signedOut.call('requestCode', { body: { email } });
    return { body: { email, code: server.codeFor(email) } };
  }],
  signOut: [SIGNED_IN, none],
  beginPasskeyRegistration: [SIGNED_IN, none],
  finishPasskeyRegistration: ['400 400 400 400 400 400 401', forged],
  beginPasskeySignIn: [ANYONE, none],
  finishPasskeySignIn: ['400 400 400 400 400 400 400', forged],
  listPasskeys: [SIGNED_IN, none],
  deletePasskey: ['404 404 404 404 404 404 401', (s) => s.at({ id: 'unknown' })],
  getMe: [SIGNED_IN, none],
  updateMe: [SIGNED_IN, () => ({ body: { displayName: 'Sam' } })],
  deleteMe: ['403 ok ok ok ok 403 401', async (s) => (await s.reporter.request('createReport', s.org(s.reportBody())), {})],
  setPushToken: [SIGNED_IN, () => ({ body: { pushToken: 'token' } })],
  getNews: [SIGNED_IN, none],
  listMyAlerts: [SIGNED_IN, none],
  listMyEscorts: [SIGNED_IN, none],
  listAlarms: [SIGNED_IN, none],
  listOrgs: [SIGNED_IN, none],
  createOrg: [SIGNED_IN, () => ({ body: { name: 'South' } })],
  joinOrg: [SIGNED_IN, (s) => ({ body: { joinCode: s.joinCode } })],
  updateOrg: [ADMIN, (s) => s.org({ name: 'South' })],
  replaceJoinCode: [ADMIN, (s) => s.org()],
  listMembers: [ADMIN, (s) => s.org()],
  changeRole: [ADMIN, (s) => s.member({ role: 'admin' })],
  removeMember: [ADMIN, (s) => s.member()],
  getDeskStaffing: [MEMBERS, (s) => s.org()],
  setDeskPresence: [STAFF, (s) => s.org({ consoleId: 'a', visible: true })],
  listCategories: [MEMBERS, (s) => s.org()],
  createCategory: [ADMIN, (s) => s.org({ name: 'Noise', defaultDestination: 'security' })],
  addSuggestedCategories: [ADMIN, (s) => s.org()],
  updateCategory: [ADMIN, (s) => s.at(s.categories[0], { active: false })],
  listPlaces: [MEMBERS, (s) => s.org()],
  createPlace: [ADMIN, (s) => s.org(spot)],
  importPlaces: [ADMIN, (s) => ({ ...s.org(), file: 'name,lat,lon\nGym,49.2611,-123.2511\n' })],
  updatePlace: [ADMIN, (s) => s.place({ name: 'Gym' })],
  deletePlace: [ADMIN, (s) => s.place()],
  uploadPhoto: [MEMBERS, (s) => ({ ...s.org(), file })],
  getPhoto: [BOTH_SIDES, async (s) => {
    const { fileRef } = await s.upload();
    await s.sendReport({ fileRefs: [fileRef] });
    return { params: { fileRef } };
  }],
  createReport: [MEMBERS, (s) => s.org(s.reportBody(spot))],
  listReports: [STAFF, async (s) => (await s.report(), { ...s.org(), query: { scope: 'queue', q: 'doors suspicious' } })],
  countReports: [MEMBERS, (s) => s.org()],
  getReport: [BOTH_SIDES, (s) => s.report()],
  amendReport: [OWNER, (s) => s.report({ expectedPhotos: 1 })],
  deleteReport: [OWNER, (s) => s.report()],
  changeStatus: [DESK, (s) => s.report({ status: 'acknowledged' })],
  setUrgency: [DESK, (s) => s.report({ urgent: true })],
  handOverReport: [DESK, (s) => s.report({ destination: 'facilities' })],
  markReportSeen: [BOTH_SIDES, (s) => s.report({})],
  attachPhoto: [OWNER, async (s) => s.report(await s.upload())],
  listMessages: [BOTH_SIDES, (s) => s.report()],
  postMessage: [BOTH_SIDES, (s) => s.report({ text: 'Hello' })],
  listAlerts: [MEMBERS, (s) => s.org()],
  sendAlert: [SECURITY, (s) => s.org(alert)],
  countAudience: [SECURITY, (s) => s.org()],
  endAlert: [SECURITY, async (s) => s.at(await s.admin.call('sendAlert', s.org(alert)))],
  listEscorts: [MEMBERS, async (s) => (await s.escort(), s.org())],
  startEscort: [MEMBERS, (s) => s.org(WALK)],
  getEscort: [BOTH_SIDES, (s) => s.escort()],
  listEscortPoints: [BOTH_SIDES, (s) => s.escort()],
  addEscortPoints: [OWNER, (s) => s.escort({ points })],
  callForHelp: [OWNER, (s) => s.escort()],
  declareSafe: [OWNER, (s) => s.escort()],
  cancelEscort: [OWNER, (s) => s.escort()],
  acknowledgeAlarm: [DESK, (s) => s.escort(undefined, 'raised')],
  closeAlarm: [DESK, (s) => s.escort({ note: 'Found safe' }, 'acknowledged')],
};

test.each(Object.keys(ROUTES) as RouteName[])('who may %s', async (name) => {
  expect(ROUTE_ACCESS).toHaveProperty(name);
  const [expected, prepare] = ROUTE_ACCESS[name];
  const s = await setting();
  const outcomes = [];
  for (const person of [...s.people, server.signedOut]) {
    const { status } = await person.request(name, await prepare(s));
    outcomes.push(status < 300 ? 'ok' : status);
  }
  expect(outcomes.join(' ')).toBe(expected);
});

// The same people, by initial: admin, dispatcher, facilities, owner, reporter, and x from outside.
// prettier-ignore
const EVENT_ACCESS: Record<EventName, string> = {
  'report:new': 'ado', 'report:status': 'ado', 'report:updated': 'ado', 'report:handover': 'adfo', 'report:withdrawn': 'ado',
  'message:new': 'ado', 'alert:new': 'adfor', 'alert:ended': 'adfor', 'escort:status': 'ado', 'escort:point': 'ado',
  'escort:alarm': 'ado', 'escort:signal_lost': 'ado', 'org:updated': 'adfor', 'membership:changed': 'o',
  'names:changed': 'adfo',
};

test('who gets each event', async () => {
  await expect(connectSocket(server.url, undefined)).rejects.toMatchObject({ data: { code: 'no_session' } });
  const s = await setting();
  const { admin, reporter } = s;
  const sockets = await Promise.all(s.people.map((person: TestUser) => person.connect()));
  await admin.call('changeStatus', await s.report({ status: 'acknowledged' }));
  await admin.call('markReportSeen', await s.report({}));
  await admin.call('handOverReport', await s.report({ destination: 'facilities' }));
  await admin.call('postMessage', await s.report({ text: 'On our way' }));
  await reporter.call('deleteReport', await s.report());
  await admin.call('endAlert', s.at(await admin.call('sendAlert', s.org(alert))));
  await reporter.call('addEscortPoints', await s.escort({ points }));
  await server.advance(7 * 60_000);
  await admin.call('updateOrg', s.org({ name: 'South' }));
  await admin.call('changeRole', { params: { ...s.params, userId: reporter.user.id }, body: { role: 'reporter' } });
  await admin.call('updateMe', { body: { displayName: 'Ada' } });
  // Events keep their order, so one more for each socket shows that all before it have arrived.
  for (const [index, person] of s.people.entries()) {
    const { id } = await person.call('createOrg', { body: { name: 'Last' } });
    await sockets[index]?.waitFor('membership:changed', ({ orgId }) => orgId === id);
  }

  const heard: Record<string, string> = {};
  for (const [index, { events }] of sockets.entries()) {
    const names = events.filter(({ payload }) => payload.orgId === s.params.id).map(({ name }) => name);
    for (const name of new Set(names)) heard[name] = (heard[name] ?? '') + 'adforx'[index];
  }
  expect(heard).toEqual(EVENT_ACCESS);
});
