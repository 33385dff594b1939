import { type LatLon, placeAt } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import { boundsAround, overlaps } from './bounds';
import type { Footprint } from './footprints';
import type { MapMarker } from './types';

export const LABEL_FONT = { size: 12, lineHeight: 14 };
export const PIN_SIZE = 44;
const LINE_WIDTH = 124;
const MAX_LINES = 3;
const GAP = 7;
/** Square pixels of map for each label: more labels would hide the buildings. */
const AREA_PER_LABEL = 12_000;
/** With this many places in sight the map is an overview, and its names stand further apart. */
const OVERVIEW = { places: 300, air: 18 };
const MARKERS_NAMED_FIRST = 4;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PlaceLabel {
  place: Place;
  lines: string[];
  width: number;
  height: number;
  /** From the place's position down to the label's top. */
  drop: number;
}

interface Viewport {
  /** Where labels may go, in the pixels that `project` gives. */
  area: Box;
  project: (point: LatLon) => { x: number; y: number };
  markers: readonly MapMarker[];
  /** Controls that lie over the map. */
  reserved?: Box[];
}

/** A generous estimate, since a native map cannot measure text before drawing it. */
function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) {
    if (letter >= '\u1100') width += 13;
    else if (/[mwMW@]/.test(letter)) width += 11.5;
    else if (/[ iljtfr.,'()I-]/.test(letter)) width += 4.5;
    else width += letter === letter.toLowerCase() ? 7.4 : 9;
  }
  return width;
}

function shortened(line: string): string {
  if (widthOf(line) <= LINE_WIDTH) return line;
  const letters = Array.from(line).slice(0, 30);
  while (widthOf(`${letters.join('')}…`) > LINE_WIDTH) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

function wrap(name: string): string[] {
  const lines: string[] = [];
  for (const word of name.split(/\s+/)) {
    const longer = `${lines.at(-1)} ${word}`;
    const joins = lines.length === MAX_LINES || (lines.length > 0 && widthOf(longer) <= LINE_WIDTH);
    if (joins) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.map(shortened);
}

function collides(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width + GAP &&
    b.left < a.left + a.width + GAP &&
    a.top < b.top + b.height + GAP &&
    b.top < a.top + a.height + GAP
  );
}

function fitsIn(box: Box, area: Box): boolean {
  return (
    box.left >= area.left &&
    box.top >= area.top &&
    box.left + box.width <= area.left + area.width &&
    box.top + box.height <= area.top + area.height
  );
}

function boxesOf(marker: MapMarker, { x, y }: { x: number; y: number }): Box[] {
  const top = marker.kind === 'person' ? y - 10 : y - PIN_SIZE + 6;
  const body = { left: x - 12, top, width: 24, height: marker.kind === 'person' ? 20 : PIN_SIZE - 6 };
  if (!marker.label) return [body];
  const width = Math.min(widthOf(marker.label), LINE_WIDTH) + 16;
  return [body, { left: x - width / 2, top: top - 26, width, height: 22 }];
}

function placeUnder(marker: MapMarker, footprints: readonly Footprint[]): Place[] {
  const near = boundsAround([{ ...marker, accuracyM: 100 }]);
  const candidates = footprints.filter((box) => near && overlaps(box, near));
  const place = placeAt(
    marker,
    candidates.map((box) => box.place),
  );
  return place ? [place] : [];
}

/** The names that fit without touching each other or a marker: first those under a marker, then the largest. */
export function layOutLabels(visible: readonly Footprint[], viewport: Viewport): PlaceLabel[] {
  const { area, project, markers, reserved = [] } = viewport;
  const taken = [...reserved, ...markers.flatMap((marker) => boxesOf(marker, project(marker)))];
  const marked = new Set(markers.slice(0, MARKERS_NAMED_FIRST).flatMap((marker) => placeUnder(marker, visible)));
  const most = Math.max((area.width * area.height) / AREA_PER_LABEL, 4);
  const air = visible.length > OVERVIEW.places ? OVERVIEW.air : 0;
  const labels: PlaceLabel[] = [];

  for (const place of new Set([...marked, ...visible.map((box) => box.place)])) {
    if (labels.length >= most) break;
    const { x, y } = project(place);
    // Most places of a large campus fall on a label already placed: skip them before wrapping their names.
    const spot = { left: x, top: y, width: 0, height: 0 };
    if (!fitsIn(spot, area) || (!marked.has(place) && taken.some((box) => collides(box, spot)))) continue;

    const lines = wrap(place.name);
    const size = { width: Math.ceil(Math.max(...lines.map(widthOf))), height: lines.length * LABEL_FONT.lineHeight };
    const boxAt = (drop: number): Box => ({ left: x - size.width / 2, top: y + drop, ...size });
    const usual = place.outline ? -size.height / 2 : GAP;
    const beside = [GAP + 1, -size.height - GAP];
    const aroundPin = [18, 30, -size.height - PIN_SIZE - GAP];
    const drops = [usual, ...(air === 0 ? beside : []), ...(marked.has(place) ? aroundPin : [])];
    const drop = drops.find((each) => fitsIn(boxAt(each), area) && !taken.some((box) => collides(box, boxAt(each))));
    if (drop === undefined) continue;
    const { left, top, width, height } = boxAt(drop);
    taken.push({ left: left - air, top: top - air, width: width + 2 * air, height: height + 2 * air });
    labels.push({ place, lines, drop, ...size });
  }
  return labels;
}
