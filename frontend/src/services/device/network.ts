import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/config/env';
import type { Unsubscribe } from '@/utils/signal';

// Left alone, netinfo probes a Google address. The socket already tells whether our server can be reached.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

/** A hint only: it may trigger a send, and must never forbid one. */
export function onNetworkChange(listener: (connected: boolean) => void): Unsubscribe {
  let last: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === last) return;
    if (last !== undefined) listener(isConnected);
    last = isConnected;
  });
}
