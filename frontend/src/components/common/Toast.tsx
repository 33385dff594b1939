import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Touchable } from './Touchable';

/** The toast that the screen in front is to show. */
export const ToastContext = createContext<ReactNode>(null);

/** Where a toast may stand. `style` lays it over a heading, so that it covers no control and moves none. */
export function ToastRoom({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().room, style]}>{useContext(ToastContext)}</View>;
}

interface Props {
  title: string;
  body: string;
  onOpen: () => void;
  onDismiss: () => void;
}

export function Toast({ title, body, onOpen, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const { onSolid } = useColors().neutral;
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Touchable onPress={() => onOpen()} style={styles.words}>
        <AppText variant="tiny" color={onSolid} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="label" color={onSolid} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {body}
        </AppText>
      </Touchable>
      <IconButton label="Dismiss" icon="close" variant="filled" onPress={onDismiss} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.inner,
    backgroundColor: colors.neutral.solid,
  },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: space.md },
}));
