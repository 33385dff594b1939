import { allPages } from '@campus/domain/contract/pages';
import { MINUTE } from '@campus/domain/rules/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { startTestServer } from './support/testServer';
import { startWalk } from './support/walks';

let server, campus;
beforeAll(async () => void (server = await startTestServer({ smtp: true })));
afterAll(() => server.stop());
beforeEach(async () => void (campus = await createCampus(server)));

const inCategory = (name) => ({ categoryId: campus.categories.find((category) => category.name === name).id });
const at = ({ id }) => ({ params: { id } });
const setStatus = async (report, ...statuses) => {
  for (const status of statuses) await campus.dispatcher.call('changeStatus', { ...at(report), body: { status } });
};
const setUrgent = (report, urgent) => campus.dispatcher.call('setUrgency', { ...at(report), body: { urgent } });
const queue = async () => {
  const read = (page) =>
    campus.dispatcher.call('listReports', { params: campus.params, query: { ...page, scope: 'queue', limit: 2 } });
  return (await allPages(read)).map(({ text }) => text);
};
const ringing = async (who) => (await who.call('getNews')).urgent.map(({ text }) => text);
const mailedAbout = ({ id }) => server.mails.filter(({ text }) => text.includes(id));

test.each([
  ['Medical', { text: 'A nosebleed' }, true],
  ['Theft or damage', { text: 'My things were stolen' }, false],
  ['Theft or damage', { text: 'Quick! a THEFT is happening now, by the racks' }, true],
  ['Suspicious person', { text: 'Someone is following me' }, true],
  ['Building problem', { text: 'Water is leaking', urgent: true }, true],
  ['Medical', { text: 'Last week', urgent: false }, false],
])('%s with %j is urgent: %s', async (name, fields, urgent) => {
  expect((await campus.sendReport({ ...inCategory(name), ...fields })).urgent).toBe(urgent);
});

test('an admin chooses a category’s icon and urgency, and an edit keeps what it leaves out', async () => {
  const { admin, params } = campus;
  const body = { name: 'Lab', defaultDestination: 'facilities', icon: 'build', urgentPhrases: ['Acid spill'] };
  const lab = await admin.call('createCategory', { params, body });
  expect(await admin.call('updateCategory', { ...at(lab), body: { name: 'Labs' } })).toEqual({ ...lab, name: 'Labs' });
  const sent = async (text) => (await campus.sendReport({ categoryId: lab.id, text })).urgent;
  expect([await sent('An acid spill'), await sent('A drip')]).toEqual([true, false]);
  await admin.call('updateCategory', { ...at(lab), body: { urgent: true } });
  expect(await sent('A drip')).toBe(true);
  expect((await admin.request('updateCategory', { ...at(lab), body: { icon: 'no-such' } })).status).toBe(400);
});

test('urgent reports stand first until resolved, the unacknowledged on top, across pages', async () => {
  const sent = {};
  for (const text of ['bike', 'Knife', 'door', 'Fire', 'Faint']) {
    sent[text] = await campus.sendReport({ text, urgent: /^[A-Z]/.test(text) });
    await server.advance(10);
  }
  expect(await queue()).toEqual(['Knife', 'Fire', 'Faint', 'bike', 'door']);
  await setStatus(sent.Knife, 'acknowledged', 'in_progress');
  expect(await queue()).toEqual(['Fire', 'Faint', 'Knife', 'bike', 'door']);
  await setStatus(sent.Knife, 'resolved');
  await setUrgent(sent.door, true);
  await setUrgent(sent.Faint, false);
  expect(await queue()).toEqual(['door', 'Fire', 'bike', 'Faint', 'Knife']);
});

