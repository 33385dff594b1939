import type { Bounds } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';

/** A place with the box around it, so that a renderer can skip what is out of view or too small to see. */
export interface Footprint extends Bounds {
  place: Place;
}

function footprintOf(place: Place): Footprint {
  const box = { place, south: place.lat, north: place.lat, west: place.lon, east: place.lon };
  for (const [outer = []] of place.outline ?? []) {
    for (const [lon, lat] of outer) {
      box.south = Math.min(box.south, lat);
      box.north = Math.max(box.north, lat);
      box.west = Math.min(box.west, lon);
      box.east = Math.max(box.east, lon);
    }
  }
  return box;
}

/** Largest first: big buildings are the landmarks, so they get the first labels. */
export function footprintsOf(places: readonly Place[]): Footprint[] {
  const area = (box: Bounds): number => (box.north - box.south) * (box.east - box.west);
  return places.map(footprintOf).sort((a, b) => area(b) - area(a));
}
