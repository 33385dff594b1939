import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';

const TURNS = [1, 3, 6, 8];
const pathOf = (turn: number) => `${process.env.SAMPLES_DIR}/photos/Landscape_${turn}.jpg`;
const coarse = (image: Buffer | string) => sharp(image).resize(24, 16, { fit: 'fill' }).greyscale().raw().toBuffer();

/** Compares the stored pixels with the sample that needs no turning. The samples differ only by a numeral. */
async function expectUprightAndBare(jpeg: Buffer) {
  const { format, width, height, exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
  expect({ format, width, height }).toEqual({ format: 'jpeg', width: 1600, height: 1067 });
  expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
  const [got, upright] = await Promise.all([coarse(jpeg), coarse(pathOf(1))]);
  expect(got.reduce((sum, grey, at) => sum + Math.abs(grey - upright[at]), 0) / got.length).toBeLessThan(6);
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
