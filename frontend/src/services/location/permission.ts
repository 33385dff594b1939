import * as Location from 'expo-location';
import type { LocationAccess, LocationPermission } from './types';

async function read(): Promise<LocationAccess> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'servicesOff';
}

export const locationPermission: LocationPermission = {
  read,
  ask: async () => {
    await Location.requestForegroundPermissionsAsync();
    return read();
  },
  // A phone's permission changes in the system's settings, while the app is in the background.
  onChange: () => () => undefined,
};
