import { bannerAlerts } from '@campus/domain/rules/alertLife';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertBanner } from '@/components/alerts/AlertBanner';
import { useAlertClock, useRecentAlerts } from '@/hooks/alerts/useAlerts';
import { useAlertSource } from './useAlertSource';

export function HomeAlertBanner(): ReactElement {
  const navigation = useNavigation();
  const alerts = useRecentAlerts();
  const now = useAlertClock(alerts);
  const sourceOf = useAlertSource();
  return (
    <>
      {bannerAlerts(alerts, now).map((alert) => (
        <AlertBanner
          key={alert.id}
          alert={alert}
          orgName={sourceOf(alert).orgName}
          onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' })}
        />
      ))}
    </>
  );
}
