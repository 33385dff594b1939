import type { Escort } from '@campus/domain/schemas/escort';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { formatTime } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EscortBadges } from './EscortBadges';
import { batteryForStaff, destinationOf } from './wording';

interface Props {
  escort: Escort;
  onOpen: (id: string) => void;
}

export const EscortRow = memo(function EscortRow({ escort, onOpen }: Props): ReactElement {
  return (
    <Card tone={escort.status === 'alarm' ? 'danger' : undefined} onPress={() => onOpen(escort.id)} style={styles.card}>
      <EscortBadges escort={escort} />
      <AppText variant="strong">{escort.userName}</AppText>
      <AppText variant="small" tone="muted">
        {`To ${destinationOf(escort)} · due ${formatTime(escort.deadline)}\n${batteryForStaff(escort)}`}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: space.xs, padding: space.lg } });
