import { LIMITS } from '@campus/domain/rules/limits';
import { uploadSize } from '@campus/domain/rules/photoSize';
import { light } from '@/theme/colors';
import { decodeFailure, HEAD_BYTES } from './decodeFailure';

async function decode(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch {
    const failure = decodeFailure(new Uint8Array(await file.slice(0, HEAD_BYTES).arrayBuffer()));
    // Only Safari reads HEIC itself. The decoder is 3 MB, so it is fetched only for a file of that family.
    if ((await file.slice(4, 8).text()) !== 'ftyp') throw failure;
    const { heicTo } = await import('heic-to/csp').catch(() =>
      Promise.reject(new Error('HEIC photos need a connection the first time. This one will follow.')),
    );
    return heicTo({ blob: file, type: 'bitmap' }).catch(() => Promise.reject(failure));
  }
}

/** Decoding turns the picture upright, and a canvas writes no metadata. */
export async function shrinkInBrowser(file: Blob): Promise<Blob> {
  const bitmap = await decode(file);
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser could not shrink the photo.');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = light.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQualityPct / 100 });
}
