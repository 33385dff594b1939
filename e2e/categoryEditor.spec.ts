import { CATEGORY_ICONS } from '@campus/domain/rules/categoryIcons';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

const stored = async ({ admin, params }) => (await admin.call('listCategories', { params })).items;

test('an admin chooses the icon and what is urgent, and a colleague’s change stays', async ({ campus, open }) => {
  const page = await open(campus.admin, '/console/admin');
  const row = page.getByRole('button', { name: 'Suspicious person' });
  await expect(row).toContainText('1 urgent');
  await row.click();
  const icons = await page.getByRole('radiogroup', { name: 'Icon' }).getByRole('radio').allTextContents();
  expect(new Set(icons.filter((glyph) => glyph && glyph !== '?')).size).toBe(CATEGORY_ICONS.length);
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await page.getByRole('checkbox', { name: 'Someone is trying doors' }).click();
  await page.getByRole('textbox', { name: 'Ready phrases' }).fill('Someone is trying doors');
  await expectAccessible(page, 'admin-category-urgency');

  // This device does not hear of the colleague's change.
  await page.route('**/orgs/*/categories?*', (route) => route.abort());
  const params = { id: campus.categories[0].id };
  await campus.admin.call('updateCategory', { params, body: { defaultDestination: 'facilities' } });
  await button(page, 'Save category').click();
  await expect
    .poll(async () => (await stored(campus))[0])
    .toMatchObject({
      icon: 'pedal-bike',
      urgentPhrases: ['Someone is trying doors'],
      defaultDestination: 'facilities',
    });

  await page.unrouteAll();
  await row.click();
  await page.getByRole('switch', { name: /^Urgent/ }).click();
  await button(page, 'Save category').click();
  await expect(row).toContainText('Urgent · Facilities');
  await row.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'admin-categories');
});

test('only the missing suggestion is named and added', async ({ campus, open }) => {
  const params = { id: campus.categories.at(-1).id };
  await campus.admin.call('updateCategory', { params, body: { name: 'Panic' } });
  const page = await open(campus.admin, '/console/admin');
  await expect(page.getByText('not here yet: Help now.')).toBeVisible();
  await button(page, 'Add suggested categories').click();
  await expect(page.getByRole('button', { name: 'Help now' })).toContainText('Urgent');
  expect(await stored(campus)).toHaveLength(campus.categories.length + 1);
});
