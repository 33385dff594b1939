import { DESK, HERE, SMALL_PHONE } from './support/browser';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { chooseFile, dragPin, importHalls, MARKUP_NAME, placeLabel, searchFor, storedPlaces } from './support/places';

const csv = (text: string) => ({ name: 'buildings.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('an import is previewed with its notes, applied once, and drawn', async ({ open, campus }) => {
  const page = await open(campus.admin, '/admin/places', { viewport: SMALL_PHONE });
  await expect(page.getByText('No places yet')).toBeVisible();
  await expectAccessible(page, 'places-empty');

  const file = csv('Our buildings\n\nBuilding;LAT;LONG\nLibrary;-123,2551;49,2666\nGym;-123,2501;49,2641\n');
  await chooseFile(page, file);
  await expect(page.getByText('2 places will be added')).toBeVisible();
  await expect(page.getByText(/so they were swapped/)).toBeVisible();
  await expect(placeLabel(page, 'Library')).toBeVisible();
  await expectAccessible(page, 'places-preview');
  expect(await storedPlaces(campus)).toEqual([]);

  await button(page, 'Add 2 places').click();
  await expect(page.getByRole('heading', { name: '2 places', exact: true })).toBeVisible();
  expect(await storedPlaces(campus)).toMatchObject([
    { name: 'Library', lat: 49.2666, lon: -123.2551 },
    { name: 'Gym' },
  ]);

  await chooseFile(page, file);
  await expect(page.getByText('Nothing new in this file')).toBeVisible();
});

test('a refused file shows its row and cause, and changes nothing', async ({ open, campus }) => {
  const page = await open(campus.admin, '/admin/places');
  await chooseFile(page, csv('name,x,y\nLibrary,-123.2551,49.2666\nGym,481234.5,5457123.8\n'));
  await expect(page.getByRole('alert')).toContainText(/Nothing was imported\. Row 3 \("Gym"\).*projected/);
  expect(await storedPlaces(campus)).toEqual([]);
});

test('the admin adds, moves, renames and removes a place', async ({ open, campus }) => {
  const page = await open(campus.admin, '/admin/places', { viewport: DESK });
  await button(page, 'Add a place').click();
  await button(page, 'Save place').click();
  await expect(page.getByText('The name is required.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Gatehouse');
  await page.getByLabel('Latitude, longitude').fill('49.2666123, -123.2551');
  await button(page, 'Save place').click();

  await searchFor(page, 'gate', 'Gatehouse');
  await page.getByLabel('Name', { exact: true }).fill('West Gate');
  await button(page, 'Save place').click();
  await expect(placeLabel(page, 'West Gate')).toBeVisible();
  expect(await storedPlaces(campus)).toMatchObject([{ name: 'West Gate', lat: 49.2666123, lon: -123.2551 }]);

  await page.getByRole('group', { name: 'Map of the campus places' }).click();
  await dragPin(page, 120, 0);
  await expect(page.getByLabel('Latitude, longitude')).toHaveValue(/^49\.2666\d, -123\.254/);
  await button(page, 'Save place').click();
  await expect.poll(async () => (await storedPlaces(campus))[0].lon).toBeGreaterThan(-123.255);

  await searchFor(page, 'west', 'West Gate');
  await button(page, 'Remove place').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No places yet')).toBeVisible();
  expect(await storedPlaces(campus)).toEqual([]);
});

test('a failed save keeps what was typed', async ({ open, campus }) => {
  const page = await open(campus.admin, '/admin/places');
  await button(page, 'Add a place').click();
  await page.getByLabel('Name', { exact: true }).fill('Gatehouse');
  await page.getByLabel('Latitude, longitude').fill(`${HERE.latitude} ${HERE.longitude}`);
  await page.context().setOffline(true);
  await button(page, 'Save place').click();
  await expect(page.getByText(/could not be reached/)).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Gatehouse');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`names stay text and never overlap, in ${colorScheme}`, async ({ open, campus }) => {
    await importHalls(campus);
    const page = await open(campus.admin, '/admin/places', { viewport: DESK, colorScheme });
    await expect(placeLabel(page, MARKUP_NAME)).toBeVisible();
    await expect(page.locator('.campus-map img')).toHaveCount(0);
    await expect(page.locator('.leaflet-control-scale-line')).toHaveText(/^\d+ m$/);
    await expectAccessible(page, `places-${colorScheme}`);

    await page.setViewportSize(SMALL_PHONE);
    await expect(placeLabel(page, 'Marsh Library')).toBeInViewport();
    const boxes = await page
      .locator('.campus-label')
      .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
    const apart = (a, b) => a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;
    expect(boxes.filter((a) => boxes.some((b) => a !== b && !apart(a, b)))).toEqual([]);
  });
}

test('places are downloaded once, and again only when they change', async ({ open, campus }) => {
  await importHalls(campus);
  const page = await open(campus.admin, '/admin/places');
  await expect(placeLabel(page, 'Marsh Library')).toBeVisible();
  const downloads: string[] = [];
  page.on('request', (request) => /\/api\/.*\/places\?/.test(request.url()) && downloads.push(request.url()));

  await page.reload();
  await expect(placeLabel(page, 'Marsh Library')).toBeVisible();
  expect(downloads).toEqual([]);

  await campus.admin.call('createPlace', { params: campus.params, body: { name: 'Pool', lat: 49.265, lon: -123.254 } });
  await expect(page.getByRole('heading', { name: '5 places' })).toBeVisible();
  expect(downloads).toHaveLength(1);
});
