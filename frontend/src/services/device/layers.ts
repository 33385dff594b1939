import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '@/utils/signal';

/** The user opens a `task`, such as a sheet. A `notice` comes over those, and nothing comes over an `alarm`. */
export type LayerRank = 'task' | 'notice' | 'alarm';

/** What covers the screens now. */
export const layers = createStore<{ rank: LayerRank }[]>(() => []);

export function openLayer(rank: LayerRank): Unsubscribe {
  const layer = { rank };
  layers.setState((open) => [...open, layer], true);
  return () => layers.setState((open) => open.filter((each) => each !== layer), true);
}
