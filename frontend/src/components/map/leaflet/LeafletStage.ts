import type { Place } from '@campus/domain/schemas/place';
import * as L from 'leaflet';
import type { Scene, SceneEvents } from '../surface';
import { CampusLayer, ROOMY_HEIGHT_PX } from './CampusLayer';
import { element } from './element';
import { MarkerLayer } from './MarkerLayer';

const ZOOM = { world: 2, leastForPicking: 11, closestFit: 17.5, most: 21, lastTile: 19 };
const FIT_MARGIN_PX = 16;
/** Leaflet's zoom animation ends on a timer of 250 ms, which throws if the map is gone by then. */
const ZOOM_ANIMATION_MS = 300;

/** One Leaflet map, kept in step with a scene. */
export class LeafletStage {
  private readonly container = element('campus-map');
  private readonly map: L.Map;
  private readonly campus: CampusLayer;
  private readonly markers: MarkerLayer;
  private readonly resizes = new ResizeObserver(() => this.resize());
  private tiles: L.Layer | undefined;
  private placesKnown = false;
  private fitted: string | undefined;
  /** The view is being moved by this class, not by the user. */
  private fitting = false;

  constructor(
    host: HTMLElement,
    private scene: Scene,
    private readonly events: SceneEvents,
    inWebView: boolean,
  ) {
    host.append(this.container);
    const { interactive } = scene;
    // A still map may be captured. Android's capture misses a web view's canvas, and a browser's misplaces SVG.
    const withoutCanvas = inWebView && !interactive;
    this.map = L.map(this.container, {
      center: [20, 0],
      zoom: ZOOM.world,
      minZoom: ZOOM.world,
      maxZoom: ZOOM.most,
      zoomSnap: 0.25,
      preferCanvas: !withoutCanvas,
      fadeAnimation: false,
      trackResize: false,
      worldCopyJump: true,
      attributionControl: false,
      zoomControl: false,
      boxZoom: false,
      keyboard: interactive,
      doubleClickZoom: !scene.pickable,
    });
    L.control.scale({ imperial: false }).addTo(this.map);
    if (interactive) L.control.zoom({ position: 'bottomright' }).addTo(this.map);
    this.campus = new CampusLayer(this.map, withoutCanvas, events.onDrawn);
    this.markers = new MarkerLayer(this.map, { onMarkerPress: events.onMarkerPress, onDrop: (at) => this.pick(at) });

    this.map.on({
      movestart: () => this.fitting || events.onUserMove(),
      moveend: () => this.fitting || this.drawCampus(),
      click: ({ latlng }) => this.pick(latlng),
      keypress: ({ originalEvent: { key, target } }) => {
        if (key === 'Enter' && target === this.container) this.pick(this.map.getCenter());
      },
    });
    // Leaflet focuses the map by script on a tap, which browsers then mark as they would for a keyboard.
    for (const type of ['pointerdown', 'keyup']) {
      this.container.addEventListener(type, () =>
        this.container.classList.toggle('campus-map-keyed', type === 'keyup'),
      );
    }
    this.resizes.observe(this.container);
  }

  show(scene: Scene): void {
    this.scene = scene;
    const { ground, text, control, markerRim, wall, dark } = scene.palette;
    const variables = { ground, text, control, wall, rim: markerRim, bottom: `${scene.inset.bottom}px` };
    for (const [name, value] of Object.entries(variables)) this.container.style.setProperty(`--map-${name}`, value);
    this.container.classList.toggle('campus-map-dark', dark);
    this.container.classList.toggle('campus-map-pickable', scene.pickable);
    this.draw();
  }

  setPlaces(places: readonly Place[]): void {
    this.campus.setPlaces(places);
    this.placesKnown = true;
    this.draw();
  }

  setTiles(url: string | null): void {
    this.tiles?.remove();
    const options = { maxZoom: ZOOM.most, maxNativeZoom: ZOOM.lastTile, referrerPolicy: 'strict-origin' } as const;
    this.tiles = url ? L.tileLayer(url, options).addTo(this.map) : undefined;
    this.drawCampus();
  }

  remove(): void {
    this.resizes.disconnect();
    this.container.remove();
    this.map.off('movestart moveend');
    setTimeout(() => this.map.remove(), ZOOM_ANIMATION_MS);
  }

  /** A map in a hidden tab has no size. It is drawn when it gets one. */
  private get isVisible(): boolean {
    return this.container.clientWidth > 0 && this.container.clientHeight > 0;
  }

  private resize(): void {
    if (!this.isVisible) return;
    const roomy = this.container.clientHeight >= ROOMY_HEIGHT_PX;
    this.container.classList.toggle('campus-map-roomy', roomy);
    this.map.scrollWheelZoom[roomy ? 'enable' : 'disable']();
    if (this.map.getSize().equals([this.container.clientWidth, this.container.clientHeight])) return;
    this.quietly(() => this.map.invalidateSize());
    this.draw();
  }

  private draw(): void {
    if (!this.isVisible) return;
    this.fit();
    this.markers.draw(this.scene);
    this.drawCampus();
  }

  private drawCampus(): void {
    if (!this.isVisible || !this.placesKnown) return;
    this.campus.draw(this.scene, this.tiles !== undefined);
  }

  private fit(): void {
    const { bounds, following, inset } = this.scene;
    const wanted = following ? JSON.stringify([bounds, inset, this.map.getSize()]) : undefined;
    if (wanted === this.fitted) return;
    this.fitted = wanted;
    if (!following || !bounds) return;
    // Cards may cover more than the map has, with a keyboard open on a small phone.
    const share = Math.min(1, (this.map.getSize().y * 0.7) / (inset.top + inset.bottom + 2 * FIT_MARGIN_PX));
    this.quietly(() =>
      this.map.fitBounds(L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]), {
        animate: false,
        maxZoom: ZOOM.closestFit,
        paddingTopLeft: [FIT_MARGIN_PX, (inset.top + FIT_MARGIN_PX) * share],
        paddingBottomRight: [FIT_MARGIN_PX, (inset.bottom + FIT_MARGIN_PX) * share],
      }),
    );
  }

  private quietly(move: () => void): void {
    this.fitting = true;
    move();
    this.fitting = false;
  }

  /** From far out a tap misses by miles, so there it only zooms in. */
  private pick(at: L.LatLng): void {
    if (!this.scene.pickable) return;
    const { lat, lng } = at.wrap();
    if (this.map.getZoom() >= ZOOM.leastForPicking) return this.events.onPick({ lat, lon: lng });
    this.markers.draw(this.scene);
    this.map.setView(at, this.map.getZoom() + 3);
  }
}
