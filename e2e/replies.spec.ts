import type { Page } from '@playwright/test';
import { makePhoto } from '../backend/test/support/photos';
import { DESK, HERE, PHONE, rememberSession, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, paneOf, queueOf, reply } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { fillReport, sendButton } from './support/reportForm';

const atDesk = { viewport: DESK };
const textsOf = async ({ admin }, id: string) =>
  (await admin.call('listMessages', { params: { id } })).items.map(({ text }) => text);

/** Holds each posted message until the test lets it through or cuts it off. */
async function holdPosts(page: Page) {
  const held = [];
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? held.push(route) : route.fallback(),
  );
  return async () => {
    await expect.poll(() => held.length).toBe(1);
    return held.shift();
  };
}

const storedDrafts = (page: Page) =>
  page.evaluate<string>(`new Promise((resolve) => {
    indexedDB.open('campus-safety-records').onsuccess = ({ target }) => {
      target.result.transaction('records').objectStore('records').getAll().onsuccess = ({ target }) =>
        resolve(target.result.filter((record) => record.includes('"editedAt"')).join());
    };
  })`);

/** A read waits for the writes before it, so the reload cannot outrun the last keystroke. */
async function reload(page: Page) {
  await storedDrafts(page);
  await storedDrafts(page);
  await page.reload();
}

test('a ready reply that fails after the dispatcher has moved on is told, kept, and sent by Retry', async ({
  campus,
  open,
}) => {
  const { id } = await campus.sendReport({ text: 'First' });
  await campus.sendReport({ text: 'Second' });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  const nextPost = await holdPosts(desk);
  await button(desk, 'Officer en route').click();
  const post = await nextPost();
  await queueOf(desk).getByText('Second').click();
  await expect(paneOf(desk)).toContainText('Second');
  await post.abort();

  await expect(desk.getByText('Your reply was not sent')).toBeInViewport();
  const card = queueOf(desk).getByRole('button').filter({ hasText: 'First' });
  await expect(card).toContainText('Reply not sent');
  await expectAccessible(desk, 'reply-failed-elsewhere');
  await reload(desk);
  await card.filter({ hasText: 'Reply not sent' }).click();
  await expect(paneOf(desk).getByText('Not sent: “Officer en route”')).toBeInViewport();

  await button(desk, 'Where exactly are you?').click();
  await (await nextPost()).abort();
  await expect(button(desk, 'Retry')).toHaveCount(2);
  await desk.setViewportSize(SMALL_PHONE);
  await expectAccessible(desk, 'reply-failed-phone');
  await button(desk, 'Discard “Where exactly are you?”').click();
  await desk.setViewportSize(DESK);
  await button(desk, 'Retry').click();
  await (await nextPost()).continue();
  await expect(messagesOf(desk)).toContainText('Officer en route');
  await expect(desk.getByText(/not sent/i)).toHaveCount(0);
  expect(await textsOf(campus, id)).toEqual(['Officer en route']);
});

test('a second ready reply waits for the first, and follows it', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  const nextPost = await holdPosts(desk);
  await button(desk, 'Officer en route').click();
  const first = await nextPost();
  await button(desk, 'Are you safe right now?').click();
  await expectAccessible(desk, 'replies-sending');
  await first.continue();
  await (await nextPost()).continue();
  await expect.poll(() => textsOf(campus, id)).toEqual(['Officer en route', 'Are you safe right now?']);
});

test('Alt+1 twice sends one reply', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  await campus.admin.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await button(desk, 'Officer en route').waitFor();
  const nextPost = await holdPosts(desk);
  await desk.keyboard.press('Alt+1');
  const post = await nextPost();
  await desk.keyboard.press('Alt+1');
  // On a slow link, the second press can also come just as the first reply lands.
  await desk.clock.setSystemTime(Date.now() + 2000);
  const pressed = desk.evaluate(async () => {
    const pause = () => new Promise((resolve) => setTimeout(resolve, 50));
    while (!document.querySelector('[role=log]').textContent.includes('Officer en route')) await pause();
    for (let press = 0; press < 5; press++) {
      document.dispatchEvent(new KeyboardEvent('keydown', { code: 'Digit1', key: '1', altKey: true }));
      await pause();
    }
  });
  await desk.route('**/messages', (route) => route.continue());
  await post.continue();
  await pressed;
  await reply(desk, 'Stay there');
  await expect(messagesOf(desk)).toContainText('Stay there');
  expect(await textsOf(campus, id)).toEqual(['Officer en route', 'Stay there']);
});

