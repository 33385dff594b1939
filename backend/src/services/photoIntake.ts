import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const ACCEPTED = new Set(['JPG', 'PNG', 'APNG', 'WEBP']);
const within = (px: number) => ({ width: px, height: px, fit: 'inside', withoutEnlargement: true }) as const;

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

async function formatOf(bytes: Buffer): Promise<string | undefined> {
  const format = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext.toUpperCase();
  return (!format || format === 'XML') && bytes.subarray(0, 2048).includes('<svg') ? 'SVG' : format;
}

/** Decodes, turns upright, shrinks and encodes anew, which leaves all metadata behind. */
export async function preparePhoto(
  bytes: Buffer,
): Promise<{ full: Buffer; thumb: Buffer; width: number; height: number }> {
  const format = await formatOf(bytes);
  if (!format) throw new Refusal('bad_photo', 'That file is not an image. Send a JPEG, PNG or WebP photo.');
  if (!ACCEPTED.has(format))
    throw new Refusal(
      'bad_photo',
      `That file is ${format}, which cannot be read here. Send a JPEG, PNG or WebP photo.`,
    );
  const quality = LIMITS.photoQualityPct;
  try {
    // Some phones write JPEGs that draw a warning and are whole.
    const { data: full, info } = await sharp(bytes, { failOn: 'error', limitInputPixels: LIMITS.photoPixels })
      .autoOrient()
      .resize(within(LIMITS.photoLongEdgePx))
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true });
    const thumb = await sharp(full).resize(within(LIMITS.thumbnailLongEdgePx)).jpeg({ quality }).toBuffer();
    return { full, thumb, width: info.width, height: info.height };
  } catch (error) {
    if ((error as Error).message.includes('pixel limit')) {
      throw new Refusal('too_large', `That photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`);
    }
    throw new Refusal('bad_photo', `That ${format === 'JPG' ? 'JPEG' : format} file is damaged or cut short.`);
  }
}
