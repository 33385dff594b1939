import { MINUTE } from '@campus/domain/rules/time';
import type { Escort, newEscort } from '@campus/domain/schemas/escort';
import type * as z from 'zod';
import { inBackground } from '@/utils/inBackground';
import { Refused } from '../api/failures';
import type { Fix } from '../location/position';
import type { FixRecorder } from './fixRecorder';
import { REQUEST_TIMEOUT_MS } from './pointDelivery';
import type { ServerReplies } from './serverReplies';
import type { TrackerSwitch } from './trackerSwitch';
import type { TrackingAccess } from './trackingAccess';
import type { EscortSetup } from './types';

/** How long the tracker runs for a start that the server has not confirmed. */
const TRACK_UNCONFIRMED_MS = 2 * MINUTE;
/** An escort that turns up this soon after an unanswered start is ours to track. */
const CLAIM_START_WITHIN_MS = 5 * MINUTE;

export type EscortPlan = z.input<typeof newEscort>;
/** Only `granted` has started anything. */
export type StartResult = TrackingAccess | 'approximate';

export interface EscortStart {
  /** Asks for permission to track. With approximate location it stops short, unless the walker has been told. */
  start: (orgId: string, plan: EscortPlan, told?: { knowsApproximate: boolean }) => Promise<StartResult>;
  /** Follows the escort that the server says is running, which also settles an unanswered start. */
  findRunning: () => Promise<void>;
  /** Keeps the newest fix for an unconfirmed start. Where timers are frozen, fixes also drive its retries and its end. */
  takeFixes: (fixes: Fix[]) => Promise<void>;
}

/** A start that the server has not confirmed. It is only in memory. */
interface Attempt {
  at: number;
  /** A request about it is under way. */
  asking: boolean;
  tracking: boolean;
  fix?: Fix;
}

/** Turns the tracker on before asking the server, since the phone may be in a pocket by the time of the answer. */
export function createEscortStart(
  setup: EscortSetup,
  tracking: TrackerSwitch,
  replies: ServerReplies,
  recorder: FixRecorder,
): EscortStart {
  const { api, notices, now, userId: asUser } = setup;
  let attempt: Attempt | undefined;

  async function confirm(escort: Escort): Promise<void> {
    await replies.follow(escort, true);
    const fix = attempt?.fix;
    attempt = undefined;
    await tracking.runAhead(false);
    if (fix) inBackground(recorder.record([fix]));
  }

  async function giveUp(failed: Attempt): Promise<void> {
    if (failed !== attempt || !failed.tracking) return;
    failed.tracking = false;
    failed.fix = undefined;
    if (!setup.inForeground() && setup.isActive()) notices.tellNotStarted();
    await tracking.runAhead(false);
  }

  async function findRunning(): Promise<void> {
    const unanswered = attempt?.asking ? undefined : attempt;
    if (unanswered) unanswered.asking = true;
    try {
      const [running] = (await api('listMyEscorts', { asUser, timeoutMs: REQUEST_TIMEOUT_MS })).items;
      if (running && attempt && now() - attempt.at < CLAIM_START_WITHIN_MS) await confirm(running);
      else if (running) await replies.follow(running, false);
      else if (unanswered) await giveUp(unanswered);
    } finally {
      if (unanswered) unanswered.asking = false;
    }
  }

  return {
    findRunning,

    start: async (orgId, body, told) => {
      const access = await setup.askForTracking();
      if (access !== 'granted') return access;
      if (!told?.knowsApproximate && (await setup.isLocationApproximate())) return 'approximate';
      const mine: Attempt = (attempt = { at: now(), asking: true, tracking: true });
      notices.clearEndNotice();
      try {
        await tracking.runAhead(true);
        await confirm(await api('startEscort', { params: { id: orgId }, body, asUser }));
        return access;
      } catch (error) {
        // With no answer the escort may be running, and a walker who is not looking relies on it.
        if (error instanceof Refused || setup.inForeground()) await giveUp(mine);
        if (error instanceof Refused && attempt === mine) attempt = undefined;
        throw error;
      } finally {
        mine.asking = false;
      }
    },

    takeFixes: async (fixes) => {
      if (!attempt?.tracking) return;
      attempt.fix = fixes.at(-1) ?? attempt.fix;
      if (Math.abs(now() - attempt.at) >= TRACK_UNCONFIRMED_MS) await giveUp(attempt);
      // If this fails, the next fix asks again.
      else if (!attempt.asking) await findRunning().catch(() => undefined);
    },
  };
}
