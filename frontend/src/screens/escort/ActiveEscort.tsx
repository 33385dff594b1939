import { metresBetween } from '@campus/domain/rules/geo';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Card } from '@/components/common/Card';
import { Row, Stack } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { ConfirmSheet } from '@/components/common/Sheet';
import { Countdown } from '@/components/escort/Countdown';
import { EmergencyHead } from '@/components/escort/EmergencyHead';
import { destinationMarker } from '@/components/escort/markers';
import { StartClearance } from '@/components/escort/StartClearance';
import { destinationOf } from '@/components/escort/wording';
import { CampusMap } from '@/components/map/CampusMap';
import type { MapMarker } from '@/components/map/types';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useCancelEscort, useEscortClient } from '@/hooks/escorts/useEscort';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useDeviceNow } from '@/hooks/device/useNow';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { isAlarmed, msLeft, type Walk } from '@/services/escort/walk';
import { space } from '@/theme';
import { formatTime } from '@/utils/format';
import { inBackground } from '@/utils/inBackground';
import { isUndelivered, walkHeadline } from './walkHeadline';
import { WalkPill } from './WalkPill';
import { WalkProblem } from './WalkProblem';

const FIGURES_HEIGHT = 124;

export function ActiveEscort({ walk }: { walk: Walk }): ReactElement {
  const { pressHelp, pressSafe } = useEscortClient();
  const { escort } = walk;
  const shownOrg = useOrg();
  const org = useOrgs().data?.find(({ id }) => id === escort.orgId) ?? shownOrg;
  const campus = useCampusMap();
  const now = useDeviceNow(SECOND);
  const cancel = useCancelEscort();
  const [cancelling, setCancelling] = useState(false);

  const headline = walkHeadline(walk, now);
  const undelivered = isUndelivered(walk, now);
  const leftMs = msLeft(walk, now);
  const destination = destinationMarker(escort);
  const here = walk.cadence.last ?? escort.lastPoint;
  const markers: MapMarker[] = [destination];
  if (here) markers.push({ id: 'here', kind: 'person', lat: here.lat, lon: here.lon });

  const footer = (
    <>
      {(undelivered || isAlarmed(walk)) && <CallButtons org={org} urgent={undelivered} />}
      <Row gap="md">
        <Button
          label="I’m safe"
          icon="check"
          tone="safe"
          size="large"
          busy={walk.safeAt !== null && !undelivered}
          onPress={() => inBackground(pressSafe())}
          style={styles.press}
        />
        <Button
          label="Help"
          icon="warning"
          tone="danger"
          size="large"
          onPress={() => inBackground(pressHelp())}
          style={styles.press}
        />
      </Row>
      <StartClearance>
        {!headline && (
          <AppText variant="small" tone="muted" centered>
            Help alarms security at once.
          </AppText>
        )}
        <WalkPill walk={walk} />
      </StartClearance>
    </>
  );

  return (
    <Screen
      title="Escort Me"
      layout="fill"
      onBack={useGoBack()}
      footer={footer}
      actions={
        !headline && <Button label="Cancel escort" variant="bare" size="small" onPress={() => setCancelling(true)} />
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {headline && <EmergencyHead {...headline} />}
        <View style={styles.stage}>
          <CampusMap
            campus={campus}
            markers={markers}
            label="Map of your walk"
            inset={{ top: headline ? 0 : FIGURES_HEIGHT, bottom: 0 }}
            style={{ minHeight: headline ? 120 : 2 * FIGURES_HEIGHT }}
          />
          {!headline && (
            <Card raised style={styles.figures}>
              <Countdown leftMs={leftMs} totalMs={escort.expectedMinutes * MINUTE} />
              <View style={styles.words}>
                <AppText variant="heading" numberOfLines={2}>{`To ${destinationOf(escort)}`}</AppText>
                <AppText variant="small" tone="muted">
                  {`Due ${formatTime(now + leftMs)}`}
                  {here && ` · ${Math.round(metresBetween(here, destination)).toLocaleString('en')} m to go`}
                </AppText>
              </View>
            </Card>
          )}
        </View>
        <Stack gap="sm" style={styles.status}>
          <WalkProblem walk={walk} now={now} />
        </Stack>
      </ScrollView>
      <ConfirmSheet
        visible={cancelling && !headline}
        title="Cancel this escort?"
        text="Security stops following your walk."
        confirmLabel="Stop the escort"
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate(escort.id)}
        onClose={() => setCancelling(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  stage: { flexGrow: 1 },
  figures: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
  },
  words: { flex: 1 },
  status: { paddingHorizontal: space.md, paddingVertical: space.sm },
  press: { flex: 1, minHeight: 64, paddingHorizontal: space.md },
});
