import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useState } from 'react';
import { inForeground } from '@/services/device/foreground';

/** The time, renewed at this interval and on return to the foreground. */
export function useNow(everyMs: number = 10 * SECOND): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stopListening = inForeground.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
