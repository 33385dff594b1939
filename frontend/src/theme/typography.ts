import { Platform, type TextStyle } from 'react-native';

/** Phones scale points by the user's text size. Browsers do that only for `rem`. */
export function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

function style(size: number, lineHeight: number, rest: TextStyle = {}): TextStyle {
  return { fontSize: scalable(size), lineHeight: scalable(lineHeight), ...rest };
}

export const typography = {
  title: style(28, 34, { fontWeight: '700', letterSpacing: -0.4 }),
  subtitle: style(20, 26, { fontWeight: '700', letterSpacing: -0.2 }),
  heading: style(18, 24, { fontWeight: '600' }),
  body: style(16, 24),
  strong: style(16, 24, { fontWeight: '600' }),
  small: style(14, 20),
  label: style(14, 20, { fontWeight: '600' }),
  tiny: style(12, 16),
  caption: style(12, 16, { fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' }),
};

export type TextVariant = keyof typeof typography;
