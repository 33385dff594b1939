import type { Bounds, LatLon } from '@campus/domain/rules/geo';
import type { Ref } from 'react';
import type { Campus, MapInset, MapMarker } from './types';

export interface MapPalette {
  dark: boolean;
  ground: string;
  grid: string;
  building: string;
  wall: string;
  text: string;
  control: string;
  trail: string;
  /** The ring and centre of a marker. */
  markerRim: string;
  marker: Record<MapMarker['kind'], string>;
}

/** What a renderer draws. Plain data, because on Android it crosses into a web view. */
export interface Scene {
  markers: MapMarker[];
  trail: LatLon[];
  /** What to fit in view, or null if there is nothing to go by. */
  bounds: Bounds | null;
  /** False once the user has moved the map: `bounds` is then not applied. */
  following: boolean;
  inset: MapInset;
  interactive: boolean;
  pickable: boolean;
  markersPressable: boolean;
  palette: MapPalette;
}

export interface SceneEvents {
  onPick: (point: LatLon) => void;
  onMarkerPress: (id: string) => void;
  onUserMove: () => void;
  /** The campus and its markers are on screen. */
  onDrawn: () => void;
}

export interface SurfaceHandle {
  snapshot(): Promise<string>;
}

/** What `CampusMap` asks of either renderer. */
export interface SurfaceProps extends SceneEvents {
  campus: Campus;
  scene: Scene;
  ref: Ref<SurfaceHandle>;
}

export const ACCURACY_FILL_OPACITY = 0.14;
export const MARKER_STACKING: Record<MapMarker['kind'], number> = {
  person: 1000,
  destination: 2000,
  report: 3000,
  alarm: 4000,
};
