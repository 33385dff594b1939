import { SECOND } from '@campus/domain/rules/time';
import { inBackground } from '@/utils/inBackground';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { inForeground } from '../device/foreground';
import { toFix, type Fix } from '../location/position';
import { watchFixes } from '../location/watchFixes';
import { keepScreenAwake } from './screenAwake';
import type { Tracker } from './types';

const REPEAT_MS = 5 * SECOND;

const fixes = createSignal<Fix[]>();
let stopTracking: Unsubscribe | undefined;

function watch(): Unsubscribe {
  let current: Fix | undefined;
  const stopWatching = watchFixes(
    (position) => fixes.emit([(current = toFix(position))]),
    () => (current = undefined),
  );
  // A browser reports only changes, so a quiet watch on a visible page means "still here". On a hidden page it means nothing.
  const timer = setInterval(
    () => fixes.emit(current && inForeground.getState() ? [{ ...current, at: Date.now() }] : []),
    REPEAT_MS,
  );
  return () => {
    stopWatching();
    clearInterval(timer);
  };
}

// Hiding the page leaves the position stale.
inForeground.subscribe((visible) => {
  if (!visible || !stopTracking) return;
  stopTracking();
  stopTracking = watch();
});

export const tracker: Tracker = {
  worksInBackground: false,
  onFixes: (handle) => void fixes.listen((batch) => inBackground(handle(batch))),
  start: () => {
    keepScreenAwake(true);
    stopTracking?.();
    stopTracking = watch();
    return Promise.resolve();
  },
  stop: () => {
    keepScreenAwake(false);
    stopTracking?.();
    stopTracking = undefined;
    return Promise.resolve();
  },
  isOn: () => Promise.resolve(stopTracking !== undefined),
};
