import type { Escort, newEscort } from '@campus/domain/schemas/escort';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import { useStore } from 'zustand';
import { api } from '@/services/api/api';
import { escortClientOf } from '@/services/escort/deviceEscortClient';
import type { EscortClient } from '@/services/escort/escortClient';
import { trackingAccess, type TrackingAccess } from '@/services/escort/trackingAccess';
import type { Walk } from '@/services/escort/walk';
import { notifier } from '@/services/notifications/notifier';
import { useAccount } from '../account/useAccount';
import { DEVICE_QUERY } from '../device/useBattery';
import { useOrg } from '../organizations/useOrgs';
import { useServerEvent } from '../server/useServerEvent';

const RUNNING_KEY = ['escort', 'running'];
const ACCESS_KEY = ['escort', 'access'];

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

/** Whether the system is giving us positions. Undefined until it has been asked. */
export function useTrackingOn(): boolean | undefined {
  return useStore(useEscortClient().trackingOn);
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

export function useNotificationsAllowed(): boolean | undefined {
  return useQuery({ ...DEVICE_QUERY, queryKey: ['escort', 'notifications'], queryFn: notifier.isAllowed }).data;
}

function useAskingMutation<Input>(
  mutationFn: (input: Input) => Promise<TrackingAccess>,
): UseMutationResult<TrackingAccess, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (access) => void queryClient.setQueryData(ACCESS_KEY, access),
    // The escort may be running all the same: begun elsewhere, or with its reply lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: RUNNING_KEY }),
  });
}

export function useStartEscort(): UseMutationResult<TrackingAccess, Error, z.input<typeof newEscort>> {
  const { id } = useOrg();
  const { start } = useEscortClient();
  return useAskingMutation((plan) => start(id, plan));
}

export function useTrackFromHere(): UseMutationResult<TrackingAccess, Error, void> {
  return useAskingMutation<void>(useEscortClient().trackFromHere);
}

export function useCancelEscort(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useEscortClient().cancel });
}
