import type { Escort } from '@campus/domain/schemas/escort';
import type { StoreApi } from 'zustand/vanilla';
import type { Fix } from '../location/position';
import { createEscortStart, type EscortStart } from './escortStart';
import { createFixRecorder } from './fixRecorder';
import { createPointDelivery } from './pointDelivery';
import { createPresses } from './presses';
import { createResume, type Resume } from './resume';
import { createServerReplies } from './serverReplies';
import { createTrackerSwitch, type TrackingState } from './trackerSwitch';
import type { EscortSetup } from './types';
import { isTrackedHere, type Walk } from './walk';
import { createWalkStorage } from './walkStorage';

export interface EscortClient extends Resume {
  start: EscortStart['start'];
  /** Null when no escort runs. Undefined until read from disk. */
  walk: StoreApi<Walk | null | undefined>;
  tracking: StoreApi<TrackingState>;
  /** For each return to the foreground. It needs no signal. */
  restartTracking: () => Promise<void>;
  /** Stores the press, and sends it with a fresh point. It discards a waiting "I'm safe". */
  pressHelp: () => Promise<void>;
  pressSafe: () => Promise<void>;
  /** Sends the presses that still wait. Safe to call often. */
  retryPresses: () => Promise<void>;
  cancel: (escortId: string) => Promise<void>;
  /** Records and sends the tracker's fixes, retries presses, and stops a tracker that has outlived its escort. */
  takeFixes: (fixes: Fix[]) => Promise<void>;
  /** The escort that has just ended here, so that its summary needs no signal. */
  justEnded: (escortId: string) => Escort | undefined;
}

/** The walker's side of one account's escort. The disk is the truth: other tabs and background tasks work on it too. */
export function createEscortClient(setup: EscortSetup): EscortClient {
  const walks = createWalkStorage(setup);
  const tracking = createTrackerSwitch(setup, walks);
  const replies = createServerReplies(setup, walks, tracking);
  const deliverPoints = createPointDelivery(setup, walks, replies);
  const presses = createPresses(setup, walks, replies, deliverPoints);
  const recorder = createFixRecorder(setup, walks, deliverPoints);
  const { start, findRunning, takeFixes: settleStart } = createEscortStart(setup, tracking, replies, recorder);

  return {
    ...createResume(setup, { walks, tracking, replies, presses, deliverPoints, findRunning }),
    start,
    walk: walks.current,
    tracking: tracking.state,
    restartTracking: tracking.restart,
    retryPresses: presses.retry,
    justEnded: replies.justEnded,

    pressHelp: async () => {
      await presses.store((at) => ({ helpAt: at, safeAt: null }));
      // At once, and not when the server confirms: the prompt is loud, and the walker may be hiding.
      setup.notices.cancelOverduePrompt();
      await Promise.all([presses.deliver(), recorder.recordAtOnce()]);
    },

    pressSafe: async () => {
      await presses.store((at) => ({ safeAt: at }));
      await presses.deliver();
    },

    cancel: async (id) => replies.apply(await setup.api('cancelEscort', { params: { id }, asUser: setup.userId })),

    takeFixes: async (fixes) => {
      if (fixes.length > 0) tracking.noteFix();
      await Promise.all([settleStart(fixes), presses.retry(), recorder.record(fixes)]);
      if (!isTrackedHere(walks.current.getState()) || !tracking.state.getState().registered) await tracking.sync();
    },
  };
}
