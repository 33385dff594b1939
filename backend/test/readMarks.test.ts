import { DAY } from '@campus/domain/rules/time';
import { LIMITS } from '@campus/domain/rules/limits';
import { expect, test } from 'vitest';
import { createCampus } from './support/campus';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile({ liftRateLimits: true });

async function thread(fields = {}) {
  const campus = await createCampus(server);
  const params = { id: (await campus.sendReport(fields)).id };
  return {
    ...campus,
    at: { params },
    say: (who, text) => who.call('postMessage', { params, body: { text } }),
    look: (who, upTo?) => who.call('markReportSeen', { params, body: { upTo } }),
    read: (who) => who.call('getReport', { params }),
    async set(...statuses) {
      for (const status of statuses) await campus.admin.call('changeStatus', { params, body: { status } });
    },
    /** The badge's count, and the rows that stand for it. */
    async unread(who) {
      const { unread } = await who.call('countReports', { params: campus.params });
      const { items } = await who.call('listReports', {
        params: campus.params,
        query: { scope: 'queue', unread: true },
      });
      return [unread, items.length];
    },
  };
}
const newsOf = async (who) => (await who.call('getNews')).reports.map(({ side, kind }) => `${side} ${kind}`);

test('each person has an unread mark of their own, and the reporter learns only whether anyone has read', async () => {
  const { admin, dispatcher, reporter, say, look, read, set, unread } = await thread();
  await set('acknowledged');
  await say(reporter, 'He has a knife');
  expect((await read(reporter)).unreadByStaff).toBe(true);
  await look(admin);
  expect([await unread(admin), await unread(dispatcher)]).toEqual([
    [0, 0],
    [1, 1],
  ]);
  expect([(await read(dispatcher)).unreadByStaff, (await read(reporter)).unreadByStaff]).toEqual([true, false]);
});

test('a mark covers only what was on screen, never goes back, and cannot cover what is yet to come', async () => {
  const { dispatcher, reporter, say, look, read } = await thread();
  const first = await say(reporter, 'Someone is following me');
  await say(reporter, 'He has a knife');
  await look(dispatcher, first.createdAt);
  await look(dispatcher, '2020-01-01T00:00:00Z');
  expect(await read(dispatcher)).toMatchObject({
    unreadByStaff: true,
    readUpTo: { desk: first.createdAt, reporter: null },
  });
  await look(dispatcher, '2999-01-01T00:00:00Z');
  expect((await read(dispatcher)).unreadByStaff).toBe(false);
  await say(reporter, 'Hurry');
  expect((await read(dispatcher)).unreadByStaff).toBe(true);
});

test('a hand-over is unseen until the new desk looks, and unread for each person there', async () => {
  const { admin, dispatcher, facilities, reporter, at, look, read, set, unread } = await thread({
    destination: 'facilities',
  });
  await look(facilities);
  await set('acknowledged');
  await facilities.call('handOverReport', { ...at, body: { destination: 'security' } });
  expect(await read(reporter)).toMatchObject({ seenAt: null, unreadByStaff: true });
  await look(admin);
  expect((await read(reporter)).seenAt).not.toBeNull();
  expect([await unread(dispatcher), await newsOf(dispatcher), await newsOf(facilities)]).toEqual([
    [1, 1],
    ['desk handover'],
    [],
  ]);
});

test('a reply that nobody has read keeps its row when the report is closed, until one person reads it', async () => {
  const { admin, dispatcher, reporter, say, look, set, unread } = await thread();
  await say(reporter, 'He is back');
  await set('acknowledged', 'in_progress', 'resolved', 'closed');
  expect(await unread(dispatcher)).toEqual([1, 1]);
  await look(admin);
  expect(await unread(dispatcher)).toEqual([0, 0]);
});

test('resolving settles what was read, and a later reply stays unread for colleagues for a day', async () => {
  const { admin, dispatcher, reporter, say, look, set, unread } = await thread();
  await say(reporter, 'Near the gym');
  await look(admin);
  await set('acknowledged', 'in_progress', 'resolved');
  expect(await unread(dispatcher)).toEqual([0, 0]);
  await say(reporter, 'He is back');
  await server.advance(2 * DAY);
  await look(admin);
  expect(await unread(dispatcher)).toEqual([1, 1]);
  await server.advance(0);
  expect(await unread(dispatcher)).toEqual([0, 0]);
});

test('the news holds what each person has not read, and nothing of other people’s reports', async () => {
  const { dispatcher, facilities, reporter, addMember, say, look, set } = await thread({ anonymous: true });
  expect(await newsOf(dispatcher)).toEqual(['desk new']);
  await set('acknowledged');
  await say(dispatcher, 'Officer en route');
  await say(reporter, '🔪'.repeat(300));
  expect((await reporter.call('getNews')).reports).toMatchObject([
    { kind: 'reply', text: 'Officer en route', clientId: expect.any(String) },
    { kind: 'status', status: 'acknowledged' },
  ]);
  const atDesk = await dispatcher.call('getNews');
  expect(atDesk.reports).toMatchObject([{ kind: 'reply', text: '🔪'.repeat(LIMITS.newsText), clientId: null }]);
  expect(JSON.stringify(atDesk)).not.toMatch(new RegExp(`${reporter.user.id}|Riley`));
  expect([await newsOf(facilities), await newsOf(await addMember())]).toEqual([[], []]);
  await look(reporter);
  expect(await newsOf(reporter)).toEqual([]);
});

test('a long queue is cut to its newest news, and says from when', async () => {
  const { dispatcher, sendReport, read } = await thread();
  const oldest = await read(dispatcher);
  await server.advance(1000);
  for (let count = 0; count < LIMITS.newsItems; count++) await sendReport();
  const { reports, omittedUpTo } = await dispatcher.call('getNews');
  expect([reports.length, omittedUpTo]).toEqual([LIMITS.newsItems, oldest.createdAt]);
});

test.each([
  [false, true],
  [true, false],
])('with a hidden name %s, staff are told that the reporter left: %s', async (anonymous, told) => {
  const { admin, dispatcher, reporter, params, say, read, set } = await thread({ anonymous });
  await set('acknowledged');
  await say(dispatcher, 'Are you there?');
  expect((await read(dispatcher)).reporterLeft).toBe(false);
  await admin.call('removeMember', { params: { ...params, userId: reporter.user.id } });
  expect(await newsOf(reporter)).toEqual([]);
  expect(await read(dispatcher)).toMatchObject({ reporterLeft: told, unreadByReporter: true });
  await reporter.call('deleteMe');
  expect(await read(dispatcher)).toMatchObject({ reporterLeft: told, unreadByReporter: true });
});

test('only its author is given a message’s clientId', async () => {
  const { dispatcher, reporter, at } = await thread();
  const clientId = crypto.randomUUID();
  await reporter.call('postMessage', { ...at, body: { text: 'Hello', clientId } });
  const idFor = async (who) => (await who.call('listMessages', at)).items[0].clientId;
  expect([await idFor(reporter), await idFor(dispatcher)]).toEqual([clientId, null]);
});
