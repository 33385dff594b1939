import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/config/env';
import type { Unsubscribe } from '@/utils/signal';

// Left alone, netinfo probes a Google address. The socket already tells whether our server can be reached.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

/** Also tells of a change between Wi-Fi and cellular. A hint only: it may trigger a send, and must never forbid one. */
export function onNetworkChange(listener: (connected: boolean) => void): Unsubscribe {
  let last: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const network = isConnected ? `on ${type}` : 'off';
    if (isConnected === null || network === last) return;
    if (last !== undefined) listener(isConnected);
    last = network;
  });
}
