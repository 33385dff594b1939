import type { Alert } from '@campus/domain/schemas/alert';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { EmptyState, Loaded } from '@/components/common/States';
import type { ScreenProps } from '@/config/screens';
import { useAlertClock, useAlertHistory, useRecentAlerts } from '@/hooks/alerts/useAlerts';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { AlertItem } from './AlertItem';

function Found({ alert }: { alert: Alert }): ReactElement {
  return <AlertItem alert={alert} now={useAlertClock([alert])} inView />;
}

/** One alert, whole. An active one is already on the device, so it needs no signal. */
export function AlertScreen({ route }: ScreenProps<'Alert'>): ReactElement {
  const history = useAlertHistory();
  const alert = [...useRecentAlerts(), ...(history.data ?? [])].find(({ id }) => id === route.params.id);
  const orgName = useOrgs().data?.find(({ id }) => id === alert?.orgId)?.name;
  useEffect(() => void (alert ?? history.error ?? history.loadMore()));

  return (
    <Screen title="Alert" subtitle={orgName} onBack={useGoBack()}>
      {alert ? (
        <Found alert={alert} />
      ) : (
        <Loaded query={history.error || history.loadingMore ? { ...history, data: undefined } : history}>
          {() => <EmptyState icon="search-off" title="This alert was not found" hint="Look for it under Alerts." />}
        </Loaded>
      )}
    </Screen>
  );
}
