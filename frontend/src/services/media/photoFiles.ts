import { Directory, File, Paths } from 'expo-file-system';
import { after } from '@/utils/after';
import { inBackground } from '@/utils/inBackground';
import { exclusive } from '../storage/exclusive';
import { noteUnsaved } from '../storage/unsaved';
import { STORE_RETRY_MS } from '../storage/withMemory';
import { shrinkOnPhone } from './shrinkOnPhone';
import { PHOTO_GONE, UnusablePhoto, type PhotoFiles } from './types';

/** Photos that could not be moved to documents, and are used from where the camera or picker left them. */
const notMoved = new Map<string, File>();

function discard(entry: File | Directory | undefined): void {
  if (entry?.exists) entry.delete();
}

export function photoFiles(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  const keyOf = (name: string): string => `${userId}/${name}`;
  const original = (name: string): File => new File(folder, `${name}.original`);
  const prepared = (name: string): File => new File(folder, `${name}.jpg`);
  const inTurn = <Result>(name: string, work: () => Result | Promise<Result>): Promise<Result> =>
    exclusive(`photo/${name}`, async () => await work());

  async function tryToMove(file: File, target: File): Promise<boolean> {
    try {
      folder.create({ idempotent: true, intermediates: true });
      await file.move(target, { overwrite: true });
      return true;
    } catch {
      return false;
    }
  }

  function forgetSource(key: string): void {
    notMoved.delete(key);
    noteUnsaved(key, undefined);
  }

  function discardSource(key: string): void {
    discard(notMoved.get(key));
    forgetSource(key);
  }

  /** Both the camera and the picker give a cached copy that is ours. Moving it leaves none behind. */
  async function moveIn(name: string, source: File): Promise<void> {
    if (!source.exists || (await tryToMove(source, original(name)))) return forgetSource(keyOf(name));
    notMoved.set(keyOf(name), source);
    noteUnsaved(keyOf(name), 'missing');
  }

  async function keepTrying(name: string, source = notMoved.get(keyOf(name))): Promise<void> {
    if (source) await moveIn(name, source);
    if (notMoved.has(keyOf(name))) after(STORE_RETRY_MS, () => inBackground(inTurn(name, () => keepTrying(name))));
  }

  /** On a full phone the photo goes as it was taken. The server shrinks it too, and drops its metadata. */
  async function fileToSend(name: string): Promise<File> {
    const waiting = notMoved.get(keyOf(name));
    if (waiting) await moveIn(name, waiting);
    const source = notMoved.get(keyOf(name)) ?? original(name);
    if (!source.exists) return prepared(name);

    const shrunk = await shrinkOnPhone(source);
    if (!shrunk || !(await tryToMove(shrunk, prepared(name)))) return shrunk ?? source;
    source.delete();
    forgetSource(keyOf(name));
    return prepared(name);
  }

  return {
    keep: (name, sourceUri) => inTurn(name, () => keepTrying(name, new File(sourceUri))),

    prepare: (name) =>
      inTurn(name, async () => {
        const { exists, uri } = await fileToSend(name);
        // Uploading a missing file would look like being offline.
        if (!exists) throw new UnusablePhoto(PHOTO_GONE);
        return { uri, part: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
      }),

    remove: (name) =>
      inTurn(name, () => {
        discardSource(keyOf(name));
        [original(name), prepared(name)].forEach(discard);
      }),

    erase: () =>
      inTurn(userId, () => {
        [...notMoved.keys()].filter((key) => key.startsWith(keyOf(''))).forEach(discardSource);
        discard(folder);
      }),
  };
}
