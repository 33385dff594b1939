import { sessionSchema, type Session } from '@campus/domain/schemas/account';
import { createStore } from 'zustand/vanilla';
import { after } from '@/utils/after';
import { inBackground } from '@/utils/inBackground';
import { goOnUnsaved, StoreUnavailable } from '../storage/failures';
import { upgradeStorage } from '../storage/format';
import { keyValue } from '../storage/keyValue';
import { parseRecord } from '../storage/records';
import { createTurns } from '../storage/turns';
import { vault } from '../storage/vault';
import { STORE_RETRY_MS } from '../storage/withMemory';

const KEY = 'session';

/** `undefined` until storage has been read. */
export const currentSession = createStore<Session | null | undefined>(() => undefined);

const inTurn = createTurns();

/** Every release stores its format before any session, so no record at all means a new install. A failed read rejects. */
async function isReinstall(): Promise<boolean> {
  return vault.outlivesApp === true && (await keyValue.keys()).length === 0;
}

function readSession(): Promise<Session | null> {
  return inTurn(KEY, async () => {
    // The keychain comes first: before a phone's first unlock it rejects, and the records are left untouched.
    const stored = await vault.get(KEY);
    const leftBehind = stored !== null && (await isReinstall());
    // Before the format is stored, so that a kill in between cannot bring the session back.
    if (leftBehind) await vault.remove(KEY);
    await upgradeStorage(keyValue);
    return leftBehind ? null : parseRecord(sessionSchema, stored);
  });
}

/** A store that will not open may be forbidden for good, so sign-in is offered. If it opens first, its session goes on. */
function waitForStore(error: unknown): null {
  if (!(error instanceof StoreUnavailable)) throw error;
  const tryAgain = async (): Promise<void> => {
    const stored = await readSession().catch(waitForStore);
    if (stored && !currentSession.getState()) currentSession.setState(stored, true);
  };
  after(STORE_RETRY_MS, () => inBackground(tryAgain()));
  return null;
}

/** The way into storage for the app and for background tasks. A read error rejects, and signs nobody out. */
export async function restoreSession(): Promise<Session | null> {
  if (currentSession.getState() === undefined) {
    const stored = await readSession().catch(waitForStore);
    if (currentSession.getState() === undefined) currentSession.setState(stored, true);
  }
  return currentSession.getState() ?? null;
}

export async function saveSession(session: Session): Promise<void> {
  await vault.set(KEY, JSON.stringify(session)).catch(goOnUnsaved);
  currentSession.setState(session, true);
}

export async function dropSession(): Promise<void> {
  currentSession.setState(null);
  await vault.remove(KEY).catch(goOnUnsaved);
}
