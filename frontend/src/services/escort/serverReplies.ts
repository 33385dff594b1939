import { isBatteryLow } from '@campus/domain/rules/battery';
import { MINUTE } from '@campus/domain/rules/time';
import type { Escort } from '@campus/domain/schemas/escort';
import { isRefusal } from '../api/failures';
import { batteryUseAtStart, withBatteryReading } from '../battery/batteryUse';
import { pointQueue } from './pointQueue';
import type { TrackerSwitch } from './trackerSwitch';
import type { EscortSetup } from './types';
import { isAlarmed, isTrackedHere, msLeft, newWalk, type Walk } from './walk';
import type { WalkStorage } from './walkStorage';

export interface ServerReplies {
  /** Begins to follow an escort that the server says is running, and to track it if `trackHere`. */
  follow: (escort: Escort, trackHere: boolean) => Promise<void>;
  /** Takes in what the server said of the running escort. `confirm` clears what that reply confirms. */
  apply: (escort: Escort, confirm?: (walk: Walk) => Partial<Walk>) => Promise<void>;
  /** Ends the walk if `error` says that the server no longer knows it, as after removal from the organization. */
  dropIfGone: (escortId: string, error: unknown) => Promise<boolean>;
  /** The escort that has just ended here, so that its summary needs no signal. */
  justEnded: (escortId: string) => Escort | undefined;
}

/** Whether a later reply overtook this one. A much older time is a server whose clock was set back. */
function isStale(reply: Escort, known: Escort | undefined): boolean {
  const behind = known?.id === reply.id ? Date.parse(known.serverTime) - Date.parse(reply.serverTime) : 0;
  return behind > 0 && behind < MINUTE;
}

/** Begins, updates and ends the walk by what the server says. */
export function createServerReplies(setup: EscortSetup, walks: WalkStorage, tracking: TrackerSwitch): ServerReplies {
  const { battery, notices, now } = setup;
  let lastEnded: Escort | undefined;

  async function finish(walk: Walk): Promise<null> {
    const { escort } = walk;
    lastEnded = escort;
    notices.clearWalkNotices();
    if (isTrackedHere(walk) && walk.safeAt === null && escort.status !== 'cancelled') notices.tellEnded(walk);
    await Promise.allSettled([
      pointQueue(setup, escort.id).clear(),
      isTrackedHere(walk) && battery.logWalk(escort.id, withBatteryReading(walk.batteryUse, await battery.read())),
    ]);
    return null;
  }

  return {
    follow: async (escort, trackHere) => {
      await walks.change(async (stored) => {
        if (escort.endedAt !== null || isStale(escort, lastEnded)) return stored;
        const walk = stored?.escort.id === escort.id ? stored : newWalk(escort, now());
        if (!trackHere || isTrackedHere(walk)) return walk;
        const [reading, rate] = await Promise.all([battery.read(), battery.drainRate()]);
        if (!isAlarmed(walk)) notices.scheduleOverduePrompt(msLeft(walk, now()));
        const batteryUse = batteryUseAtStart(reading, escort.expectedMinutes, rate);
        // Someone who starts on a low battery has just read the warning.
        return { ...walk, batteryUse, toldLow: isBatteryLow(reading.pct) };
      });
      await tracking.sync();
    },

    apply: async (escort, confirm) => {
      const after = await walks.change((walk) => {
        if (walk?.escort.id !== escort.id) return walk;
        const next = {
          ...walk,
          ...confirm?.(walk),
          ...(!isStale(escort, walk.escort) && { escort, receivedAt: now() }),
        };
        // A Help that is still on its way will raise even an ended escort again.
        if (next.escort.endedAt !== null && next.helpAt === null) return finish({ ...next, safeAt: walk.safeAt });
        if (next.escort.status === 'alarm' && walk.escort.status === 'active') notices.cancelOverduePrompt();
        const justAcknowledged = next.escort.alarm?.acknowledgedAt && !walk.escort.alarm?.acknowledgedAt;
        if (justAcknowledged && isTrackedHere(next)) notices.tellAcknowledged();
        return next;
      });
      if (!after) await tracking.sync();
    },

    dropIfGone: async (escortId, error) => {
      if (!isRefusal(error, 'not_found')) return false;
      await walks.change((walk) => (walk?.escort.id === escortId ? finish(walk) : walk));
      await tracking.sync();
      return true;
    },

    justEnded: (escortId) => (lastEnded?.id === escortId && lastEnded.endedAt !== null ? lastEnded : undefined),
  };
}
