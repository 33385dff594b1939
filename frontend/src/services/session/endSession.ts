import { inBackground } from '@/utils/inBackground';
import { api } from '../api/api';
import { photoFiles } from '../media/photoFiles';
import { keyValue } from '../storage/keyValue';
import { eraseAccountRecords } from '../storage/records';
import { currentSession, dropSession } from './credentials';

export async function eraseDeviceData(userId: string): Promise<void> {
  await Promise.all([eraseAccountRecords(keyValue, userId), photoFiles(userId).erase()]);
}

/** Works offline too. With `erase`, what exists only on this device goes as well. */
export async function endSession({ erase }: { erase: boolean }): Promise<void> {
  const session = currentSession.getState();
  if (!session) return;
  inBackground(api('signOut'));
  await dropSession();
  if (erase) await eraseDeviceData(session.user.id);
}
