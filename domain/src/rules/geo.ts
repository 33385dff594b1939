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

const METRES_PER_DEGREE = 111_195;
const NEARBY_PLACE_M = 75;
const APPROXIMATE_ABOVE_M = 50;

export function metresBetween(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

export function isApproximate(accuracyM: number | null | undefined): boolean {
  return (accuracyM ?? 0) > APPROXIMATE_ABOVE_M;
}

/** To the nearest wall, or to the point of a place with no outline. A campus is small enough to treat as flat. */
function metresToPlace(point: LatLon, place: Locatable): number {
  if (!place.outline) return metresBetween(point, place);
  const eastPerDegree = METRES_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  let least = Infinity;
  for (const ring of place.outline.flat()) {
    const corners = ring.map(([lon, lat]) => ({
      x: (lon - point.lon) * eastPerDegree,
      y: (lat - point.lat) * METRES_PER_DEGREE,
    }));
    corners.forEach((from, index) => {
      const to = corners[index + 1] ?? from;
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const along = Math.min(1, Math.max(0, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1)));
      least = Math.min(least, Math.hypot(from.x + along * dx, from.y + along * dy));
    });
  }
  return least;
}

function nearest<P>(places: readonly P[], metresTo: (place: P) => number, withinM: number): P | undefined {
  let best: P | undefined;
  let bestM = withinM;
  for (const place of places) {
    const metres = metresTo(place);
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
  return (
    nearest(holding, (place) => metresBetween(point, place), Infinity) ??
    nearest(places, (place) => metresToPlace(point, place), NEARBY_PLACE_M)
  );
}
