import * as z from 'zod';
import { createSignal } from '@/utils/signal';
import { exclusive } from '../storage/exclusive';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';
import { currentSession } from './credentials';

const preferencesSchema = z.object({
  orgId: z.string().optional(),
  /** `urgent` keeps only emergencies and one's own escort. */
  notifications: z.enum(['all', 'urgent']).default('all'),
  permissionsExplained: z.boolean().default(false),
  /** Keeps a staff member's Android phone connected. */
  onDuty: z.boolean().optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

const ID = 'current';

const changed = createSignal<Partial<Preferences>>();
export const onPreferencesChange = changed.listen;

function records(): Records<Preferences> | undefined {
  const session = currentSession.getState();
  return session ? accountRecords(keyValue, session.user.id, 'preferences', preferencesSchema) : undefined;
}

export async function readPreferences(): Promise<Preferences> {
  return (await records()?.get(ID)) ?? DEFAULT_PREFERENCES;
}

/** Changes only what is named, so that defaults shown after a failed read replace nothing. */
export function writePreferences(change: Partial<Preferences>): Promise<void> {
  const own = records();
  changed.emit(change);
  return exclusive('preferences', async () => {
    await own?.set(ID, { ...((await own.get(ID)) ?? DEFAULT_PREFERENCES), ...change });
  });
}
