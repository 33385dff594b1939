import { MINUTE } from '@campus/domain/rules/time';
import type { Escort, newEscort } from '@campus/domain/schemas/escort';
import type * as z from 'zod';
import { inBackground } from '@/utils/inBackground';
import { api } from '../api/api';
import { Refused } from '../api/failures';
import { deliverPoints, deliverPresses } from './delivery';
import { recordAtOnce } from './recordFixes';
import { askForTracking, type TrackingAccess } from './trackingAccess';
import type { Walk } from './walk';
import { applyReply, dropIfGone, followEscort, syncTracking } from './walkState';
import { changeWalk, readWalk, signedInUserId } from './walkStore';

const CLAIM_START_WITHIN_MS = 5 * MINUTE;

/** A start whose reply has not come. If that escort turns up by another way, it is this device's to track. */
let unanswered: { userId: string | undefined; at: number } | undefined;

/** Creates nothing unless the answer is `granted`. */
export async function startWalk(orgId: string, body: z.input<typeof newEscort>): Promise<TrackingAccess> {
  const access = await askForTracking();
  if (access !== 'granted') return access;
  const asUser = signedInUserId();
  unanswered = { userId: asUser, at: Date.now() };
  try {
    const escort = await api('startEscort', { params: { id: orgId }, body, asUser });
    if (asUser === signedInUserId()) await followEscort(escort, true);
    unanswered = undefined;
    return access;
  } catch (error) {
    if (error instanceof Refused) unanswered = undefined;
    throw error;
  }
}

/** Tracks an escort that another device began, or whose permission was taken away. */
export async function trackFromHere(): Promise<TrackingAccess> {
  const access = await askForTracking();
  const walk = await readWalk();
  if (walk && access === 'granted') await followEscort(walk.escort, true);
  return access;
}

/** The server orders presses by these times, so they must rise even if the clock is set back. */
function press(patch: (at: number) => Partial<Walk>): Promise<Walk | null> {
  return changeWalk((walk) => {
    if (!walk) return null;
    const at = Math.max(Date.now(), walk.lastPressAt + 1);
    return { ...walk, ...patch(at), lastPressAt: at, pressFailed: false };
  });
}

export async function pressHelp(): Promise<void> {
  await press((at) => ({ helpAt: at, safeAt: null }));
  await Promise.all([deliverPresses(), recordAtOnce()]);
}

export async function pressSafe(): Promise<void> {
  await press((at) => ({ safeAt: at }));
  await deliverPresses();
}

export async function cancelWalk(id: string): Promise<void> {
  await applyReply(await api('cancelEscort', { params: { id } }));
}

/** Resumes from the disk, sends what waits, and then takes the server's word on what is running. */
export async function reconcileWalk(): Promise<Escort | null> {
  const asUser = signedInUserId();
  await syncTracking();
  await deliverPresses();

  const id = (await readWalk())?.escort.id;
  if (id) {
    inBackground(deliverPoints(id));
    try {
      await applyReply(await api('getEscort', { params: { id }, asUser }));
    } catch (error) {
      if (!(await dropIfGone(id, error))) throw error;
    }
  }
  if (!(await readWalk())) {
    const [running] = (await api('listMyEscorts', { asUser })).items;
    const ours = unanswered?.userId === asUser && Date.now() - (unanswered?.at ?? 0) < CLAIM_START_WITHIN_MS;
    if (running && asUser === signedInUserId()) {
      unanswered = undefined;
      await followEscort(running, ours);
    }
  }
  return (await readWalk())?.escort ?? null;
}
