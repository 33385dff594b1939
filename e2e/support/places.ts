import type { FileChooser, Locator, Page } from '@playwright/test';
import type { Campus } from '../../backend/test/support/campus';
import { HERE } from './browser';

export const MARKUP_NAME = '<img src=x>';

/** A square building, so many degrees east and north of the test device. */
function hall(name: string, east: number, north: number, half: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([x, y]) => [HERE.longitude + east + x * half * 1.5, HERE.latitude + north + y * half]);
  return { type: 'Feature', properties: { name }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

const HALLS = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    hall('Marsh Library', 0, 0, 0.0003),
    hall('Library Annex', 0.0008, 0, 0.0001),
    hall('Café Émile', 0.003, 0.001, 0.0002),
    hall(MARKUP_NAME, -0.003, -0.001, 0.0002),
  ],
});

export function importHalls({ admin, params }: Pick<Campus, 'admin' | 'params'>) {
  return admin.call('importPlaces', { params, file: HALLS });
}

export function placeLabel(within: Page | Locator, name: string) {
  return within.locator('.campus-label').filter({ hasText: name });
}

export async function storedPlaces({ admin, params }: Campus) {
  return (await admin.call('listPlaces', { params })).items;
}

export async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0], button = 'Import a file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles(file);
}

export async function searchFor(within: Page | Locator, query: string, name: string) {
  await within.getByLabel('Search campus places').fill(query);
  await within.getByRole('button', { name, exact: true }).click();
}

export async function dragPin(within: Page | Locator, right: number, down: number) {
  const pin = within.getByTestId('map-marker-report');
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  const { mouse } = pin.page();
  await mouse.down();
  await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 5 });
  await mouse.up();
}
