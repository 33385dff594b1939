import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { createCampus } from '../backend/test/support/campus';
import { makePhoto } from '../backend/test/support/photos';
import { startTestServer } from '../backend/test/support/testServer';
import { HERE, newDevice, rememberSession, SMALL_PHONE, WEB_ROOT } from './support/browser';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { dragPin, importHalls, MARKUP_NAME, placeLabel, searchFor } from './support/places';
import { fillReport, readyForOffline, sendButton } from './support/reportForm';

const picked = (page: Page) => page.getByTestId('picked-place');
const pin = (page: Page) => page.getByTestId('map-marker-report');

async function openPicker(page: Page) {
  await button(page, 'Set on map').click();
  await expect(page.locator('.campus-label').first()).toBeVisible();
}

async function confirmAndSend(page: Page) {
  await button(page, 'Use this location').click();
  await fillReport(page, 'By the door');
  await sendButton(page).click();
}

async function received({ dispatcher, params }) {
  const queue = async () => (await dispatcher.call('listReports', { params, query: { scope: 'queue' } })).items;
  await expect.poll(queue).toHaveLength(1);
  return (await queue())[0];
}

test.describe('the location picker', () => {
  test.beforeEach(({ campus }) => importHalls(campus));

  test('takes a tap, with location denied, and the map stays still', async ({ open, campus }) => {
    const page = await open(campus.reporter, '/report', { permissions: [], hasTouch: true, viewport: SMALL_PHONE });
    await openPicker(page);
    await expect(button(page, 'Use this location')).toBeDisabled();
    const { x, y, width, height } = await placeLabel(page, 'Marsh Library').boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(picked(page)).toHaveText('Marsh Library');
    const tip = await pin(page).boundingBox();
    expect(Math.hypot(tip.x + tip.width / 2 - x - width / 2, tip.y + tip.height - y - height / 2)).toBeLessThan(3);
    await expectAccessible(page, 'picker-tap');
    await confirmAndSend(page);
    expect(await received(campus)).toMatchObject({ address: 'Marsh Library', locationSource: 'pin' });
  });

  test('takes a drag of the pin, and Recentre returns to it', async ({ open, campus }) => {
    const page = await open(campus.reporter, '/report', { colorScheme: 'dark' });
    await expect(page.getByText('Marsh Library')).toBeVisible();
    await openPicker(page);
    const centre = await pin(page).boundingBox();
    await dragPin(page, 105, 0);
    await expect(picked(page)).toHaveText('Library Annex');
    await expectAccessible(page, 'picker-drag');
    await button(page, 'Recentre the map').click();
    await expect.poll(async () => Math.abs((await pin(page).boundingBox()).x - centre.x)).toBeLessThan(3);
    await confirmAndSend(page);
    expect(await received(campus)).toMatchObject({ address: 'Library Annex', locationSource: 'pin' });
  });

  test('searches and draws after a start with no network', async ({ open, campus }) => {
    const page = await open(campus.reporter, '/report');
    await expect(page.getByText('Marsh Library')).toBeVisible();
    await button(page, 'Back').click();
    await readyForOffline(page);
    await page.context().setOffline(true);
    await page.goto('/report');

    await openPicker(page);
    await page.getByLabel('Search campus places').fill('nowhere');
    await expect(page.getByText(/No place has that name/)).toBeVisible();
    await page.getByLabel('Search campus places').fill('lib');
    await expectAccessible(page, 'picker-search');
    await searchFor(page, 'EMILE cafe', 'Café Émile');
    await expect(placeLabel(page, 'Café Émile')).toBeInViewport();
    await confirmAndSend(page);
    await page.context().setOffline(false);
    expect(await received(campus)).toMatchObject({ address: 'Café Émile', locationSource: 'place' });
  });

  test('shows markup as text, and closing it keeps the first position', async ({ open, campus }) => {
    const page = await open(campus.reporter, '/report');
    await openPicker(page);
    await searchFor(page, 'img', MARKUP_NAME);
    await expect(picked(page)).toHaveText(MARKUP_NAME);
    await expect(page.getByRole('dialog').locator('img')).toHaveCount(0);
    await button(page, 'Close the map').click();
    await expect(page.getByText('Marsh Library')).toBeVisible();
  });

  test('works from the keyboard', async ({ open, campus }) => {
    const page = await open(campus.reporter, '/report', { permissions: [] });
    await openPicker(page);
    await page.locator('.campus-map').press('Enter');
    await expect(picked(page)).toHaveText('Marsh Library');
  });
});

test('with no places, the picker still moves the pin around the phone’s position', async ({ open, campus }) => {
  const page = await open(campus.reporter, '/report');
  await button(page, 'Set on map').click();
  await dragPin(page, 0, -80);
  await expect(picked(page)).toHaveText(/^49\.267\d\d, -123\.2551\d$/);
  await confirmAndSend(page);
  expect((await received(campus)).lat).toBeGreaterThan(HERE.latitude);
});

test('the operator’s tiles are drawn under the campus', async ({ browser }) => {
  const tile = await makePhoto({ width: 256, height: 256, format: 'png' });
  const tiles = createServer((_, response) => response.setHeader('content-type', 'image/png').end(tile));
  await new Promise<void>((resolve) => tiles.listen(0, '127.0.0.1', resolve));
  const MAP_TILE_URL = `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}.png`;
  const server = await startTestServer({
    webRoot: WEB_ROOT,
    env: { MAP_TILE_URL, MAP_TILE_CREDIT: '© <b>Mappers</b>' },
  });
  const page = await newDevice(browser, server.url);
  try {
    const campus = await createCampus(server);
    await importHalls(campus);
    await rememberSession(page, campus.admin);
    await page.goto('/admin/places');
    await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
    await expect(page.getByText('© <b>Mappers</b>')).toBeVisible();
    await expect(placeLabel(page, 'Marsh Library')).toBeVisible();
  } finally {
    await page.context().close();
    await server.stop();
    tiles.close();
  }
});
