import type { LatLon, Outline } from '@campus/domain/rules/geo';
import { bbox } from '@turf/bbox';
import polylabel from 'polylabel';

/** Of a part's longer side. It also bounds the search, whatever the shape. */
const PRECISION = 0.01;

/** The point of the outline that is furthest from any wall. A centroid would fall outside an L, or in a courtyard. */
export function interiorPoint(outline: Outline): LatLon {
  const [lon = 0, lat = 0] = outline
    .map((part) => {
      const [west, south, east, north] = bbox({ type: 'Polygon', coordinates: part });
      return polylabel(part, Math.max(north - south, east - west) * PRECISION);
    })
    .reduce((best, point) => (point.distance > best.distance ? point : best));
  return { lat, lon };
}
