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
    const open = (image: Buffer) => sharp(image, { failOn: 'error', limitInputPixels: LIMITS.photoPixels });
    const shrink = (image: Buffer, px: number) =>
      open(image)
        .autoOrient()
        .resize(within(px))
        .flatten({ background: 'white' })
        .jpeg({ quality })
        .toBuffer({ resolveWithObject: true });
    const { width, height } = await open(bytes).metadata();
    const shrinking = shrink(bytes, LIMITS.photoLongEdgePx);
    // What the app sends is small, so both sizes are made at once. A large photo is decoded only once.
    const isSmall = Math.max(width, height) <= LIMITS.photoLongEdgePx;
    const thumbSource = isSmall ? bytes : (await shrinking).data;
    const [{ data: full, info }, thumb] = await Promise.all([
      shrinking,
      shrink(thumbSource, LIMITS.thumbnailLongEdgePx),
    ]);
    return { full, thumb: thumb.data, width: info.width, height: info.height };
  } catch (error) {
    if ((error as Error).message.includes('pixel limit')) {
      throw new Refusal('too_large', `That photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`);
    }
    throw new Refusal('bad_photo', `That ${format === 'JPG' ? 'JPEG' : format} file is damaged or cut short.`);
  }
}
