import { LIMITS } from '@campus/domain/rules/limits';
import { SECOND } from '@campus/domain/rules/time';
import type { EscortPoint } from '@campus/domain/schemas/escort';
import { pointQueue } from './pointQueue';
import type { ServerReplies } from './serverReplies';
import type { EscortSetup } from './types';
import type { WalkStorage } from './walkStorage';

/** Android gives a background task about 15 s. */
export const REQUEST_TIMEOUT_MS = 10 * SECOND;

/** Sends the newest point by itself, so that it gets through a weak signal, and then the trail behind it. */
export type DeliverPoints = (escortId: string, fresh?: EscortPoint) => Promise<void>;

export function createPointDelivery(setup: EscortSetup, walks: WalkStorage, replies: ServerReplies): DeliverPoints {
  const { api, userId, now } = setup;
  let sendingBacklog = false;

  /** Says whether the server took them. */
  async function send(id: string, points: EscortPoint[]): Promise<boolean> {
    try {
      const body = { points, sentAt: new Date(now()).toISOString() };
      const escort = await api('addEscortPoints', {
        params: { id },
        body,
        timeoutMs: REQUEST_TIMEOUT_MS,
        asUser: userId,
      });
      await pointQueue(setup, id).remove(points).catch(console.warn);
      await replies.apply(escort, () => ({ pointsFailed: false }));
      return true;
    } catch (error) {
      if (!(await replies.dropIfGone(id, error))) await walks.patch(id, () => ({ pointsFailed: true }));
      return false;
    }
  }

  return async (escortId, fresh) => {
    if (!setup.isActive()) return;
    const queue = pointQueue(setup, escortId);
    const newest = fresh ?? (await queue.read())[0];
    if (!newest || !(await send(escortId, [newest])) || sendingBacklog) return;
    sendingBacklog = true;
    try {
      const backlog = await queue.read();
      for (let from = 0; from < backlog.length; from += LIMITS.pointsPerRequest) {
        if (!(await send(escortId, backlog.slice(from, from + LIMITS.pointsPerRequest)))) return;
      }
    } finally {
      sendingBacklog = false;
    }
  };
}
