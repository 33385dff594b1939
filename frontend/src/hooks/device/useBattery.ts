import type { DrainRate } from '@campus/domain/rules/batteryDrain';
import { SECOND } from '@campus/domain/rules/time';
import { useQuery } from '@tanstack/react-query';
import { loggedWalk, readDrainRate } from '@/services/battery/batteryLog';
import { readPowerStatus, type PowerStatus } from '@/services/battery/batteryStatus';
import type { BatteryUse } from '@/services/battery/batteryUse';
import { useAccount } from '../account/useAccount';

/** For facts about this device, which are read afresh and never shown from a cache. */
export const DEVICE_QUERY = { gcTime: 0, meta: { persist: false } } as const;

/** Polled, because Android announces the level only at its own thresholds. */
export function usePowerStatus(): PowerStatus | undefined {
  return useQuery({ ...DEVICE_QUERY, queryKey: ['battery'], queryFn: readPowerStatus, refetchInterval: 5 * SECOND })
    .data;
}

export function useDrainRate(): DrainRate | undefined {
  const { id } = useAccount().user;
  return useQuery({ ...DEVICE_QUERY, queryKey: ['battery', 'rate'], queryFn: () => readDrainRate(id) }).data;
}

export function useLoggedWalk(escortId: string): BatteryUse | null | undefined {
  const { id } = useAccount().user;
  return useQuery({ ...DEVICE_QUERY, queryKey: ['battery', 'walk', escortId], queryFn: () => loggedWalk(id, escortId) })
    .data;
}
