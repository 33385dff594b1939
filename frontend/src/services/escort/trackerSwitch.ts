import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EscortSetup } from './types';
import { isTrackedHere } from './walk';
import type { WalkStorage } from './walkStorage';

const TURN = 'escort-tracker';

export interface TrackerSwitch {
  /** Whether the system is giving us positions, by its own account. */
  isOn: StoreApi<boolean | undefined>;
  /** Turns the tracker on or off to match the stored walk. */
  sync: () => Promise<void>;
}

export function createTrackerSwitch(setup: EscortSetup, walks: WalkStorage): TrackerSwitch {
  const { tracker } = setup;
  const isOn = createStore<boolean | undefined>(() => undefined);
  return {
    isOn,
    sync: () =>
      setup.exclusive(TURN, async () => {
        const wanted = isTrackedHere(await walks.read());
        const on = await tracker.isOn();
        // The tracker may be the next user's by now.
        if (!setup.isActive()) return;
        // A failure shows on the escort's screen through `isOn`, and the next sync tries again.
        if (wanted && !on && setup.inForeground()) await tracker.start().catch(console.warn);
        if (!wanted && on) await tracker.stop().catch(console.warn);
        isOn.setState(await tracker.isOn());
      }),
  };
}

/** Turns the tracker off, after any start that is under way. It needs no account. */
export function stopTracker({ tracker, exclusive }: Pick<EscortSetup, 'tracker' | 'exclusive'>): Promise<void> {
  return exclusive(TURN, async () => {
    if (await tracker.isOn()) await tracker.stop().catch(console.warn);
  });
}
