import {
  addStretch,
  drainRate,
  NO_DRAIN,
  REMEMBERED_WALKS,
  type BatteryReading,
  type DrainRate,
} from '@campus/domain/rules/batteryDrain';
import { forecastBattery } from '@campus/domain/rules/batteryForecast';
import * as z from 'zod';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';
import { readBattery } from './batteryStatus';

/** One walk's battery, from its start to the latest reading. */
export const meterSchema = z.object({
  startPct: z.number().nullable(),
  forecastUsePct: z.number().nullable(),
  latest: z.object({ pct: z.number().nullable(), pluggedIn: z.boolean(), at: z.number() }),
  everPluggedIn: z.boolean(),
  drain: z.object({ dropPct: z.number(), ms: z.number() }),
});
export type Meter = z.infer<typeof meterSchema>;

const logSchema = z.array(meterSchema.extend({ escortId: z.string() }));
type Log = z.infer<typeof logSchema>;

const ID = 'walks';
const records = (userId: string): Records<Log> => accountRecords(keyValue, userId, 'battery', logSchema);

async function readLog(userId: string): Promise<Log> {
  return (await records(userId).get(ID)) ?? [];
}

export async function readDrainRate(userId: string): Promise<DrainRate> {
  const log = await readLog(userId).catch((): Log => []);
  return drainRate(log.map(({ drain }) => drain));
}

export async function startMeter(userId: string, minutes: number): Promise<Meter> {
  const [latest, { pctPerHour }] = await Promise.all([readBattery(), readDrainRate(userId)]);
  const forecast = forecastBattery(latest.pct, minutes, pctPerHour);
  return {
    startPct: latest.pct,
    forecastUsePct: forecast && forecast.nowPct - forecast.arrivalPct,
    latest,
    everPluggedIn: latest.pluggedIn,
    drain: NO_DRAIN,
  };
}

export function advanceMeter(meter: Meter, latest: BatteryReading): Meter {
  return {
    ...meter,
    latest,
    everPluggedIn: meter.everPluggedIn || latest.pluggedIn,
    drain: addStretch(meter.drain, meter.latest, latest),
  };
}

export async function logWalk(userId: string, escortId: string, meter: Meter): Promise<void> {
  const others = (await readLog(userId)).filter((walk) => walk.escortId !== escortId);
  await records(userId).set(ID, [...others, { ...meter, escortId }].slice(-REMEMBERED_WALKS));
}

/** Null for a walk that this device did not track. */
export async function loggedWalk(userId: string, escortId: string): Promise<Meter | null> {
  return (await readLog(userId)).find((walk) => walk.escortId === escortId) ?? null;
}
