import { isExpired, newestFirst } from '@campus/domain/rules/alertLife';
import type { Alert } from '@campus/domain/schemas/alert';
import type { Page } from '@campus/domain/schemas/common';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export const ALERT_KEYS = {
  history: ['alerts', 'history'],
  /** Written by the catch-up. Notices follow it. */
  active: ['alerts', 'active'],
};

type Edit = (alerts: Alert[], isFirstPage: boolean) => Alert[];

function editHistory(client: QueryClient, edit: Edit): void {
  const queryKey = ALERT_KEYS.history;
  const state = client.getQueryState(queryKey);
  // A reply that is on its way may be older than this change, and a failed request left a gap. Both start again.
  if (state?.fetchStatus === 'fetching' || state?.status === 'error')
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
  client.setQueryData<InfiniteData<Page<Alert>>>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, at) => ({ ...page, items: edit(page.items, at === 0) })) },
  );
}

/** Puts a new alert in the cached lists, so that one sent to thousands of phones causes no requests. */
export function addAlert(client: QueryClient, alert: Alert): void {
  const add: Edit = (alerts, isFirstPage) =>
    isFirstPage && !alerts.some(({ id }) => id === alert.id) ? newestFirst([alert, ...alerts]) : alerts;
  editHistory(client, add);
  client.setQueryData<Alert[]>(ALERT_KEYS.active, (alerts = []) => add(alerts, true));
}

/** `now` is this device's idea of the server's clock, which runs a little behind it. */
export function endAlert(client: QueryClient, alert: Alert, now: number): void {
  const ended = isExpired(alert, now) ? alert : { ...alert, expiresAt: new Date(now).toISOString() };
  editHistory(client, (alerts) => alerts.map((each) => (each.id === alert.id ? ended : each)));
  client.setQueryData<Alert[]>(ALERT_KEYS.active, (alerts = []) => alerts.filter(({ id }) => id !== alert.id));
}
