import { isExpired } from '@campus/domain/rules/alertLife';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import type { Alert, newAlert } from '@campus/domain/schemas/alert';
import { skipToken, useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type * as z from 'zod';
import type { Paged } from '@/components/common/PagedList';
import { addAlert, ALERT_KEYS, endAlert } from '@/services/alerts/alertCache';
import { api } from '@/services/api/api';
import { serverClock } from '@/services/device/deviceServerClock';
import { useServerNow } from '../device/useNow';
import { useOrg } from '../organizations/useOrgs';
import { usePagedQuery } from '../server/usePagedQuery';

const NONE: Alert[] = [];

/** Of all the user's organizations, as of the last catch-up or event. Some may have expired since. */
export function useRecentAlerts(): Alert[] {
  return useQuery<Alert[]>({ queryKey: ALERT_KEYS.active, queryFn: skipToken }).data ?? NONE;
}

export function useAlertHistory(): Paged<Alert> {
  const history = usePagedQuery(ALERT_KEYS.history, (cursor) => api('listMyAlerts', { query: { cursor } }));
  const recent = useRecentAlerts();
  // Opened for the first time with no signal, the tab can still show what Home shows.
  return history.data || recent.length === 0 ? history : { ...history, data: recent };
}

/** The server's time, renewed each second while one of these alerts is about to expire. */
export function useAlertClock(alerts: readonly Alert[] = NONE): number {
  const now = serverClock.now();
  useServerNow(alerts.some((alert) => !isExpired(alert, now) && isExpired(alert, now + MINUTE)) ? SECOND : undefined);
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
    onSuccess: (alert) => endAlert(client, alert, serverClock.now()),
  });
}
