import type { LocationObject } from 'expo-location';
import type { Unsubscribe } from '@/utils/signal';

export type WatchFixes = (
  onPosition: (position: Pick<LocationObject, 'coords' | 'timestamp'>) => void,
  onLost?: () => void,
) => Unsubscribe;

export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'servicesOff';

export interface LocationPermission {
  /** Never prompts. */
  read: () => Promise<LocationAccess>;
  ask: () => Promise<LocationAccess>;
  /** For changes that are learnt while the app is on screen. */
  onChange: (listener: () => void) => Unsubscribe;
}
