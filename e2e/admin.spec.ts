import { SMALL_PHONE } from './support/browser';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

test('the join code is copied and replaced', async ({ campus, open }) => {
  const page = await open(campus.admin, '/console/admin', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(campus.org.joinCode);
  await expectAccessible(page, 'admin');

  await button(page, 'Replace').click();
  await button(page, 'Replace the code').click();
  await expect(page.getByText(campus.org.joinCode)).toHaveCount(0);
  await expect(page.getByText((await campus.admin.call('listOrgs')).items[0].joinCode)).toBeVisible();
  await page.getByRole('button', { name: 'Places' }).click();
  await expect(page).toHaveURL(/admin\/places/);
});

test('name, phone numbers and hidden names are saved, and a bad number is named', async ({ campus, open }) => {
  const page = await open(campus.admin, '/console/admin');
  const seenByMembers = async () => (await campus.reporter.call('listOrgs')).items[0];
  await page.getByLabel('Organization name').fill('Harbour Campus');
  await page.getByLabel('Security phone').fill('ask at the gate');
  await button(page, 'Save details').click();
  await expect(page.getByRole('alert')).toContainText('Enter a phone number with digits');
  await page.getByRole('switch', { name: 'Let reporters hide their name' }).click();
  await expect(page.getByRole('switch', { name: 'Let reporters hide their name' })).not.toBeChecked();
  await expectAccessible(page, 'admin-details');

  await page.getByLabel('Security phone').fill(' +1 604 555 0100 ');
  await button(page, 'Save details').click();
  await expect(page.getByText('Saved.')).toBeVisible();
  expect(await seenByMembers()).toMatchObject({
    name: 'Harbour Campus',
    securityPhone: '+1 604 555 0100',
    emergencyPhone: null,
    allowAnonymous: false,
  });
});

test('categories are suggested in one tap, added, edited and turned off', async ({ server, open }) => {
  const admin = await server.signIn('ada@example.edu', 'Ada');
  const { id } = await admin.call('createOrg', { body: { name: 'North Campus' } });
  const stored = async () => (await admin.call('listCategories', { params: { id } })).items;
  const page = await open(admin, '/console/admin', { viewport: SMALL_PHONE });
  await expect(page.getByText('Nobody can send a report')).toBeVisible();
  await button(page, 'Add suggested categories').click();
  await expect(page.getByRole('button', { name: 'Suspicious person' })).toContainText('3 phrases');
  await expect(button(page, 'Add suggested categories')).toHaveCount(0);

  await button(page, 'Add a category').click();
  await page.getByLabel('Ready phrases').fill('x'.repeat(81));
  await button(page, 'Save category').click();
  await expect(page.getByRole('alert')).toHaveText(['The name is required.', 'A phrase can be at most 80 characters.']);
  await page.getByLabel('Category name').fill('Lift');
  await page.getByRole('radio', { name: 'Facilities' }).click();
  await page.getByLabel('Ready phrases').fill('I am stuck\n\n  It is out of order \n');
  await button(page, 'Close').click();
  await expect(page.getByText('Your changes are not saved')).toBeVisible();
  await expectAccessible(page, 'admin-category');
  await button(page, 'Save category').click();

  await page.getByRole('button', { name: 'Lift' }).click();
  await page.getByRole('switch', { name: 'Offer this category' }).click();
  await button(page, 'Save category').click();
  await expect(page.getByRole('button', { name: 'Lift' })).toContainText('Turned off');
  expect((await stored()).at(-1)).toMatchObject({
    name: 'Lift',
    defaultDestination: 'facilities',
    active: false,
    phrases: ['I am stuck', 'It is out of order'],
  });
});

test('members are found, promoted and removed, but the last admin stays', async ({ campus, open }) => {
  const page = await open(campus.admin, '/console/admin');
  const riley = await open(campus.reporter);
  await page.getByRole('button', { name: 'Members' }).click();
  await page.getByRole('button', { name: 'Ada Admin' }).click();
  await page.getByRole('radio', { name: 'Reporter' }).click();
  await button(page, 'Save role').click();
  await expect(page.getByRole('alert')).toContainText('An organization needs an admin');
  await expectAccessible(page, 'admin-last');
  await button(page, 'Close').click();
  await expectAccessible(page, 'admin-members');

  await page.getByLabel('Search members').fill('riley');
  await expect(page.getByRole('button', { name: 'Ada Admin' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Riley' }).click();
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await button(page, 'Save role').click();
  await expect(riley.getByRole('tab', { name: 'Console' })).toBeVisible();

  await page.getByRole('button', { name: /Riley.*Dispatcher/ }).click();
  await button(page, 'Remove from the organization').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No members match')).toBeVisible();
  await expect(riley.getByLabel('Join code')).toBeVisible();
});
