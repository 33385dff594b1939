import * as Location from 'expo-location';
import { askForLocation, locationAccess, type LocationAccess } from '../location/position';
import { tracker } from './tracker';

export type TrackingAccess = LocationAccess | 'foregroundOnly';

/** The system would track with foreground permission alone, and then stop in a pocket. So we insist. */
async function withBackground(
  access: LocationAccess,
  background: () => Promise<{ granted: boolean }>,
): Promise<TrackingAccess> {
  if (access !== 'granted' || !tracker.worksInBackground) return access;
  return (await background()).granted ? 'granted' : 'foregroundOnly';
}

/** Never prompts. */
export async function trackingAccess(): Promise<TrackingAccess> {
  return withBackground(await locationAccess(), Location.getBackgroundPermissionsAsync);
}

export async function askForTracking(): Promise<TrackingAccess> {
  return withBackground(await askForLocation(), Location.requestBackgroundPermissionsAsync);
}
