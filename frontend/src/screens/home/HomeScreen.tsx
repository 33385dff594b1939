import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useOrg } from '@/hooks/useOrgs';
import { HomeAlertBanner } from '../alerts/HomeAlertBanner';
import { HomeEscortCard } from '../escort/HomeEscortCard';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Campus Safety" subtitle={useOrg().name}>
      <HomeEscortCard />
      <HomeAlertBanner />
      <Button label="Report a Problem" onPress={() => navigation.navigate('ReportForm')} />
      <Button label="Escort Me" onPress={() => navigation.navigate('Escort')} />
      <Button label="Check-In" onPress={() => navigation.navigate('CheckIn')} />
    </Screen>
  );
}
