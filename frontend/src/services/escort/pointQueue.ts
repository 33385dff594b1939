import { escortPointSchema, type EscortPoint } from '@campus/domain/schemas/escort';
import * as z from 'zod';
import { goOnUnsaved } from '../storage/failures';
import { accountRecords } from '../storage/records';
import type { EscortSetup } from './types';

/** Over eight hours of walking. Beyond it, the oldest go. */
const MOST_POINTS = 2000;
const ID = 'waiting';

const queueSchema = z.object({ escortId: z.string(), points: z.array(escortPointSchema) });

interface PointQueue {
  /** Newest first. */
  read: () => Promise<EscortPoint[]>;
  /** Takes them oldest first, as they were made. */
  add: (points: EscortPoint[]) => Promise<void>;
  remove: (points: EscortPoint[]) => Promise<void>;
  clear: () => Promise<void>;
}

/** The points of one escort that the server has not confirmed. */
export function pointQueue({ store, userId, exclusive }: EscortSetup, escortId: string): PointQueue {
  const records = accountRecords(store, userId, 'escortPoints', queueSchema);
  const read = async (): Promise<EscortPoint[]> => {
    const stored = await records.get(ID);
    return stored?.escortId === escortId ? stored.points : [];
  };
  const change = (edit: (points: EscortPoint[]) => EscortPoint[]): Promise<void> =>
    exclusive('escort-points', async () => {
      const points = edit(await read());
      await (points.length > 0 ? records.set(ID, { escortId, points }) : records.remove(ID)).catch(goOnUnsaved);
    });

  return {
    read,
    add: (points) => change((waiting) => [...[...points].reverse(), ...waiting].slice(0, MOST_POINTS)),
    remove: (points) => {
      const sent = new Set(points.map(({ at }) => at));
      return change((waiting) => waiting.filter(({ at }) => !sent.has(at)));
    },
    clear: () => change(() => []),
  };
}
