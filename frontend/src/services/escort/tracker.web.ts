import { SECOND } from '@campus/domain/rules/time';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { inBackground } from '@/utils/inBackground';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { inForeground } from '../device/foreground';
import { toFix, type Fix } from '../location/position';
import type { Tracker } from './types';

const REPEAT_MS = 5 * SECOND;
const WAKE_LOCK = 'escort';

const fixes = createSignal<Fix[]>();
let stopTracking: Unsubscribe | undefined;

function watch(): Unsubscribe {
  let current: Fix | undefined;
  const id = navigator.geolocation.watchPosition(
    (position) => fixes.emit([(current = toFix(position))]),
    () => (current = undefined),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  // A browser reports only changes, so a quiet watch on a visible page means "still here". On a hidden page it means nothing.
  const timer = setInterval(
    () => fixes.emit(current && inForeground.getState() ? [{ ...current, at: Date.now() }] : []),
    REPEAT_MS,
  );
  const awake = activateKeepAwakeAsync(WAKE_LOCK);
  inBackground(awake);
  return () => {
    navigator.geolocation.clearWatch(id);
    clearInterval(timer);
    inBackground(awake.then(() => deactivateKeepAwake(WAKE_LOCK)));
  };
}

// Hiding the page releases the wake lock and leaves the position stale.
inForeground.subscribe((visible) => {
  if (!visible || !stopTracking) return;
  stopTracking();
  stopTracking = watch();
});

export const tracker: Tracker = {
  worksInBackground: false,
  onFixes: (handle) => void fixes.listen((batch) => inBackground(handle(batch))),
  start: () => {
    stopTracking = watch();
    return Promise.resolve();
  },
  stop: () => {
    stopTracking?.();
    stopTracking = undefined;
    return Promise.resolve();
  },
  isOn: () => Promise.resolve(stopTracking !== undefined),
};
