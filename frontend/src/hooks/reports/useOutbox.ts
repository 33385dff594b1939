import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import { isOnServer, type QueuedReport } from '@/services/outbox/item';
import type { Outbox } from '@/services/outbox/outbox';
import { unsentOnDevice, type Unsent } from '@/services/outbox/unsentOnDevice';
import { isOnlyInMemory, unsaved } from '@/services/storage/unsaved';
import { useAccount } from '../account/useAccount';
import { useOrgs } from '../organizations/useOrgs';

export function useOutbox(): Outbox {
  const { id } = useAccount().user;
  return useMemo(() => outboxOf(id), [id]);
}

/** Reports of which some part, the text or a photo, exists only on this device. */
export function useUnsentReports(): QueuedReport[] {
  return (useStore(useOutbox().items) ?? []).filter((item) => !isOnServer(item));
}

/** Unsent reports to an organization that the user is no longer a member of. */
export function useStrandedReports(): QueuedReport[] {
  const orgs = useOrgs().data;
  return useUnsentReports().filter(({ orgId }) => orgs?.every(({ id }) => id !== orgId));
}

/** Those of these reports that closing the app would lose, in whole or in part. */
export function useUnsavedAmong(items: QueuedReport[]): QueuedReport[] {
  const lags = useStore(unsaved);
  return items.filter(({ clientId, photos }) =>
    isOnlyInMemory(lags, [clientId, ...photos.filter(({ attached }) => !attached).map(({ name }) => name)]),
  );
}

/** Needs no account. */
export function useUnsentOnDevice(): Unsent[] {
  return useQuery({ queryKey: ['unsentOnDevice'], queryFn: unsentOnDevice, meta: { persist: false } }).data ?? [];
}
