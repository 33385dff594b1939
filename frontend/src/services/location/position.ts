import type { LatLon } from '@campus/domain/rules/geo';
import * as Location from 'expo-location';
import type { Unsubscribe } from '@/utils/signal';
import { locationPermission } from './permission';
import { watchFixes } from './watchFixes';

export interface Fix extends LatLon {
  accuracyM: number | null;
  /** This device's clock. */
  at: number;
}

export type { LocationAccess } from './types';

export function toFix({ coords, timestamp }: Pick<Location.LocationObject, 'coords' | 'timestamp'>): Fix {
  // iOS gives a negative accuracy when it has none.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, at: Math.round(timestamp) };
}

export const { read: locationAccess, ask: askForLocation } = locationPermission;

/** May be very old. */
export async function lastKnownFix(): Promise<Fix | null> {
  const position = await Location.getLastKnownPositionAsync();
  return position && toFix(position);
}

/** Needs granted access. */
export function watchPosition(onFix: (fix: Fix) => void): Unsubscribe {
  return watchFixes((position) => onFix(toFix(position)));
}
