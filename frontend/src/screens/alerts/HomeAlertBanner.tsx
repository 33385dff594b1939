import { bannerAlerts } from '@campus/domain/rules/alertLife';
import type { Alert } from '@campus/domain/schemas/alert';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { AlertBanner } from '@/components/alerts/AlertBanner';
import { ScrollToTopContext } from '@/components/common/Screen';
import { useAlertClock, useRecentAlerts } from '@/hooks/alerts/useAlerts';
import { useShowing } from '@/hooks/notices/useNotices';
import { useAlertSource } from './useAlertSource';

function Banner({ alert }: { alert: Alert }): ReactElement {
  const navigation = useNavigation();
  const { orgName } = useAlertSource()(alert);
  useShowing(`/alerts/${alert.id}`, 'summary');
  // It stands in for the strip, so it must not arrive out of sight.
  const scrollToTop = useContext(ScrollToTopContext);
  useEffect(() => void (alert.severity === 'emergency' && scrollToTop()), [alert.severity, scrollToTop]);
  return <AlertBanner alert={alert} orgName={orgName} onPress={() => navigation.navigate('Alert', { id: alert.id })} />;
}

export function HomeAlertBanner(): ReactElement {
  const alerts = useRecentAlerts();
  const now = useAlertClock(alerts);
  return (
    <>
      {bannerAlerts(alerts, now).map((alert) => (
        <Banner key={alert.id} alert={alert} />
      ))}
    </>
  );
}
