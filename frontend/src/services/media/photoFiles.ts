import { LIMITS } from '@campus/domain/rules/limits';
import { uploadSize } from '@campus/domain/rules/photoSize';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { exclusive } from '../storage/exclusive';
import { NOT_A_PHOTO, PHOTO_GONE, UnusablePhoto, type PhotoFiles } from './types';

/** Decoding turns the picture upright, and saving writes no metadata. */
async function shrink(original: File): Promise<File> {
  const context = ImageManipulator.manipulate(original.uri);
  try {
    // The picker can report a size of zero, so measure the decoded picture.
    const full = await context.renderAsync().catch(() => Promise.reject(new UnusablePhoto(NOT_A_PHOTO)));
    const size = uploadSize(full);
    const image =
      size.width < full.width || size.height < full.height ? await context.resize(size).renderAsync() : full;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQualityPct / 100 });
    new Set([full, image]).forEach((bitmap) => bitmap.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function photoFiles(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  const original = (name: string): File => new File(folder, `${name}.original`);
  const prepared = (name: string): File => new File(folder, `${name}.jpg`);
  const inTurn = <Result>(name: string, work: () => Result | Promise<Result>): Promise<Result> =>
    exclusive(`photo/${name}`, async () => await work());

  return {
    keep: (name, sourceUri) =>
      inTurn(name, () => {
        folder.create({ idempotent: true, intermediates: true });
        // Both the camera and the picker give a cached copy that is ours. Moving it leaves none behind.
        return new File(sourceUri).move(original(name));
      }),

    prepare: (name) =>
      inTurn(name, async () => {
        if (original(name).exists) {
          await (await shrink(original(name))).move(prepared(name), { overwrite: true });
          original(name).delete();
        }
        // Uploading a missing file would look like being offline.
        if (!prepared(name).exists) throw new UnusablePhoto(PHOTO_GONE);
        const { uri } = prepared(name);
        return { uri, part: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
      }),

    remove: (name) => inTurn(name, () => [original(name), prepared(name)].forEach(discard)),
    erase: () => inTurn(userId, () => discard(folder)),
  };
}
