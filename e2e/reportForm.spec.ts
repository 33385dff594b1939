import { createCampus } from '../backend/test/support/campus';
import { makePhoto } from '../backend/test/support/photos';
import { HERE, SMALL_PHONE } from './support/browser';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { choosePhotos, description, fillReport, sendButton } from './support/reportForm';

const reportsAt = async ({ admin, params }) =>
  (await admin.call('listReports', { params, query: { scope: 'queue' } })).items;
const tile = (page, name) => page.getByRole('radio', { name });
const tiles = (page) => page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio');
const phrase = (page, name) => page.getByRole('checkbox', { name });
const openForm = (page) => page.getByRole('button', { name: 'Report a Problem' }).first().click();
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a new report starts clean, and an abandoned one is only offered', async ({ campus, open }) => {
  await campus.admin.call('createPlace', {
    params: campus.params,
    body: { name: 'Boathouse', lat: 49.277, lon: -123.25 },
  });
  const page = await open(campus.reporter, '/', { viewport: SMALL_PHONE });
  await openForm(page);
  await fillReport(page, 'Leak', 'Building problem');
  await button(page, 'Set on map').click();
  await page.getByLabel('Search campus places').fill('boat');
  await page.getByRole('button', { name: 'Boathouse' }).click();
  await button(page, 'Use this location').click();
  await page.getByLabel('Floor or room').fill('dock 2');
  await choosePhotos(page, await makePhoto());
  await page.getByRole('img', { name: 'Photo 1', exact: true }).waitFor();
  await button(page, 'Back').click();

  await openForm(page);
  await expect(button(page, 'Resume draft')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'form-draft-offered');
  await tile(page, 'Threat or assault').click();
  await phrase(page, 'I saw a weapon').click();
  await sendButton(page).click();
  await expect
    .poll(() => reportsAt(campus))
    .toMatchObject([{ text: 'I saw a weapon', lat: HERE.latitude, locationNote: null, expectedPhotos: 0 }]);

  await page.goto('/report');
  await button(page, 'Resume draft').click();
  await expect(description(page)).toHaveValue('Leak');
  await page.reload();
  await expect(page.getByLabel('Floor or room')).toHaveValue('dock 2');

  // The app is closed on the open form, and started again from its shortcut.
  await page.goto('/report');
  await expect(button(page, 'Resume draft')).toBeVisible();
  await expect(description(page)).toHaveValue('');
});

test('another category takes the phrases of the last one away, and leaves what was typed', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report');
  await fillReport(page, 'By the gym', 'Threat or assault');
  await phrase(page, 'I saw a weapon').click();
  await tile(page, 'Medical').click();
  await expect(description(page)).toHaveValue('By the gym');
});

test('tapping the chosen category again keeps the chosen desk', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report');
  await fillReport(page, 'Door is open', 'Building problem');
  await tile(page, 'Security').click();
  await tile(page, 'Building problem').click();
  await sendButton(page).click();
  await expect.poll(() => reportsAt(campus)).toMatchObject([{ destination: 'security' }]);
});

