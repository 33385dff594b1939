import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/common/Screen';
import { Loaded } from '@/components/common/States';
import { AccountContext, useAccount } from '@/hooks/account/useAccount';
import { OrgContext, useOrgs } from '@/hooks/organizations/useOrgs';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { NameScreen } from '@/screens/auth/NameScreen';
import { PermissionsScreen } from '@/screens/auth/PermissionsScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { createQueryClient } from '@/services/api/serverCache';
import { running } from '@/services/live/deviceLive';
import { restoreSession } from '@/services/session/credentials';
import { useSessionStore, type Account } from '@/store/sessionStore';
import { FetchTheRest } from './FetchTheRest';
import { MemberApp } from './MemberApp';

function NextStep(): ReactElement | null {
  const { user, preferences } = useAccount();
  const orgs = useOrgs();

  if (!user.named) return <NameScreen />;
  if (!orgs.data)
    return (
      <Screen>
        <Loaded query={orgs}>{() => null}</Loaded>
      </Screen>
    );
  const org = orgs.data.find(({ id }) => id === preferences.orgId) ?? orgs.data[0];
  if (!org) return <JoinScreen />;
  if (!preferences.permissionsExplained) return <PermissionsScreen />;
  return (
    <OrgContext value={org}>
      <MemberApp />
    </OrgContext>
  );
}

function SignedIn({ account }: { account: Account }): ReactElement | null {
  const ready = useStore(running);
  if (ready?.userId !== account.user.id) return null;
  return (
    <QueryClientProvider client={ready.queryClient}>
      <AccountContext value={account}>
        <NextStep />
      </AccountContext>
    </QueryClientProvider>
  );
}

function SignedOut(): ReactElement {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <SignInScreen />
      <FetchTheRest />
    </QueryClientProvider>
  );
}

/** The steps before the app proper stand outside the navigator, so that a link survives signing in. */
export function Entrance(): ReactElement | null {
  const account = useSessionStore((state) => state.account);
  const [error, setError] = useState<unknown>(null);
  const restore = (): void => void restoreSession().catch(setError);
  useEffect(restore, []);

  const settled = account !== undefined || Boolean(error);
  useEffect(() => void (settled && SplashScreen.hide()), [settled]);

  if (account) return <SignedIn key={account.user.id} account={account} />;
  if (account === null) return <SignedOut />;
  return settled ? (
    <Screen>
      <Loaded query={{ data: undefined, error, refetch: restore }}>{() => null}</Loaded>
    </Screen>
  ) : null;
}
