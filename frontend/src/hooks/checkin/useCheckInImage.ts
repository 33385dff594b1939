import type { LatLon } from '@campus/domain/rules/geo';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { Campus, CampusMapHandle } from '@/components/map/types';

/** Four decimals are about ten metres, which is less than the pin covers. */
const SAME_PICTURE_DECIMALS = 4;

/**
 * Gives the function that pictures the map. A browser opens another app only straight after a tap,
 * so there the picture is made ahead.
 */
export function useCheckInImage(
  map: RefObject<CampusMapHandle | null>,
  campus: Campus,
  point: LatLon | null,
): () => Promise<string | null> {
  const ahead = useRef<Promise<string | null>>(undefined);
  const spot = point && [point.lat, point.lon].map((degrees) => degrees.toFixed(SAME_PICTURE_DECIMALS)).join();

  useEffect(() => {
    if (Platform.OS === 'web') ahead.current = map.current?.capture();
  }, [map, campus, spot]);

  return async () => (await (ahead.current ?? map.current?.capture())) ?? null;
}
