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

/** Whether the phone allows only approximate location, which gives a fix every 10 minutes or so. A browser does not say. */
export async function isLocationApproximate(): Promise<boolean> {
  if (!tracker.worksInBackground) return false;
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  return granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
}