test.describe('a member of two campuses', () => {
  async function joinSouth(server, { reporter }) {
    const south = await createCampus(server, 'South Campus');
    await south.admin.call('createCategory', {
      params: south.params,
      body: { name: 'Ferry', defaultDestination: 'security' },
    });
    await reporter.call('joinOrg', { body: { joinCode: south.org.joinCode } });
    return south;
  }

  async function switchToSouth(page) {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await tile(page, 'South Campus').click();
  }

  test('edits a refused report at the campus that it was written for', async ({ server, campus, open }) => {
    const south = await joinSouth(server, campus);
    const page = await open(campus.reporter);
    await openForm(page);
    await fillReport(page, 'Hazing');
    await page.getByRole('switch', { name: 'Hide my name' }).click();
    await campus.admin.call('updateOrg', { params: campus.params, body: { allowAnonymous: false } });
    await sendButton(page).click();
    await button(page, 'Edit report').waitFor();
    await button(page, 'Back').click();
    await switchToSouth(page);
    await page.getByRole('tab', { name: 'My Reports' }).click();
    const card = page.getByRole('button', { name: 'Hazing' });
    await expect.soft(card).toContainText('North Campus');
    await card.click();
    await button(page, 'Edit report').click();
    await expect(tile(page, 'Suspicious person')).toBeChecked();
    await expect(shown(page, 'North Campus')).toBeVisible();
    await page.getByRole('switch', { name: 'Hide my name' }).click();
    await sendButton(page).click();
    await expect.poll(() => reportsAt(campus)).toMatchObject([{ text: 'Hazing' }]);
    expect(await reportsAt(south)).toEqual([]);
  });

  test('has the categories of the other campus with no signal', async ({ server, campus, open }) => {
    await joinSouth(server, campus);
    const page = await open(campus.reporter);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await tile(page, 'South Campus').waitFor();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await switchToSouth(page);
    await page.getByRole('tab', { name: 'Home' }).click();
    await openForm(page);
    await expect(tile(page, 'Ferry')).toBeVisible();
  });

  test('who is removed mid-form is asked before the report goes to the other', async ({ server, campus, open }) => {
    const south = await joinSouth(server, campus);
    const page = await open(campus.reporter, '/report');
    await fillReport(page, 'By the gym');
    await campus.admin.call('removeMember', { params: { ...campus.params, userId: campus.reporter.user.id } });
    await expect(shown(page, 'no longer a member of North Campus')).toBeInViewport();
    await expect(sendButton(page)).toHaveCount(0);
    await expectAccessible(page, 'form-left-campus');
    await button(page, 'Report to South Campus instead').click();
    await tile(page, 'Ferry').click();
    await sendButton(page).click();
    await expect.poll(() => reportsAt(south)).toMatchObject([{ text: 'By the gym', categoryName: 'Ferry' }]);
  });
});

test('tiles have icons, urgent ones first, and a small phone shows them with every phrase and Send', async ({
  campus: { admin, params, reporter },
  open,
}) => {
  await admin.call('updateOrg', { params, body: { securityPhone: '604 555 0100', emergencyPhone: '911' } });
  const page = await open(reporter, '/report', { viewport: SMALL_PHONE });
  const names = ['Threat or assault', 'Medical', 'Fire or hazard', 'Suspicious person', 'Theft or', 'Building problem'];
  await expect(tiles(page)).toContainText(names);
  const glyphs = await tiles(page).locator('[aria-hidden]').allTextContents();
  expect(new Set(glyphs).size).toBe(6);

  const places = () => tiles(page).evaluateAll((all) => all.map((one) => (one as HTMLElement).offsetTop));
  const before = await places();
  for (const name of names.toReversed()) {
    await tile(page, name).click();
    const controls = [...(await tiles(page).all()), ...(await page.getByRole('checkbox').all()), sendButton(page)];
    for (const control of controls) await expect(control).toBeInViewport({ ratio: 0.99 });
  }
  expect(await places()).toEqual(before);
  await expectAccessible(page, 'form-tiles');

  for (let extra = 1; extra <= 6; extra++)
    await admin.call('createCategory', { params, body: { name: `Other ${extra}`, defaultDestination: 'security' } });
  await expect(tiles(page)).toHaveCount(12);
  await tile(page, 'Medical').click();
  await expect(phrase(page, 'I need medical help')).toBeInViewport({ ratio: 0.99 });
});

test('Happening now follows the category and the phrase, and the reporter has the last word', async ({
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/report');
  const now = page.getByRole('switch', { name: 'Happening now' });
  await tile(page, 'Medical').click();
  await expect(now).toBeChecked();
  await now.click();
  await tile(page, 'Suspicious person').click();
  await expect(now).not.toBeChecked();
  await phrase(page, 'Someone is following me').click();
  await expect(now).toBeChecked();
  await phrase(page, 'Someone is following me').click();
  await phrase(page, 'Someone is trying doors').click();
  await expect(now).not.toBeChecked();
  await now.click();
  await expectAccessible(page, 'form-happening-now');
  await page.reload();
  await expect(now).toBeChecked();
  await sendButton(page).click();
  await expect.poll(() => reportsAt(campus)).toMatchObject([{ urgent: true }]);

  await page.goto('/report');
  await fillReport(page, 'Last week', 'Threat or assault');
  await now.click();
  await sendButton(page).click();
  await expect.poll(() => reportsAt(campus)).toMatchObject([{ urgent: true }, { text: 'Last week', urgent: false }]);
});
