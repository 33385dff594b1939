import { DAY } from '@campus/domain/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Unsubscribe } from '@/utils/signal';
import { currentSession } from '../session/credentials';
import { cacheStore } from '../storage/cacheStore';
import { DEVICE_FORMAT } from '../storage/format';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps it off the disk. */
      persist?: boolean;
      /** It seldom changes, so a reconnect need not refetch it at once. */
      settled?: boolean;
    };
  }
}

const KEEP_UNUSED_MS = 14 * DAY;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // "always": the network state is a hint, and must never forbid a request.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: KEEP_UNUSED_MS },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: KEEP_UNUSED_MS } },
    },
  });
}

/** Fills the client from this user's saved copy, and saves each change until it is stopped. */
export function keepOnDisk(queryClient: QueryClient, userId: string): [stop: Unsubscribe, restored: Promise<void>] {
  return persistQueryClient({
    queryClient,
    buster: String(DEVICE_FORMAT),
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: `queries/${userId}`,
      storage: {
        getItem: cacheStore.get,
        // Writes are throttled, so one can come after sign-out.
        setItem: async (key, value) =>
          currentSession.getState()?.user.id === userId && (await cacheStore.set(key, value)),
        removeItem: cacheStore.clear,
      },
      // Data whose last refetch failed is exactly what an offline start needs. The failure is not.
      serialize: (saved) =>
        JSON.stringify({
          ...saved,
          clientState: {
            mutations: [],
            queries: saved.clientState.queries.map((query) => ({
              ...query,
              state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
            })),
          },
        }),
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined &&
        query.meta?.persist !== false &&
        (query.meta?.settled === true || query.isActive() || Date.now() - query.state.dataUpdatedAt < KEEP_UNUSED_MS),
    },
  });
}
