import { setTimeout as pause } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { createApi } from '@/services/api/client';
import { NetworkFailure } from '@/services/api/failures';
import { createServerClock } from '@/services/device/serverClock';
import { startLive } from '@/services/live/live';
import { openSocket } from '@/services/websocket/socket';

/** The real catch-up, API client and socket, with timers that the test runs and a link that fails on cue. */
export async function createLiveDevice(server, session, { clockErrorMs = 0 } = {}) {
  const disk = new Map();
  const store = { get: async (key) => disk.get(key) ?? null, set: async (key, value) => void disk.set(key, value) };
  const realApi = createApi({ serverUrl: server.url, session: () => session, onSessionRefused() {} });
  const timers = new Set();
  let requests = 0;
  let listener, socket;

  function connect() {
    if (socket || device.socketBlocked) return;
    socket = openSocket(server.url, session.token, {
      ...listener,
      onEvent: (event) => !device.deaf && listener.onEvent(event),
    });
  }
  function disconnect() {
    socket?.close();
    socket = undefined;
  }

  async function launch() {
    const clock = createServerClock(store, () => server.clock.now() + clockErrorMs);
    await clock.restore();
    device.queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    device.live = await startLive({
      userId: session.user.id,
      session: () => session,
      saveUser: (user) => (session = { ...session, user }),
      async api(...call) {
        requests++;
        device.requests++;
        const reply = await realApi(...call).finally(() => requests--);
        if (device.repliesToLose === 0) return reply;
        device.repliesToLose--;
        throw new NetworkFailure();
      },
      openSocket(given) {
        listener = given;
        connect();
        return { check: connect, drop: device.cutSocket, close: disconnect };
      },
      queryClient: device.queryClient,
      store,
      clock,
      after(ms, run) {
        const timer = { at: server.clock.now() + ms, run };
        timers.add(timer);
        return () => timers.delete(timer);
      },
      inForeground: () => true,
      notices: {
        deliver(notice) {
          device.tray.add(notice.id);
          device.delivered.push(notice);
        },
        recall: (id) => device.tray.delete(id),
      },
      sound: {
        chime: () => device.chimes++,
        siren() {
          device.siren = true;
          return () => (device.siren = false);
        },
      },
      walk: { id: () => undefined, isHeld: () => false, resume: async () => {} },
      onConnection: (state) => (device.connection = state),
      onEvent() {},
      onNewsCheck() {},
    });
  }

  const device = {
    tray: new Set(),
    delivered: [],
    chimes: 0,
    siren: false,
    requests: 0,
    repliesToLose: 0,
    /** Its socket looks open, and brings nothing. */
    deaf: false,
    socketBlocked: false,
    /** Ends the socket, which comes back unless it is blocked. */
    cutSocket() {
      disconnect();
      device.deaf = false;
      listener.onDown(false);
      connect();
    },
    async idle() {
      do await pause(2);
      while (requests > 0 || (socket && device.connection !== 'online'));
    },
    async relaunch() {
      await device.idle();
      device.live.stop();
      device.connection = 'connecting';
      await launch();
    },
    /** Runs, once each, the timers that are due by the server's clock. */
    async runTimers() {
      for (const timer of [...timers].filter(({ at }) => at <= server.clock.now()))
        if (timers.delete(timer)) timer.run();
      await device.idle();
    },
  };
  await launch();
  await device.idle();
  return device;
}
