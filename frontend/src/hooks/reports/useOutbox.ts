import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { inForeground } from '@/services/device/foreground';
import { onNetworkChange } from '@/services/device/network';
import { setBackgroundSending } from '@/services/outbox/backgroundSending';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import { isOnServer, type QueuedReport } from '@/services/outbox/item';
import type { Outbox } from '@/services/outbox/outbox';
import { connection } from '@/services/websocket/realtime';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { rememberReport } from './useReports';

export function useOutbox(): Outbox {
  const { id } = useAccount().user;
  return useMemo(() => outboxOf(id), [id]);
}

/** Reports of which some part, the text or a photo, exists only on this device. */
export function useUnsentReports(): QueuedReport[] {
  return (useStore(useOutbox().items) ?? []).filter((item) => !isOnServer(item));
}

/** Sends whenever there is reason to think that it will work, and shows the screens what the server confirms. */
export function useOutboxSending(): void {
  const outbox = useOutbox();
  const queryClient = useQueryClient();

  useEffect(() => {
    const sendIf = (promising: boolean): void => void (promising && inBackground(outbox.sendNow()));
    sendIf(true);
    const stops = [
      connection.subscribe((state) => sendIf(state === 'online')),
      onNetworkChange(sendIf),
      inForeground.subscribe(sendIf),
      outbox.onConfirmed((report) => rememberReport(queryClient, report)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [outbox, queryClient]);

  // Listens without rendering: this hook stands above every screen.
  useEffect(() => {
    let registered: boolean | undefined;
    return outbox.items.subscribe((items = []) => {
      const waiting = items.some((item) => !isOnServer(item));
      if (waiting !== registered) inBackground(setBackgroundSending((registered = waiting)));
    });
  }, [outbox]);
}
