import { SECOND } from '@campus/domain/rules/time';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { light } from '@/theme/colors';
import { toFix } from '../location/position';
import type { Tracker } from './types';

const TASK = 'escort-tracking';

export const tracker: Tracker = {
  worksInBackground: true,

  onFixes: (handle) =>
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      handle(data?.locations?.map(toFix) ?? []),
    ),

  start: () =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      // With any distance, someone who stands still goes silent. Android cannot change these
      // from the background and iOS ignores the interval, so fixes are thinned in `nextCadence`.
      distanceInterval: 0,
      timeInterval: 5 * SECOND,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        // It shows before the server confirms the escort, so it must not say that one is running.
        notificationTitle: 'Location on for your escort',
        notificationBody: 'Background location is on and uses battery. It stops when your escort ends.',
        notificationColor: light.brand.solid,
        killServiceOnDestroy: false,
      },
    }),

  stop: () => Location.stopLocationUpdatesAsync(TASK),
  isOn: () => Location.hasStartedLocationUpdatesAsync(TASK),
};
