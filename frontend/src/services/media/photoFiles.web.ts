import { browserDatabase } from '../storage/browserDatabase';
import { exclusive } from '../storage/exclusive';
import { goOnUnsaved } from '../storage/failures';
import { withMemory } from '../storage/withMemory';
import { shrinkInBrowser } from './shrinkInBrowser';
import { PHOTO_GONE, UnusablePhoto, type PhotoFiles } from './types';

/** Bytes, not Blobs: a picked file's Blob only points at a file that may be moved, and private windows refuse Blobs. */
interface StoredPhoto {
  bytes: ArrayBuffer;
  prepared: boolean;
}

const store = withMemory<StoredPhoto>(browserDatabase('campus-safety-photos', 'photos'), { assumeMissing: 'never' });
const previewUrls = new Map<string, string>();

export function photoFiles(userId: string): PhotoFiles {
  const prefix = `${userId}/`;
  const ownKeys = async (): Promise<string[]> => (await store.keys()).filter((key) => key.startsWith(prefix));
  const inTurn = <Result>(name: string, work: (key: string) => Promise<Result>): Promise<Result> =>
    exclusive(`photo/${name}`, () => work(prefix + name));
  const write = (key: string, photo: StoredPhoto): Promise<void> => store.set(key, photo).catch(goOnUnsaved);

  return {
    keep: (name, sourceUri) =>
      inTurn(name, async (key) => write(key, { bytes: await (await fetch(sourceUri)).arrayBuffer(), prepared: false })),

    prepare: (name) =>
      inTurn(name, async (key) => {
        const stored = await store.get(key);
        if (!stored) throw new UnusablePhoto(PHOTO_GONE);
        let jpeg = new Blob([stored.bytes], { type: 'image/jpeg' });
        if (!stored.prepared) {
          jpeg = await shrinkInBrowser(new Blob([stored.bytes]));
          await write(key, { bytes: await jpeg.arrayBuffer(), prepared: true });
        }
        const uri = previewUrls.get(key) ?? URL.createObjectURL(jpeg);
        previewUrls.set(key, uri);
        return { uri, part: jpeg };
      }),

    remove: (name) =>
      inTurn(name, (key) => {
        URL.revokeObjectURL(previewUrls.get(key) ?? '');
        previewUrls.delete(key);
        return store.remove(key);
      }),

    erase: async () => void (await Promise.all((await ownKeys()).map(store.remove))),
  };
}
