import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';

/** A short line behind an icon. A tone makes it stand out. */
export function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant={tone ? 'label' : 'small'} tone={tone ?? 'muted'} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%', alignItems: 'flex-start' },
  text: { flexShrink: 1 },
});
