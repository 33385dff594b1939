import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '@/components/common/Callout';
import { useUnsavedAmong } from '@/hooks/reports/useOutbox';
import { hasFailed, type QueuedReport } from '@/services/outbox/item';
import { connection } from '@/services/websocket/realtime';

/** Shows only for what is neither saved nor getting through. */
export function UnsavedWarning({ items }: { items: QueuedReport[] }): ReactElement | null {
  const offline = useStore(connection) === 'offline';
  const atRisk = useUnsavedAmong(items).filter((item) => offline || hasFailed(item));
  if (atRisk.length === 0) return null;
  const what = atRisk.every(({ delivered }) => delivered) ? 'A photo' : 'Your report';
  return (
    <Callout
      tone="danger"
      icon="error-outline"
      text={`${what} is not sent, and this phone could not save it. Keep the app open until it has gone.`}
    />
  );
}
