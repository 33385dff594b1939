import { allPages } from '@campus/domain/contract/pages';
import { LIMITS } from '@campus/domain/rules/limits';
import { FAST_INTERVAL_MS } from '@campus/domain/rules/pointCadence';
import { SECOND } from '@campus/domain/rules/time';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '@/services/api/api';
import { unacknowledged, watchOrder, withEscort, withPoints } from '@/services/escort/deskList';
import { ESCORT_KEYS, patchEscorts } from '@/services/escort/escortCache';
import { inBackground } from '@/utils/inBackground';
import { useOrg } from '../organizations/useOrgs';
import { useServerEvent } from '../server/useServerEvent';

/** A thousand walkers send some 70 points a second, which are drawn together. */
const GATHER_POINTS_MS = SECOND / 2;
const LIVE = { gcTime: 0, structuralSharing: false, meta: { persist: false } } as const;

/** Keeps the desk's list current without reading it again: a point is patched in, and any other event reads that one escort. */
function useDeskEvents(orgId: string): void {
  const client = useQueryClient();
  const queryKey = ESCORT_KEYS.desk(orgId);
  const gathered = useRef(new Map<string, EscortPoint>());

  const reread = (hint: { orgId: string; escortId: string }): void => {
    if (hint.orgId !== orgId) return;
    inBackground(
      api('getEscort', { params: { id: hint.escortId } }).then(
        (escort) => patchEscorts(client, queryKey, withEscort(escort)),
        () => client.invalidateQueries({ queryKey }),
      ),
    );
  };
  useServerEvent('escort:alarm', reread);
  useServerEvent('escort:status', reread);
  useServerEvent('escort:signal_lost', reread);

  useServerEvent('escort:point', (hint) => {
    if (hint.orgId !== orgId) return;
    if (gathered.current.size === 0) {
      setTimeout(() => {
        const points = gathered.current;
        gathered.current = new Map();
        patchEscorts(client, queryKey, withPoints(points));
      }, GATHER_POINTS_MS);
    }
    gathered.current.set(hint.escortId, hint.point);
  });
}

/** Running escorts and unclosed alarms, the most urgent first. */
export function useDeskEscorts(): UseQueryResult<Escort[]> {
  const { id } = useOrg();
  useDeskEvents(id);
  return useQuery({
    ...LIVE,
    queryKey: ESCORT_KEYS.desk(id),
    queryFn: () => allPages((query) => api('listEscorts', { params: { id }, query })),
    select: watchOrder,
  });
}

/** Unacknowledged alarms at all my security desks, oldest first. `hide` drops and silences them until the next catch-up. */
export function useAlarms(): { alarms: Escort[]; hide: () => void } {
  const client = useQueryClient();
  const { data = [] } = useQuery({ queryKey: ESCORT_KEYS.alarms, queryFn: skipToken, select: unacknowledged });
  return { alarms: data, hide: () => void client.setQueryData(ESCORT_KEYS.alarms, []) };
}

/** The latest stretch of the trail, oldest first. */
export function useEscortTrail(id: string | undefined): EscortPoint[] | undefined {
  return useQuery({
    ...LIVE,
    queryKey: ['escort', 'trail', id],
    queryFn: async () =>
      (await api('listEscortPoints', { params: { id: id ?? '' }, query: { limit: LIMITS.pageSize } })).items.reverse(),
    enabled: id !== undefined,
    refetchInterval: FAST_INTERVAL_MS,
  }).data;
}

function useAlarmMutation<Input>(
  mutationFn: (input: Input) => Promise<Escort>,
): UseMutationResult<Escort, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (escort) => {
      for (const key of [ESCORT_KEYS.alarms, ESCORT_KEYS.desk(escort.orgId)])
        patchEscorts(client, key, withEscort(escort));
    },
  });
}

export function useAcknowledgeAlarm(): UseMutationResult<Escort, Error, string> {
  return useAlarmMutation((id: string) => api('acknowledgeAlarm', { params: { id } }));
}

export function useCloseAlarm(id: string): UseMutationResult<Escort, Error, { note: string }> {
  return useAlarmMutation((body: { note: string }) => api('closeAlarm', { params: { id }, body }));
}
