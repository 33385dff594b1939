import { createStore } from 'zustand/vanilla';
import { currentSession } from '../session/credentials';
import { exclusive } from '../storage/exclusive';
import { keyValue } from '../storage/keyValue';
import { accountRecords } from '../storage/records';
import { walkSchema, type Walk } from './walk';

const ID = 'current';

/** The signed-in user's walk. `undefined` until storage has been read. */
export const currentWalk = createStore<Walk | null | undefined>(() => undefined);

/** The last write failed, so memory is ahead of the disk. A full disk must not stop a call for help. */
let unsaved = false;

export function signedInUserId(): string | undefined {
  return currentSession.getState()?.user.id;
}

/** Drops the walk from memory. The stored one stays for its owner. */
export function forgetWalk(): void {
  unsaved = false;
  currentWalk.setState(undefined);
}

/** Reads, changes and stores the walk in one turn, which other tabs and the background task wait for. */
export function changeWalk(
  change: (walk: Walk | null, userId: string) => Walk | null | Promise<Walk | null>,
): Promise<Walk | null> {
  const userId = signedInUserId();
  if (!userId) return Promise.resolve(null);
  const records = accountRecords(keyValue, userId, 'walk', walkSchema);

  return exclusive('escort-walk', async () => {
    const before = unsaved ? (currentWalk.getState() ?? null) : await records.get(ID);
    if (signedInUserId() !== userId) return null;
    const after = await change(before, userId);
    if (signedInUserId() !== userId) return null;
    if (after !== before || unsaved) {
      unsaved = await (after ? records.set(ID, after) : records.remove(ID)).then(
        () => false,
        () => true,
      );
    }
    if (JSON.stringify(after) !== JSON.stringify(currentWalk.getState())) currentWalk.setState(after, true);
    return after;
  });
}

export function readWalk(): Promise<Walk | null> {
  return changeWalk((walk) => walk);
}

/** Changes nothing if that escort is no longer the running one. */
export function patchWalk(escortId: string, patch: (walk: Walk) => Partial<Walk>): Promise<Walk | null> {
  return changeWalk((walk) => (walk?.escort.id === escortId ? { ...walk, ...patch(walk) } : walk));
}
