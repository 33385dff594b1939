import { createStore } from 'zustand/vanilla';

/** Set once a newer version of the app is one reload away. A phone's app is upgraded by its store instead. */
export const upgrade = createStore<{ reload: () => void } | null>(() => null);

export function watchForUpgrades(): void {}

export const isKeptByWorker = (): boolean => false;

export const compareWithReload = (): Promise<void> => Promise.resolve();
