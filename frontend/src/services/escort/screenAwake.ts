import { activateKeepAwakeAsync, addListener, deactivateKeepAwake } from 'expo-keep-awake';
import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { browser } from '../device/browser';
import { inForeground } from '../device/foreground';

const TAG = 'escort';

/** Whether a browser will let the screen lock during the walk, which stops its tracking. */
export const screenMayLock = createStore(() => false);

let wanted = false;
let everGranted = false;
let lock: 'none' | 'asking' | 'held' = 'none';
let releases: { remove: () => void } | undefined;

function lose(): void {
  releases?.remove();
  releases = undefined;
  lock = 'none';
  screenMayLock.setState(wanted);
}

function giveBack(): void {
  lose();
  inBackground(deactivateKeepAwake(TAG));
}

function hold(): void {
  everGranted = true;
  if (!wanted) return giveBack();
  lock = 'held';
  releases = addListener(TAG, lose);
  screenMayLock.setState(false);
}

function ask(): void {
  if (lock !== 'none') return;
  lock = 'asking';
  activateKeepAwakeAsync(TAG).then(hold, lose);
}

export function keepScreenAwake(on: boolean): void {
  wanted = on;
  if (on) ask();
  else if (lock === 'held') giveBack();
  else screenMayLock.setState(false);
}

if (browser) {
  // Safari grants a page's first lock only inside a tap, and tracking starts later, after the location prompt.
  // So the first tap takes one and gives it back, and during a walk any tap mends a lost one.
  window.addEventListener('click', () => (wanted || !everGranted) && ask(), true);
  // Hiding the page releases the lock.
  inForeground.subscribe((visible) => visible && wanted && ask());
}
