import { createCampus } from '../backend/test/support/campus';
import { SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, signInWithCode, test } from './support/fixtures';
import { fillReport, sendButton } from './support/reportForm';

const press = (page, name) => page.getByRole('button', { name }).click();
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name });

/** Every key and value in the browser's databases. */
const storedText = (page) =>
  page.evaluate(`(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        for (const read of ['getAllKeys', 'getAll'])
          found.push(await done(database.transaction(store).objectStore(store)[read]()));
    }
    return JSON.stringify(found);
  })()`);

async function addContact(page) {
  await press(page, 'Check-in contacts');
  await press(page, 'Add a contact');
  await field(page, 'Name').fill('Aunt Petunia');
  await press(page, 'Save contact');
  await expect(page.getByRole('alert')).toHaveText('Enter a phone number or an email address.');
  await field(page, 'Phone').fill('\u202a+1\u00a0604\u2011555\u20110100\u202c');
  await press(page, 'Save contact');
  await expect(page.getByText('+1 604-555-0100')).toBeVisible();
}

test('the name changes, and another organization is joined and switched from', async ({ server, campus, open }) => {
  const south = await createCampus(server, 'South Campus');
  const page = await open(campus.dispatcher, '/settings');
  await press(page, 'Change name');
  await field(page, 'Your name').fill('Dana Díaz');
  await confirm(page, 'Save');
  await expect(page.getByText('Dana Díaz')).toBeVisible();
  expect((await campus.dispatcher.call('getMe')).displayName).toBe('Dana Díaz');

  await press(page, 'Join another organization');
  await field(page, 'Join code').fill(south.org.joinCode);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'South Campus' })).toBeChecked();
  await expect(page.getByText('reporter', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'North Campus' }).click();
  await expect(page.getByText('dispatcher', { exact: true })).toBeVisible();
  await expectAccessible(page, 'settings');
});

test('permissions that are off are offered', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/settings', {
    permissions: [],
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
  });
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await expect(page.getByText('escorts cannot start')).toBeVisible();
  await expectAccessible(page, 'settings-permissions');
});

test('a contact is edited and removed', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/settings', { viewport: SMALL_PHONE });
  await addContact(page);
  await expectAccessible(page, 'contacts');
  await press(page, 'Edit Aunt Petunia');
  await field(page, 'Email').fill('petunia at example');
  await press(page, 'Save contact');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page, 'contact-form');
  await field(page, 'Email').fill('petunia@example.org');
  await press(page, 'Save contact');
  await expect(page.getByText('petunia@example.org')).toBeVisible();
  await press(page, 'Remove Aunt Petunia');
  await confirm(page, 'Remove');
  await expect(page.getByText('No contacts yet')).toBeVisible();
});

test('the next user of the device sees nothing of the last one, who gets it all back', async ({
  server,
  campus,
  open,
}) => {
  const next = await campus.addMember('reporter', 'Nico Next');
  await campus.sendReport({ text: 'A private worry' });
  const page = await open(campus.reporter, '/check-in');
  await page.evaluate('HTMLAnchorElement.prototype.click = () => undefined');
  await field(page, 'Note').fill('At the clinic');
  await press(page, 'SMS');
  await press(page, 'Done');
  await page.goto('/settings');
  await addContact(page);

  const switchTo = async ({ user }) => {
    await page.goto('/settings');
    await press(page, 'Sign out');
    await confirm(page, 'Sign out');
    await page.getByRole('button', { name: 'Send code' }).waitFor();
    await expect.poll(() => storedText(page)).not.toContain('A private worry');
    await signInWithCode(page, server, user.email);
  };
  await page.goto('/reports');
  await expect.poll(() => storedText(page)).toContain('A private worry');
  await switchTo(next);
  await press(page, 'Continue');
  await page.getByRole('tab', { name: 'My Reports' }).click();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await page.goto('/check-in');
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await expect(page.getByText(/Petunia|clinic/)).toHaveCount(0);

  await switchTo(campus.reporter);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.goto('/check-in');
  await expect(page.getByText('At the clinic')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Aunt Petunia' })).toBeChecked();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await page.getByRole('switch', { name: /Also erase/ }).click();
  await confirm(page, 'Erase and sign out');
  await expect.poll(() => storedText(page)).not.toContain(campus.reporter.user.id);
});

test('deleting the account clears the server and the device', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const page = await open(campus.reporter, '/settings', { viewport: SMALL_PHONE });
  await addContact(page);
  await press(page, 'Back');
  await press(page, 'Delete account');
  await expectAccessible(page, 'delete-account');
  await confirm(page, 'Delete my account');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await campus.dispatcher.request('getReport', { params: { id } })).status).toBe(404);
  await expect.poll(() => storedText(page)).not.toContain(campus.reporter.user.id);
});

test('the last admin is told why the account cannot be deleted, and stays signed in', async ({ campus, open }) => {
  const page = await open(campus.admin, '/settings');
  await press(page, 'Delete account');
  await confirm(page, 'Delete my account');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('admin');
  expect((await campus.admin.request('getMe')).status).toBe(200);
});

test('sign-out warns of an unsent report, which only its author’s return sends', async ({ server, campus, open }) => {
  const queue = async () =>
    (await campus.dispatcher.call('listReports', { params: campus.params, query: { scope: 'queue' } })).items;
  const page = await open(campus.reporter, '/report', { serviceWorkers: 'block', viewport: SMALL_PHONE });
  await page.route('**/orgs/*/reports', (route) => route.abort());
  await fillReport(page, 'Kept for later');
  await sendButton(page).click();
  await page.getByText('Will send when online').first().waitFor();
  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(page.getByText('You have 1 unsent report. What is unsent stays on this device')).toBeVisible();
  await expectAccessible(page, 'sign-out');
  await confirm(page, 'Sign out');
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await page.unrouteAll();
  expect(await queue()).toEqual([]);

  await signInWithCode(page, server, campus.reporter.user.email);
  await expect.poll(queue, { timeout: 60_000 }).toMatchObject([{ text: 'Kept for later' }]);
});

test('sign-out and deletion first ask a walker to end the escort', async ({ campus, open }) => {
  const body = { destLat: 49.268, destLon: -123.25, expectedMinutes: 30 };
  await campus.reporter.call('startEscort', { params: campus.params, body });
  const page = await open(campus.reporter, '/settings');
  for (const leave of ['Sign out', 'Delete account']) {
    await press(page, leave);
    await expect(page.getByRole('dialog').getByText('End your escort first')).toBeVisible();
    await confirm(page, 'Cancel');
  }
});
