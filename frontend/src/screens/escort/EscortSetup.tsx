import { OVERDUE_GRACE_MS, suggestedMinutes } from '@campus/domain/rules/escortTiming';
import { isApproximate, metresBetween } from '@campus/domain/rules/geo';
import { MINUTE } from '@campus/domain/rules/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { ListRow, SectionLabel } from '@/components/common/ListRow';
import { SettingsLink } from '@/components/common/PermissionCard';
import { Screen } from '@/components/common/Screen';
import { DurationStepper } from '@/components/escort/DurationStepper';
import { StartClearance } from '@/components/escort/StartClearance';
import { CampusMap } from '@/components/map/CampusMap';
import { formatPoint } from '@/components/map/formatPoint';
import { LocationPicker } from '@/components/map/LocationPicker';
import type { MapMarker, PickedPoint } from '@/components/map/types';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useDeskStaffing } from '@/hooks/organizations/useDeskStaffing';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { usePosition } from '@/hooks/device/usePosition';
import { radius } from '@/theme';
import { BatteryWarning } from './BatteryWarning';

const MINUTES_WITHOUT_A_FIX = 15;

export function EscortSetup(): ReactElement {
  const org = useOrg();
  const campus = useCampusMap();
  const goBack = useGoBack();
  const staffed = useDeskStaffing('security');
  const { fix, access, ask } = usePosition();
  const [destination, setDestination] = useState<PickedPoint | null>(null);
  const [chosenMinutes, setChosenMinutes] = useState<number>();
  const [step, setStep] = useState<'plan' | 'pick' | 'warn'>('plan');

  const suggested = fix && destination ? suggestedMinutes(fix, destination) : undefined;
  const minutes = chosenMinutes ?? suggested ?? MINUTES_WITHOUT_A_FIX;

  if (step === 'warn' && destination)
    return <BatteryWarning destination={destination} minutes={minutes} onBack={() => setStep('plan')} />;

  const markers: MapMarker[] = [];
  if (destination) markers.push({ id: 'destination', kind: 'destination', lat: destination.lat, lon: destination.lon });
  if (fix) markers.push({ id: 'here', kind: 'person', lat: fix.lat, lon: fix.lon });

  const advance = (): void => {
    // The walker starts with the time that they saw, wherever the next fix falls.
    if (destination) setChosenMinutes(minutes);
    setStep(destination ? 'warn' : 'pick');
  };

  return (
    <Screen
      title="Escort Me"
      subtitle="Security follows your walk until you are safe"
      onBack={goBack}
      footer={
        <>
          <Button size="large" label={destination ? 'Continue' : 'Choose destination'} onPress={advance} />
          <StartClearance>
            <AppText variant="small" tone="muted" centered>
              {`When time is up you are asked if you are safe. No answer in ${OVERDUE_GRACE_MS / MINUTE} minutes alarms security.`}
            </AppText>
          </StartClearance>
        </>
      }
    >
      {staffed === false && (
        <Callout
          tone="caution"
          icon="person-off"
          text="Nobody is at the security desk right now, so an alarm may not be seen at once."
        >
          <CallButtons org={org} />
        </Callout>
      )}
      <Card>
        <SectionLabel>Destination</SectionLabel>
        <ListRow
          icon="flag"
          title={destination ? (destination.placeName ?? formatPoint(destination)) : 'Where are you going?'}
          detail={destination ? 'Tap to change' : 'Search for a place, or drop a pin'}
          onPress={() => setStep('pick')}
        />
      </Card>
      <Card>
        <SectionLabel>Expected time</SectionLabel>
        <DurationStepper minutes={minutes} onChange={setChosenMinutes} />
        {fix && destination && (
          <AppText variant="small" tone="muted">
            {`Suggested: ${suggested} min for ${Math.round(metresBetween(fix, destination)).toLocaleString('en')} m in a straight line.`}
          </AppText>
        )}
      </Card>
      {isApproximate(fix?.accuracyM) && (
        <Callout
          tone="caution"
          icon="location-searching"
          text="Your location is only approximate. Allow precise location, so that security can find you."
        />
      )}
      {access && access !== 'granted' && campus.places.length === 0 && (
        <Callout
          text="This campus has no places on its map yet, so the map needs your location to open."
          action={access === 'unasked' ? { label: 'Allow location', onPress: ask } : null}
        >
          {access === 'denied' && <SettingsLink />}
        </Callout>
      )}
      {destination && (
        <CampusMap campus={campus} markers={markers} interactive={false} label="Map of your walk" style={styles.map} />
      )}
      <LocationPicker
        visible={step === 'pick'}
        title="Destination"
        campus={campus}
        value={destination}
        here={fix}
        onClose={() => setStep('plan')}
        onDone={(point) => {
          setDestination(point);
          if (destination) setChosenMinutes(undefined);
          setStep('plan');
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 140, borderRadius: radius.card } });
