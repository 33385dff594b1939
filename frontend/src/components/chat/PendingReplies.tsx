import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { AppText } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { Row } from '../common/Layout';

export interface PendingReply {
  text: string;
  /** Why it was not sent. Without one it is on its way. */
  problem: string | undefined;
}

interface Props {
  replies: PendingReply[];
  onRetry: ((text: string) => void) | undefined;
  onDiscard: (text: string) => void;
}

/** Ready replies that the server has not confirmed. */
export function PendingReplies({ replies, onRetry, onDiscard }: Props): ReactElement | null {
  const styles = useStyles();
  if (replies.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.list} contentContainerStyle={styles.content}>
      {replies.map(({ text, problem }) =>
        problem ? (
          <Row key={text} gap="xs" role="alert" style={styles.failed}>
            <View style={styles.words}>
              <AppText variant="label" tone="danger">{`Not sent: “${text}”`}</AppText>
              <AppText variant="small" tone="danger">
                {problem}
              </AppText>
            </View>
            {onRetry && (
              <Button label="Retry" size="small" variant="outlined" tone="danger" onPress={() => onRetry(text)} />
            )}
            <IconButton label={`Discard “${text}”`} icon="close" tone="danger" onPress={() => onDiscard(text)} />
          </Row>
        ) : (
          <AppText key={text} variant="small" tone="muted" style={styles.sending}>{`Sending “${text}”…`}</AppText>
        ),
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flexGrow: 0, maxHeight: 168 },
  content: { gap: space.xs, paddingHorizontal: space.sm },
  failed: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.inner,
    backgroundColor: colors.danger.tint,
  },
  words: { flex: 1 },
  sending: { paddingHorizontal: space.xs },
}));
