import { NOT_A_PHOTO, UndecodedPhoto, UnusablePhoto } from './types';

export const HEAD_BYTES = 12;

/** How JPEG, PNG, WebP and the HEIC family begin. */
const PHOTO_HEAD = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP|[^]{4}ftyp)/;

/** Decoders give the same error for a lack of memory as for a bad file, so the file's first bytes decide. */
export function decodeFailure(head: Uint8Array): Error {
  return PHOTO_HEAD.test(String.fromCharCode(...head)) ? new UndecodedPhoto() : new UnusablePhoto(NOT_A_PHOTO);
}
