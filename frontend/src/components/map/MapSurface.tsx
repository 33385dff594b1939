import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { hasAndroidMapsKey } from '@/config/env';
import { LeafletSurface } from './leaflet/LeafletSurface';
import LeafletView from './leaflet/LeafletView';
import { NativeSurface } from './native/NativeSurface';
import type { SurfaceProps } from './surface';

/** Whether the phone's own map is used, which has streets of its own. Without a key it crashes on Android. */
export function usesSystemMap(): boolean {
  return Platform.OS === 'ios' || hasAndroidMapsKey;
}

export function MapSurface(props: SurfaceProps): ReactElement {
  return usesSystemMap() ? <NativeSurface {...props} /> : <LeafletSurface view={LeafletView} {...props} />;
}
