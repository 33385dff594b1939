import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const DISABLED: ViewStyle = { opacity: 0.45 };

/** Everything that can be tapped shows it the same way. */
export function Touchable({ style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...rest}
    />
  );
}
