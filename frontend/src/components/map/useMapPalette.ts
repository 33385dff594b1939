import { useMemo } from 'react';
import { useColors, useIsDark } from '@/theme';
import type { MapPalette } from './surface';

export function useMapPalette(): MapPalette {
  const colors = useColors();
  const dark = useIsDark();
  return useMemo(
    () => ({
      dark,
      ground: dark ? colors.page : colors.fill,
      grid: `${colors.hairline}${dark ? '55' : '88'}`,
      // See-through, so that streets show under a building and overlapping buildings both show.
      building: `${colors.brand.solid}${dark ? '38' : '1F'}`,
      wall: colors.outline,
      text: colors.neutral.text,
      control: colors.card,
      trail: colors.brand.solid,
      markerRim: colors.brand.onSolid,
      marker: {
        report: colors.danger.solid,
        person: colors.brand.solid,
        destination: colors.safe.solid,
        alarm: colors.alarmGround,
      },
    }),
    [colors, dark],
  );
}
