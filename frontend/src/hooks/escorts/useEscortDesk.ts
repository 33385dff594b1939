import { allPages } from '@campus/domain/contract/pages';
import { isSecurityStaff } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import { FAST_INTERVAL_MS } from '@campus/domain/rules/pointCadence';
import { SECOND } from '@campus/domain/rules/time';
import type { Escort, EscortPoint } from '@campus/domain/schemas/escort';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '@/services/api/api';
import { unacknowledged, watchOrder, withEscort, withPoints } from '@/services/escort/deskList';
import { received, type Received } from '@/services/escort/walk';
import { inBackground } from '@/utils/inBackground';
import { useOrg, useOrgs } from '../organizations/useOrgs';
import { useServerEvent } from '../server/useServerEvent';

const DESK_KEY = ['escort', 'desk'];
const ALARMS_KEY = ['escort', 'alarms'];
/** A thousand walkers send some 70 points a second, which are drawn together. */
const GATHER_POINTS_MS = SECOND / 2;
/** Events are delivered at most once, and an alarm must not depend on one. */
const CHECK_ALARMS_MS = 15 * SECOND;
const LIVE = { gcTime: 0, structuralSharing: false, meta: { persist: false } } as const;

/** A list that is on its way may be older than the change, so the change is made again on top of it. */
function patchList(client: QueryClient, queryKey: QueryKey, patch: (list: Received[]) => Received[]): void {
  const apply = (): void => void client.setQueryData<Received[]>(queryKey, (list) => list && patch(list));
  const query = client.getQueryCache().find({ queryKey });
  apply();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(() => setTimeout(apply)).catch(() => undefined);
}

/** Keeps a list current without reading it again: a point is patched in, and any other event reads that one escort. */
function useLiveList(queryKey: QueryKey, isNews: (hint: { orgId: string }, alarm: boolean) => boolean): void {
  const client = useQueryClient();
  const gathered = useRef(new Map<string, EscortPoint>());
  const holds = (id: string): boolean | undefined =>
    client.getQueryData<Received[]>(queryKey)?.some(({ escort }) => escort.id === id);

  const reread = (hint: { orgId: string; escortId: string }, alarm = false): void => {
    if (!isNews(hint, alarm) && !holds(hint.escortId)) return;
    inBackground(
      api('getEscort', { params: { id: hint.escortId } }).then(
        (escort) => patchList(client, queryKey, withEscort(received(escort))),
        () => client.invalidateQueries({ queryKey }),
      ),
    );
  };
  useServerEvent('escort:alarm', (hint) => reread(hint, true));
  useServerEvent('escort:status', (hint) => reread(hint));
  useServerEvent('escort:signal_lost', (hint) => reread(hint));

  useServerEvent('escort:point', (hint) => {
    if (!isNews(hint, false) && !holds(hint.escortId)) return;
    if (gathered.current.size === 0) {
      setTimeout(() => {
        const points = gathered.current;
        gathered.current = new Map();
        patchList(client, queryKey, withPoints(points));
      }, GATHER_POINTS_MS);
    }
    gathered.current.set(hint.escortId, hint.point);
  });
}

/** Running escorts and unclosed alarms, the most urgent first. */
export function useDeskEscorts(): UseQueryResult<Received[]> {
  const { id } = useOrg();
  const queryKey = [...DESK_KEY, id];
  useLiveList(queryKey, ({ orgId }) => orgId === id);
  return useQuery({
    ...LIVE,
    queryKey,
    queryFn: async () => (await allPages((query) => api('listEscorts', { params: { id }, query }))).map(received),
    select: watchOrder,
  });
}

/** Unacknowledged alarms at all my security desks, oldest first. */
export function useAlarms(): UseQueryResult<Received[]> {
  const desks = useOrgs().data?.filter(({ role }) => isSecurityStaff(role)) ?? [];
  // Takes alarms only from organizations where the user is security staff: a walker is sent their own alarm too.
  useLiveList(ALARMS_KEY, ({ orgId }, alarm) => alarm && desks.some(({ id }) => id === orgId));
  return useQuery({
    ...LIVE,
    queryKey: ALARMS_KEY,
    queryFn: async () => (await allPages((query) => api('listAlarms', { query }))).map(received),
    select: unacknowledged,
    enabled: desks.length > 0,
    refetchInterval: CHECK_ALARMS_MS,
    refetchIntervalInBackground: true,
  });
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
      for (const key of [ALARMS_KEY, [...DESK_KEY, escort.orgId]]) patchList(client, key, withEscort(received(escort)));
    },
  });
}

export function useAcknowledgeAlarm(): UseMutationResult<Escort, Error, string> {
  return useAlarmMutation((id: string) => api('acknowledgeAlarm', { params: { id } }));
}

export function useCloseAlarm(id: string): UseMutationResult<Escort, Error, { note: string }> {
  return useAlarmMutation((body: { note: string }) => api('closeAlarm', { params: { id }, body }));
}
