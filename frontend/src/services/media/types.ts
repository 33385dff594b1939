import type { FilePart } from '../api/client';

/** This photo can never be sent: it is not an image, or it is gone. */
export class UnusablePhoto extends Error {}

/** This looks like a photo and could not be decoded. A later try may work. */
export class UndecodedPhoto extends Error {
  constructor() {
    super('This photo could not be opened just now. Sending will try it again.');
  }
}

/** One account's photos on this device, safe from cache purges. Names are relative, since iOS moves the folder. */
export interface PhotoFiles {
  /** Copies what the camera or picker gave, at once and unchanged. */
  keep: (name: string, sourceUri: string) => Promise<void>;
  /** The photo as an upright, shrunken JPEG, made on first use. Only `UnusablePhoto` is a final rejection. */
  prepare: (name: string) => Promise<{ uri: string; part: FilePart }>;
  remove: (name: string) => Promise<void>;
  erase: () => Promise<void>;
}

export const NOT_A_PHOTO = 'This file is not a photo that can be read. Use JPEG, PNG, WebP or HEIC.';
export const PHOTO_GONE = 'This photo is no longer on this device.';
