import type { Unsubscribe } from './signal';

/** Runs once after a wait, unless it is cancelled. */
export function after(ms: number, run: () => void): Unsubscribe {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}
