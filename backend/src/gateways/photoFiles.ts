import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export type PhotoSize = 'full' | 'thumb';

export interface PhotoFiles {
  /** Resolves once both files would survive a power cut. */
  save(id: string, images: Record<PhotoSize, Buffer>): Promise<void>;
  read(id: string, size: PhotoSize): Promise<Buffer>;
  remove(id: string): Promise<void>;
}

export const PHOTO_FOLDER = 'photos';
const SIZES: PhotoSize[] = ['full', 'thumb'];

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and its file system journals the entry by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openPhotoFiles(dataDir: string): Promise<PhotoFiles> {
  const folder = join(dataDir, PHOTO_FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (id: string, size: PhotoSize): string =>
    join(folder, size === 'full' ? `${id}.jpg` : `${id}.thumb.jpg`);
  return {
    async save(id, images) {
      await Promise.all(SIZES.map((size) => writeFile(pathOf(id, size), images[size], { flush: true, mode: 0o600 })));
      await syncFolder(folder);
    },
    read: (id, size) => readFile(pathOf(id, size)),
    async remove(id) {
      await Promise.all(SIZES.map((size) => rm(pathOf(id, size), { force: true })));
    },
  };
}
