import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useColors, type TextVariant, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  /** For text on a solid ground. */
  color?: string;
  centered?: boolean;
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, subtitle: 2 };

export function AppText({ variant = 'body', tone, color, centered, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const toneColor = tone === 'muted' ? colors.muted : tone ? colors[tone].text : colors.ink;
  const level = HEADING_LEVELS[variant];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[typography[variant], { color: color ?? toneColor }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
