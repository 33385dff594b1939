import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

/** The crimson band of an overdue or alarmed escort. */
export function EmergencyHead({ icon, title, text }: Props): ReactElement {
  const { alarmGround, danger } = useColors();
  return (
    <Row gap="lg" style={[styles.head, { backgroundColor: alarmGround }]}>
      <Icon name={icon} size={40} color={danger.onSolid} />
      <View style={styles.words}>
        <AppText variant="subtitle" color={danger.onSolid} aria-live="assertive">
          {title}
        </AppText>
        <AppText color={danger.onSolid}>{text}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
  words: { flex: 1 },
});
