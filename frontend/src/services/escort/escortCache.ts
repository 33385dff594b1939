import type { Escort } from '@campus/domain/schemas/escort';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const ESCORT_KEYS = {
  desk: (orgId: string): QueryKey => ['escort', 'desk', orgId],
  /** Written by the catch-up. The siren follows it. */
  alarms: ['escort', 'alarms'],
};

/** Changes a cached list. One that is on its way may be older than the change, so it is made again on top of that. */
export function patchEscorts(client: QueryClient, queryKey: QueryKey, patch: (list: Escort[]) => Escort[]): void {
  const apply = (): void => void client.setQueryData<Escort[]>(queryKey, (list) => list && patch(list));
  const query = client.getQueryCache().find({ queryKey });
  apply();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(() => setTimeout(apply)).catch(() => undefined);
}
