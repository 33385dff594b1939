import { pointIntervalMs } from '@campus/domain/rules/pointCadence';
import type { ReactElement } from 'react';
import { TrackingPill } from '@/components/escort/TrackingPill';
import { usePowerStatus } from '@/hooks/device/useBattery';
import { useDeviceNow } from '@/hooks/device/useNow';
import { useTracking, useTrackingAccess } from '@/hooks/escorts/useEscort';
import { tracker } from '@/services/escort/tracker';
import { isDelivering } from '@/services/escort/trackerSwitch';
import { isAlarmed, type Walk } from '@/services/escort/walk';

/** Shown only while this device really is getting positions. */
export function WalkPill({ walk }: { walk: Walk }): ReactElement | null {
  const power = usePowerStatus();
  const access = useTrackingAccess();
  const on = isDelivering(useTracking(), useDeviceNow());
  if (!on || !power || access !== 'granted' || walk.safeAt !== null) return null;
  const intervalMs = pointIntervalMs({ moving: walk.cadence.moving, batteryPct: power.pct, alarmed: isAlarmed(walk) });
  return <TrackingPill inBackground={tracker.worksInBackground} batteryPct={power.pct} intervalMs={intervalMs} />;
}
