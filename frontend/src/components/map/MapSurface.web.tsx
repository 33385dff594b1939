import type { ReactElement } from 'react';
import { onDemand, type Waiting } from '../common/onDemand';
import { LeafletSurface } from './leaflet/LeafletSurface';
import { MapNotice } from './MapNotice';
import type * as native from './MapSurface';
import type { SurfaceProps } from './surface';

export const usesSystemMap: typeof native.usesSystemMap = () => false;

/** It has no button, since a still map takes no touches. */
function MissingMap({ failed }: Waiting): ReactElement | null {
  return failed ? <MapNotice>The map could not be loaded. It will appear when you are back online.</MapNotice> : null;
}

export const MapSurface = onDemand(async () => {
  const { default: view } = await import('./leaflet/LeafletView');
  return (props: SurfaceProps) => <LeafletSurface view={view} {...props} />;
}, MissingMap);
