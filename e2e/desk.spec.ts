import type { Page } from '@playwright/test';
import { DESK, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, paneOf, queueOf, recordSignals, setVisible } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

const atDesk = { viewport: DESK };
const rows = (page: Page) =>
  queueOf(page)
    .getByRole('button', { name: /Security|Facilities/ })
    .filter({ hasNotText: 'Clear filter' });

test('Acceptance 6: a submitted report cannot be closed, and stays submitted', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await expect(button(desk, 'Acknowledge')).toBeVisible();
  await expect(button(desk, 'Close report')).toHaveCount(0);

  // The Console offers no such button, so its own request is changed on the way to the server.
  await desk.route('**/status', (route) => route.continue({ postData: { status: 'closed', from: 'submitted' } }), {
    times: 1,
  });
  await button(desk, 'Acknowledge').click();
  await expect(paneOf(desk).getByRole('alert')).toContainText('cannot go from Submitted to Closed');
  await expect(paneOf(desk).getByText('Submitted', { exact: true })).toBeVisible();
  expect((await campus.reporter.call('getReport', { params: { id } })).status).toBe('submitted');
});

test('Acceptance 11: facilities staff see a facilities report, and a dispatcher does not', async ({ campus, open }) => {
  const facilities = await open(campus.facilities, '/console', atDesk);
  const dispatcher = await open(campus.dispatcher, '/console', atDesk);
  for (const page of [facilities, dispatcher]) await expect(page.getByText('No open reports')).toBeVisible();
  const { id } = await campus.sendReport({ destination: 'facilities', text: 'Water is leaking' });
  await campus.sendReport({ text: 'Someone is hurt' });

  await expect(rows(facilities)).toHaveText([/Water is leaking/]);
  await expect(rows(dispatcher)).toHaveText([/Someone is hurt/]);
  await expect(facilities.getByRole('radio')).toHaveCount(0);
  await expect(dispatcher.getByRole('radio', { name: 'Admin' })).toHaveCount(0);
  await dispatcher.goto(`/console/reports/${id}`);
  await expect(dispatcher.getByText('This report is not available')).toBeVisible();
});

test('a new report brings a sound, a notice, a badge and a title, and waits in order', async ({ campus, open }) => {
  const taken = await campus.sendReport({ text: 'Taken up' });
  const params = { id: taken.id };
  await campus.dispatcher.call('changeStatus', { params, body: { status: 'acknowledged' } });
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(rows(desk)).toHaveCount(1);
  await expect(desk.getByText('no mail goes out')).toBeVisible();
  const signals = await recordSignals(desk);

  await campus.sendReport({ text: 'Came first' });
  await campus.sendReport({ text: 'Came second' });
  await expect(rows(desk)).toHaveText([/Came first.*Waiting \d+ s/, /Came second.*Waiting/, /Taken up/]);
  await expect(desk.getByRole('tab', { name: 'Console, 2 waiting' })).toBeVisible();
  await expect(desk).toHaveTitle(/\(2\)/);
  await expect.poll(async () => (await signals()).notices).toMatchObject([{ title: 'New report for Security' }, {}]);
  expect((await signals()).sounds[0]).toContain('chime');
  expect(JSON.stringify(await signals())).not.toContain('Came');

  await campus.reporter.call('postMessage', { params, body: { text: 'Still here' } });
  await expect(rows(desk).last()).toContainText('Unread');
  await expect(desk).toHaveTitle(/\(3\)/);
  await expectAccessible(desk, 'desk-queue');
  await rows(desk).last().click();
  await expect(messagesOf(desk)).toContainText('Still here');
  await expect(rows(desk).last()).not.toContainText('Unread');
});

test('a reply to a resolved report brings it back into the queue until it is read', async ({ campus, open }) => {
  const params = { id: (await campus.sendReport()).id };
  for (const status of ['acknowledged', 'in_progress', 'resolved'])
    await campus.dispatcher.call('changeStatus', { params, body: { status } });
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(desk.getByText('No open reports')).toBeVisible();
  await campus.reporter.call('postMessage', { params, body: { text: 'He is back' } });
  await expect(rows(desk)).toHaveText([/Resolved.*Unread/]);
  await rows(desk).click();
  await expect(messagesOf(desk)).toContainText('He is back');
  await expect(desk.getByText('No open reports')).toBeVisible();
});

