import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openPrivacyPage } from '@/services/device/privacyPage';
import { space, TOUCH_TARGET } from '@/theme';
import { inBackground } from '@/utils/inBackground';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function PrivacyLink(): ReactElement {
  return (
    <Touchable once onPress={() => inBackground(openPrivacyPage())} style={styles.link}>
      <AppText variant="small" tone="muted" style={styles.text}>
        Privacy
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  text: { textDecorationLine: 'underline' },
});
