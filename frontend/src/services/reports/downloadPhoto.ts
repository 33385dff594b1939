import { ROUTES } from '@campus/domain/contract/routes';
import { UPLOAD_TIMEOUT_MS } from '@campus/domain/rules/delivery';
import axios from 'axios';
import { serverUrl } from '@/config/env';
import { routeUrl } from '../api/client';
import { currentSession } from '../session/credentials';

export type PhotoSize = 'thumb' | 'full';

const JPEG = 'image/jpeg';

/** A data URI, so that the photo lives in memory only and no image cache holds it after sign-out. */
export async function downloadPhoto(fileRef: string, size: PhotoSize): Promise<string> {
  const { data, headers } = await axios.get<Blob>(routeUrl(serverUrl, ROUTES.getPhoto, { fileRef }), {
    params: { size },
    headers: { Authorization: `Bearer ${currentSession.getState()?.token}` },
    responseType: 'blob',
    timeout: UPLOAD_TIMEOUT_MS,
  });
  if (headers['content-type'] !== JPEG) throw new Error('Something other than the server answered.');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    // Android's blobs come without a type.
    reader.readAsDataURL(data.slice(0, data.size, JPEG));
  });
}
