import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { DESK } from '../support/browser';
import { button, messagesOf, paneOf, queueOf, reply } from '../support/desk';
import { expect, test } from '../support/fixtures';
import { placeLabel } from '../support/places';
import { choosePhotos, fillReport, sendButton } from '../support/reportForm';

const TURNS = [1, 3, 6, 8];
const pathOf = (turn: number) => `${process.env.SAMPLES_DIR}/photos/Landscape_${turn}.jpg`;
const coarse = (image: Buffer | string) =>
  sharp(image).resize(24, 16, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer();

/** The mean difference in grey, of 255, from the sample that needs no turning. The samples differ only by a numeral. */
async function unlikeUpright(image: Buffer) {
  const [got, upright] = await Promise.all([coarse(image), coarse(pathOf(1))]);
  return got.reduce((sum, grey, at) => sum + Math.abs(grey - upright[at]), 0) / got.length;
}

async function expectUprightAndBare(jpeg: Buffer) {
  const { format, width, height, exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
  expect({ format, width, height }).toEqual({ format: 'jpeg', width: 1600, height: 1067 });
  expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
  expect(await unlikeUpright(jpeg)).toBeLessThan(6);
}

for (const turn of TURNS) {
  test(`Landscape_${turn}.jpg through HTTP`, async ({ campus }) => {
    const upload = await campus.reporter.call('uploadPhoto', {
      params: campus.params,
      file: readFileSync(pathOf(turn)),
    });
    expect(upload).toMatchObject({ width: 1600, height: 1067 });
    await campus.sendReport({ fileRefs: [upload.fileRef] });
    await expectUprightAndBare(await campus.dispatcher.call('getPhoto', { params: { fileRef: upload.fileRef } }));
  });
}

test('all four through the app', async ({ open, campus }) => {
  const phone = await open(campus.reporter, '/report');
  await fillReport(phone, 'Four ways up');
  await choosePhotos(phone, ...TURNS.map((turn) => readFileSync(pathOf(turn))));
  await expect(button(phone, 'Remove photo 4')).toBeVisible();
  await sendButton(phone).click();

  const photos = async () =>
    (await campus.reporter.call('listReports', { params: campus.params })).items[0]?.photos ?? [];
  await expect.poll(photos, { timeout: 60_000 }).toHaveLength(4);
  for (const { fileRef } of await photos()) {
    await expectUprightAndBare(await campus.dispatcher.call('getPhoto', { params: { fileRef } }));
  }
});

test('Landscape_6.jpg reaches the console upright, with text and place, and the reply comes back live', async ({
  open,
  campus,
}) => {
  const library = 'Walter C. Koerner Library';
  const file = readFileSync(`${process.env.SAMPLES_DIR}/places/ubcv_buildings.geojson`);
  await campus.admin.call('importPlaces', { params: campus.params, file });
  const desk = await open(campus.dispatcher, '/console/reports', { viewport: DESK });
  const phone = await open(campus.reporter, '/report');

  await expect(phone.getByText(library)).toBeVisible();
  await fillReport(phone, 'Someone is forcing the side door');
  await choosePhotos(phone, readFileSync(pathOf(6)));
  await expect(button(phone, 'Remove photo 1')).toBeVisible();
  await sendButton(phone).click();

  await queueOf(desk).getByText('Someone is forcing the side door').click();
  await expect(paneOf(desk)).toContainText(`${library} · ±12 m`);
  await expect(placeLabel(paneOf(desk), library)).toBeVisible();
  const thumbnail = paneOf(desk).getByAltText('Photo 1');
  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(320);
  await expect.poll(async () => unlikeUpright(await thumbnail.screenshot())).toBeLessThan(15);

  await reply(desk, 'Officer en route');
  await expect(messagesOf(phone)).toContainText('Officer en route');
});
