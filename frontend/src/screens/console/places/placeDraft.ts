import type { LatLon } from '@campus/domain/rules/geo';
import { newPlace, type Place } from '@campus/domain/schemas/place';
import { formatPoint } from '@/components/map/formatPoint';
import type { PlaceFields } from '@/hooks/places/usePlaces';

/** A place as it is being typed. `place` is the stored one, unless this is new. */
export interface PlaceDraft {
  place?: Place;
  name: string;
  position: string;
}

const DEGREES = /^[+-]?\d+(\.\d+)?$/;
const POSITION_HINT = 'Tap the map, or type latitude and longitude, such as 49.26665, -123.25512.';

export function draftOf(place: Place): PlaceDraft {
  return { place, name: place.name, position: formatPoint(place) };
}

function parsePosition({ place, position }: PlaceDraft): LatLon | undefined {
  // The field shows a rounded position. Saving that would move a place that was only renamed.
  if (place && position === formatPoint(place)) return { lat: place.lat, lon: place.lon };
  const numbers = position
    .replaceAll('\u2212', '-')
    .split(/[\s,;()°]+/)
    .filter(Boolean);
  const [lat, lon] = numbers;
  if (numbers.length !== 2 || !numbers.every((number) => DEGREES.test(number))) return undefined;
  return { lat: Number(lat), lon: Number(lon) };
}

interface DraftReading {
  /** Present when the draft can be saved. */
  fields?: PlaceFields;
  point?: LatLon;
  errors: { name?: string; position?: string };
}

export function readDraft(draft: PlaceDraft): DraftReading {
  const typed = parsePosition(draft);
  const name = newPlace.shape.name.safeParse(draft.name);
  const point = newPlace.omit({ name: true }).safeParse(typed);
  return {
    fields: name.success && point.success ? { name: name.data, ...point.data } : undefined,
    point: point.data,
    errors: { name: name.error?.issues[0]?.message, position: typed ? point.error?.issues[0]?.message : POSITION_HINT },
  };
}
