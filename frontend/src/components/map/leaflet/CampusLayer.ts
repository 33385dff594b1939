import type { Bounds } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import * as L from 'leaflet';
import { overlaps } from '../bounds';
import { type Footprint, footprintsOf } from '../footprints';
import { type Box, LABEL_FONT, layOutLabels, type PlaceLabel } from '../labels';
import type { Scene } from '../surface';
import { element } from './element';
import { paintGrid, paintPlaces } from './paintCampus';

/** Painted beyond each edge, as a share of the view, so that a drag uncovers buildings and not a blank. */
const OVERHANG = 0.3;
/** A smaller map sits in a scrolling page: it gets no zoom buttons and leaves the wheel to the page. */
export const ROOMY_HEIGHT_PX = 300;

function boundsOf(box: L.LatLngBounds): Bounds {
  return { south: box.getSouth(), west: box.getWest(), north: box.getNorth(), east: box.getEast() };
}

function labelMarker({ place, lines, width, height, drop }: PlaceLabel): L.Marker {
  const text = element('campus-label', lines.join('\n'));
  text.setAttribute('aria-hidden', 'true');
  text.style.fontSize = `${LABEL_FONT.size}px`;
  text.style.lineHeight = `${LABEL_FONT.lineHeight}px`;
  const icon = L.divIcon({ html: text, className: '', iconSize: [width, height], iconAnchor: [width / 2, -drop] });
  return L.marker([place.lat, place.lon], { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

/** The campus on one canvas, with its names as text above it. A layer per place would stall at thousands. */
export class CampusLayer {
  private footprints: Footprint[] = [];
  private readonly canvas = document.createElement('canvas');
  /** Shown in place of the canvas, where a capture would miss that. */
  private readonly picture: HTMLImageElement | undefined;
  private readonly overlay: L.SVGOverlay;
  private readonly labels = L.layerGroup();

  constructor(
    private readonly map: L.Map,
    withoutCanvas: boolean,
    private readonly onDrawn: () => void,
  ) {
    if (withoutCanvas) this.picture = Object.assign(new Image(), { alt: '', onload: onDrawn });
    map.createPane('campus').style.zIndex = '300';
    // SVGOverlay positions and scales whatever element it is given.
    const shown = (this.picture ?? this.canvas) as unknown as SVGElement;
    this.overlay = L.svgOverlay(shown, L.latLngBounds([0, 0], [0, 0]), { pane: 'campus' }).addTo(map);
    this.labels.addTo(map);
  }

  setPlaces(places: readonly Place[]): void {
    this.footprints = footprintsOf(places);
  }

  draw(scene: Scene, tiled: boolean): void {
    const { map, canvas } = this;
    const pen = canvas.getContext('2d');
    if (!pen) return;
    const overhang = map
      .getSize()
      .multiplyBy(scene.interactive ? OVERHANG : 0)
      .round();
    const size = map.getSize().add(overhang.multiplyBy(2));
    const origin = map.getPixelBounds().getTopLeft().subtract(overhang);
    const painted = L.latLngBounds(map.unproject(origin), map.unproject(origin.add(size)));
    const paintedBox = boundsOf(painted);
    const visible = this.footprints.filter((footprint) => overlaps(footprint, paintedBox));

    const density = Math.min(window.devicePixelRatio, 2);
    canvas.width = size.x * density;
    canvas.height = size.y * density;
    pen.scale(density, density);
    if (!tiled) paintGrid(pen, { map, origin, size }, scene.palette);
    paintPlaces(pen, { map, origin, size }, visible, scene.palette);
    this.overlay.setBounds(painted);
    this.label(visible, scene);
    if (this.picture) this.picture.src = canvas.toDataURL();
    else this.onDrawn();
  }

  private label(visible: Footprint[], { inset, markers, interactive }: Scene): void {
    const { x: width, y: height } = this.map.getSize();
    const floor = height - inset.bottom;
    const scaleBar: Box = { left: 0, top: floor - 30, width: 110, height: 30 };
    const stack = height >= ROOMY_HEIGHT_PX ? 160 : 60;
    const buttons: Box = { left: width - 60, top: floor - stack, width: 60, height: stack };
    const labels = layOutLabels(visible, {
      area: { left: 4, top: inset.top + 4, width: width - 8, height: floor - inset.top - 8 },
      project: ({ lat, lon }) => this.map.latLngToContainerPoint([lat, lon]),
      markers,
      reserved: interactive ? [scaleBar, buttons] : [scaleBar],
    });
    this.labels.clearLayers();
    for (const label of labels) this.labels.addLayer(labelMarker(label));
  }
}
