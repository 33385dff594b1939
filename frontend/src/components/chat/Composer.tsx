import { LIMITS } from '@campus/domain/rules/limits';
import { textLength } from '@campus/domain/rules/text';
import { hasContent } from '@campus/domain/schemas/report';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useColors, useIsDeskSize } from '@/theme';
import { Button, IconButton } from '../common/Button';
import { Callout } from '../common/Callout';
import { Field } from '../common/Field';
import { Row, Stack } from '../common/Layout';

interface Props {
  text: string;
  photo: { uri: string | undefined } | undefined;
  busy: boolean;
  problem: string | undefined;
  onType: (text: string) => void;
  onCamera: () => void;
  onGallery: () => void;
  onRemovePhoto: () => void;
  onSend: () => void;
}

/** Safari ends a composition before it sends the Enter that ended it, so only this code marks that key. */
const INPUT_METHOD_KEY = 229;

const TOO_LONG = `A message can be at most ${LIMITS.messageText.toLocaleString('en')} characters.`;

export function Composer({ text, photo, busy, problem, ...on }: Props): ReactElement {
  const { brand } = useColors();
  const atDesk = useIsDeskSize();
  const tooLong = textLength(text) > LIMITS.messageText;
  const sendable = hasContent(text, photo ? 1 : 0) && !tooLong;
  // A browser's box does not grow with its text, as a phone's does.
  const rows = text.includes('\n') || text.length > (atDesk ? 60 : 18) ? 3 : 1;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    if (sendable) on.onSend();
  }

  return (
    <Stack gap="sm" style={styles.composer}>
      {problem && <Callout tone="danger" icon="error-outline" text={problem} />}
      {photo && (
        <Row>
          <Image source={photo.uri} accessibilityLabel="Photo to send" cachePolicy="none" style={styles.photo} />
          <Button label="Remove photo" icon="close" size="small" variant="bare" onPress={on.onRemovePhoto} />
        </Row>
      )}
      <View style={styles.line}>
        <IconButton label="Open the camera" icon="photo-camera" onPress={on.onCamera} />
        <IconButton label="Choose from the gallery" icon="image" onPress={on.onGallery} />
        <View style={styles.field}>
          <Field
            label="Message"
            hideLabel
            placeholder="Message"
            multiline
            {...(Platform.OS === 'web' && { numberOfLines: rows, onKeyPress: atDesk ? sendOnEnter : undefined })}
            value={text}
            onChangeText={on.onType}
            limit={LIMITS.messageText}
            error={tooLong ? TOO_LONG : undefined}
            style={styles.input}
          />
        </View>
        {busy ? (
          <ActivityIndicator aria-label="Working" color={brand.text} style={styles.spinner} />
        ) : (
          <IconButton
            label="Send message"
            icon="send"
            variant="filled"
            tone="brand"
            disabled={!sendable}
            onPress={on.onSend}
          />
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1, marginRight: space.sm },
  input: { minHeight: TOUCH_TARGET, maxHeight: 128, paddingVertical: 11 },
  photo: { width: 64, height: 64, marginLeft: space.sm, borderRadius: radius.inner },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
