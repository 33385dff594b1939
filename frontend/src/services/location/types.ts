import type { LocationObject } from 'expo-location';
import type { Unsubscribe } from '@/utils/signal';

export type WatchFixes = (onPosition: (position: Pick<LocationObject, 'coords' | 'timestamp'>) => void) => Unsubscribe;
