import { isSecurityStaff } from '@campus/domain/rules/access';
import type { Escort, newEscort } from '@campus/domain/schemas/escort';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type * as z from 'zod';
import { useStore } from 'zustand';
import { api } from '@/services/api/api';
import { escortClientOf } from '@/services/escort/deviceEscortClient';
import type { EscortClient } from '@/services/escort/escortClient';
import { PRESS_RETRY_MS } from '@/services/escort/presses';
import { trackingAccess, type TrackingAccess } from '@/services/escort/trackingAccess';
import { hasPendingPress, type Walk } from '@/services/escort/walk';
import { notifier } from '@/services/notifications/notifier';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { DEVICE_QUERY } from '../device/useBattery';
import { useOrg, useOrgs } from '../organizations/useOrgs';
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

/** Keeps the walk in step with the server while the app is open. Mounted once. */
export function useWalkSync(): void {
  const queryClient = useQueryClient();
  const { retryPresses } = useEscortClient();
  const { refetch } = useRunningEscort();
  const walk = useWalk();
  const escort = walk && walk.escort;
  const pending = Boolean(walk && hasPendingPress(walk));

  useEffect(() => {
    if (escort !== undefined) queryClient.setQueryData(RUNNING_KEY, escort);
  }, [escort, queryClient]);

  // The security desk hears of every escort, and must not ask each time whether it is its own.
  const hearsAll = useOrgs().data?.some(({ role }) => isSecurityStaff(role));
  useServerEvent('escort:status', ({ escortId }) => {
    if (escortId === escort?.id || !hearsAll) void refetch();
  });

  useEffect(() => {
    if (!pending) return;
    const timer = setInterval(() => inBackground(retryPresses()), PRESS_RETRY_MS);
    return () => clearInterval(timer);
  }, [pending, retryPresses]);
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
