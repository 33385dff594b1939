import type { Map as LeafletMap, Point } from 'leaflet';
import type { Footprint } from '../footprints';
import type { MapPalette } from '../surface';

/** Below this many pixels an outline is painted as its box: nobody could tell, and 5,000 of them stay quick. */
const LEAST_OUTLINE_PX = 5;
const GRID_PX = 64;

interface Frame {
  map: LeafletMap;
  /** The canvas's top left corner, in world pixels. */
  origin: Point;
  size: Point;
}

/** With no tiles, a faint grid shows that the map moves, even where there is no building. */
export function paintGrid(pen: CanvasRenderingContext2D, { origin, size }: Frame, palette: MapPalette): void {
  pen.fillStyle = palette.grid;
  for (let x = -(origin.x % GRID_PX); x < size.x; x += GRID_PX) pen.fillRect(x, 0, 1, size.y);
  for (let y = -(origin.y % GRID_PX); y < size.y; y += GRID_PX) pen.fillRect(0, y, size.x, 1);
}

export function paintPlaces(
  pen: CanvasRenderingContext2D,
  { map, origin }: Frame,
  footprints: readonly Footprint[],
  palette: MapPalette,
): void {
  const dotRadius = map.getZoom() >= 16 ? 4 : 2.5;
  pen.strokeStyle = palette.wall;
  pen.lineJoin = 'round';

  for (const { place, north, west, south, east } of footprints) {
    const corner = map.project([north, west]).subtract(origin);
    pen.beginPath();
    if (!place.outline) {
      pen.fillStyle = palette.wall;
      pen.arc(corner.x, corner.y, dotRadius, 0, 2 * Math.PI);
      pen.fill();
      continue;
    }

    const extent = map.project([south, east]).subtract(origin).subtract(corner);
    if (Math.max(extent.x, extent.y) < LEAST_OUTLINE_PX) {
      pen.fillStyle = palette.wall;
      pen.fillRect(corner.x, corner.y, Math.max(extent.x, 1), Math.max(extent.y, 1));
      continue;
    }

    // Across one building the projection is as good as linear, which spares a logarithm per corner.
    const scaleX = extent.x / (east - west || 1);
    const scaleY = extent.y / (north - south || 1);
    for (const ring of place.outline.flat()) {
      let [lastX, lastY] = [Infinity, Infinity];
      for (const [lon, lat] of ring) {
        const x = corner.x + (lon - west) * scaleX;
        const y = corner.y + (north - lat) * scaleY;
        if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1.5) continue;
        if (lastX === Infinity) pen.moveTo(x, y);
        else pen.lineTo(x, y);
        [lastX, lastY] = [x, y];
      }
      pen.closePath();
    }
    pen.fillStyle = palette.building;
    pen.fill('evenodd');
    pen.stroke();
  }
}
