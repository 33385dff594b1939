import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { connection } from '../websocket/realtime';
import { onNetworkChange } from './network';
import { compareWithReload, isKeptByWorker, watchForUpgrades } from './upgrade';

interface Progress<Code> {
  code?: Code;
  failed: boolean;
}

/** Code that the way to a report does not need, which a browser fetches apart from the rest. */
export interface LateCode<Code> {
  state: Pick<StoreApi<Progress<Code>>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Never rejects: `state` has the result. */
  load: () => Promise<void>;
}

const everything: LateCode<unknown>[] = [];
let started = false;

export function lateCode<Code>(fetchCode: () => Promise<Code>): LateCode<Code> {
  const state = createStore<Progress<Code>>(() => ({ failed: false }));
  async function load(): Promise<void> {
    if (state.getState().code) return;
    state.setState({ failed: false });
    try {
      state.setState({ code: await fetchCode() });
    } catch {
      state.setState({ failed: true });
      // The server may have been upgraded, and then only a reload helps.
      await compareWithReload().catch(() => undefined);
    }
  }
  everything.push({ state, load });
  return { state, load };
}

/** One at a time, so that a report never queues behind them. */
async function loadInTurn(parts: LateCode<unknown>[]): Promise<void> {
  for (const { load } of parts) await load();
}

const retryFailed = (): void => inBackground(loadInTurn(everything.filter(({ state }) => state.getState().failed)));

/** Fetches all late code, unless the device has it already, and then has the service worker keep the app. */
export function fetchTheRest(): void {
  if (started) return;
  started = true;
  inBackground(loadInTurn(isKeptByWorker() ? [] : everything).then(watchForUpgrades));
  onNetworkChange((connected) => connected && retryFailed());
  connection.subscribe((state) => (state === 'online' || state === 'polling') && retryFailed());
}
