import { LIMITS } from '@campus/domain/rules/limits';
import { uploadSize } from '@campus/domain/rules/photoSize';
import { File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { exclusive } from '../storage/exclusive';
import { decodeFailure, HEAD_BYTES } from './decodeFailure';

/** With less room than this, a failed save is put down to the disk. */
const FULL_DISK_BYTES = 20_000_000;

function headOf(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(HEAD_BYTES);
  } finally {
    handle.close();
  }
}

async function shrink(original: File): Promise<File | null> {
  const context = ImageManipulator.manipulate(original.uri);
  const bitmaps: ImageRef[] = [];
  let saving = false;
  try {
    // The picker can report a size of zero, so measure the decoded picture.
    let image = await context.renderAsync();
    bitmaps.push(image);
    const size = uploadSize(image);
    if (size.width < image.width || size.height < image.height) {
      image = await context.resize(size).renderAsync();
      bitmaps.push(image);
    }
    saving = true;
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQualityPct / 100 })).uri);
  } catch {
    if (saving && Paths.availableDiskSpace < FULL_DISK_BYTES) return null;
    throw decodeFailure(headOf(original));
  } finally {
    for (const held of [...bitmaps, context]) held.release();
  }
}

/**
 * Decoding turns the picture upright, and saving writes no metadata. Null if there is no room for the result.
 * Photos take turns, since a decoded one can fill 200 MB.
 */
export function shrinkOnPhone(original: File): Promise<File | null> {
  return exclusive('shrinking', () => shrink(original));
}
