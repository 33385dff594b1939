import { SECOND } from '@campus/domain/rules/time';
import { REQUEST_TIMEOUT_MS, type DeliverPoints } from './pointDelivery';
import type { ServerReplies } from './serverReplies';
import type { EscortSetup } from './types';
import { hasPendingPress, type Walk } from './walk';
import type { WalkStorage } from './walkStorage';

export const PRESS_RETRY_MS = 3 * SECOND;

export interface Presses {
  /** Stores a press at a time later than the last one, even if the clock was set back: the server orders by it. */
  store: (patch: (at: number) => Partial<Walk>) => Promise<void>;
  /** Sends a waiting Help, and only then a waiting "I'm safe". It queues behind nothing: the server ignores a repeat. */
  deliver: () => Promise<void>;
  /** Delivers, unless a try is under way or has just been made. */
  retry: () => Promise<void>;
}

/** Keeps presses of Help and "I'm safe" until the server confirms them. */
export function createPresses(
  setup: EscortSetup,
  walks: WalkStorage,
  replies: ServerReplies,
  deliverPoints: DeliverPoints,
): Presses {
  const { api, userId, now } = setup;
  let inFlight = 0;
  let triedAt = 0;

  async function deliver(): Promise<void> {
    const waiting = await walks.read();
    if (!waiting || !hasPendingPress(waiting)) return;
    const { helpAt, safeAt, escort } = waiting;
    const request = (at: number) => ({
      params: { id: escort.id },
      body: { pressedAt: new Date(at).toISOString() },
      timeoutMs: REQUEST_TIMEOUT_MS,
      asUser: userId,
    });

    inFlight++;
    triedAt = now();
    try {
      if (helpAt !== null) {
        const reply = await api('callForHelp', request(helpAt));
        await replies.apply(reply, (walk) => (walk.helpAt === helpAt ? { helpAt: null, pressFailed: false } : {}));
        // Staff will look into this alarm, and the server takes no trail after the end.
        if (safeAt !== null) await deliverPoints(escort.id);
      }
      if (safeAt !== null && (await walks.read())?.safeAt === safeAt) {
        const reply = await api('declareSafe', request(safeAt));
        await replies.apply(reply, (walk) => (walk.safeAt === safeAt ? { safeAt: null, pressFailed: false } : {}));
      }
    } catch (error) {
      if (!(await replies.dropIfGone(escort.id, error)))
        await walks.patch(escort.id, (walk) => ({ pressFailed: hasPendingPress(walk) }));
    } finally {
      inFlight--;
    }
  }

  return {
    deliver,
    store: async (patch) => {
      await walks.change((walk) => {
        if (!walk) return null;
        const at = Math.max(now(), walk.lastPressAt + 1);
        return { ...walk, ...patch(at), lastPressAt: at, pressFailed: false };
      });
    },
    retry: async () => {
      if (inFlight === 0 && Math.abs(now() - triedAt) >= PRESS_RETRY_MS / 2) await deliver();
    },
  };
}
