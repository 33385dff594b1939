import { Refusal } from '@campus/domain/contract/errors';
import type { LatLon, Outline } from '@campus/domain/rules/geo';
import { LIMITS } from '@campus/domain/rules/limits';
import { newPlace } from '@campus/domain/schemas/place';
import { badEntry, badFile, type Entry } from './entry';
import { interiorPoint } from './interiorPoint';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';

interface ImportedPlace extends LatLon {
  name: string;
  outline: Outline | null;
}

const UNNAMED_LISTED = 5;

/** A parsed value takes many times the memory of its text, so they are counted before any is made. */
function refuseIfTooDense(bytes: Buffer): void {
  const counts = new Uint32Array(256);
  for (let at = 0; at < bytes.length; at++) counts[bytes[at]!]!++;
  const countOf = (marks: string): number => Buffer.from(marks).reduce((sum, mark) => sum + counts[mark]!, 0);
  const values = Math.max(...Array.from(',;|\t\r\n', (separator) => countOf(separator)));
  if (values > LIMITS.importValues || countOf('[{') > LIMITS.importLists) {
    throw new Refusal('too_large', 'The file holds too many values. Remove unused columns, or simplify its outlines.');
  }
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badFile('The file is not UTF-8 text. Save it as "CSV UTF-8" or as GeoJSON, and import that.');
  }
}

/** Only when every latitude is impossible: one slip of the keyboard must not turn the whole campus round. */
function isSwapped(entries: Entry[]): boolean {
  return entries.every(({ point, outline }) => {
    const [lon = 0, lat = 0] = point ? [point.lon, point.lat] : (outline[0]?.[0]?.[0] ?? []);
    return Math.abs(lat) > 90 && Math.abs(lat) <= 180 && Math.abs(lon) <= 90;
  });
}

/** Seven decimals are a centimetre. More only makes each phone's download larger. */
function toCentimetre(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

function toPlace(entry: Entry, swapped: boolean): ImportedPlace {
  const checked = (x: number, y: number): LatLon => {
    const [lon, lat] = swapped ? [y, x] : [x, y];
    if (Math.abs(lat) > 360 || Math.abs(lon) > 360) {
      throw badEntry(
        entry,
        `${lat}, ${lon} are not degrees of latitude and longitude. They look projected, in metres or feet: export the file as WGS 84 (EPSG:4326).`,
      );
    }
    if (Math.abs(lat) > 90) throw badEntry(entry, `the latitude ${lat} is not from -90 to 90 degrees.`);
    if (Math.abs(lon) > 180) throw badEntry(entry, `the longitude ${lon} is not from -180 to 180 degrees.`);
    return { lat, lon };
  };

  const name = newPlace.shape.name.safeParse(entry.name);
  if (!name.success) throw badEntry(entry, name.error.issues.map((issue) => issue.message).join(' '));

  if (entry.point) {
    if (entry.point.lat === 0 && entry.point.lon === 0) {
      throw badEntry(entry, 'its position is 0, 0, which tools write when they have none. Fill it in, or remove it.');
    }
    return { name: name.data, ...checked(entry.point.lon, entry.point.lat), outline: null };
  }
  const outline: Outline = entry.outline.map((polygon) =>
    polygon.map((ring) =>
      ring.map(([x, y]) => {
        const { lat, lon } = checked(x, y);
        return [toCentimetre(lon), toCentimetre(lat)];
      }),
    ),
  );
  const { lat, lon } = interiorPoint(outline);
  return { name: name.data, lat: toCentimetre(lat), lon: toCentimetre(lon), outline };
}

function unnamedNote(unnamed: string[]): string {
  const more = unnamed.length - UNNAMED_LISTED;
  return `Left out because they name no place: ${unnamed.slice(0, UNNAMED_LISTED).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`;
}

/** Reads a CSV or GeoJSON file whole, or refuses it whole with the row and the cause. */
export function readPlaces(bytes: Buffer): { places: ImportedPlace[]; notes: string[] } {
  if (bytes.length > LIMITS.importBytes) {
    throw new Refusal('too_large', `A file of places can be at most ${LIMITS.importBytes / 1024 / 1024} MB.`);
  }
  refuseIfTooDense(bytes);
  const text = decode(bytes);
  if (!text.trim()) throw badFile('The file is empty.');
  const { entries, unnamed, notes } = /^\s*(\{|\[\s*[{\]])/.test(text) ? readGeoJson(text) : readCsv(text);
  const [first] = entries;
  if (!first) throw badFile('The file holds no named places.');

  const swapped = isSwapped(entries);
  const places = entries.map((entry) => toPlace(entry, swapped));
  if (!entries.some((entry) => entry.precise)) {
    throw badEntry(
      first,
      'the coordinates here and in the rest of the file are too coarse to find a building. They need at least three decimals.',
    );
  }

  if (swapped) notes.push("Latitude and longitude held each other's values, so they were swapped.");
  if (unnamed.length > 0) notes.push(unnamedNote(unnamed));
  return { places, notes };
}
