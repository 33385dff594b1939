import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useGuardedPress } from './useGuardedPress';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A second tap on it is a slip. Without this it can be pressed at speed, as a stepper or a shutter is. */
  once?: boolean;
}

const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const DISABLED: ViewStyle = { opacity: 0.45 };

/** Everything that can be tapped shows it the same way, and ignores a tap meant for what was there before. */
export function Touchable({ style, disabled, once, onPress, ...rest }: Props): ReactElement {
  const guarded = useGuardedPress({ onPress, disabled, repeats: !once, busy: rest['aria-busy'] });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...rest}
      {...guarded}
    />
  );
}
