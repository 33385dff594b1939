import type { LatLon } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';

export interface Campus {
  places: Place[];
  tileUrl: string | null;
  /** Whom the tiles' licence requires to be named. */
  tileCredit?: string | null;
}

export interface MapMarker extends LatLon {
  id: string;
  kind: 'report' | 'person' | 'destination' | 'alarm';
  label?: string;
  accuracyM?: number | null;
}

export interface CampusMapHandle {
  /** A PNG of the map with its markers: a file URI on phones, a data URI on web, null if it failed or took too long. */
  capture(): Promise<string | null>;
}

export interface PickedPoint extends LatLon {
  source: 'pin' | 'place';
  placeName?: string;
}

/** How much of the map's top and bottom lies under floating cards. */
export interface MapInset {
  top: number;
  bottom: number;
}
