import { batteryBand } from '@campus/domain/rules/battery';
import { SECOND } from '@campus/domain/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { BATTERY_TONES } from './wording';

interface Props {
  inBackground: boolean;
  batteryPct: number | null;
  intervalMs: number;
}

export function TrackingPill({ inBackground, batteryPct, intervalMs }: Props): ReactElement {
  const band = batteryBand(batteryPct);
  const tone = band === 'unknown' ? 'brand' : BATTERY_TONES[band];
  const { tint, solid } = useColors()[tone];
  const facts = [
    inBackground ? 'Background location on' : 'Location on',
    batteryPct === null ? 'Battery unknown' : `Battery ${batteryPct}%`,
    `Every ${intervalMs / SECOND} s`,
  ];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint, borderColor: solid }]}>
      <Icon name="my-location" size={16} tone={tone} />
      <AppText variant="tiny" tone={tone} style={styles.text}>
        {facts.join(' · ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
