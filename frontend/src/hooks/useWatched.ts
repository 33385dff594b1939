import { useSyncExternalStore } from 'react';
import type { Watched } from '@/utils/signal';

export function useWatched<Value>(watched: Pick<Watched<Value>, 'get' | 'listen'>): Value {
  return useSyncExternalStore(watched.listen, watched.get);
}
