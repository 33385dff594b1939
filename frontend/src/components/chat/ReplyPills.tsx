import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, useIsDeskSize } from '@/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row, Stack } from '../common/Layout';

interface Props {
  replies: readonly string[];
  /** What else a press does. */
  caption?: string;
  onSend: (text: string) => void;
}

export function ReplyPills({ replies, caption, onSend }: Props): ReactElement {
  const wrap = useIsDeskSize();
  const pills = (
    <Row role="group" aria-label={caption ?? 'Ready replies'} wrap={wrap} style={styles.inset}>
      {replies.map((text) => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </Row>
  );
  return (
    <Stack gap="xs">
      {caption && (
        <AppText variant="caption" tone="muted" style={styles.inset}>
          {caption}
        </AppText>
      )}
      {wrap ? (
        pills
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {pills}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });
