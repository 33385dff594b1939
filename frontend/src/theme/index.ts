import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light, type Colors } from './colors';
import { DESK_MIN_WIDTH } from './spacing';

export type { Tone } from './colors';
export { COLUMN_WIDTH, radius, space, TOUCH_TARGET } from './spacing';
export { scalable, typography, type TextVariant } from './typography';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

export function useIsDeskSize(): boolean {
  return useWindowDimensions().width >= DESK_MIN_WIDTH;
}

/** Builds a component's styles once per scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
