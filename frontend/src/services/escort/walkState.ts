import { isBatteryLow } from '@campus/domain/rules/battery';
import { MINUTE } from '@campus/domain/rules/time';
import type { Escort } from '@campus/domain/schemas/escort';
import { createStore } from 'zustand/vanilla';
import { isRefusal } from '../api/failures';
import { advanceMeter, logWalk, startMeter } from '../battery/batteryLog';
import { readBattery } from '../battery/batteryStatus';
import { inForeground } from '../device/foreground';
import { exclusive } from '../storage/exclusive';
import { cancelOverduePrompt, clearWalkNotices, scheduleOverduePrompt, tellAcknowledged, tellEnded } from './notices';
import { pointQueue } from './pointQueue';
import { tracker } from './tracker';
import { isAlarmed, newWalk, received, type Walk } from './walk';
import { changeWalk, readWalk } from './walkStore';

/** Whether the system is giving us positions, by its own account. */
export const trackingOn = createStore<boolean | undefined>(() => undefined);

let lastEnded: Escort | undefined;

/** The escort that has just ended here, so that its summary needs no signal. */
export function justEnded(id: string): Escort | undefined {
  return lastEnded?.id === id && lastEnded.endedAt !== null ? lastEnded : undefined;
}

/** Turns the tracker on or off to match the stored walk. */
export function syncTracking(): Promise<void> {
  return exclusive('escort-tracker', async () => {
    const wanted = Boolean((await readWalk())?.meter);
    const on = await tracker.isOn();
    // A failure shows on the escort's screen through `trackingOn`, and the next sync tries again.
    if (wanted && !on && inForeground.getState()) await tracker.start().catch(console.warn);
    if (!wanted && on) await tracker.stop().catch(console.warn);
    trackingOn.setState(await tracker.isOn());
  });
}

/** Replies can overtake each other. A much older time is a server whose clock was set back. */
function isStale(reply: Escort, known: Escort | undefined): boolean {
  const behind = known?.id === reply.id ? Date.parse(known.serverTime) - Date.parse(reply.serverTime) : 0;
  return behind > 0 && behind < MINUTE;
}

async function finish(walk: Walk, userId: string): Promise<null> {
  const { escort, meter } = walk;
  lastEnded = escort;
  clearWalkNotices();
  if (meter && walk.safeAt === null && escort.status !== 'cancelled') tellEnded(walk);
  await Promise.allSettled([
    pointQueue(userId, escort.id).clear(),
    meter && logWalk(userId, escort.id, advanceMeter(meter, await readBattery())),
  ]);
  return null;
}

/** Takes in what the server said of the running escort. `confirm` clears what that reply confirms. */
export async function applyReply(escort: Escort, confirm?: (walk: Walk) => Partial<Walk>): Promise<void> {
  const after = await changeWalk((walk, userId) => {
    if (walk?.escort.id !== escort.id) return walk;
    const next = { ...walk, ...confirm?.(walk), ...(!isStale(escort, walk.escort) && received(escort)) };
    // A Help that is still on its way will raise even an ended escort again.
    if (next.escort.endedAt !== null && next.helpAt === null) return finish({ ...next, safeAt: walk.safeAt }, userId);
    if (next.escort.status === 'alarm' && walk.escort.status === 'active') cancelOverduePrompt();
    if (next.meter && next.escort.alarm?.acknowledgedAt && !walk.escort.alarm?.acknowledgedAt) tellAcknowledged();
    return next;
  });
  if (!after) await syncTracking();
}

/** An escort that the server no longer knows, as after removal from the organization, must not track for ever. */
export async function dropIfGone(escortId: string, error: unknown): Promise<boolean> {
  if (!isRefusal(error, 'not_found')) return false;
  await changeWalk((walk, userId) => (walk?.escort.id === escortId ? finish(walk, userId) : walk));
  await syncTracking();
  return true;
}

/** Begins to follow an escort that the server says is running, and to track it if `trackHere`. */
export async function followEscort(escort: Escort, trackHere: boolean): Promise<void> {
  await changeWalk(async (stored, userId) => {
    if (escort.endedAt !== null || isStale(escort, lastEnded)) return stored;
    const walk = stored?.escort.id === escort.id ? stored : newWalk(escort);
    if (!trackHere || walk.meter) return walk;
    const meter = await startMeter(userId, escort.expectedMinutes);
    if (!isAlarmed(walk)) scheduleOverduePrompt(walk);
    // Someone who starts on a low battery has just read the warning.
    return { ...walk, meter, toldLow: isBatteryLow(meter.startPct) };
  });
  await syncTracking();
}
