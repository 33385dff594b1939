import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useColors, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 24, tone, color }: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={color ?? (tone ? colors[tone].text : colors.muted)} />
  );
}

export function IconDisc({
  name,
  size = 44,
  tone = 'brand',
  solid,
}: Omit<Props, 'color'> & { solid?: boolean }): ReactElement {
  const colors = useColors()[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: solid ? colors.solid : colors.tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={solid ? colors.onSolid : colors.text} />
    </View>
  );
}
