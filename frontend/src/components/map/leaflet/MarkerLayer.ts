import * as L from 'leaflet';
import { PIN_SIZE } from '../labels';
import { ACCURACY_FILL_OPACITY, MARKER_STACKING, type Scene, type SceneEvents } from '../surface';
import type { MapMarker } from '../types';
import { element } from './element';

type MarkerEvents = Pick<SceneEvents, 'onMarkerPress'> & { onDrop: (at: L.LatLng) => void };

interface Look extends Pick<MapMarker, 'id' | 'kind' | 'label'> {
  colour: string;
  draggable: boolean;
  pressable: boolean;
}

function iconFor({ kind, label, colour }: Look): L.DivIcon {
  const shape = element(kind === 'person' ? 'campus-dot' : 'campus-pin', element('campus-pin-eye'));
  shape.style.backgroundColor = colour;
  const html = element('campus-marker', shape, ...(label ? [element('campus-tag', label)] : []));
  html.dataset.kind = kind;
  html.dataset.testid = `map-marker-${kind}`;
  const iconAnchor: L.PointTuple = [PIN_SIZE / 2, kind === 'person' ? PIN_SIZE / 2 : PIN_SIZE];
  return L.divIcon({ html, className: '', iconSize: [PIN_SIZE, PIN_SIZE], iconAnchor });
}

/** Markers, their accuracy circles and the trail. A marker that only moved is kept, so it keeps focus and any drag. */
export class MarkerLayer {
  private readonly shown = new Map<string, L.Marker>();
  private readonly shapes = L.layerGroup();
  private dragged: L.Marker | undefined;

  constructor(
    private readonly map: L.Map,
    private readonly events: MarkerEvents,
  ) {
    this.shapes.addTo(map);
  }

  draw({ markers, trail, palette, pickable, markersPressable }: Scene): void {
    this.shapes.clearLayers();
    const line = trail.map(({ lat, lon }) => L.latLng(lat, lon));
    if (line.length > 1)
      this.shapes.addLayer(L.polyline(line, { color: palette.trail, weight: 4, interactive: false }));

    const stale = new Map(this.shown);
    markers.forEach(({ id, kind, label, lat, lon, accuracyM }, index) => {
      const colour = palette.marker[kind];
      const draggable = pickable && index === 0;
      const look = { id, kind, label, colour, draggable, pressable: markersPressable };
      const key = JSON.stringify(look);
      const marker = this.shown.get(key) ?? this.add(look, [lat, lon]);
      if (marker !== this.dragged) marker.setLatLng([lat, lon]);
      this.shown.set(key, marker);
      stale.delete(key);
      if (!accuracyM) return;
      const style = { color: colour, weight: 1, fillOpacity: ACCURACY_FILL_OPACITY, interactive: false };
      this.shapes.addLayer(L.circle([lat, lon], { radius: accuracyM, ...style }));
    });

    for (const [key, marker] of stale) {
      marker.remove();
      this.shown.delete(key);
    }
  }

  private add(look: Look, at: L.LatLngTuple): L.Marker {
    const { id, kind, label, draggable, pressable } = look;
    const marker = L.marker(at, {
      icon: iconFor(look),
      draggable,
      autoPan: draggable,
      autoPanPadding: [16, 16],
      interactive: draggable || pressable,
      keyboard: pressable,
      zIndexOffset: MARKER_STACKING[kind],
    }).addTo(this.map);

    marker.on('dragstart', () => (this.dragged = marker));
    marker.on('dragend', () => {
      this.dragged = undefined;
      this.events.onDrop(marker.getLatLng());
    });
    if (pressable) {
      marker.getElement()?.setAttribute('aria-label', label ?? kind);
      marker.on('click', () => this.events.onMarkerPress(id));
      marker.on('keypress', ({ originalEvent }) => {
        if (['Enter', ' '].includes(originalEvent.key)) this.events.onMarkerPress(id);
      });
    }
    return marker;
  }
}