test('the news lists an urgent report to its own desk until it is acknowledged, read or not', async () => {
  const { admin, dispatcher, facilities, reporter } = campus;
  const knife = await campus.sendReport({ text: 'Knife', urgent: true, anonymous: true });
  await server.advance(10);
  const flood = await campus.sendReport({ text: 'Flood', urgent: true, destination: 'facilities' });
  await campus.sendReport({ text: 'Bike' });
  await dispatcher.call('markReportSeen', at(knife));
  expect(await Promise.all([admin, dispatcher, facilities, reporter].map(ringing))).toEqual([
    ['Knife', 'Flood'],
    ['Knife'],
    ['Flood'],
    [],
  ]);
  expect(JSON.stringify(await admin.call('getNews'))).not.toContain(reporter.user.id);
  await setStatus(knife, 'acknowledged');
  await reporter.call('deleteReport', at(flood));
  expect(await ringing(admin)).toEqual([]);
});

test('an urgent report is mailed at once to an empty desk, and after a minute to a staffed one', async () => {
  const { admin, dispatcher, facilities, params } = campus;
  const recipients = (report) => mailedAbout(report).map(({ to }) => to);
  const unwatched = await campus.sendReport({ text: 'Knife', urgent: true });
  await dispatcher.call('setDeskPresence', { params, body: { consoleId: 'desk', visible: true } });
  const watched = await campus.sendReport({ urgent: true });
  const flood = await campus.sendReport({ urgent: true, destination: 'facilities' });
  await server.advance(0);
  expect(recipients(unwatched).sort()).toEqual([admin.user.email, dispatcher.user.email]);
  expect(recipients(flood).sort()).toEqual([admin.user.email, facilities.user.email]);
  expect(recipients(watched)).toEqual([]);
  expect(mailedAbout(unwatched)[0].subject).toContain('An urgent report is waiting');
  expect(JSON.stringify(mailedAbout(unwatched))).not.toContain('Knife');

  await server.advance(MINUTE);
  expect([recipients(watched).length, recipients(unwatched).length]).toEqual([2, 2]);
});

test('a phone number and a note reach security on named reports and alarms, and nobody else', async () => {
  const { admin, dispatcher, facilities, reporter, params } = campus;
  const details = { phone: '+1 604 555 0142', responderNote: 'Deaf: please text' };
  await reporter.call('updateMe', { body: { phone: ' +1 604 555 0142 ', responderNote: 'Deaf: please text\n' } });
  expect(await reporter.call('getMe')).toMatchObject(details);
  const named = await campus.sendReport({ urgent: true });
  const hidden = await campus.sendReport({ urgent: true, anonymous: true });
  const leak = await campus.sendReport({ destination: 'facilities' });
  const shown = { reporterPhone: details.phone, responderNote: details.responderNote };
  expect(await dispatcher.call('getReport', at(named))).toMatchObject(shown);

  const walk = await startWalk(reporter, params);
  const search = (who, q) => who.call('listReports', { params, query: { scope: 'queue', q } });
  const mustNotHold = [
    await admin.call('getReport', at(hidden)),
    (await search(admin, 'doors')).items.find(({ id }) => id === hidden.id),
    await search(admin, '0142'),
    await facilities.call('getReport', at(leak)),
    await search(facilities, 'doors'),
    await dispatcher.call('getNews'),
    await dispatcher.call('getEscort', at(walk)),
    await admin.call('listMembers', { params }),
  ];
  expect(JSON.stringify(mustNotHold)).not.toMatch(/555 0142|Deaf/);

  await reporter.call('callForHelp', { ...at(walk), body: {} });
  const [{ alarm }] = (await dispatcher.call('getNews')).alarms;
  expect(alarm).toMatchObject({ walkerPhone: details.phone, responderNote: details.responderNote });

  await reporter.call('updateMe', { body: { phone: '', responderNote: null } });
  expect(await dispatcher.call('getReport', at(named))).toMatchObject({ reporterPhone: null, responderNote: null });
  const refused = await reporter.request('updateMe', { body: { phone: 'call me' } });
  expect(refused.body.error.message).toContain('Enter a phone number');
});
