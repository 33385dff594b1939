import type { Outline } from '@campus/domain/rules/geo';
import { badEntry, badFile, type Entry, type Reading, refuseIfTooMany, tidyName } from './entry';
import { findNameColumn, NAME_HINT } from './headings';

type Position = [lon: number, lat: number];
type Label = Pick<Entry, 'where' | 'name'>;
type JsonObject = Record<string, unknown>;

function asObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function featuresOf(text: string): JsonObject[] {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch (error) {
    throw badFile(`The file is not valid JSON, and may be cut short: ${(error as SyntaxError).message}.`);
  }
  const features = Array.isArray(root) ? root : asObject(root).type === 'Feature' ? [root] : asObject(root).features;
  if (!Array.isArray(features)) throw badFile('The file is JSON but not GeoJSON: it has no list of features.');
  refuseIfTooMany(features.length);
  return features.map(asObject);
}

/** Converters from spreadsheets often leave the numbers in quotes. */
function unquoted(value: unknown): unknown {
  return typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
}

function hasThreeDecimals(value: number): boolean {
  return Math.abs(value * 100 - Math.round(value * 100)) > 1e-6;
}

function readGeometry(geometry: JsonObject, label: Label): Entry {
  const listOf =
    <Item>(item: (value: unknown) => Item) =>
    (value: unknown): [Item, ...Item[]] => {
      if (!Array.isArray(value) || value.length === 0)
        throw badEntry(label, 'its coordinates are missing or malformed.');
      return value.map(item) as [Item, ...Item[]];
    };
  let precise = false;
  const position = (value: unknown): Position => {
    const pair: unknown[] = Array.isArray(value) ? value : [];
    const lon = unquoted(pair[0]);
    const lat = unquoted(pair[1]);
    if (typeof lon !== 'number' || typeof lat !== 'number')
      throw badEntry(label, 'a position is not a pair of numbers.');
    precise ||= hasThreeDecimals(lon) || hasThreeDecimals(lat);
    return [lon, lat];
  };
  const line = listOf(position);
  const polygon = listOf((value) => {
    const ring = line(value);
    if (String(ring[0]) !== String(ring.at(-1))) ring.push(ring[0]);
    if (ring.length < 4) throw badEntry(label, 'its outline has fewer than three corners.');
    return ring;
  });
  const at = (positions: [Position, ...Position[]]): Entry => {
    const [lon, lat] = positions[Math.floor((positions.length - 1) / 2)] ?? positions[0];
    return { ...label, precise, point: { lat, lon } };
  };
  const within = (outline: Outline): Entry => ({ ...label, precise, outline });

  switch (geometry.type) {
    case 'Point':
      return at([position(geometry.coordinates)]);
    case 'MultiPoint':
    case 'LineString':
      return at(line(geometry.coordinates));
    case 'MultiLineString':
      return at(listOf(line)(geometry.coordinates)[0]);
    case 'Polygon':
      return within([polygon(geometry.coordinates)]);
    case 'MultiPolygon':
      return within(listOf(polygon)(geometry.coordinates));
    default:
      throw badEntry(label, 'it has no point or outline. Give it one, or remove it.');
  }
}

/** Files converted from KML wrap a building's outline and its label point in one collection. */
function readFeature(geometry: JsonObject, label: Label): Entry {
  if (!Array.isArray(geometry.geometries)) return readGeometry(geometry, label);
  const parts = geometry.geometries.map((part) => readGeometry(asObject(part), label));
  const outline = parts.flatMap((part) => part.outline ?? []);
  if (outline.length > 0) return { ...label, precise: parts.some((part) => part.precise), outline };
  return parts[0] ?? readGeometry({}, label);
}

export function readGeoJson(text: string): Reading {
  const features = featuresOf(text);
  const reading: Reading = { entries: [], unnamed: [], notes: [] };
  if (features.length === 0) return reading;

  const keys = [...new Set(features.flatMap((feature) => Object.keys(asObject(feature.properties))))];
  const nameColumn = findNameColumn(keys);
  if (!nameColumn) throw badFile(`No GeoJSON property holds the names. Call it ${NAME_HINT}.`);
  reading.notes.push(...nameColumn.notes);
  // Merged layers often spell the same property "NAME" in one feature and "name" in the next.
  const nameKey = keys[nameColumn.index]?.toLowerCase();

  features.forEach((feature, index) => {
    const where = `Feature ${index + 1}`;
    const name = Object.entries(asObject(feature.properties))
      .filter(([key]) => key.toLowerCase() === nameKey)
      .map(([, value]) => (typeof value === 'string' || typeof value === 'number' ? tidyName(String(value)) : ''))
      .find(Boolean);
    if (name) reading.entries.push(readFeature(asObject(feature.geometry), { where, name }));
    else reading.unnamed.push(where);
  });
  return reading;
}
