import { HOUR, MINUTE, SECOND } from '@campus/domain/rules/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createCampus, uniqueEmail, type Campus } from './support/campus';
import { until } from './support/client';
import type { Mailbox } from './support/mailbox';
import { startTestServer, type TestServer, type TestUser } from './support/testServer';
import { startWalk } from './support/walks';

let server: TestServer;
let mailbox: Mailbox;
let campus: Campus;
beforeEach(async () => {
  server = await startTestServer({ smtp: true });
  mailbox = server.mailbox as Mailbox;
  campus = await createCampus(server);
});
afterEach(() => server.stop());

const mailsAbout = (topic: string) => server.mails.filter(({ subject }) => subject.includes(topic));
const recipients = (topic: string) =>
  mailsAbout(topic)
    .map(({ to }) => to)
    .sort();
const addresses = (...people: TestUser[]) => people.map(({ user }) => user.email).sort();
const smtpError = (responseCode: number) => Object.assign(new Error('Not now'), { responseCode });
const refuseAll = () => void (mailbox.onRecipient = () => Promise.reject(smtpError(451)));
const acceptAll = () => void (mailbox.onRecipient = () => undefined);

const sendAlert = (fields = {}) =>
  campus.dispatcher.call('sendAlert', {
    params: campus.params,
    body: { title: 'Shelter', body: 'Stay in', severity: 'emergency', expiresAt: '2999-01-01T00:00:00Z', ...fields },
  });

test('a reporter who asks is mailed a link, once, when a reply has stood unread for two minutes', async () => {
  const { dispatcher, reporter, addMember, sendReport } = campus;
  expect((await reporter.call('updateMe', { body: { mailReplies: true } })).mailReplies).toBe(true);
  const [unread, read, unasked] = [await sendReport(), await sendReport(), await sendReport({}, await addMember())];
  const answer = ({ id }) => dispatcher.call('postMessage', { params: { id }, body: { text: 'Officer en route' } });
  for (const report of [unread, read, unasked]) await answer(report);
  await server.advance(100 * SECOND);
  await answer(unread);
  await reporter.call('markReportSeen', { params: { id: read.id } });
  expect(recipients('reply')).toEqual([]);

  await server.advance(21 * SECOND);
  await server.advance(HOUR);
  expect(recipients('reply')).toEqual(addresses(reporter));
  expect(mailsAbout('reply')[0].text).toContain(`/reports/${unread.id}`);
  expect(JSON.stringify(mailsAbout('reply'))).not.toMatch(/Officer|doors|Suspicious/);

  await reporter.call('markReportSeen', { params: { id: unread.id } });
  await answer(unread);
  await server.advance(2 * MINUTE + SECOND);
  expect(recipients('reply')).toEqual(addresses(reporter, reporter));
});

test('only a security report still waiting after a minute is mailed, once, with a link and none of its text', async () => {
  const { admin, dispatcher, reporter, sendReport } = campus;
  const [taken, deleted, handedOver] = [await sendReport(), await sendReport(), await sendReport()];
  await dispatcher.call('changeStatus', { params: { id: taken.id }, body: { status: 'acknowledged' } });
  await reporter.call('deleteReport', { params: { id: deleted.id } });
  await dispatcher.call('handOverReport', { params: { id: handedOver.id }, body: { destination: 'facilities' } });
  await sendReport({ destination: 'facilities' });
  const waiting = await sendReport();
  await server.advance(0);
  expect(recipients('report')).toEqual([]);

  await server.restart(MINUTE);
  await server.advance(0);
  await server.advance(HOUR);
  expect(recipients('report')).toEqual(addresses(admin, dispatcher));
  for (const mail of mailsAbout('report')) {
    expect(mail.text).toContain(`${server.url}/console/reports/${waiting.id}`);
    expect(JSON.stringify(mail)).not.toMatch(/doors|Riley/);
  }
});

test('only an unacknowledged alarm is mailed, once, also if the walker then says they are safe', async () => {
  const { admin, dispatcher, facilities, reporter, params } = campus;
  const [answered, ignored] = [await startWalk(facilities, params), await startWalk(reporter, params)];
  await facilities.call('callForHelp', { params: answered });
  await dispatcher.call('acknowledgeAlarm', { params: answered });
  for (const name of ['callForHelp', 'callForHelp', 'declareSafe'] as const)
    await reporter.call(name, { params: ignored });
  await server.advance(MINUTE);
  await server.advance(HOUR);
  expect(recipients('alarm')).toEqual(addresses(admin, dispatcher));
});

test('refused mail is tried again across a restart, and reaches only those who are still staff', async () => {
  const { admin, dispatcher, params, sendReport } = campus;
  await sendReport();
  refuseAll();
  await server.advance(MINUTE);
  await server.advance(5 * SECOND);
  expect(recipients('report')).toEqual([]);
  await admin.call('changeRole', { params: { ...params, userId: dispatcher.user.id }, body: { role: 'reporter' } });
  acceptAll();
  await server.restart(10 * MINUTE);
  await server.advance(0);
  await server.advance(HOUR);
  expect(recipients('report')).toEqual(addresses(admin));
});

test('an address refused for good is not tried again, and holds up nobody', async () => {
  const { admin, dispatcher, facilities, reporter } = campus;
  let tries = 0;
  mailbox.onRecipient = (address) => {
    if (address !== reporter.user.email) return;
    tries += 1;
    throw smtpError(550);
  };
  await sendAlert();
  await server.advance(0);
  await server.advance(HOUR);
  expect([tries, recipients('Shelter')]).toEqual([1, addresses(admin, dispatcher, facilities)]);
});

test('an alert is mailed only while it is a live emergency', async () => {
  refuseAll();
  const { id } = await sendAlert();
  await sendAlert({ severity: 'warning' });
  await server.advance(0);
  await campus.dispatcher.call('endAlert', { params: { id } });
  acceptAll();
  await server.advance(HOUR);
  expect(recipients('Shelter')).toEqual([]);
});

test('a repeated emergency alert is mailed once to every member, and its title stays text', async () => {
  const { admin, dispatcher, facilities, reporter } = campus;
  const fields = { title: 'Shelter\r\nX-Extra: 1', clientId: crypto.randomUUID() };
  await Promise.all([1, 2, 3].map(() => sendAlert(fields)));
  await server.advance(0);
  expect(recipients('Shelter')).toEqual(addresses(admin, dispatcher, facilities, reporter));
  for (const { headers } of mailsAbout('Shelter')) expect(headers).not.toMatch(/^X-Extra/im);
});

test('a sign-in code does not wait behind alert mail', async () => {
  await Promise.all(Array.from({ length: 6 }, () => campus.addMember()));
  const email = uniqueEmail();
  const held: (() => void)[] = [];
  mailbox.onRecipient = (address) => (address === email ? undefined : new Promise((resolve) => held.push(resolve)));
  await sendAlert();
  await until(() => held.length >= 5, 'the alert mail to start');
  expect((await server.signIn(email)).user.email).toBe(email);
  expect(recipients('Shelter')).toEqual([]);
  acceptAll();
  for (const release of held) release();
});

test('a code that cannot be mailed is reported so, and no code is printed', async () => {
  refuseAll();
  const { status, body } = await server.signedOut.request('requestCode', { body: { email: uniqueEmail() } });
  expect([status, body.error?.code, server.printed]).toEqual([503, 'mail_failed', []]);
});
