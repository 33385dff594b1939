import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useState } from 'react';
import { serverClock } from '@/services/device/deviceServerClock';
import { inForeground } from '@/services/device/foreground';

const deviceNow = (): number => Date.now();

function useClock(read: () => number, everyMs: number): number {
  const [now, setNow] = useState(read);
  useEffect(() => {
    const tick = (): void => setNow(read());
    const timer = setInterval(tick, everyMs);
    const stops = [inForeground.subscribe(tick), serverClock.reading.subscribe(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [read, everyMs]);
  return now;
}

/** The server's time, renewed at this interval and on return to the foreground. For all that the server dated. */
export function useServerNow(everyMs: number = 10 * SECOND): number {
  return useClock(serverClock.now, everyMs);
}

/** This device's time, renewed likewise. Only for what this device dated: a queued report, a press, a fix. */
export function useDeviceNow(everyMs: number = 10 * SECOND): number {
  return useClock(deviceNow, everyMs);
}
