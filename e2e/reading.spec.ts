import { MINUTE } from '../domain/src/rules/time';
import { createCampus } from '../backend/test/support/campus';
import { DESK, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, queueOf, reply, setVisible } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

const atDesk = { viewport: DESK };
const PLACED = { lat: 49.26665, lon: -123.255125, accuracyM: 12 };
const say = (who, { id }, text) => who.call('postMessage', { params: { id }, body: { text } });
const read = (who, { id }) => who.call('getReport', { params: { id } });
const message = (page, text) => messagesOf(page).getByText(text, { exact: true });

async function setStatus(campus, { id }, ...statuses) {
  for (const status of statuses) await campus.admin.call('changeStatus', { params: { id }, body: { status } });
}

async function scrollUp(page) {
  const { x, y } = await messageBox(page).boundingBox();
  await page.mouse.move(x, y - 200);
  await page.mouse.wheel(0, -5000);
  await expect(page.getByRole('heading', { name: 'Suspicious person' })).toBeInViewport();
}

test('a thread with a map follows new messages on both sides, and counts them once scrolled up', async ({
  campus,
  open,
}) => {
  const report = await campus.sendReport(PLACED);
  const phone = await open(campus.reporter, `/reports/${report.id}`);
  const desk = await open(campus.dispatcher, `/console/reports/${report.id}`, atDesk);
  for (const round of [1, 2, 3, 4]) {
    await reply(desk, `Question ${round}`);
    await expect(message(phone, `Question ${round}`)).toBeInViewport({ ratio: 1 });
    await reply(phone, `Answer ${round}`);
    for (const page of [desk, phone]) await expect(message(page, `Answer ${round}`)).toBeInViewport({ ratio: 1 });
  }
  await expect(messagesOf(phone)).toContainText(/Answer 4.*· Read/);

  await scrollUp(desk);
  await say(campus.reporter, report, 'He is coming closer');
  await say(campus.reporter, report, 'He has a knife');
  await expect(button(desk, '2 new')).toBeInViewport({ ratio: 1 });
  await expect(message(phone, 'He has a knife')).toBeInViewport({ ratio: 1 });
  expect((await read(campus.dispatcher, report)).unreadByStaff).toBe(true);
  await expect(messagesOf(phone)).not.toContainText('Read');
  await expectAccessible(desk, 'thread-two-new');

  await button(desk, '2 new').click();
  await expect(message(desk, 'He has a knife')).toBeInViewport({ ratio: 1 });
  await expect(button(desk, '2 new')).toHaveCount(0);
  await expect(messagesOf(phone)).toContainText(/He has a knife.*· Read/);
  await expectAccessible(phone, 'thread-read');
});

test('messages from before the first opening stay unread until each has been on screen', async ({ campus, open }) => {
  const report = await campus.sendReport(PLACED);
  for (let count = 1; count <= 8; count++) await say(campus.reporter, report, `Message ${count}`);
  await say(campus.reporter, report, `${'A long account.\n'.repeat(40)}He has a knife`);
  const desk = await open(campus.dispatcher, `/console/reports/${report.id}`, { viewport: SMALL_PHONE });
  const more = desk.getByRole('button', { name: /^\d+ new$/ });
  await expect(more).toHaveText(/9 new/);
  await expect(desk.getByText('Someone is trying doors').last()).toBeInViewport();
  await expect
    .poll(() => read(campus.dispatcher, report))
    .toMatchObject({ seenAt: expect.any(String), unreadByStaff: true });
  await expectAccessible(desk, 'thread-first-opening');

  await more.click();
  await expect(message(desk, 'Message 1')).toBeInViewport({ ratio: 1 });
  await expect(more).toHaveText(/[2-8] new/);
  expect((await read(campus.dispatcher, report)).unreadByStaff).toBe(true);
  await expect(async () => {
    if (await more.isVisible()) await more.click({ timeout: 1000 });
    expect((await read(campus.dispatcher, report)).unreadByStaff).toBe(false);
  }).toPass({ intervals: [600] });
});

test('a hidden window reads nothing, and comes back at the first message that it missed', async ({ campus, open }) => {
  const report = await campus.sendReport(PLACED);
  const phone = await open(campus.reporter, `/reports/${report.id}`, { viewport: SMALL_PHONE });
  await messageBox(phone).waitFor();
  await setVisible(phone, false);
  for (let count = 1; count <= 9; count++) await say(campus.dispatcher, report, `Step ${count}`);
  await expect(message(phone, 'Step 9')).toBeVisible();
  await setVisible(phone, true);
  await expect(phone.getByRole('button', { name: /^\d new$/ })).toBeVisible();
  await expect(message(phone, 'Step 1')).toBeInViewport({ ratio: 1 });
  expect((await read(campus.reporter, report)).unreadByReporter).toBe(true);
});

