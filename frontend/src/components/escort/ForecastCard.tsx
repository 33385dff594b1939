import { CRITICAL_BATTERY_PCT, isBatteryLow, LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import type { DrainRate } from '@campus/domain/rules/batteryDrain';
import { RESERVE_MINUTES, type BatteryForecast, type BatteryOutlook } from '@campus/domain/rules/batteryForecast';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { BatteryGauge } from './BatteryGauge';

const LOOKS: Record<BatteryOutlook, { tone: Tone; icon: IconName; title: string }> = {
  fine: { tone: 'safe', icon: 'battery-full', title: 'Enough battery for this walk' },
  willSlow: { tone: 'caution', icon: 'battery-2-bar', title: 'Updates will slow down' },
  mayNotLast: { tone: 'danger', icon: 'battery-alert', title: 'Your battery may not last' },
};

function consequence({ outlook, nowPct }: BatteryForecast): string | undefined {
  if (outlook === 'mayNotLast')
    return `This walk plus ${RESERVE_MINUTES} minutes would leave under ${CRITICAL_BATTERY_PCT}%. If your phone dies, security stops seeing you and you cannot press Help.`;
  if (outlook === 'willSlow')
    return `Your battery ${isBatteryLow(nowPct) ? 'is' : 'will fall'} below ${LOW_BATTERY_BELOW_PCT}%, so updates will slow to one a minute. Help still goes at once.`;
}

interface Props {
  forecast: BatteryForecast;
  minutes: number;
  rate: DrainRate;
  /** Other ways to get home, shown when the battery may not last. */
  alternatives: ReactNode;
}

export function ForecastCard({ forecast, minutes, rate, alternatives }: Props): ReactElement {
  const { outlook, nowPct, arrivalPct } = forecast;
  const { tone, icon, title } = LOOKS[outlook];
  const perHour = `${Math.round(rate.pctPerHour)}% an hour`;
  const warning = consequence(forecast);
  return (
    <Card tone={outlook === 'fine' ? undefined : tone} style={styles.card}>
      <Row>
        <Icon name={icon} tone={tone} />
        <AppText variant="heading" tone={tone} role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText variant="strong">{`${nowPct}% now. About ${arrivalPct}% when you arrive in ${minutes} minutes.`}</AppText>
      <BatteryGauge forecast={forecast} tone={tone} />
      {warning && <AppText variant="small">{warning}</AppText>}
      {outlook === 'mayNotLast' && alternatives}
      <AppText variant="tiny" tone="muted">
        {rate.learned
          ? `An estimate, from this phone’s past escorts: ${perHour}.`
          : `An estimate, assuming ${perHour} until this phone’s own rate is known.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.lg }, title: { flex: 1 } });
