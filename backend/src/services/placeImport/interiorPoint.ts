import type { LatLon, Outline } from '@campus/domain/rules/geo';

type Polygon = Outline[number];
type Ring = Polygon[number];

function edgesOf(ring: Ring): [Ring[number], Ring[number]][] {
  return ring.slice(1).map((to, index) => [ring[index] ?? to, to]);
}

function area([outer = []]: Polygon): number {
  return Math.abs(edgesOf(outer).reduce((sum, [[x1, y1], [x2, y2]]) => sum + (x2 - x1) * (y1 + y2), 0));
}

/**
 * A point inside the outline's largest part: the middle of the widest stretch of it along its middle latitude.
 * A centroid would fall outside an L-shaped building, or in a courtyard.
 */
export function interiorPoint(outline: Outline): LatLon {
  const { polygon } = outline
    .map((part) => ({ polygon: part, size: area(part) }))
    .reduce((largest, part) => (part.size > largest.size ? part : largest));
  const [outer = []] = polygon;
  const south = outer.reduce((least, [, y]) => Math.min(least, y), Infinity);
  const north = outer.reduce((most, [, y]) => Math.max(most, y), -Infinity);

  // Halfway between the two corners nearest the middle, so that the line never runs along a wall.
  let [below, above] = [south, north];
  for (const [, y] of polygon.flat()) {
    if (y <= (south + north) / 2) below = Math.max(below, y);
    else above = Math.min(above, y);
  }
  const lat = (below + above) / 2;

  const crossings = polygon
    .flatMap(edgesOf)
    .filter(([[, y1], [, y2]]) => y1 > lat !== y2 > lat)
    .map(([[x1, y1], [x2, y2]]) => x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
    .sort((a, b) => a - b);

  let lon = outer[0]?.[0] ?? 0;
  let widest = -1;
  for (let index = 0; index < crossings.length; index += 2) {
    const [west = 0, east = 0] = crossings.slice(index, index + 2);
    if (east - west > widest) [widest, lon] = [east - west, (west + east) / 2];
  }
  return { lat, lon };
}