test('an admin’s open pane does not read a hand-over for the dispatcher', async ({ campus, open }) => {
  const report = await campus.sendReport({ destination: 'facilities' });
  await setStatus(campus, report, 'acknowledged');
  const desk = await open(campus.dispatcher, '/console', atDesk);
  const admin = await open(campus.admin, `/console/reports/${report.id}`, atDesk);
  await button(admin, 'Hand to Security').click();
  await button(admin, 'Hand over').click();
  await expect(messagesOf(admin)).toContainText('handed this report to Security');
  await expect.poll(async () => (await read(campus.admin, report)).unreadByStaff).toBe(false);
  await desk.reload();
  await expect(queueOf(desk)).toContainText('Unread');
  await expect(desk.getByRole('tab', { name: 'Console, 1 waiting' })).toBeVisible();
});

for (const statuses of [[], ['acknowledged']]) {
  test(`a report ${statuses[0] ?? 'opened'} by Facilities and handed on is unseen, with the advice to call`, async ({
    server,
    campus,
    open,
  }) => {
    const report = await campus.sendReport({ destination: 'facilities' });
    const params = { id: report.id };
    await campus.facilities.call('markReportSeen', { params });
    await setStatus(campus, report, ...statuses);
    await server.advance(2 * MINUTE);
    const phone = await open(campus.reporter, `/reports/${report.id}`);
    await expect(phone.getByLabel('Seen by staff: yes')).toBeVisible();
    await campus.facilities.call('handOverReport', { params, body: { destination: 'security' } });
    await expect(phone.getByLabel('Seen by staff: not yet')).toBeVisible();
    await expect(phone.getByText('If it is urgent, call.').last()).toBeInViewport();
  });
}

test('Home shows an unread reply to a resolved report, and one from another campus', async ({
  server,
  campus,
  open,
}) => {
  const south = await createCampus(server, 'South Campus');
  await campus.reporter.call('joinOrg', { body: { joinCode: south.org.joinCode } });
  const [here, there] = [await campus.sendReport(), await south.sendReport({}, campus.reporter)];
  await say(south.dispatcher, there, 'From the south');
  await say(campus.dispatcher, here, 'We found him');
  await setStatus(campus, here, 'acknowledged', 'in_progress', 'resolved');
  const phone = await open(campus.reporter);
  for (const text of ['We found him', 'From the south']) {
    await button(phone, 'Read').click();
    await expect(messagesOf(phone)).toContainText(text);
    await expect.poll(async () => JSON.stringify(await campus.reporter.call('getNews'))).not.toContain(text);
    await button(phone, 'Back').click();
    await phone.reload();
  }
  await expect(phone.getByText('No open reports')).toBeVisible();
  await expect(phone.getByText('Staff have answered your report.')).toHaveCount(0);
});

test.describe(() => {
  test.use({ serverOptions: { liftRateLimits: true } });

  test('each unread reply on the badge has a row, on a closed report or behind fifty resolved ones', async ({
    campus,
    open,
  }) => {
    const resolve = (report) => setStatus(campus, report, 'acknowledged', 'in_progress', 'resolved');
    const [closed, old] = [
      await campus.sendReport({ text: 'Closed since' }),
      await campus.sendReport({ text: 'Long ago' }),
    ];
    for (const report of [closed, old]) {
      await resolve(report);
      await say(campus.reporter, report, 'He is back');
    }
    await setStatus(campus, closed, 'closed');
    for (let count = 0; count < 51; count++) await resolve(await campus.sendReport());
    const desk = await open(campus.dispatcher, '/console', atDesk);
    await expect(desk.getByRole('tab', { name: 'Console, 2 waiting' })).toBeVisible();
    await expect(queueOf(desk).getByRole('button', { name: /Unread/ })).toHaveText([/Closed since/, /Long ago/]);
  });
});

test('a reply to a reporter who was removed is marked as not delivered', async ({ campus, open }) => {
  const report = await campus.sendReport();
  await campus.admin.call('removeMember', { params: { ...campus.params, userId: campus.reporter.user.id } });
  await say(campus.dispatcher, report, 'Are you there?');
  const desk = await open(campus.dispatcher, `/console/reports/${report.id}`, atDesk);
  await expect(messagesOf(desk)).toContainText(/Are you there\?.*Not delivered/);
});
