import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'bare';
  tone?: Tone;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useLook(variant: Props['variant'], tone: Tone): { ink: string; ground: ViewStyle } {
  const colors = useColors();
  const { solid, onSolid, text } = colors[tone];
  if (variant === 'filled') return { ink: onSolid, ground: { backgroundColor: solid } };
  return {
    ink: text,
    ground: variant === 'outlined' ? { backgroundColor: colors.card, borderWidth: 1, borderColor: text } : {},
  };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  size = 'regular',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const { ink, ground } = useLook(variant, tone);
  return (
    <Touchable
      once
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles[size], ground, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant={TEXT[size]} color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** `label` is read aloud in place of the icon. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'bare',
  tone = 'neutral',
  disabled,
  style,
}: Omit<Props, 'size' | 'busy'> & { icon: IconName }): ReactElement {
  const { ink, ground } = useLook(variant, tone);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={[styles.round, ground, style]}>
      <Icon name={icon} color={ink} />
    </Touchable>
  );
}

const TEXT = { small: 'label', regular: 'strong', large: 'heading' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { paddingHorizontal: space.md, gap: 6 },
  regular: { paddingHorizontal: space.gutter },
  large: { paddingHorizontal: space.xl, minHeight: 56, borderRadius: radius.sheet },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
