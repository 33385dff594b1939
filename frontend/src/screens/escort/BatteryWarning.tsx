import { forecastBattery } from '@campus/domain/rules/batteryForecast';
import type { LatLon } from '@campus/domain/rules/geo';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { AccessProblem } from '@/components/escort/AccessProblem';
import { ApproximateLocation } from '@/components/escort/ApproximateLocation';
import { ForecastCard } from '@/components/escort/ForecastCard';
import { PowerNotes } from '@/components/escort/PowerNotes';
import { useDrainRate, usePowerStatus } from '@/hooks/device/useBattery';
import {
  useLocationApproximate,
  useNotificationsAllowed,
  useStartEscort,
  useTrackingAccess,
} from '@/hooks/escorts/useEscort';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { openAppSettings } from '@/services/device/systemLinks';
import { tracker } from '@/services/escort/tracker';
import { newClientId } from '@/utils/ids';

interface Props {
  destination: LatLon;
  minutes: number;
  onBack: () => void;
}

/** Stands before every start and before the permission prompt. It informs, and never blocks. */
export function BatteryWarning({ destination, minutes, onBack }: Props): ReactElement {
  const navigation = useNavigation();
  const org = useOrg();
  const power = usePowerStatus();
  const rate = useDrainRate();
  const access = useTrackingAccess();
  const notificationsAllowed = useNotificationsAllowed();
  const approximate = useLocationApproximate();
  const start = useStartEscort(approximate);
  const scroll = useRef<ScrollView>(null);
  const [clientId] = useState(newClientId);

  const forecast = power && rate && forecastBattery(power.pct, minutes, rate.pctPerHour);
  const plan = { destLat: destination.lat, destLon: destination.lon, expectedMinutes: minutes, clientId };
  const begin = (): void => start.mutate(plan, { onSettled: () => scroll.current?.scrollTo({ y: 0 }) });

  return (
    <Screen
      title="Before you start"
      onBack={onBack}
      scrollRef={scroll}
      footer={
        <>
          <AppText variant="small" tone="muted" centered>
            Security sees where you are until the escort ends.
          </AppText>
          <Button
            size="large"
            label={approximate ? 'Start escort anyway' : 'Start escort'}
            icon="directions-walk"
            busy={start.isPending}
            onPress={begin}
          />
        </>
      }
    >
      {start.isSuccess && access && access !== 'granted' && (
        <AccessProblem access={access} lead="The escort has not started." />
      )}
      <ErrorCallout error={start.error && new Error(`The escort has not started. ${start.error.message}`)} />
      {approximate && (
        <ApproximateLocation lead={start.data === 'approximate' ? 'The escort has not started.' : undefined} />
      )}
      <AppText variant="heading">Continuous background location can sharply reduce battery life.</AppText>
      {!tracker.worksInBackground && (
        <Callout
          tone="caution"
          icon="screen-lock-portrait"
          text="A browser can’t track in the background. Keep this page in front: it keeps the screen awake if it can."
        />
      )}
      {forecast && (
        <ForecastCard
          forecast={forecast}
          minutes={minutes}
          rate={rate}
          alternatives={
            <>
              <CallButtons org={{ ...org, emergencyPhone: org.securityPhone ? null : org.emergencyPhone }} urgent />
              <Button
                label="Check-In with a friend"
                icon="send"
                size="small"
                variant="outlined"
                onPress={() => navigation.navigate('CheckIn')}
              />
            </>
          }
        />
      )}
      {power && <PowerNotes power={power} />}
      {notificationsAllowed === false && tracker.worksInBackground && (
        <Callout
          tone="caution"
          icon="notifications-off"
          text="Notifications are off, so a locked phone can’t ask if you are safe when the time is up."
          action={openAppSettings && { label: 'Turn on', onPress: openAppSettings }}
        />
      )}
      <Card>
        <ListRow
          icon="my-location"
          title="What is shared"
          detail="Your name, position, destination and battery level."
        />
        <ListRow icon="shield" title="With whom" detail={`The security dispatchers and admins of ${org.name}.`} />
        <ListRow icon="timer-off" title="When it stops" detail="When you press “I’m safe”, or the escort ends." />
      </Card>
    </Screen>
  );
}
