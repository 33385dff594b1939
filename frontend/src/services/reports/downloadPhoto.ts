import { ROUTES } from '@campus/domain/contract/routes';
import { UPLOAD_TIMEOUT_MS } from '@campus/domain/rules/delivery';
import axios from 'axios';
import { serverUrl } from '@/config/env';
import { routeUrl } from '../api/client';
import { currentSession } from '../session/credentials';

export type PhotoSize = 'thumb' | 'full';

/** A data URI, so that the photo lives in memory only and no image cache holds it after sign-out. */
export async function downloadPhoto(fileRef: string, size: PhotoSize): Promise<string> {
  const { data } = await axios.get<Blob>(routeUrl(serverUrl, ROUTES.getPhoto, { fileRef }), {
    params: { size },
    headers: { Authorization: `Bearer ${currentSession.get()?.token}` },
    responseType: 'blob',
    timeout: UPLOAD_TIMEOUT_MS,
  });
  if (data.type !== 'image/jpeg') throw new Error('Something other than the server answered.');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(data);
  });
}
