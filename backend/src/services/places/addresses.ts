import { placeAt, type LatLon, type Outline } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import { LRUCache } from 'lru-cache';
import type { Db, OrgRow, PlaceRow } from '../../database/tables';
import { allPlaces } from '../../repository/places';

interface Boxed {
  place: Place;
  south: number;
  north: number;
  west: number;
  east: number;
}

/** About 111 m, which is more than the distance at which a place counts as near. */
const MARGIN_DEGREES = 0.001;
const boxesByOrg = new LRUCache<string, { version: number; boxes: Boxed[] }>({ max: 50 });

export function placeView({ id, name, lat, lon, outline }: PlaceRow): Place {
  return { id, name, lat, lon, outline: outline === null ? null : (JSON.parse(outline) as Outline) };
}

function boxed(place: Place): Boxed {
  const across = MARGIN_DEGREES / Math.cos((place.lat * Math.PI) / 180);
  const box = {
    place,
    south: place.lat - MARGIN_DEGREES,
    north: place.lat + MARGIN_DEGREES,
    west: place.lon - across,
    east: place.lon + across,
  };
  for (const [lon, lat] of place.outline?.flat(2) ?? []) {
    box.south = Math.min(box.south, lat - MARGIN_DEGREES);
    box.north = Math.max(box.north, lat + MARGIN_DEGREES);
    box.west = Math.min(box.west, lon - across);
    box.east = Math.max(box.east, lon + across);
  }
  return box;
}

/** The name of the campus place at a point. `placesVersion` keeps the cache true on every server. */
export async function addressAt(db: Db, org: OrgRow, { lat, lon }: LatLon): Promise<string | null> {
  let known = boxesByOrg.get(org.id);
  if (known?.version !== org.placesVersion) {
    known = { version: org.placesVersion, boxes: (await allPlaces(db, org.id)).map(placeView).map(boxed) };
    boxesByOrg.set(org.id, known);
  }
  const near = known.boxes
    .filter((box) => lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east)
    .map(({ place }) => place);
  // A place picked by name keeps that name, even if its point lies in another's outline.
  return (near.find((place) => place.lat === lat && place.lon === lon) ?? placeAt({ lat, lon }, near))?.name ?? null;
}
