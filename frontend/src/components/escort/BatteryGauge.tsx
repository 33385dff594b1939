import { LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import type { BatteryForecast } from '@campus/domain/rules/batteryForecast';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors, type Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Layout';

const USED_OPACITY = 0.35;

/** A battery: solid for what is left on arrival, faint for what the walk uses, and a mark where updates slow. */
export function BatteryGauge({ forecast, tone }: { forecast: BatteryForecast; tone: Tone }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].solid;
  const { nowPct, arrivalPct } = forecast;
  const key = (label: string, look: object): ReactElement => (
    <Row gap="xs">
      <View style={[styles.swatch, look]} />
      <AppText variant="tiny" tone="muted">
        {label}
      </AppText>
    </Row>
  );

  return (
    <Stack gap="sm" accessible role="img" aria-label={`Battery gauge: ${nowPct}% now, about ${arrivalPct}% on arrival`}>
      <Row style={styles.battery}>
        <View style={styles.shell}>
          <View style={styles.cell}>
            <View style={{ width: `${arrivalPct}%`, backgroundColor }} />
            <View style={{ width: `${nowPct - arrivalPct}%`, backgroundColor, opacity: USED_OPACITY }} />
            <View style={[styles.mark, styles.threshold]} />
          </View>
        </View>
        <View style={styles.terminal} />
      </Row>
      <Row wrap gap="md" style={styles.legend}>
        {key('On arrival', { backgroundColor })}
        {key('This walk', { backgroundColor, opacity: USED_OPACITY })}
        {key(`${LOW_BATTERY_BELOW_PCT}%`, styles.mark)}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  battery: { gap: 2 },
  shell: {
    flex: 1,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.inner,
    backgroundColor: colors.card,
  },
  cell: { flexDirection: 'row', height: 30, overflow: 'hidden', borderRadius: radius.inner - 5 },
  terminal: { width: 4, height: 14, borderRadius: 2, backgroundColor: colors.outline },
  threshold: { position: 'absolute', top: 0, bottom: 0, left: `${LOW_BATTERY_BELOW_PCT}%` },
  mark: { width: 2, backgroundColor: colors.ink },
  legend: { rowGap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
}));
