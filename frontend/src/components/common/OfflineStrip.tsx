import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export function OfflineStrip({ text, onRetry }: { text: string; onRetry: () => void }): ReactElement {
  const { solid, onSolid } = useColors().danger;
  return (
    <Row role="alert" style={[styles.strip, { backgroundColor: solid, paddingTop: useSafeAreaInsets().top }]}>
      <Icon name="cloud-off" size={20} color={onSolid} />
      <AppText variant="label" color={onSolid} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
      <Touchable onPress={() => onRetry()} style={styles.retry}>
        <AppText variant="caption" color={onSolid}>
          Retry
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg },
  text: { flex: 1 },
  retry: { padding: space.lg },
});
