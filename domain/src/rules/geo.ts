import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON MultiPolygon coordinates: polygons of rings of `[lon, lat]`. */
export type Outline = [number, number][][][];

interface Locatable extends LatLon {
  outline?: Outline | null;
}

const NEARBY_PLACE_M = 75;
const APPROXIMATE_ABOVE_M = 50;

export function metresBetween(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

export function isApproximate(accuracyM: number | null | undefined): boolean {
  return (accuracyM ?? 0) > APPROXIMATE_ABOVE_M;
}

function nearest<P extends Locatable>(point: LatLon, places: readonly P[], withinM: number): P | undefined {
  let best: P | undefined;
  let bestM = withinM;
  for (const place of places) {
    const metres = metresBetween(point, place);
    if (metres <= bestM) [best, bestM] = [place, metres];
  }
  return best;
}

/** The place whose outline holds the point, else the nearest within 75 m. */
export function placeAt<P extends Locatable>(point: LatLon, places: readonly P[]): P | undefined {
  const holding = places.filter(
    ({ outline }) =>
      outline && booleanPointInPolygon([point.lon, point.lat], { type: 'MultiPolygon', coordinates: outline }),
  );
  return nearest(point, holding, Infinity) ?? nearest(point, places, NEARBY_PLACE_M);
}
