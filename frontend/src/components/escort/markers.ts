import type { Escort } from '@campus/domain/schemas/escort';
import type { MapMarker } from '../map/types';

/** None until a point has arrived. */
export function walkerMarkers({ id, status, userName, lastPoint }: Escort, detailed: boolean): MapMarker[] {
  if (!lastPoint) return [];
  const { lat, lon, accuracyM } = lastPoint;
  const marker: MapMarker = { id, kind: status === 'alarm' ? 'alarm' : 'person', lat, lon };
  return [detailed ? { ...marker, label: userName, accuracyM } : marker];
}

export function destinationMarker({ destLat, destLon }: Escort): MapMarker {
  return { id: 'destination', kind: 'destination', lat: destLat, lon: destLon };
}
