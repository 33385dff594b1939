import { SECOND } from '@campus/domain/rules/time';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { parseRecord } from '../storage/records';
import type { KeyValueStore } from '../storage/types';

const KEY = 'serverClock';

const readingSchema = z.object({ serverTime: z.number(), receivedAt: z.number() });
/** The server's time in a reply, and this device's when the reply came. */
export type ClockReading = z.infer<typeof readingSchema>;

/** The server's clock when this device's shows `now`. It stands still if this device's is set back. */
export function serverTimeAt({ serverTime, receivedAt }: ClockReading, now: number): number {
  return serverTime + Math.max(0, now - receivedAt);
}

/** The server's clock, by which alerts expire and reports wait, whatever this device's says. */
export interface ServerClock {
  now: () => number;
  /** Changes when the clock is found to be more than a second out. */
  reading: StoreApi<ClockReading | null>;
  set: (serverTime: string) => void;
  /** Takes up the last run's reading, for a start with no signal. */
  restore: () => Promise<void>;
}

export function createServerClock(store: Pick<KeyValueStore, 'get' | 'set'>, deviceNow: () => number): ServerClock {
  const reading = createStore<ClockReading | null>(() => null);
  const now = (): number => {
    const last = reading.getState();
    return last ? serverTimeAt(last, deviceNow()) : deviceNow();
  };
  return {
    now,
    reading,
    set: (instant) => {
      const next = { serverTime: Date.parse(instant), receivedAt: deviceNow() };
      if (reading.getState() && Math.abs(next.serverTime - now()) < SECOND) return;
      reading.setState(next);
      inBackground(store.set(KEY, JSON.stringify(next)));
    },
    restore: async () => {
      const stored = parseRecord(readingSchema, await store.get(KEY));
      if (!reading.getState()) reading.setState(stored);
    },
  };
}
