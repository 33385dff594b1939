import type { LatLon } from '@campus/domain/rules/geo';

/** Five decimals are about a metre. */
export function formatPoint({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
