import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET, useIsDeskSize, type Tone } from '@/theme';
import { IconButton } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  body: string;
  tone: Tone;
  onOpen: () => void;
  onDismiss: () => void;
}

export function Toast({ title, body, tone, onOpen, onDismiss }: Props): ReactElement {
  // On a phone it stands below the header, whose buttons must stay in reach.
  const top = useSafeAreaInsets().top + (useIsDeskSize() ? 0 : TOUCH_TARGET);
  return (
    <Animated.View entering={FadeIn} role="status" style={[styles.place, { top }]}>
      <Card raised tone={tone} style={styles.card}>
        <View style={styles.words}>
          <ListRow
            icon="notifications"
            tone={tone}
            title={title}
            detail={body}
            detailLines={3}
            trailing={null}
            onPress={onOpen}
          />
        </View>
        <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: 440, padding: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.sm, paddingLeft: space.md },
  words: { flex: 1 },
});
