import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type Tone } from '@/theme';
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
  return (
    <Animated.View entering={FadeIn} role="status" style={[styles.place, { top: useSafeAreaInsets().top }]}>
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
