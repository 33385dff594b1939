import { allPages } from '@campus/domain/contract/pages';
import { isExpired, newestFirst } from '@campus/domain/rules/alertLife';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import type { Alert, newAlert } from '@campus/domain/schemas/alert';
import type { Page } from '@campus/domain/schemas/common';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import type { Paged } from '@/components/common/PagedList';
import { announceOnce, withdrawNotice } from '@/services/alerts/announce';
import { api } from '@/services/api/api';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { useNow } from '../device/useNow';
import { useOrg } from '../organizations/useOrgs';
import { usePagedQuery } from '../server/usePagedQuery';
import { useServerEvent } from '../server/useServerEvent';

const ALERTS_KEY = ['alerts'];
const HISTORY_KEY = [...ALERTS_KEY, 'history'];
const ACTIVE_KEY = [...ALERTS_KEY, 'active'];
const NONE: Alert[] = [];

/** Rewrites the cached lists, so that an alert to thousands of phones causes no requests. */
function editLists(client: QueryClient, edit: (alerts: Alert[], isFirstPage: boolean) => Alert[]): void {
  // A reply that is on its way may be older than this change, and a failed request left a gap. Both start again.
  const outrun = client.getQueryCache().findAll({
    queryKey: ALERTS_KEY,
    predicate: ({ state }) => state.fetchStatus === 'fetching' || state.status === 'error',
  });
  for (const { queryKey } of outrun)
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));

  client.setQueryData<Alert[]>(ACTIVE_KEY, (alerts = []) => edit(alerts, true));
  client.setQueryData<InfiniteData<Page<Alert>>>(
    HISTORY_KEY,
    (data) =>
      data && { ...data, pages: data.pages.map((page, at) => ({ ...page, items: edit(page.items, at === 0) })) },
  );
}

function addAlert(client: QueryClient, alert: Alert): void {
  editLists(client, (alerts, isFirstPage) =>
    isFirstPage && !alerts.some(({ id }) => id === alert.id) ? newestFirst([alert, ...alerts]) : alerts,
  );
}

function markEnded(client: QueryClient, alert: Alert): void {
  // It is over now, even on a device whose clock is behind the server's.
  const ended = { ...alert, expiresAt: new Date(Math.min(Date.parse(alert.expiresAt), Date.now())).toISOString() };
  editLists(client, (alerts) => alerts.map((each) => (each.id === alert.id ? ended : each)));
}

/** Of all the user's organizations. Some may have expired since they were fetched. Each fetch is also the catch-up. */
export function useRecentAlerts(): Alert[] {
  const userId = useAccount().user.id;
  const { data = NONE } = useQuery({
    queryKey: ACTIVE_KEY,
    queryFn: async () => {
      const alerts = await allPages((query) => api('listMyAlerts', { query: { ...query, active: 'true' } }));
      inBackground(announceOnce(userId, alerts));
      return alerts;
    },
    // No event follows a failed catch-up, so it repeats by itself.
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE / 2,
    refetchIntervalInBackground: true,
  });
  return data;
}

export function useAlertHistory(): Paged<Alert> {
  const history = usePagedQuery(HISTORY_KEY, (cursor) => api('listMyAlerts', { query: { cursor } }));
  const recent = useRecentAlerts();
  // Opened for the first time with no signal, the tab can still show what Home shows.
  return history.data || recent.length === 0 ? history : { ...history, data: recent };
}

export function useLiveAlerts(): void {
  const client = useQueryClient();
  const userId = useAccount().user.id;
  useRecentAlerts();
  useServerEvent('alert:new', (alert) => {
    addAlert(client, alert);
    inBackground(announceOnce(userId, [alert]));
  });
  useServerEvent('alert:ended', (alert) => {
    markEnded(client, alert);
    withdrawNotice(alert);
  });
}

/** The time, renewed each second while one of these alerts is about to expire. */
export function useAlertClock(alerts: readonly Alert[] = NONE): number {
  const now = Date.now();
  useNow(alerts.some((alert) => !isExpired(alert, now) && isExpired(alert, now + MINUTE)) ? SECOND : undefined);
  return now;
}

/** Undefined until the server has said. */
export function useAudienceSize(): number | undefined {
  const { id } = useOrg();
  return useQuery({
    queryKey: ['audience', id],
    queryFn: () => api('countAudience', { params: { id } }),
    gcTime: 0,
    meta: { persist: false },
  }).data?.members;
}

export function useSendAlert(): UseMutationResult<Alert, Error, z.input<typeof newAlert>> {
  const client = useQueryClient();
  const { id } = useOrg();
  return useMutation({
    mutationFn: (body) => api('sendAlert', { params: { id }, body }),
    onSuccess: (alert) => addAlert(client, alert),
  });
}

export function useEndAlert(): UseMutationResult<Alert, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('endAlert', { params: { id } }),
    onSuccess: (alert) => markEnded(client, alert),
  });
}
