import { SECOND } from '@campus/domain/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { formatClock } from './wording';

export function Countdown({ leftMs, totalMs }: { leftMs: number; totalMs: number }): ReactElement {
  const colors = useColors();
  const seconds = Math.ceil(leftMs / SECOND);
  return (
    <View role="timer" accessible aria-label={`${formatClock(leftMs)} left`}>
      {/* Drawn afresh each second from the deadline. Playing, it would drift in a pocket and draw every frame. */}
      <CountdownCircleTimer
        key={seconds}
        size={80}
        strokeWidth={6}
        duration={totalMs / SECOND}
        initialRemainingTime={seconds}
        colors={colors.brand.solid as ColorFormat}
        trailColor={colors.hairline as ColorFormat}
      >
        {() => (
          <AppText variant="strong" maxFontSizeMultiplier={1.2} style={styles.digits}>
            {formatClock(leftMs)}
          </AppText>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
