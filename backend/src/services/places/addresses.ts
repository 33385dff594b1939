import { isWithin, placeAt, reachOf, type Bounds, type LatLon, type Outline } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import { LRUCache } from 'lru-cache';
import type { Db, OrgRow, PlaceRow } from '../../database/tables';
import { allPlaces } from '../../repository/places';

const placesByOrg = new LRUCache<string, { version: number; places: { place: Place; reach: Bounds }[] }>({ max: 50 });

export function placeView({ id, name, lat, lon, outline }: PlaceRow): Place {
  return { id, name, lat, lon, outline: outline === null ? null : (JSON.parse(outline) as Outline) };
}

/** The name of the campus place at a point. `placesVersion` keeps the cache true on every server. */
export async function addressAt(db: Db, org: OrgRow, point: LatLon): Promise<string | null> {
  let known = placesByOrg.get(org.id);
  if (known?.version !== org.placesVersion) {
    const places = (await allPlaces(db, org.id)).map(placeView);
    known = { version: org.placesVersion, places: places.map((place) => ({ place, reach: reachOf(place) })) };
    placesByOrg.set(org.id, known);
  }
  // A place picked by name keeps that name, even if its point lies in another's outline.
  const picked = known.places.find(({ place }) => place.lat === point.lat && place.lon === point.lon)?.place;
  const near = known.places.filter(({ reach }) => isWithin(point, reach)).map(({ place }) => place);
  return (picked ?? placeAt(point, near))?.name ?? null;
}
