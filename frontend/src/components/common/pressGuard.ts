import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** How long after a press another in the same place counts as a slip. */
const HOLD_MS = 500;
/** How far a thumb strays between two taps. */
const STRAY = 30;
/** A control this close to the pressed point lies under the thumb. */
const REACH = 12;
const ON_WEB = Platform.OS === 'web';

/** A point on the screen, or the code of a key. */
export type Place = { x: number; y: number } | string;

export interface Control {
  /** False if pressing it again at once is a slip, as it is for anything that submits. */
  repeats: boolean;
  element?: () => Partial<Pick<Element, 'getBoundingClientRect'>> | null;
}

interface Press {
  control: Control;
  place: Place;
}

const mounted = new Set<Control>();
/** The latest press that was taken, and whether its place is still held. */
let last: Press | undefined;
let holding = false;
/** Controls that the browser last drew away from that place. */
let elsewhere = new Set<Control>();
let working = 0;
let endTimer: ReturnType<typeof setTimeout> | undefined;
let cancelSurvey: (() => void) | undefined;

/** The controls that are holding back presses now. */
export const heldControls = createStore<ReadonlySet<Control>>(() => new Set());

function isSamePlace(a: Place, b: Place): boolean {
  return typeof a === 'string' || typeof b === 'string' ? a === b : Math.hypot(a.x - b.x, a.y - b.y) <= STRAY;
}

/** Undefined for a control that is not drawn. */
function liesAt(control: Control, place: Place): boolean | undefined {
  const element = control.element?.();
  if (typeof place === 'string') return ON_WEB && element === document.activeElement ? true : undefined;
  const box = element?.getBoundingClientRect?.();
  if (!box?.width) return undefined;
  const { x, y } = place;
  return x >= box.left - REACH && x <= box.right + REACH && y >= box.top - REACH && y <= box.bottom + REACH;
}

/** Finds what lies under the last press. It looks again and again, since controls also move and are uncovered. */
function survey(press: Press): void {
  const held = new Set<Control>(press.control.repeats ? [] : [press.control]);
  elsewhere = new Set();
  for (const control of mounted) {
    const there = control === press.control ? undefined : liesAt(control, press.place);
    if (there) held.add(control);
    else if (there === false && ON_WEB) elsewhere.add(control);
  }
  heldControls.setState(held, true);
  surveySoon(press);
}

function surveySoon(press: Press): void {
  if (ON_WEB) {
    const frame = requestAnimationFrame(() => survey(press));
    cancelSurvey = () => cancelAnimationFrame(frame);
  } else {
    const timer = setTimeout(() => survey(press), HOLD_MS / 5);
    cancelSurvey = () => clearTimeout(timer);
  }
}

/** Ends the hold early, when the user has plainly moved on: by typing, or by moving the focus. */
export function releasePress(): void {
  clearTimeout(endTimer);
  cancelSurvey?.();
  holding = false;
  elsewhere = new Set();
  if (heldControls.getState().size > 0) heldControls.setState(new Set(), true);
}

function hold(press: Press): void {
  releasePress();
  last = press;
  holding = true;
  if (!press.control.repeats) heldControls.setState(new Set([press.control]), true);
  // Counted from when the press has been drawn, which on a slow phone can take as long as the hold.
  endTimer = setTimeout(() => (endTimer = setTimeout(releasePress, HOLD_MS)));
  surveySoon(press);
}

function isSlip(control: Control, place: Place): boolean {
  if (!holding || !last) return false;
  if (control === last.control) return !control.repeats;
  return isSamePlace(last.place, place) && !elsewhere.has(control);
}

/**
 * Whether to act on a press. The second of a double tap is refused, whatever has come to lie under it.
 * A refused press does not lengthen the hold, so tapping on and on always gets through.
 */
export function takePress(control: Control, place: Place): boolean {
  if (isSlip(control, place)) return false;
  hold({ control, place });
  return true;
}

/** Returns the function that unmounts it. */
export function mountControl(control: Control): () => void {
  mounted.add(control);
  return () => void mounted.delete(control);
}

/** Marks the last press as being worked on. When the returned function ends that, the screen changes, so its place is held anew. */
export function beginWork(): () => void {
  const cause = holding ? last : undefined;
  working++;
  return () => {
    working--;
    if (cause && cause === last) hold(cause);
  };
}

export function isWorking(): boolean {
  return working > 0;
}

if (ON_WEB) document.addEventListener('keydown', ({ key }) => key === 'Tab' && releasePress(), true);
