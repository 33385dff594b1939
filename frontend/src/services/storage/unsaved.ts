import { createStore } from 'zustand/vanilla';

/** `missing`: the disk has nothing of it. `outdated`: the disk has an earlier state. */
type Lag = 'missing' | 'outdated';

/** What memory holds and the disk does not, by key. A key ends with its record's id or its photo's name. */
export const unsaved = createStore<ReadonlyMap<string, Lag>>(() => new Map());

export function noteUnsaved(key: string, lag: Lag | undefined): void {
  if (unsaved.getState().get(key) === lag) return;
  const next = new Map(unsaved.getState());
  if (lag) next.set(key, lag);
  else next.delete(key);
  unsaved.setState(next, true);
}

/** Whether closing the app would lose any of these records or photos. */
export function isOnlyInMemory(lags: ReadonlyMap<string, Lag>, ids: readonly string[]): boolean {
  return [...lags].some(([key, lag]) => lag === 'missing' && ids.some((id) => key.endsWith(`/${id}`)));
}

/** Whether closing the app would lose something that the user wrote: a queued report, or a draft. */
export function holdsUnsavedWriting(): boolean {
  return [...unsaved.getState().keys()].some((key) => /\/(outbox|draft|formDraft)\//.test(key));
}
