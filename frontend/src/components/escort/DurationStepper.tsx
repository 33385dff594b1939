import { MAX_ESCORT_MINUTES, MIN_ESCORT_MINUTES } from '@campus/domain/rules/escortTiming';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';

const STEP = 5;

export function DurationStepper({
  minutes,
  onChange,
}: {
  minutes: number;
  onChange: (minutes: number) => void;
}): ReactElement {
  return (
    <Row>
      <IconButton
        label="Less time"
        icon="remove"
        variant="outlined"
        tone="brand"
        disabled={minutes <= MIN_ESCORT_MINUTES}
        onPress={() => onChange((Math.ceil(minutes / STEP) - 1) * STEP)}
      />
      <AppText variant="heading" centered aria-live="polite" style={styles.value}>
        {`${minutes} minutes`}
      </AppText>
      <IconButton
        label="More time"
        icon="add"
        variant="outlined"
        tone="brand"
        disabled={minutes >= MAX_ESCORT_MINUTES}
        onPress={() => onChange((Math.floor(minutes / STEP) + 1) * STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
