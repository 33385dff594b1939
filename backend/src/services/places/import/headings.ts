import { foldForSearch } from '@campus/domain/rules/text';
import { quote } from './entry';

const LONGEST_HEADING = 100;
const NAMING = /name|building|place|title/;
/** "Building ID" holds "building", but nobody finds a door by it when "Building name" stands beside it. */
const NOT_A_NAME = /\b(u?id|code|no|num|number|type|usage|use|address|lat|latitude|lon|long|lng|longitude)$/;

/** Best first. Eastings and northings are recognised so that their refusal can name the real cause. */
const LATITUDE = [/^(lat|latitude)$/, /\b(lat|latitude?|breite|breitengrad)\b/, /\b(y|ycoord|northing)\b/];
const LONGITUDE = [
  /^(lon|long|lng|longitude)$/,
  /\b(lon|long(?! (name|title|desc))|lng|longitude?|lange|langengrad)\b/,
  /\b(x|xcoord|easting)\b/,
];
const BOTH = [/\b(wkt|geometry|geom|coordinates|coords|latlon|latlng|latlong|lat (lon|long|lng)|latitude longitude)\b/];

export const NAME_HINT = 'name, building, place or title';

/** "POINT_X", "pointX" and "Point x" all become "point x". */
function wordsOf(heading: string): string {
  return foldForSearch(heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function bestMatch(words: string[], patterns: RegExp[]): number | undefined {
  return patterns.map((pattern) => words.findIndex((word) => pattern.test(word))).find((index) => index >= 0);
}

export interface NameColumn {
  index: number;
  /** Says which was chosen, if there was a choice. */
  notes: string[];
}

export function findNameColumn(headings: string[]): NameColumn | undefined {
  const exact = headings.findIndex((heading) => heading.trim().toLowerCase() === 'name');
  if (exact >= 0) return { index: exact, notes: [] };

  const candidates = headings
    .map((heading, index) => ({ heading, index, words: wordsOf(heading) }))
    .filter(({ words }) => NAMING.test(words));
  const chosen = candidates.find(({ words }) => !NOT_A_NAME.test(words)) ?? candidates[0];
  if (!chosen) return undefined;
  const notes = candidates.length > 1 ? [`Names were taken from ${quote(chosen.heading.trim())}.`] : [];
  return { index: chosen.index, notes };
}

export type PositionColumns = { lat: number; lon: number } | { both: number };

export function findPositionColumns(headings: string[]): PositionColumns | undefined {
  const words = headings.map(wordsOf);
  const lat = bestMatch(words, LATITUDE);
  const lon = bestMatch(words, LONGITUDE);
  if (lat !== undefined && lon !== undefined && lat !== lon) return { lat, lon };
  const both = bestMatch(words, BOTH);
  return both === undefined ? undefined : { both };
}
