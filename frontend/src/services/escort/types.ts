import type { BatteryReading, DrainRate } from '@campus/domain/rules/batteryDrain';
import type { Api } from '../api/client';
import type { BatteryUse } from '../battery/batteryUse';
import type { Fix } from '../location/position';
import type { Exclusive, KeyValueStore } from '../storage/types';
import type { TrackingAccess } from './trackingAccess';
import type { Walk } from './walk';

/** The source of an escort's positions. */
export interface Tracker {
  /** False in a browser, which tracks only while its page is on screen. */
  worksInBackground: boolean;
  /** Set once, as the app loads. The list is empty when the system reports an error in place of a position. */
  onFixes: (handle: (fixes: Fix[]) => Promise<void>) => void;
  /** Only while the app is on screen. One that works in the background is also started while it is on. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Whether it is registered, which does not mean that fixes come. */
  isOn: () => Promise<boolean>;
}

/** What the walker is told outside the escort's screen. */
export interface EscortNotices {
  /** Hands the prompt to the system in advance, so that it comes even with no signal and no app running. */
  scheduleOverduePrompt: (afterMs: number) => void;
  showOverduePrompt: () => void;
  cancelOverduePrompt: () => void;
  tellBatteryLow: (walk: Walk) => void;
  tellAcknowledged: () => void;
  /** For an end that the walker did not ask for on this device. */
  tellEnded: (walk: Walk) => void;
  /** For a start that failed after the walker left the app. */
  tellNotStarted: () => void;
  /** Takes back either of those two. */
  clearEndNotice: () => void;
  clearWalkNotices: () => void;
}

/** What an escort client needs from outside. */
export interface EscortSetup {
  userId: string;
  /** False once the account has signed out. The client then leaves the walk and the tracker alone. */
  isActive: () => boolean;
  api: Api;
  store: KeyValueStore;
  exclusive: Exclusive;
  tracker: Omit<Tracker, 'onFixes'>;
  askForTracking: () => Promise<TrackingAccess>;
  isLocationApproximate: () => Promise<boolean>;
  inForeground: () => boolean;
  battery: {
    read: () => Promise<BatteryReading>;
    drainRate: () => Promise<DrainRate>;
    logWalk: (escortId: string, use: BatteryUse) => Promise<void>;
  };
  notices: EscortNotices;
  now: () => number;
}
