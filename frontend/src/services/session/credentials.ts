import { sessionSchema, type Session } from '@campus/domain/schemas/account';
import { createStore } from 'zustand/vanilla';
import { upgradeStorage } from '../storage/format';
import { keyValue } from '../storage/keyValue';
import { parseRecord } from '../storage/records';
import { vault } from '../storage/vault';

const KEY = 'session';

/** `undefined` until storage has been read. */
export const currentSession = createStore<Session | null | undefined>(() => undefined);

/** The way into storage for the app and for background tasks. A read error rejects, and signs nobody out. */
export async function restoreSession(): Promise<Session | null> {
  if (currentSession.getState() === undefined) {
    await upgradeStorage(keyValue);
    const stored = parseRecord(sessionSchema, await vault.get(KEY));
    if (currentSession.getState() === undefined) currentSession.setState(stored, true);
  }
  return currentSession.getState() ?? null;
}

export async function saveSession(session: Session): Promise<void> {
  await vault.set(KEY, JSON.stringify(session));
  currentSession.setState(session, true);
}

export async function dropSession(): Promise<void> {
  currentSession.setState(null);
  await vault.remove(KEY);
}
