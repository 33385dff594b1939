import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import type { EscortClient } from './escortClient';
import { PRESS_RETRY_MS } from './presses';
import { hasPendingPress } from './walk';

/** Tries a waiting Help or "I'm safe" every few seconds. Where timers are frozen, each fix does it instead. */
export function keepRetryingPresses({ walk, retryPresses }: EscortClient): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;
  const stopWatching = walk.subscribe((current) => {
    if (current && hasPendingPress(current)) timer ??= setInterval(() => inBackground(retryPresses()), PRESS_RETRY_MS);
    else timer = void clearInterval(timer);
  });
  return () => {
    stopWatching();
    clearInterval(timer);
  };
}
