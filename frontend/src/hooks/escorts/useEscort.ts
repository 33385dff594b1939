import type { Escort } from '@campus/domain/schemas/escort';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { api } from '@/services/api/api';
import { escortClientOf } from '@/services/escort/deviceEscortClient';
import type { EscortClient } from '@/services/escort/escortClient';
import type { EscortPlan, StartResult } from '@/services/escort/escortStart';
import type { TrackingState } from '@/services/escort/trackerSwitch';
import { isLocationApproximate, trackingAccess, type TrackingAccess } from '@/services/escort/trackingAccess';
import type { Walk } from '@/services/escort/walk';
import { notifier } from '@/services/notifications/notifier';
import { useAccount } from '../account/useAccount';
import { DEVICE_QUERY } from '../device/useBattery';
import { useOrg } from '../organizations/useOrgs';
import { useServerEvent } from '../server/useServerEvent';

const RUNNING_KEY = ['escort', 'running'];
const ACCESS_KEY = ['escort', 'access'];
const APPROXIMATE_KEY = ['escort', 'approximate'];

export function useEscortClient(): EscortClient {
  return escortClientOf(useAccount().user.id);
}

/** My running escort, in any organization, or null. */
export function useRunningEscort(): UseQueryResult<Escort | null> {
  return useQuery({ queryKey: RUNNING_KEY, queryFn: useEscortClient().resume, meta: { persist: false } });
}

/** The running escort with this device's part in it. Known offline too, and undefined only while the disk is read. */
export function useWalk(): Walk | null | undefined {
  return useStore(useEscortClient().walk);
}

export function useTracking(): TrackingState {
  return useStore(useEscortClient().tracking);
}

/** Whether the system still has us registered for positions. Undefined until it has been asked. */
export function useTrackingOn(): boolean | undefined {
  return useTracking().registered;
}

export function useEscort(id: string): UseQueryResult<Escort> {
  const query = useQuery({
    queryKey: ['escort', 'one', id],
    queryFn: () => api('getEscort', { params: { id } }),
    initialData: useEscortClient().justEnded(id),
    gcTime: 0,
  });
  useServerEvent('escort:status', ({ escortId }) => void (escortId === id && query.refetch()));
  return query;
}

/** Read again on return from the system's settings. */
export function useTrackingAccess(): TrackingAccess | undefined {
  return useQuery({ ...DEVICE_QUERY, queryKey: ACCESS_KEY, queryFn: trackingAccess }).data;
}

/** Likewise. */
export function useLocationApproximate(): boolean {
  return useQuery({ ...DEVICE_QUERY, queryKey: APPROXIMATE_KEY, queryFn: isLocationApproximate }).data ?? false;
}

export function useNotificationsAllowed(): boolean | undefined {
  return useQuery({ ...DEVICE_QUERY, queryKey: ['escort', 'notifications'], queryFn: notifier.isAllowed }).data;
}

function useAskingMutation<Input>(
  mutationFn: (input: Input) => Promise<StartResult>,
): UseMutationResult<StartResult, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (result) => {
      queryClient.setQueryData(ACCESS_KEY, result === 'approximate' ? 'granted' : result);
      if (result === 'approximate') queryClient.setQueryData(APPROXIMATE_KEY, true);
    },
    // The escort may be running all the same: begun elsewhere, or with its reply lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: RUNNING_KEY }),
  });
}

/** `knowsApproximate` is whether the screen already says that location is approximate. */
export function useStartEscort(knowsApproximate: boolean): UseMutationResult<StartResult, Error, EscortPlan> {
  const { id } = useOrg();
  const { start } = useEscortClient();
  return useAskingMutation((plan) => start(id, plan, { knowsApproximate }));
}

export function useTrackFromHere(): UseMutationResult<StartResult, Error, void> {
  return useAskingMutation<void>(useEscortClient().trackFromHere);
}

export function useCancelEscort(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useEscortClient().cancel });
}