test('the Console says when the browser has blocked its sound', async ({ campus, open }) => {
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(desk.getByText('No open reports')).toBeVisible();
  await desk.evaluate(
    `HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('', 'NotAllowedError')); 0`,
  );
  await campus.sendReport();
  await expect(desk.getByText('The browser has blocked sound')).toBeVisible();
  await desk.getByRole('heading', { name: 'Console' }).click();
  await expect(desk.getByText('The browser has blocked sound')).toHaveCount(0);
});

test('a lost connection is shown, and what came meanwhile appears after it', async ({ campus, open }) => {
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(desk.getByText('No open reports')).toBeVisible();
  await desk.context().setOffline(true);
  await expect(desk.getByText('New reports and alarms cannot reach you')).toBeVisible();
  const signals = await recordSignals(desk);
  await campus.sendReport();
  await desk.context().setOffline(false);
  await expect(rows(desk)).toHaveCount(1);
  await expect.poll(async () => (await signals()).sounds).not.toEqual([]);
});

test('two actions acknowledge and answer a report, by mouse or by keyboard', async ({ campus, open }) => {
  const reports = [await campus.sendReport(), await campus.sendReport()];
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(rows(desk)).toHaveCount(2);

  await desk.keyboard.press('Alt+w');
  await expect(paneOf(desk).getByText('Acknowledge and reply')).toBeVisible();
  await desk.keyboard.press('Alt+1');
  await expect(messagesOf(desk)).toContainText(/Acknowledged.*Officer en route/);
  await expect(rows(desk)).toHaveText([/Submitted/, /Acknowledged/]);

  await rows(desk).first().click();
  await button(desk, 'Officer en route').dblclick();
  await expect(rows(desk)).toHaveText([/Acknowledged/, /Acknowledged/]);
  await expect(messagesOf(desk)).toContainText('Officer en route');
  await desk.keyboard.press('Alt+ArrowDown');
  await expect(desk).toHaveURL(new RegExp(reports[0].id));
  for (const { id } of reports)
    expect((await campus.reporter.call('listMessages', { params: { id } })).items).toMatchObject([
      { text: 'Officer en route' },
    ]);
});

test('one button leads through the statuses, and a closed report is read-only', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await button(desk, 'Acknowledge').dblclick();
  await expect(button(desk, 'Mark in progress')).toBeEnabled();
  await desk.keyboard.press('Alt+Enter');
  for (const name of ['Mark resolved', 'Reopen', 'Mark resolved', 'Close report', 'Close for good'])
    await button(desk, name).click();
  await expect(desk.getByText('This report is closed')).toBeVisible();
  await expect(messageBox(desk)).toHaveCount(0);
  await expect(messagesOf(desk).getByText('Dana Dispatcher set the status')).toHaveCount(6);
  await expect(desk.getByText('No open reports')).toBeVisible();
});

test('of two dispatchers who act at once, one wins and the other sees why', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await desk.route('**/status', async (route) => {
    await campus.admin.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
    await route.continue();
  });
  await button(desk, 'Acknowledge').click();
  await expect(paneOf(desk).getByRole('alert')).toContainText('Ada Admin already set this report to Acknowledged');
  await expect(button(desk, 'Mark in progress')).toBeVisible();
});

test('the queue is searched by text, category and place, and filtered', async ({ campus, open }) => {
  const here = { lat: 49.26665, lon: -123.255125 };
  await campus.admin.call('createPlace', { params: campus.params, body: { name: 'Koerner Library', ...here } });
  const medical = campus.categories.find(({ name }) => name === 'Medical');
  await campus.sendReport({ text: 'Red jacket', ...here });
  await campus.sendReport({ text: 'Fainted', categoryId: medical.id });
  const { id } = await campus.sendReport({ text: 'Lamp', destination: 'facilities' });
  await campus.admin.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
  const desk = await open(campus.admin, '/console', atDesk);

  for (const [words, found] of [
    ['JACKET', /Red/],
    ['medical', /Fainted/],
    ['koerner', /Red/],
  ] as const) {
    await desk.getByLabel('Search reports').fill(words);
    await expect(rows(desk)).toHaveText([found]);
  }
  await desk.getByLabel('Search reports').fill('');
  for (const [name, found] of [
    ['Facilities', /Lamp/],
    ['Medical', /Fainted/],
    ['Acknowledged', /Lamp/],
  ] as const) {
    await expect(rows(desk)).toHaveCount(3);
    await button(desk, 'Filters').click();
    await desk.getByRole('radio', { name }).click();
    await expectAccessible(desk, 'desk-filters');
    await button(desk, 'Show reports').click();
    await expect(rows(desk)).toHaveText([found]);
    await button(desk, `Clear filter: ${name}`).click();
  }
});