test('a message whose answer is lost shows as sent, and never also as not sent', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const phone = await open(campus.reporter, `/reports/${id}`);
  const nextPost = await holdPosts(phone);
  for (const [text, send] of [
    ['He has a knife', () => reply(phone, 'He has a knife')],
    ['I cannot talk', () => button(phone, 'I cannot talk').click()],
  ] as const) {
    await send();
    const post = await nextPost();
    await post.fetch();
    await post.abort();
    await expect(messagesOf(phone)).toContainText(text);
    await expect(messageBox(phone)).toHaveValue('');
    await expect(phone.getByText(/Not sent|Sending/)).toHaveCount(0);
  }
});

test('an unconfirmed message that is sent again after a restart posts once', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const phone = await open(campus.reporter, `/reports/${id}`);
  await messageBox(phone).waitFor();
  await phone.route(/\/messages/, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await reply(phone, 'He has a knife');
  await expect(phone.getByText(/^Not sent/)).toBeVisible();
  await reload(phone);
  await expect(messageBox(phone)).toHaveValue('He has a knife');
  await phone.route('**/messages', (route) => (route.request().method() === 'POST' ? route.continue() : route.abort()));
  await button(phone, 'Send message').click();
  await expect(messageBox(phone)).toHaveValue('');
  expect(await textsOf(campus, id)).toEqual(['He has a knife']);
});

test('staff are told when the reporter has left', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  await campus.admin.call('removeMember', { params: { ...campus.params, userId: campus.reporter.user.id } });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, { viewport: SMALL_PHONE });
  await expect(desk.getByText('Replies do not reach them.')).toBeInViewport();
  await expectAccessible(desk, 'reporter-left');
});

test('no ready reply lies where the form’s Send button was', async ({ campus, open }) => {
  for (const viewport of [PHONE, SMALL_PHONE]) {
    const phone = await open(campus.reporter, '/report', { viewport });
    await fillReport(phone, 'I am in danger and cannot talk');
    const send = await sendButton(phone).boundingBox();
    await sendButton(phone).click();
    await button(phone, 'I am safe now').waitFor();
    await expectAccessible(phone, 'thread-after-send');
    const pills = await phone.getByRole('group', { name: 'Ready replies' }).boundingBox();
    expect(send.y - (pills.y + pills.height)).toBeGreaterThanOrEqual(8);
  }
});

test('the Enter that ends a composition does not send, in Safari’s order of events', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await messageBox(desk).fill('警備員');
  await messageBox(desk).dispatchEvent('compositionend', { data: '警備員' });
  await messageBox(desk).dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: false });
  await messageBox(desk).fill('警備員が向かいます');
  await messageBox(desk).press('Enter');
  await expect.poll(() => textsOf(campus, id)).toEqual(['警備員が向かいます']);
});

