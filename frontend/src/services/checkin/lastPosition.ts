import * as z from 'zod';
import { lastKnownFix, type Fix } from '../location/position';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';

const fixSchema = z.object({ lat: z.number(), lon: z.number(), accuracyM: z.number().nullable(), at: z.number() });
const ID = 'last';

const records = (userId: string): Records<Fix> => accountRecords(keyValue, userId, 'positions', fixSchema);

/** A browser remembers no position, and a phone forgets its own when location is switched off. */
export function rememberPosition(userId: string, fix: Fix): Promise<void> {
  return records(userId).set(ID, fix);
}

/** The newer of the system's last position and ours. Either source may refuse. */
export async function lastPosition(userId: string): Promise<Fix | null> {
  const fixes = await Promise.all([lastKnownFix(), records(userId).get(ID)].map((read) => read.catch(() => null)));
  return fixes.filter((fix) => fix !== null).sort((a, b) => b.at - a.at)[0] ?? null;
}
