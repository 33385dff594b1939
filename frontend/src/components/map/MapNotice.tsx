import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from '../common/Icon';
import { AppText } from '../common/AppText';

/** Stands where the map would be, when there is none to draw. */
export function MapNotice({ children }: { children: string }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      <Icon name="map" size={32} />
      <AppText variant="small" tone="muted" centered>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.gutter },
});
