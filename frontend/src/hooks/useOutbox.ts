import { isOnServer, type QueuedReport } from '@/services/outbox/item';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import type { Outbox } from '@/services/outbox/outbox';
import { useMemo } from 'react';
import { useAccount } from './useAccount';
import { useWatched } from './useWatched';

export function useOutbox(): Outbox {
  const { id } = useAccount().user;
  return useMemo(() => outboxOf(id), [id]);
}

/** Reports of which some part, the text or a photo, exists only on this device. */
export function useUnsentReports(): QueuedReport[] {
  return (useWatched(useOutbox().items) ?? []).filter((item) => !isOnServer(item));
}
