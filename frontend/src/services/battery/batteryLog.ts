import { drainRate, REMEMBERED_WALKS, type DrainRate } from '@campus/domain/rules/batteryDrain';
import * as z from 'zod';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';
import { batteryUseSchema, type BatteryUse } from './batteryUse';

/** The battery use of the last few walks, from which the phone learns its own rate. */
const logSchema = z.array(batteryUseSchema.extend({ escortId: z.string() }));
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

export async function logWalk(userId: string, escortId: string, use: BatteryUse): Promise<void> {
  const others = (await readLog(userId)).filter((walk) => walk.escortId !== escortId);
  await records(userId).set(ID, [...others, { ...use, escortId }].slice(-REMEMBERED_WALKS));
}

/** Null for a walk that this device did not track. */
export async function loggedWalk(userId: string, escortId: string): Promise<BatteryUse | null> {
  return (await readLog(userId)).find((walk) => walk.escortId === escortId) ?? null;
}
