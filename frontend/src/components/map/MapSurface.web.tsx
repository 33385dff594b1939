import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { LeafletSurface } from './leaflet/LeafletSurface';
import type { LeafletViewProps } from './leaflet/LeafletView';
import { MapNotice } from './MapNotice';
import type * as native from './MapSurface';
import type { SurfaceProps } from './surface';

let loaded: ComponentType<LeafletViewProps> | undefined;

export const usesSystemMap: typeof native.usesSystemMap = () => false;

/** Leaflet is fetched when a map is first shown. If that fails, the screen around the map must keep working. */
export function MapSurface(props: SurfaceProps): ReactElement | null {
  const [view, setView] = useState(() => loaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) {
      const retry = (): void => setFailed(false);
      window.addEventListener('online', retry);
      return () => window.removeEventListener('online', retry);
    }
    import('./leaflet/LeafletView').then(
      (module) => setView(() => (loaded = module.default)),
      () => setFailed(true),
    );
  }, [failed]);

  if (view) return <LeafletSurface view={view} {...props} />;
  return failed ? <MapNotice>The map could not be loaded. It will appear when you are back online.</MapNotice> : null;
}
