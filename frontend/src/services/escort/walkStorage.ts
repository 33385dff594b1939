import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { goOnUnsaved } from '../storage/failures';
import { accountRecords } from '../storage/records';
import type { EscortSetup } from './types';
import { walkSchema, type Walk } from './walk';

const ID = 'current';

/** On disk, `batteryUse` has the key `meter`. */
const storedSchema = walkSchema.omit({ batteryUse: true }).extend({ meter: walkSchema.shape.batteryUse });
type Stored = z.infer<typeof storedSchema>;

const toStored = ({ batteryUse, ...rest }: Walk): Stored => ({ ...rest, meter: batteryUse });
const fromStored = ({ meter, ...rest }: Stored): Walk => ({ ...rest, batteryUse: meter });

export interface WalkStorage {
  /** Undefined until read from disk. */
  current: StoreApi<Walk | null | undefined>;
  /** Reads, changes and stores the walk in one turn, which other tabs and the background task wait for. */
  change: (change: (walk: Walk | null) => Walk | null | Promise<Walk | null>) => Promise<Walk | null>;
  read: () => Promise<Walk | null>;
  /** Changes nothing if that escort is no longer the running one. */
  patch: (escortId: string, patch: (walk: Walk) => Partial<Walk>) => Promise<Walk | null>;
}

/** Keeps one account's walk on disk, with a copy in memory for the screens. After sign-out it reads as null. */
export function createWalkStorage({ store, userId, exclusive, isActive }: EscortSetup): WalkStorage {
  const records = accountRecords(store, userId, 'walk', storedSchema);
  const current: WalkStorage['current'] = createStore<Walk | null | undefined>(() => undefined);

  async function load(): Promise<Walk | null> {
    const stored = await records.get(ID);
    return stored && fromStored(stored);
  }

  const change: WalkStorage['change'] = (edit) =>
    exclusive('escort-walk', async () => {
      const before = await load();
      if (!isActive()) return null;
      const after = await edit(before);
      if (!isActive()) return null;
      if (after !== before) await (after ? records.set(ID, toStored(after)) : records.remove(ID)).catch(goOnUnsaved);
      if (JSON.stringify(after) !== JSON.stringify(current.getState())) current.setState(after, true);
      return after;
    });

  return {
    current,
    change,
    read: () => change((walk) => walk),
    patch: (escortId, patch) => change((walk) => (walk?.escort.id === escortId ? { ...walk, ...patch(walk) } : walk)),
  };
}
