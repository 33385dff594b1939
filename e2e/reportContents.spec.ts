import { readFileSync } from 'node:fs';
import { isUpright, makePhoto } from '../backend/test/support/photos';
import { DESK, HERE } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';
import { choosePhotos, description, fillReport, sendButton } from './support/reportForm';

const latest = async ({ reporter, params }) => (await reporter.call('listReports', { params })).items[0];
const sizes = async (campus) => (await latest(campus))?.photos.map(({ width, height }) => `${width}x${height}`);
const preview = (page, number) => page.getByRole('img', { name: `Photo ${number}`, exact: true });

test('Acceptance 3: the camera takes photos with no flash and shows no flash toggle', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report');
  // Chromium's made-up camera has no lamp, so it is given one, and every request to it is noted.
  await page.evaluate(`{
    const { getCapabilities } = MediaStreamTrack.prototype;
    window.asked = [];
    MediaStreamTrack.prototype.getCapabilities = function () { return { ...getCapabilities.call(this), torch: true }; };
    MediaStreamTrack.prototype.applyConstraints = async (constraints) => void asked.push(constraints);
  }`);
  await page.getByRole('radio', { name: 'Suspicious person' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  const camera = page.getByRole('dialog');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expect(camera.getByRole('button')).toHaveText(['', 'Done']);
  for (const taken of ['1 photo taken', '2 photos taken']) {
    await camera.getByRole('button', { name: 'Take photo' }).click();
    await expect(camera.getByText(taken)).toBeVisible();
  }
  await expectAccessible(page, 'camera');
  const asked = JSON.stringify(await page.evaluate('asked'));
  expect(asked).toContain('"torch":false');
  expect(asked).not.toContain('"torch":true');

  await camera.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Remove photo 1' }).click();
  await sendButton(page).click();
  await expect.poll(() => sizes(campus)).toHaveLength(1);
});

test('JPEG, PNG, WebP and HEIC leave the device upright and shrunk, and the HEIC decoder loads only for HEIC', async ({
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/report');
  const requested: string[] = [];
  page.context().on('request', (request) => requested.push(request.url()));
  await fillReport(page, 'Four formats');
  await choosePhotos(
    page,
    await makePhoto({ width: 3000, height: 2000, orientation: 6, gps: true }),
    await makePhoto({ width: 300, height: 200, format: 'png' }),
    await makePhoto({ width: 1000, height: 2000, format: 'webp' }),
  );
  await expect(preview(page, 3)).toBeVisible();
  await expect(preview(page, 1)).toHaveJSProperty('naturalWidth', 1600);
  expect(requested.join()).not.toContain('heic');
  await choosePhotos(page, readFileSync('e2e/fixtures/red-corner.heic'));
  await expect(preview(page, 4)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gallery' })).toBeDisabled();
  await preview(page, 4).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'report-form-photos');
  await sendButton(page).click();

  await expect.poll(() => sizes(campus)).toEqual(['1600x1067', '300x200', '800x1600', '640x480']);
  for (const { fileRef } of (await latest(campus)).photos) {
    expect(await isUpright(await campus.dispatcher.call('getPhoto', { params: { fileRef } }))).toBe(true);
  }
});

test('a photo that the browser had no memory to decode is tried again, and arrives', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report');
  await page.evaluate(`{
    window.decode = createImageBitmap;
    window.createImageBitmap = () => Promise.reject(new DOMException('Could not be allocated.', 'InvalidStateError'));
  }`);
  await fillReport(page, 'Short of memory');
  await choosePhotos(page, await makePhoto({ width: 100 }));
  await expect(page.getByText('Photo 1: This photo could not be opened just now')).toBeVisible();
  await sendButton(page).click();
  await expect(page.getByText('Photo 1: Not sent yet')).toBeVisible();
  await page.evaluate('void (window.createImageBitmap = decode)');
  await expect.poll(() => sizes(campus), { timeout: 45_000 }).toEqual(['100x480']);
});

test('a bad photo and a failing one hold back neither the report nor the others', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report', { serviceWorkers: 'block' });
  await page.clock.setFixedTime(Date.now());
  await page.route('**/orgs/*/photos', (route) => route.abort(), { times: 1 });
  await fillReport(page, 'Three files');
  await choosePhotos(
    page,
    Buffer.from('a shopping list'),
    await makePhoto({ width: 100 }),
    await makePhoto({ width: 200 }),
  );
  await expect(page.getByText('Photo 1: This file is not a photo')).toBeVisible();
  await sendButton(page).click();

  await expect
    .poll(() => latest(campus))
    .toMatchObject({ text: 'Three files', expectedPhotos: 2, photos: [{ width: 200 }] });
  await expect(page.getByText('Photo 2: Not sent yet')).toBeVisible();
  await expectAccessible(page, 'report-photo-retry');
  await page.getByRole('button', { name: 'Retry Photo 2' }).click();
  await expect.poll(() => sizes(campus)).toEqual(['200x480', '100x480']);
  await page.getByRole('button', { name: 'Discard Photo 1' }).click();
  await expect(page.getByText('Not sent')).toHaveCount(0);
});

