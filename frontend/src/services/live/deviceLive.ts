import type { Session } from '@campus/domain/schemas/account';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { serverUrl } from '@/config/env';
import { after } from '@/utils/after';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';
import { api } from '../api/api';
import { createQueryClient, keepOnDisk } from '../api/serverCache';
import { stayReachable } from '../background/stayReachable';
import { deskSound } from '../device/deskSound';
import { serverClock } from '../device/deviceServerClock';
import { inForeground } from '../device/foreground';
import { onNetworkChange } from '../device/network';
import { escortClientOf } from '../escort/deviceEscortClient';
import { keepRetryingPresses } from '../escort/pressRetries';
import { isHeld } from '../escort/walk';
import { notifier } from '../notifications/notifier';
import { deliverNotice, noticesSettled, recallNotice } from '../notifications/pushGateway';
import { outboxOf } from '../outbox/deviceOutbox';
import { keepSending } from '../outbox/keepSending';
import { currentSession, saveSession } from '../session/credentials';
import { keyValue } from '../storage/keyValue';
import { connection, newsCheck, serverEvents } from '../websocket/realtime';
import { openSocket } from '../websocket/socket';
import { startLive, type Live } from './live';

interface Running {
  userId: string;
  /** Already filled from the disk. */
  queryClient: QueryClient;
  live: Live;
}

/** The signed-in account's cache and catch-up, once they are ready. */
export const running = createStore<Running | null>(() => null);

let starting: Promise<void> | undefined;

/** For a background task, which may have started the process: resolves once the news is in the system's tray. */
export async function catchUpNow(): Promise<void> {
  await starting;
  await running.getState()?.live.catchUp();
  await noticesSettled();
}

function startFor({ token, user: { id: userId } }: Session, queryClient: QueryClient): Promise<Live> {
  const escort = escortClientOf(userId);
  return startLive({
    userId,
    session: currentSession.getState,
    saveUser: (user) => inBackground(saveSession({ token, user })),
    api,
    openSocket: (listener) => openSocket(serverUrl, token, listener),
    queryClient,
    store: keyValue,
    clock: serverClock,
    after,
    inForeground: inForeground.getState,
    notices: { deliver: deliverNotice, recall: recallNotice },
    sound: deskSound,
    walk: {
      id: () => escort.walk.getState()?.escort.id,
      isHeld: () => isHeld(escort.walk.getState()),
      resume: escort.resume,
    },
    onConnection: (state) => connection.setState(state),
    onEvent: serverEvents.emit,
    onNewsCheck: (done) => newsCheck.setState({ done }),
  });
}

/** Runs all that must go on for a signed-in user whatever the screens do, until the returned function is called. */
export function goLive(session: Session): Unsubscribe {
  const userId = session.user.id;
  const queryClient = createQueryClient();
  const [stopSaving, restored] = keepOnDisk(queryClient, userId);
  const cacheFilled = Promise.allSettled([restored]);
  const stops = [
    stopSaving,
    stayReachable(outboxOf(userId), queryClient),
    keepSending(outboxOf(userId), queryClient, cacheFilled),
    keepRetryingPresses(escortClientOf(userId)),
  ];
  let stopped = false;

  async function start(): Promise<void> {
    await Promise.allSettled([cacheFilled, serverClock.restore(), notifier.prepare()]);
    if (stopped) return;
    const live = await startFor(session, queryClient);
    if (stopped) return live.stop();
    stops.push(
      live.stop,
      inForeground.subscribe((visible) => visible && live.wake()),
      onNetworkChange((connected) => (connected ? live.wake() : live.dropSocket())),
    );
    running.setState({ userId, queryClient, live });
  }
  inBackground((starting = start()));

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    running.setState(null);
    connection.setState('connecting');
  };
}
