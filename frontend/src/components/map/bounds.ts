import { boundsOf, metresBetween, type Bounds, type LatLon } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';

/** Around a lone point: enough to see its building and the neighbours. */
const LEAST_RADIUS_M = 60;
const WIDEST_RADIUS_M = 1500;
/** A farm or a hospital in another town must not shrink the main campus to a dot. */
const MAIN_CAMPUS_RADIUS_M = 4000;

/** The box around the points and their accuracy circles. */
export function boundsAround(points: readonly (LatLon & { accuracyM?: number | null })[]): Bounds | null {
  if (points.length === 0) return null;
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon, accuracyM } of points) {
    const around = boundsOf({ lat, lon }, Math.min(Math.max(accuracyM ?? 0, LEAST_RADIUS_M), WIDEST_RADIUS_M));
    box.south = Math.max(Math.min(box.south, around.south), -90);
    box.north = Math.min(Math.max(box.north, around.north), 90);
    box.west = Math.min(box.west, around.west);
    box.east = Math.max(box.east, around.east);
  }
  return box;
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function campusBounds(places: readonly Place[]): Bounds | null {
  const middle = { lat: median(places.map(({ lat }) => lat)), lon: median(places.map(({ lon }) => lon)) };
  const main = places.filter((place) => metresBetween(middle, place) <= MAIN_CAMPUS_RADIUS_M);
  return boundsAround(main.length > 0 ? main : places);
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && a.east >= b.west && a.south <= b.north && a.north >= b.south;
}
