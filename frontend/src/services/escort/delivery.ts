import { LIMITS } from '@campus/domain/rules/limits';
import { SECOND } from '@campus/domain/rules/time';
import type { EscortPoint } from '@campus/domain/schemas/escort';
import { api } from '../api/api';
import { pointQueue } from './pointQueue';
import { hasPendingPress } from './walk';
import { applyReply, dropIfGone } from './walkState';
import { patchWalk, readWalk, signedInUserId } from './walkStore';

/** Android gives a background task about 15 s. */
const TIMEOUT_MS = 10 * SECOND;
export const PRESS_RETRY_MS = 3 * SECOND;

const iso = (time: number): string => new Date(time).toISOString();

let pressesInFlight = 0;
let pressTriedAt = 0;
let sendingBacklog = false;

/** Says whether the server took them. */
async function sendPoints(userId: string, id: string, points: EscortPoint[]): Promise<boolean> {
  try {
    const body = { points, sentAt: iso(Date.now()) };
    const escort = await api('addEscortPoints', { params: { id }, body, timeoutMs: TIMEOUT_MS, asUser: userId });
    await pointQueue(userId, id).remove(points).catch(console.warn);
    await applyReply(escort, () => ({ pointsFailed: false }));
    return true;
  } catch (error) {
    if (!(await dropIfGone(id, error))) await patchWalk(id, () => ({ pointsFailed: true }));
    return false;
  }
}

/** Sends the newest point by itself, so that it gets through a weak signal, and then the trail behind it. */
export async function deliverPoints(escortId: string, fresh?: EscortPoint): Promise<void> {
  const userId = signedInUserId();
  if (!userId) return;
  const queue = pointQueue(userId, escortId);
  const newest = fresh ?? (await queue.read())[0];
  if (!newest || !(await sendPoints(userId, escortId, [newest])) || sendingBacklog) return;
  sendingBacklog = true;
  try {
    const backlog = await queue.read();
    for (let from = 0; from < backlog.length; from += LIMITS.pointsPerRequest) {
      if (!(await sendPoints(userId, escortId, backlog.slice(from, from + LIMITS.pointsPerRequest)))) return;
    }
  } finally {
    sendingBacklog = false;
  }
}

/** Sends a waiting Help, and only then a waiting "I'm safe". It queues behind nothing: the server ignores a repeat. */
export async function deliverPresses(): Promise<void> {
  const walk = await readWalk();
  if (!walk || !hasPendingPress(walk)) return;
  const { helpAt, safeAt, escort } = walk;
  const press = (at: number) => ({
    params: { id: escort.id },
    body: { pressedAt: iso(at) },
    timeoutMs: TIMEOUT_MS,
    asUser: signedInUserId(),
  });

  pressesInFlight++;
  pressTriedAt = Date.now();
  try {
    if (helpAt !== null) {
      const reply = await api('callForHelp', press(helpAt));
      await applyReply(reply, (now) => (now.helpAt === helpAt ? { helpAt: null, pressFailed: false } : {}));
      // Staff will look into this alarm, and the server takes no trail after the end.
      if (safeAt !== null) await deliverPoints(escort.id);
    }
    if (safeAt !== null && (await readWalk())?.safeAt === safeAt) {
      const reply = await api('declareSafe', press(safeAt));
      await applyReply(reply, (now) => (now.safeAt === safeAt ? { safeAt: null, pressFailed: false } : {}));
    }
  } catch (error) {
    if (!(await dropIfGone(escort.id, error)))
      await patchWalk(escort.id, (now) => ({ pressFailed: hasPendingPress(now) }));
  } finally {
    pressesInFlight--;
  }
}

/** Safe to call at every fix. */
export async function retryPresses(): Promise<void> {
  if (pressesInFlight === 0 && Math.abs(Date.now() - pressTriedAt) >= PRESS_RETRY_MS / 2) await deliverPresses();
}
