import * as Location from 'expo-location';
import { inBackground } from '@/utils/inBackground';
import type { WatchFixes } from './types';

export const watchFixes: WatchFixes = (onPosition) => {
  let stopped = false;
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000, mayShowUserSettingsDialog: false },
    (position) => !stopped && onPosition(position),
  );
  inBackground(watching);
  return () => {
    stopped = true;
    inBackground(watching.then((subscription) => subscription.remove()));
  };
};
