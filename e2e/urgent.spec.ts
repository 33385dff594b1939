import type { Page } from '@playwright/test';
import { startWalk } from '../backend/test/support/walks';
import { DESK, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, paneOf, queueOf, recordSignals } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

const DANGER = 'I am in danger and cannot talk';
const strip = (page: Page) => page.getByRole('alert').filter({ hasText: /urgent reports? not acknowledged/ });
const rows = (page: Page) => queueOf(page).getByRole('button', { name: /Waiting|ago|just now/i });
const threat = (campus, text = DANGER) =>
  campus.sendReport({ categoryId: campus.categories.find(({ name }) => name === 'Threat or assault').id, text });

test('danger stands first of sixteen, and rings above every screen until it is acknowledged', async ({
  campus,
  open,
}) => {
  const bikes = [];
  for (let count = 0; count < 15; count++) bikes.push(await campus.sendReport({ text: `Stolen bike ${count}` }));
  const desk = await open(campus.dispatcher, `/console/reports/${bikes[0].id}`, { viewport: DESK });
  await messageBox(desk).pressSequentially('Which rack');
  const signals = await recordSignals(desk);

  await threat(campus);
  await expect(strip(desk)).toContainText(DANGER);
  await expect(rows(desk).first()).toContainText(new RegExp(`${DANGER}.*Urgent`));
  await expect(rows(desk).first()).toBeInViewport();
  await desk.keyboard.type('?');
  await expect(messageBox(desk)).toHaveValue('Which rack?');
  await expect.poll(async () => (await signals()).sounds.length, { timeout: 20_000 }).toBeGreaterThan(2);
  expect(JSON.stringify(await signals())).not.toContain('danger');
  await expectAccessible(desk, 'desk-urgent');

  await desk.getByRole('tab', { name: 'Settings' }).click();
  await strip(desk).getByRole('button').click();
  await expect(paneOf(desk).getByText(DANGER)).toBeInViewport();
  await expect(strip(desk)).toBeInViewport();
  await button(desk, 'Acknowledge').click();
  await expect(strip(desk)).toHaveCount(0);
  await expect(rows(desk).first()).toContainText(DANGER);
});

test('a reply to a resolved report stands below the urgent and the waiting, and displaces none', async ({
  campus,
  open,
}) => {
  const [resolved, taken] = [await campus.sendReport({ text: 'Over' }), await threat(campus, 'Taken')];
  const set = ({ id }, status) => campus.dispatcher.call('changeStatus', { params: { id }, body: { status } });
  for (const status of ['acknowledged', 'in_progress', 'resolved']) await set(resolved, status);
  await set(taken, 'acknowledged');
  await campus.sendReport({ text: 'Bike' });
  await campus.reporter.call('postMessage', { params: { id: resolved.id }, body: { text: 'He is back' } });
  const desk = await open(campus.dispatcher, '/console', { viewport: DESK });
  await expect(rows(desk)).toHaveText([/Taken/, /Bike/, /Over/]);
});

test('staff raise and lower urgency on a small phone, and the strip leads on to the next', async ({ campus, open }) => {
  const { id } = await campus.sendReport({ text: 'He is still there' });
  const phone = await open(campus.dispatcher, `/console/reports/${id}`, { viewport: SMALL_PHONE });
  const reporter = await open(campus.reporter);
  await button(phone, 'Mark urgent').click();
  await expect(strip(phone)).toContainText('1 urgent report');
  await threat(campus);
  await expect(strip(phone)).toContainText(new RegExp(`2 urgent reports.*${DANGER}`));
  await expect(messageBox(phone)).toBeInViewport();
  await expectAccessible(phone, 'phone-urgent');
  await button(phone, 'Mark not urgent').click();
  await expect(strip(phone)).toContainText('1 urgent report');
  await expect(paneOf(phone).getByText('Urgent', { exact: true })).toHaveCount(0);
  await expect(strip(reporter)).toHaveCount(0);
});

test('a number and a note from Settings reach the desk on a named report and an alarm only', async ({
  campus,
  open,
}) => {
  const [named, hidden] = [await campus.sendReport(), await campus.sendReport({ anonymous: true, text: 'Unsigned' })];
  const desk = await open(campus.dispatcher, `/console/reports/${named.id}`, { viewport: DESK });
  const phone = await open(campus.reporter, '/settings', { viewport: SMALL_PHONE });
  await phone.getByRole('button', { name: 'For responders' }).click();
  await phone.getByLabel('Your phone number').fill('ask my mum');
  await phone.getByLabel('What responders should know').fill('Deaf, please text');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Enter a phone number with digits')).toBeInViewport();
  await expectAccessible(phone, 'settings-responders');
  await phone.getByLabel('Your phone number').fill('(604) 555-0142');
  await button(phone, 'Save').click();

  await expect(button(desk, 'Call (604) 555-0142')).toBeInViewport();
  await expect(paneOf(desk).getByText('Deaf, please text')).toBeInViewport();
  await expectAccessible(desk, 'desk-caller');
  await desk.goto(`/console/reports/${hidden.id}`);
  await expect(paneOf(desk).getByText('Unsigned')).toBeVisible();
  await expect(desk.getByText(/555-0142|Deaf/)).toHaveCount(0);

  await campus.reporter.call('callForHelp', { params: await startWalk(campus.reporter, campus.params), body: {} });
  const alarm = desk.getByRole('dialog', { name: 'Escort alarm' });
  await expect(alarm.getByText('Deaf, please text')).toBeInViewport();
  await expect(alarm.getByRole('button', { name: 'Call (604) 555-0142' })).toBeInViewport();
  await expectAccessible(desk, 'alarm-caller');
});

test('numbers and addresses in a message or an alert are links, and markup stays text', async ({ campus, open }) => {
  const text = 'Call 911, or see https://example.edu/safe. <a href="javascript:x">here</a>';
  const params = { id: (await campus.sendReport()).id };
  await campus.dispatcher.call('postMessage', { params, body: { text } });
  const phone = await open(campus.reporter, `/reports/${params.id}`);
  const targets = (within) => within.getByRole('link').evaluateAll((links) => links.map(({ href }) => href));
  await expect(messagesOf(phone)).toContainText(text);
  expect(await targets(messagesOf(phone))).toEqual(['tel:911', 'https://example.edu/safe']);
  await expectAccessible(phone, 'thread-links');

  const body = { title: 'Ice', body: text, severity: 'info', expiresAt: '2999-01-01T00:00:00Z' };
  const alert = await campus.dispatcher.call('sendAlert', { params: campus.params, body });
  await phone.goto(`/alerts/${alert.id}`);
  await expect.poll(() => targets(phone.getByRole('article'))).toEqual(['tel:911', 'https://example.edu/safe']);
});