test('photos can be pasted and dropped, up to four', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report', { viewport: DESK });
  await fillReport(page, 'From the desk');
  await page.evaluate(
    (bytes) => {
      const holding = (count) => {
        const transfer = new DataTransfer();
        for (let n = 0; n < count; n++) transfer.items.add(new File([new Uint8Array(bytes)], 'photo.jpg'));
        return transfer;
      };
      document.dispatchEvent(new ClipboardEvent('paste', { clipboardData: holding(1) }));
      document.dispatchEvent(new DragEvent('drop', { dataTransfer: holding(4) }));
    },
    [...(await makePhoto())],
  );
  await expect(page.getByText('at most 4 photos')).toBeVisible();
  await expectAccessible(page, 'report-form-desk');
  await sendButton(page).click();
  await expect.poll(() => sizes(campus)).toHaveLength(4);
});

test('the whole draft survives a kill, and after 15 minutes is only offered', async ({ campus, open }) => {
  await campus.admin.call('createPlace', {
    params: campus.params,
    body: { name: 'Boathouse', lat: 49.27, lon: -123.25 },
  });
  const text = '<b>two</b> men 🚨\n\n  مرحبا بالعالم ';
  const page = await open(campus.reporter, '/report');
  await fillReport(page, text, 'Medical');
  await page.getByRole('button', { name: 'Set on map' }).click();
  await page.getByLabel('Search campus places').fill('boat');
  await page.getByRole('button', { name: 'Boathouse' }).click();
  await page.getByRole('button', { name: 'Use this location' }).click();
  await page.getByLabel('Floor or room').fill('dock 2');
  await choosePhotos(page, await makePhoto());
  await expect(preview(page, 1)).toBeVisible();

  await page.reload();
  await expect(description(page)).toHaveValue(text);
  await expect(preview(page, 1)).toBeVisible();

  await page.clock.install({ time: Date.now() + 16 * 60_000 });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Resume draft' })).toBeVisible();
  await expect(description(page)).toHaveValue('');
  await expect(page.getByText('From GPS')).toBeVisible();
  await expectAccessible(page, 'report-form-old-draft');
  await page.getByRole('button', { name: 'Resume draft' }).click();
  await sendButton(page).click();
  await expect
    .poll(() => latest(campus))
    .toMatchObject({
      text,
      categoryName: 'Medical',
      address: 'Boathouse',
      locationSource: 'place',
      locationNote: 'dock 2',
      photos: [{ width: 640 }],
    });

  await page.goto('/report');
  await expect(page.getByText('From GPS')).toBeVisible();
  await expect(description(page)).toHaveValue('');
});

test('with location and camera denied, the form says so and still sends', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report', { permissions: [] });
  await fillReport(page, 'No position');
  await expect(page.getByText('Location off')).toBeVisible();
  await page.getByRole('button', { name: 'Camera' }).click();
  await expect(page.getByText('still choose photos from the gallery')).toBeVisible();
  await expectAccessible(page, 'camera-denied');
  await page.getByRole('button', { name: 'Close' }).click();
  await sendButton(page).click();
  await expect.poll(() => latest(campus)).toMatchObject({ lat: null, locationOff: true });
  await expect(page.getByText('Location off')).toBeVisible();
});

test('a poor fix says Approximate, and a better one follows the report', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report', { geolocation: { ...HERE, accuracy: 800 } });
  await fillReport(page, 'Somewhere');
  await expect(page.getByText('Approximate · ±800 m')).toBeVisible();
  await sendButton(page).click();
  await expect.poll(() => latest(campus)).toMatchObject({ accuracyM: 800 });
  await page.context().setGeolocation({ latitude: 49.2601, longitude: -123.2502, accuracy: 8 });
  await expect.poll(() => latest(campus)).toMatchObject({ lat: 49.2601, accuracyM: 8 });
});

test('a removed location stays removed', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/report');
  await fillReport(page, 'Not where I am');
  await page.getByRole('button', { name: 'Remove location' }).click();
  await sendButton(page).click();
  await page.context().setGeolocation({ ...HERE, accuracy: 3 });
  await expect(page.getByRole('listitem', { name: 'Delivered: yes' })).toBeVisible();
  await page.reload();
  expect(await latest(campus)).toMatchObject({ lat: null, locationOff: false });
});
