import { CHECK_IN_CHANNELS, CHECK_IN_KINDS } from '@campus/domain/rules/checkInMessage';
import * as z from 'zod';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';

const checkInSchema = z.object({
  id: z.string(),
  kind: z.enum(CHECK_IN_KINDS),
  note: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  channel: z.enum(CHECK_IN_CHANNELS),
  sentAt: z.iso.datetime(),
  /** `sent` only when the system confirmed it. `shared` went to the share sheet instead of the channel's own app. */
  outcome: z.enum(['sent', 'opened', 'shared']),
});
export type CheckIn = z.infer<typeof checkInSchema>;

const HISTORY_LENGTH = 50;

export function checkInRecords(userId: string): Records<CheckIn> {
  return accountRecords(keyValue, userId, 'checkIns', checkInSchema);
}

/** Newest first. */
export async function readHistory(userId: string): Promise<CheckIn[]> {
  return (await checkInRecords(userId).all()).sort((a, b) => b.sentAt.localeCompare(a.sentAt));
}

export async function trimHistory(userId: string, keep: number = HISTORY_LENGTH): Promise<void> {
  const { remove } = checkInRecords(userId);
  await Promise.all((await readHistory(userId)).slice(keep).map(({ id }) => remove(id)));
}
