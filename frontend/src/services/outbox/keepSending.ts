import type { QueryClient } from '@tanstack/react-query';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { newNetwork } from '../api/newNetwork';
import { inForeground } from '../device/foreground';
import { onNetworkChange } from '../device/network';
import { connection } from '../websocket/realtime';
import type { Outbox } from './outbox';
import { showDelivered } from './showDelivered';
import { watchServer } from './watchServer';

/** Sends whenever there is reason to think that it will work, and shows the screens what the server confirms. */
export function keepSending(outbox: Outbox, queryClient: QueryClient, cacheFilled: Promise<unknown>): Unsubscribe {
  const sendIf = (promising: boolean): void => void (promising && inBackground(outbox.sendNow()));
  const stops = [
    connection.subscribe((state) => sendIf(state === 'online' || state === 'polling')),
    onNetworkChange((connected) => connected && newNetwork.emit()),
    newNetwork.listen(() => sendIf(true)),
    inForeground.subscribe(sendIf),
    showDelivered(outbox, queryClient, cacheFilled),
    watchServer(outbox, queryClient),
  ];
  sendIf(true);
  return () => stops.forEach((stop) => stop());
}
