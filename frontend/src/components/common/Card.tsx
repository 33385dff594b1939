import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, useColors, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** A tinted ground and a strong border, for something live or chosen. */
  tone?: Tone;
  raised?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, raised, onPress, style }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const look = [
    styles.card,
    raised && styles.raised,
    tone && { backgroundColor: colors[tone].tint, borderColor: colors[tone].solid },
    style,
  ];
  return onPress ? (
    <Touchable once onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  raised: { boxShadow: colors.shadow },
}));
