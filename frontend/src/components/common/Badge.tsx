import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';

export function Badge({ label, tone, round }: { label: string; tone: Tone; round?: boolean }): ReactElement {
  const { solid, onSolid } = useColors()[tone];
  return (
    <View style={[styles.badge, round && styles.round, { backgroundColor: solid }]}>
      <AppText variant="caption" color={onSolid} centered>
        {label}
      </AppText>
    </View>
  );
}

export function CountPill({ count, tone = 'danger' }: { count: number | undefined; tone?: Tone }): ReactElement | null {
  return count ? <Badge round label={count > 99 ? '99+' : String(count)} tone={tone} /> : null;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.badge },
  round: { borderRadius: radius.full },
});
