import type { WatchFixes } from './types';

// expo-location's browser watcher asks for neither high accuracy nor a fresh position.
export const watchFixes: WatchFixes = (onPosition) => {
  const id = navigator.geolocation.watchPosition(onPosition, null, { enableHighAccuracy: true, maximumAge: 0 });
  return () => navigator.geolocation.clearWatch(id);
};
