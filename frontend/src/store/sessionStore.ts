import type { Session } from '@campus/domain/schemas/account';
import { create } from 'zustand';
import { currentSession } from '@/services/session/credentials';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from '@/services/session/preferences';
import { inBackground } from '@/utils/inBackground';

export type Account = Session & { preferences: Preferences };

interface SessionState {
  /** `undefined` while restoring, and null when signed out. */
  account: Account | null | undefined;
}

export const useSessionStore = create<SessionState>(() => ({ account: undefined }));

async function follow(session: Session | null | undefined): Promise<void> {
  if (!session) return useSessionStore.setState({ account: session });
  const preferences = await readPreferences().catch(() => DEFAULT_PREFERENCES);
  if (currentSession.getState() === session) useSessionStore.setState({ account: { ...session, preferences } });
}

currentSession.subscribe((session) => inBackground(follow(session)));
inBackground(follow(currentSession.getState()));

export function changePreferences(change: Partial<Preferences>): void {
  const { account } = useSessionStore.getState();
  if (!account) return;
  const preferences = { ...account.preferences, ...change };
  useSessionStore.setState({ account: { ...account, preferences } });
  inBackground(writePreferences(change));
}
