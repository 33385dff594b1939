import type { LatLon, Outline } from '@campus/domain/rules/geo';

type Polygon = Outline[number];
type Ring = Polygon[number];

function forEachEdge(ring: Ring, visit: (x1: number, y1: number, x2: number, y2: number) => void): void {
  ring.forEach((to, index) => {
    const from = ring[index - 1];
    if (from) visit(from[0], from[1], to[0], to[1]);
  });
}

function area([outer = []]: Polygon): number {
  let sum = 0;
  forEachEdge(outer, (x1, y1, x2, y2) => (sum += (x2 - x1) * (y1 + y2)));
  return Math.abs(sum);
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
  for (const ring of polygon) {
    forEachEdge(ring, (_, y) => {
      if (y <= (south + north) / 2) below = Math.max(below, y);
      else above = Math.min(above, y);
    });
  }
  const lat = (below + above) / 2;

  const crossings: number[] = [];
  for (const ring of polygon) {
    forEachEdge(ring, (x1, y1, x2, y2) => {
      if (y1 > lat !== y2 > lat) crossings.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
    });
  }
  crossings.sort((a, b) => a - b);

  let lon = outer[0]?.[0] ?? 0;
  let widest = -1;
  for (let index = 0; index < crossings.length; index += 2) {
    const [west = 0, east = 0] = crossings.slice(index, index + 2);
    if (east - west > widest) [widest, lon] = [east - west, (west + east) / 2];
  }
  return { lat, lon };
}
