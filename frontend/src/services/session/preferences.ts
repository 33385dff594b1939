import * as z from 'zod';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';
import { currentSession } from './credentials';

const preferencesSchema = z.object({
  orgId: z.string().optional(),
  /** `urgent` keeps only emergencies and one's own escort. */
  notifications: z.enum(['all', 'urgent']).default('all'),
  permissionsExplained: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const ID = 'current';

function records(): Records<Preferences> | undefined {
  const session = currentSession.getState();
  return session ? accountRecords(keyValue, session.user.id, 'preferences', preferencesSchema) : undefined;
}

export async function readPreferences(): Promise<Preferences> {
  return (await records()?.get(ID)) ?? preferencesSchema.parse({});
}

export async function writePreferences(preferences: Preferences): Promise<void> {
  await records()?.set(ID, preferences);
}
