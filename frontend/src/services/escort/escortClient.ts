import type { Escort } from '@campus/domain/schemas/escort';
import type { StoreApi } from 'zustand/vanilla';
import type { Fix } from '../location/position';
import { createFixRecorder } from './fixRecorder';
import { createPointDelivery } from './pointDelivery';
import { createPresses } from './presses';
import { createServerReplies } from './serverReplies';
import { createStartAndResume, type StartAndResume } from './startAndResume';
import { createTrackerSwitch } from './trackerSwitch';
import type { EscortSetup } from './types';
import { isTrackedHere, type Walk } from './walk';
import { createWalkStorage } from './walkStorage';

export interface EscortClient extends StartAndResume {
  /** Null when no escort runs. Undefined until read from disk. */
  walk: StoreApi<Walk | null | undefined>;
  /** Whether the system is giving us positions, by its own account. */
  trackingOn: StoreApi<boolean | undefined>;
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

  return {
    ...createStartAndResume(setup, { walks, tracking, replies, presses, deliverPoints }),
    walk: walks.current,
    trackingOn: tracking.isOn,
    retryPresses: presses.retry,
    justEnded: replies.justEnded,

    pressHelp: async () => {
      await presses.store((at) => ({ helpAt: at, safeAt: null }));
      await Promise.all([presses.deliver(), recorder.recordAtOnce()]);
    },

    pressSafe: async () => {
      await presses.store((at) => ({ safeAt: at }));
      await presses.deliver();
    },

    cancel: async (id) => replies.apply(await setup.api('cancelEscort', { params: { id }, asUser: setup.userId })),

    takeFixes: async (fixes) => {
      await Promise.all([presses.retry(), recorder.record(fixes)]);
      if (!isTrackedHere(walks.current.getState())) await tracking.sync();
    },
  };
}
