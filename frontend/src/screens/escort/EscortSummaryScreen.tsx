import type { Escort } from '@campus/domain/schemas/escort';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { IconDisc } from '@/components/common/Icon';
import { Stack } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Loaded } from '@/components/common/States';
import { destinationOf } from '@/components/escort/wording';
import type { ScreenProps } from '@/config/screens';
import { useLoggedWalk } from '@/hooks/device/useBattery';
import { useEscort, useTrackingOn, useWalk } from '@/hooks/escorts/useEscort';
import { useGoBack } from '@/hooks/device/useGoBack';
import type { BatteryUse } from '@/services/battery/batteryUse';
import { space } from '@/theme';
import { formatSpan, formatTime } from '@/utils/format';

function BatteryRow({ batteryUse, minutes }: { batteryUse: BatteryUse; minutes: number }): ReactElement {
  const { startPct, forecastUsePct, latest, everPluggedIn } = batteryUse;
  if (startPct === null || latest.pct === null)
    return <ListRow icon="battery-unknown" title="Battery use is unknown" />;
  const levels = `${startPct}% to ${latest.pct}%`;
  const forecast = `The forecast was about ${forecastUsePct}% for ${minutes} minutes.`;
  return everPluggedIn ? (
    <ListRow icon="battery-charging-full" title={`Battery: ${levels}`} detail={`Plugged in on the way. ${forecast}`} />
  ) : (
    <ListRow
      icon="battery-std"
      title={`Battery used: ${Math.max(0, startPct - latest.pct)}%`}
      detail={`From ${levels}. ${forecast}`}
    />
  );
}

function Summary({ escort }: { escort: Escort }): ReactElement {
  const { id, status, startedAt, endedAt, expectedMinutes, alarm } = escort;
  const batteryUse = useLoggedWalk(id);
  const tracking = useTrackingOn();
  const walk = useWalk();
  if (!endedAt) return <Callout text="This escort is still running." />;

  const safe = status !== 'cancelled' && (!alarm || alarm.walkerSafeAt !== null);
  return (
    <>
      <Stack style={styles.head}>
        <IconDisc name={safe ? 'check' : 'flag'} tone={safe ? 'safe' : 'neutral'} size={88} />
        <AppText variant="title" aria-level={2} centered>
          {safe ? 'You’re safe' : status === 'cancelled' ? 'Escort cancelled' : 'Security ended this escort'}
        </AppText>
      </Stack>
      {status === 'alarm' && (
        <Callout
          tone="caution"
          text="Security sees that you are safe. They still close the alarm themselves, and may check on you."
        />
      )}
      <Card>
        <ListRow
          icon="flag"
          title={destinationOf(escort)}
          detail={`${formatTime(startedAt)} to ${formatTime(endedAt)}`}
        />
        <ListRow
          icon="timer"
          title={`Took ${formatSpan(Date.parse(endedAt) - Date.parse(startedAt))}`}
          detail={`You expected ${expectedMinutes} minutes.`}
        />
        {batteryUse && <BatteryRow batteryUse={batteryUse} minutes={expectedMinutes} />}
        {tracking === false && (
          <ListRow
            icon="location-off"
            tone="safe"
            title="Background location is off"
            detail="Your position is no longer shared."
          />
        )}
        {tracking && !walk && <ListRow icon="my-location" tone="caution" title="Turning background location off…" />}
      </Card>
    </>
  );
}

export function EscortSummaryScreen({ route }: ScreenProps<'EscortSummary'>): ReactElement {
  const navigation = useNavigation();
  const escort = useEscort(route.params.id);
  return (
    <Screen
      title="Escort summary"
      onBack={useGoBack()}
      footer={<Button size="large" label="Done" onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))} />}
    >
      <Loaded query={escort}>{(data) => <Summary escort={data} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', paddingTop: space.lg } });
