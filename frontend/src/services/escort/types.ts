import type { Fix } from '../location/position';

/** The source of an escort's positions. */
export interface Tracker {
  /** False in a browser, which tracks only while its page is on screen. */
  worksInBackground: boolean;
  /** Set once, as the app loads. The list is empty when the system reports an error in place of a position. */
  onFixes: (handle: (fixes: Fix[]) => Promise<void>) => void;
  /** Only while the app is on screen. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  isOn: () => Promise<boolean>;
}
