import { isExpired } from '@campus/domain/rules/alertLife';
import type { ReactElement } from 'react';
import { Callout } from '@/components/common/Callout';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { useAlertClock, useAlertHistory, useRecentAlerts } from '@/hooks/alerts/useAlerts';
import { countOf } from '@/utils/format';
import { AlertItem } from './AlertItem';

export function AlertsScreen(): ReactElement {
  const history = useAlertHistory();
  const now = useAlertClock(history.data);
  const active = useRecentAlerts().filter((alert) => !isExpired(alert, now)).length;
  const outdated =
    history.data && history.error ? (
      <Callout
        tone="caution"
        icon="cloud-off"
        text="There may be newer alerts than these."
        action={{ label: 'Refresh', onPress: () => history.refetch() }}
      />
    ) : null;

  return (
    <Screen title="Alerts" subtitle={active > 0 ? countOf(active, 'active alert') : undefined} layout="fill">
      <PagedList
        query={history}
        header={outdated}
        keyOf={({ id }) => id}
        tracksView
        renderItem={(alert, inView) => <AlertItem alert={alert} now={now} inView={inView} />}
        empty={
          <EmptyState
            icon="notifications-none"
            title="No alerts"
            hint="Closures and warnings from security appear here."
          />
        }
      />
    </Screen>
  );
}
