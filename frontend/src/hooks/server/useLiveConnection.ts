import { MINUTE } from '@campus/domain/rules/time';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { inForeground } from '@/services/device/foreground';
import { onNetworkChange } from '@/services/device/network';
import { connection, distrustSocket, openSocket, reconnectNow } from '@/services/websocket/realtime';
import { useAccount } from '../account/useAccount';
import { CATEGORIES_KEY } from '../organizations/useCategories';
import { ORGS_KEY } from '../organizations/useOrgs';
import { useServerEvent } from './useServerEvent';

const isSettled = (query: Query): boolean => query.meta?.settled === true;

/** Keeps the socket open. Events can be missed, so every gap ends with a refetch. */
export function useLiveConnection(): void {
  const { token } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    let later: ReturnType<typeof setTimeout> | undefined;
    const refetch = (predicate?: (query: Query) => boolean): void => void queryClient.invalidateQueries({ predicate });
    const stops = [
      connection.subscribe((state) => {
        if (state !== 'online') return;
        refetch((query) => !isSettled(query) || query.state.status === 'error');
        // After a restart the whole campus reconnects at once, so what seldom changes is spread out.
        clearTimeout(later);
        later = setTimeout(() => refetch(isSettled), Math.random() * MINUTE);
      }),
      inForeground.subscribe((visible) => {
        if (!visible) return;
        reconnectNow();
        refetch();
      }),
      onNetworkChange((connected) => (connected ? reconnectNow() : distrustSocket())),
      openSocket(token),
    ];
    return () => {
      clearTimeout(later);
      stops.forEach((stop) => stop());
    };
  }, [token, queryClient]);

  useServerEvent('org:updated', () => {
    for (const queryKey of [ORGS_KEY, CATEGORIES_KEY]) void queryClient.invalidateQueries({ queryKey });
  });
  useServerEvent('membership:changed', () => void queryClient.invalidateQueries());
}
