import { SLOW_INTERVAL_MS } from '@campus/domain/rules/pointCadence';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EscortSetup } from './types';
import { isTrackedHere } from './walk';
import type { WalkStorage } from './walkStorage';

const TURN = 'escort-tracker';

export interface TrackingState {
  /** By the system's account, which says nothing of whether fixes come. Undefined until it has been asked. */
  registered?: boolean;
  /** When a fix last reached this process, by this device's clock. */
  lastFixAt?: number;
}

export function isDelivering({ registered, lastFixAt }: TrackingState, now: number): boolean {
  return registered === true && lastFixAt !== undefined && now - lastFixAt <= SLOW_INTERVAL_MS;
}

export interface TrackerSwitch {
  state: StoreApi<TrackingState>;
  /** Turns the tracker on or off to match the stored walk. */
  sync: () => Promise<void>;
  /** Like `sync`, but starts even a registered tracker: the system may have dropped its request or its service. */
  restart: () => Promise<void>;
  /** While true, a phone's tracker runs though no walk is stored yet. A browser's gains nothing by that. */
  runAhead: (ahead: boolean) => Promise<void>;
  noteFix: () => void;
}

export function createTrackerSwitch(setup: EscortSetup, walks: WalkStorage): TrackerSwitch {
  const { tracker } = setup;
  const state = createStore<TrackingState>(() => ({}));
  let runsAhead = false;
  /** A registration can outlive its process, so only a start of our own is trusted. */
  let started = false;

  const sync = (): Promise<void> =>
    setup.exclusive(TURN, async () => {
      // Read first: it turns false only once the walk is stored.
      const ahead = runsAhead;
      const wanted = isTrackedHere(await walks.read()) || ahead;
      const on = await tracker.isOn();
      // The tracker may be the next user's by now.
      if (!setup.isActive()) return;
      const trusted = on && (started || !tracker.worksInBackground);
      // A failure shows on the escort's screen through `state`, and the next sync tries again.
      if (wanted && !trusted && setup.inForeground()) await tracker.start().then(() => (started = true), console.warn);
      if (!wanted && on) await tracker.stop().catch(console.warn);
      const registered = await tracker.isOn();
      state.setState({ registered, ...(!registered && { lastFixAt: undefined }) });
    });

  return {
    state,
    sync,
    restart: () => {
      started = false;
      return sync();
    },
    runAhead: (ahead) => {
      runsAhead = ahead && tracker.worksInBackground;
      return sync();
    },
    noteFix: () => state.setState({ lastFixAt: setup.now() }),
  };
}

/** Turns the tracker off, after any start that is under way. It needs no account. */
export function stopTracker({ tracker, exclusive }: Pick<EscortSetup, 'tracker' | 'exclusive'>): Promise<void> {
  return exclusive(TURN, async () => {
    if (await tracker.isOn()) await tracker.stop().catch(console.warn);
  });
}
