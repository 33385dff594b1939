import { useMemo } from 'react';
import { useStore } from 'zustand';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import { isOnServer, type QueuedReport } from '@/services/outbox/item';
import type { Outbox } from '@/services/outbox/outbox';
import { useAccount } from '../account/useAccount';

export function useOutbox(): Outbox {
  const { id } = useAccount().user;
  return useMemo(() => outboxOf(id), [id]);
}

/** Reports of which some part, the text or a photo, exists only on this device. */
export function useUnsentReports(): QueuedReport[] {
  return (useStore(useOutbox().items) ?? []).filter((item) => !isOnServer(item));
}
