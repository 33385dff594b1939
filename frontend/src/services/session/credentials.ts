import { sessionSchema, type Session } from '@campus/domain/schemas/account';
import { createWatched } from '@/utils/signal';
import { upgradeStorage } from '../storage/format';
import { keyValue } from '../storage/keyValue';
import { parseRecord } from '../storage/records';
import { vault } from '../storage/vault';

const KEY = 'session';

/** `undefined` until storage has been read. */
export const currentSession = createWatched<Session | null | undefined>(undefined);

/** The way into storage for the app and for background tasks. A read error rejects, and signs nobody out. */
export async function restoreSession(): Promise<Session | null> {
  if (currentSession.get() === undefined) {
    await upgradeStorage(keyValue);
    const stored = parseRecord(sessionSchema, await vault.get(KEY));
    if (currentSession.get() === undefined) currentSession.set(stored);
  }
  return currentSession.get() ?? null;
}

export async function saveSession(session: Session): Promise<void> {
  await vault.set(KEY, JSON.stringify(session));
  currentSession.set(session);
}

export async function dropSession(): Promise<void> {
  currentSession.set(null);
  await vault.remove(KEY);
}
