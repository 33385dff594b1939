import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import CheapRuler from 'cheap-ruler';

export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON MultiPolygon coordinates: polygons of rings of `[lon, lat]`. */
export type Outline = [number, number][][][];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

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

/** Measures as if the ground were flat, which a campus is. It stays clear of the poles, where widths vanish. */
const rulerAt = (lat: number): CheapRuler => new CheapRuler(Math.min(Math.abs(lat), 87), 'meters');

const shapeOf = (coordinates: Outline) => ({ type: 'MultiPolygon' as const, coordinates });

/** The box around a point, or around its outline if it has one, with a margin on every side. */
export function boundsOf({ lat, lon, outline }: Locatable, marginM: number): Bounds {
  const [minLon, minLat, maxLon, maxLat] = outline ? bbox(shapeOf(outline)) : [lon, lat, lon, lat];
  const [west, south, east, north] = rulerAt(minLat).bufferBBox([minLon, minLat, maxLon, maxLat], marginM);
  return { south, west, north, east };
}

/** The box outside which no point is at this place. */
export function reachOf(place: Locatable): Bounds {
  return boundsOf(place, NEARBY_PLACE_M + 1);
}

export function isWithin({ lat, lon }: LatLon, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** To the nearest wall, or to the point of a place with no outline. */
function metresToPlace(point: LatLon, place: Locatable): number {
  if (!place.outline) return metresBetween(point, place);
  const ruler = rulerAt(point.lat);
  const from: [number, number] = [point.lon, point.lat];
  const toRing = (ring: Outline[number][number]): number => ruler.distance(from, ruler.pointOnLine(ring, from).point);
  return place.outline.flat().reduce((least, ring) => Math.min(least, toRing(ring)), Infinity);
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
  const near = places.filter((place) => isWithin(point, reachOf(place)));
  const holding = near.filter(
    ({ outline }) => outline && booleanPointInPolygon([point.lon, point.lat], shapeOf(outline)),
  );
  return (
    nearest(holding, (place) => metresBetween(point, place), Infinity) ??
    nearest(near, (place) => metresToPlace(point, place), NEARBY_PLACE_M)
  );
}