test('a report handed to the other desk is recorded, and the old desk loses sight of it', async ({ campus, open }) => {
  const { id } = await campus.sendReport({ text: 'A light is out' });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  const facilities = await open(campus.facilities, '/console', { viewport: SMALL_PHONE });
  await button(desk, 'Hand to Facilities').click();
  await button(desk, 'Hand over').click();
  await expect(desk.getByText('Handed to Facilities')).toBeVisible();
  await expect(desk.getByText('A light is out')).toHaveCount(0);

  await rows(facilities).click();
  await expect(messagesOf(facilities)).toContainText('Dana Dispatcher handed this report to Facilities');
  await expect(queueOf(facilities)).toBeHidden();
  await button(facilities, 'Back to the queue').click();
  await expect(rows(facilities)).toHaveCount(1);
});

test('the desk is staffed, and a report seen, only while the Console is on view', async ({ campus, open }) => {
  const staffed = async () => (await campus.reporter.call('getDeskStaffing', { params: campus.params })).security;
  const { id } = await campus.sendReport();
  const read = () => campus.dispatcher.call('getReport', { params: { id } });
  const desk = await open(campus.dispatcher, '/', atDesk);
  await expect(desk.getByRole('tab', { name: 'Console, 1 waiting' })).toBeVisible();
  expect(await staffed()).toBe(false);
  await desk.getByRole('tab', { name: 'Console' }).click();
  await expect.poll(staffed).toBe(true);

  await setVisible(desk, false);
  await expect.poll(staffed).toBe(false);
  await rows(desk).click();
  await expect(messageBox(desk)).toBeVisible();
  await campus.reporter.call('postMessage', { params: { id }, body: { text: 'Anyone?' } });
  await expect(messagesOf(desk)).toContainText('Anyone?');
  expect(await read()).toMatchObject({ seenAt: null, unreadByStaff: true });

  await setVisible(desk, true);
  await expect.poll(read).toMatchObject({ seenAt: expect.any(String), unreadByStaff: false });
  await expect.poll(staffed).toBe(true);
  await desk.getByRole('tab', { name: 'Home' }).click();
  await expect.poll(staffed).toBe(false);
});

test('a link to a report of another organization opens, even from one where the user is no staff', async ({
  campus,
  open,
}) => {
  const south = await campus.reporter.call('createOrg', { body: { name: 'South Campus' } });
  const params = { id: south.id };
  await campus.admin.call('joinOrg', { body: { joinCode: south.joinCode } });
  const category = await campus.reporter.call('createCategory', {
    params,
    body: { name: 'Noise', defaultDestination: 'security' },
  });
  const { id } = await campus.admin.call('createReport', {
    params,
    body: campus.reportBody({ categoryId: category.id }),
  });

  const desk = await open(campus.reporter, `/console/reports/${id}`, atDesk);
  await expect(desk.getByText('This report belongs to South Campus')).toBeVisible();
  await button(desk, 'Acknowledge').click();
  await button(desk, 'Switch').click();
  await expect(rows(desk)).toHaveText([/Noise.*Acknowledged/]);
});

test.describe('with a mail server', () => {
  test.use({ serverOptions: { smtp: true } });

  test('the Console has no warning about mail', async ({ campus, open }) => {
    const desk = await open(campus.dispatcher, '/', atDesk);
    const configured = desk.waitForResponse('**/config');
    await desk.goto('/console');
    await configured;
    await expect(desk.getByText('No open reports')).toBeVisible();
    await expect(desk.getByText('no mail goes out')).toHaveCount(0);
  });
});