test.describe('drafts', () => {
  test('a reply and its photo survive a restart and a sign-out, for their writer only', async ({ campus, open }) => {
    const { id } = await campus.sendReport();
    const path = `/console/reports/${id}`;
    const desk = await open(campus.dispatcher, path, atDesk);
    await messageBox(desk).fill('Is this the door?');
    const chooser = desk.waitForEvent('filechooser');
    await button(desk, 'Choose from the gallery').click();
    const buffer = await makePhoto({ width: 400, height: 300 });
    await (await chooser).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer });
    await button(desk, 'Remove photo').waitFor();
    await reload(desk);
    await expect(messageBox(desk)).toHaveValue('Is this the door?');

    await rememberSession(desk, campus.admin);
    await desk.goto(path);
    await expect(messageBox(desk)).toHaveValue('');
    await desk.goto('/settings');
    await button(desk, 'Sign out').click();
    await desk.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await button(desk, 'Send code').waitFor();

    await rememberSession(desk, campus.dispatcher);
    await desk.goto(path);
    await expect(desk.getByAltText('Photo to send')).toBeVisible();
    await button(desk, 'Send message').click();
    await expect(messagesOf(desk).getByAltText('Photo from Dana Dispatcher')).toBeVisible();
    await expect.poll(() => storedDrafts(desk)).toBe('');
  });

  test('a staff draft goes with the right to see its subject', async ({ campus, open }) => {
    const { id } = await campus.sendReport();
    const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
    await messageBox(desk).fill('Stay inside');
    await expect.poll(() => storedDrafts(desk)).toContain('Stay inside');
    await desk.goto('/console/alert');
    await desk.getByLabel('Title').fill('Lockdown');

    await campus.admin.call('handOverReport', { params: { id }, body: { destination: 'facilities' } });
    await expect.poll(() => storedDrafts(desk)).not.toContain('Stay inside');
    expect(await storedDrafts(desk)).toContain('Lockdown');
    const params = { ...campus.params, userId: campus.dispatcher.user.id };
    await campus.admin.call('changeRole', { params, body: { role: 'reporter' } });
    await expect.poll(() => storedDrafts(desk)).toBe('');
  });

  test('an alarm note and an alert survive a restart', async ({ campus, open }) => {
    const body = { destLat: HERE.latitude, destLon: HERE.longitude, expectedMinutes: 10 };
    const { id } = await campus.reporter.call('startEscort', { params: campus.params, body });
    await campus.reporter.call('callForHelp', { params: { id } });
    await campus.dispatcher.call('acknowledgeAlarm', { params: { id } });
    const desk = await open(campus.dispatcher, `/console/escorts/${id}`, atDesk);
    await desk.getByLabel('What happened?').fill('Officer Lee found her');
    await reload(desk);
    await expect(desk.getByLabel('What happened?')).toHaveValue('Officer Lee found her');

    await desk.goto('/console/alert');
    await desk.getByLabel('Title').fill('Gas leak');
    await desk.getByRole('radio', { name: 'Emergency' }).click();
    await reload(desk);
    await expect(desk.getByLabel('Title')).toHaveValue('Gas leak');
    await expect(desk.getByRole('radio', { name: 'Emergency' })).toBeChecked();
    await expectAccessible(desk, 'alert-draft');
    await button(desk, 'Discard draft').click();
    await expect(desk.getByLabel('Title')).toHaveValue('');
    await expect(desk.getByRole('radio', { name: 'Emergency' })).not.toBeChecked();
  });

  test('an organization edit survives, and keeps a colleague’s change to another field', async ({ campus, open }) => {
    const { admin, params } = campus;
    const page = await open(admin, '/console/admin');
    await button(page, 'Save details').click();
    await expect(page.getByText('Saved.')).toBeVisible();
    await page.getByLabel('Security phone').fill('604 555 0100');
    await admin.call('updateOrg', { params, body: { name: 'Harbour Campus' } });
    await reload(page);
    await expect(page.getByLabel('Security phone')).toHaveValue('604 555 0100');
    await expect(page.getByLabel('Organization name')).toHaveValue('Harbour Campus');
    await button(page, 'Save details').scrollIntoViewIfNeeded();
    await expectAccessible(page, 'organization-draft');
    await button(page, 'Save details').click();
    await expect(page.getByText('Saved.')).toBeVisible();
    await expect(button(page, 'Discard draft')).toHaveCount(0);
    expect((await admin.call('listOrgs')).items).toMatchObject([
      { name: 'Harbour Campus', securityPhone: '604 555 0100' },
    ]);
  });

  test('a category, a place and a contact survive a restart', async ({ campus, open }) => {
    const page = await open(campus.admin);
    for (const [path, opener, label, reopens] of [
      ['/console/admin', 'Add a category', 'Category name', false],
      ['/admin/places', 'Add a place', 'Name', true],
      ['/settings/contacts', 'Add a contact', 'Name', false],
    ] as const) {
      await page.goto(path);
      await button(page, opener).click();
      await page.getByLabel(label, { exact: true }).fill('Half typed');
      await reload(page);
      if (!reopens) await button(page, opener).click();
      await expect(page.getByLabel(label, { exact: true })).toHaveValue('Half typed');
      await button(page, 'Discard draft').click();
      await expect.poll(() => storedDrafts(page)).toBe('');
    }
  });

  test('a check-in survives leaving its screen, but not for an hour', async ({ campus, open }) => {
    const phone = await open(campus.reporter, '/check-in');
    const [help, note] = [phone.getByRole('radio', { name: 'Need Help' }), phone.getByLabel('Note (optional)')];
    await help.click();
    await note.fill('Room 204');
    await reload(phone);
    await expect(help).toBeChecked();
    await expect(note).toHaveValue('Room 204');

    await phone.clock.setSystemTime(Date.now() + 60 * 60_000);
    await phone.reload();
    await expect(note).toHaveValue('');
    await expect(help).not.toBeChecked();
  });

  test('a full disk stops neither typing nor sending', async ({ campus, open }) => {
    const { id } = await campus.sendReport();
    const phone = await open(campus.reporter, `/reports/${id}`);
    await messageBox(phone).waitFor();
    await phone.evaluate(
      `IDBObjectStore.prototype.put = () => { throw new DOMException('Full', 'QuotaExceededError'); }; 0`,
    );
    await reply(phone, 'He has a knife');
    await expect(messagesOf(phone)).toContainText('He has a knife');
    await expect(messageBox(phone)).toHaveValue('');
  });
});
