import { readFileSync } from 'node:fs';
import { DESK, HERE } from '../support/browser';
import { expect, expectAccessible, test } from '../support/fixtures';
import { chooseFile, placeLabel, searchFor } from '../support/places';

const LIBRARY = 'Walter C. Koerner Library';

async function expectWholeCampus(campus, outlined: boolean) {
  const places = [];
  let cursor;
  do {
    const page = await campus.reporter.call('listPlaces', { params: campus.params, query: { cursor, limit: 200 } });
    places.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(places).toHaveLength(443);
  expect(places.filter(({ outline }) => outline)).toHaveLength(outlined ? 443 : 0);
  expect((await campus.sendReport({ lat: HERE.latitude, lon: HERE.longitude })).address).toBe(LIBRARY);
}

for (const { name, outlined, swapped } of [
  { name: 'ubcv_buildings.geojson', outlined: true, swapped: false },
  { name: 'ubcv_buildings_simple.csv', outlined: false, swapped: true },
]) {
  const path = `${process.env.SAMPLES_DIR}/places/${name}`;

  test(`${name} through HTTP`, async ({ campus }) => {
    const upload = () => campus.admin.call('importPlaces', { params: campus.params, file: readFileSync(path) });
    expect(await upload()).toMatchObject({ added: 443, notes: swapped ? [expect.stringContaining('swapped')] : [] });
    expect(await upload()).toMatchObject({ added: 0, unchanged: 443 });
    await expectWholeCampus(campus, outlined);
  });

  test(`${name} through the app`, async ({ open, campus }) => {
    const page = await open(campus.admin, '/admin/places', { viewport: DESK });
    await chooseFile(page, path);
    await expect(page.getByText('443 places will be added')).toBeVisible();
    await expect(page.getByText(/were swapped/)).toHaveCount(swapped ? 1 : 0);
    await page.getByRole('button', { name: 'Add 443 places' }).click();
    await expect(page.getByRole('heading', { name: '443 places', exact: true })).toBeVisible();
    await searchFor(page, 'library koerner', LIBRARY);
    await expect(placeLabel(page, LIBRARY)).toBeVisible();
    await expectAccessible(page, `sample-${outlined ? 'outlines' : 'points'}`);
    await expectWholeCampus(campus, outlined);
  });
}
