import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, useIsDeskSize, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { ErrorCallout } from './Callout';
import { Row } from './Layout';
import { useGuardedPress } from './useGuardedPress';
import { Layer } from './Layer';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const guarded = useGuardedPress({ onPress, repeats: false });
  return <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} {...guarded} />;
}

/** Rises from the bottom on a phone, and stands in the middle on a desk. */
export function Sheet({ visible, title, onClose, children }: Props): ReactElement | null {
  const styles = useStyles();
  const centered = useIsDeskSize();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Layer transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, centered && styles.centered]}>
        <Backdrop onPress={onClose} />
        <View style={[styles.sheet, centered && styles.dialog, { paddingBottom: bottom }]}>
          {!centered && <View style={styles.grip} />}
          <Row style={styles.header}>
            <AppText variant="subtitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

interface ConfirmProps extends Props {
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  tone?: Tone;
  busy?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  tone = 'danger',
  busy,
  error,
  children,
  ...sheet
}: ConfirmProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <AppText>{text}</AppText>
      {children}
      <ErrorCallout error={error} />
      <Button label={confirmLabel} tone={tone} busy={busy} onPress={onConfirm} />
      <Button label="Cancel" variant="bare" tone="neutral" onPress={sheet.onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: { borderRadius: radius.sheet, paddingTop: space.md },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
  },
  header: { paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
}));
