import { useEffect, useState } from 'react';
import { inForeground } from '@/services/device/foreground';
import { locationPermission } from '@/services/location/permission';
import {
  askForLocation,
  locationAccess,
  watchPosition,
  type Fix,
  type LocationAccess,
} from '@/services/location/position';
import { inBackground } from '@/utils/inBackground';

interface Access {
  /** Undefined until the system has answered. */
  access: LocationAccess | undefined;
  /** The only thing here that can prompt. */
  ask: () => void;
}

export function useLocationAccess(): Access {
  const [access, setAccess] = useState<LocationAccess>();
  useEffect(() => {
    const read = (): void => inBackground(locationAccess().then(setAccess));
    read();
    const stops = [inForeground.subscribe(read), locationPermission.onChange(read)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return { access, ask: () => inBackground(askForLocation().then(setAccess)) };
}

/** The live position while mounted, if access is granted. */
export function usePosition(): Access & { fix: Fix | null } {
  const { access, ask } = useLocationAccess();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => (access === 'granted' ? watchPosition(setFix) : undefined), [access]);
  return { access, ask, fix: access === 'granted' ? fix : null };
}
