import { pointIntervalMs } from '@campus/domain/rules/pointCadence';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TrackingPill } from '@/components/escort/TrackingPill';
import { usePowerStatus } from '@/hooks/device/useBattery';
import { useTrackingAccess } from '@/hooks/escorts/useEscort';
import { tracker } from '@/services/escort/tracker';
import { isAlarmed, type Walk } from '@/services/escort/walk';
import { trackingOn } from '@/services/escort/walkState';

/** Shown only while this device really is sharing its position. */
export function WalkPill({ walk }: { walk: Walk }): ReactElement | null {
  const power = usePowerStatus();
  const access = useTrackingAccess();
  const on = useStore(trackingOn);
  if (!on || !power || access !== 'granted' || walk.safeAt !== null) return null;
  const intervalMs = pointIntervalMs({ moving: walk.cadence.moving, batteryPct: power.pct, alarmed: isAlarmed(walk) });
  return <TrackingPill inBackground={tracker.worksInBackground} batteryPct={power.pct} intervalMs={intervalMs} />;
}
