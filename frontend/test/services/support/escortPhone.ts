import axios from 'axios';
import { vi } from 'vitest';

const METRE = 1 / 111_195;
const START = { lat: 49.26, lon: -123.25 };

/** What the system keeps when the app's process dies. */
function newHardware(serverUrl) {
  return {
    serverUrl,
    disk: new Map(),
    keychain: new Map(),
    registration: null,
    notifications: [],
    level: 0.8,
    pluggedIn: false,
    locked: false,
    diskFull: false,
    signal: true,
    /** The last part of the path of a request whose reply is lost. */
    loseReplyTo: null,
    requests: [],
    metres: 0,
  };
}

const AFTER_FIRST_UNLOCK = 1;
let phone;
let task;

/** The native modules, with the refusals that their sources make. */
function installSystem(appState) {
  const granted = async () => ({ granted: true, status: 'granted' });
  const modules = {
    '@/config/env': { serverUrl: phone.serverUrl },
    'react-native': { Platform: { OS: 'ios' }, AppState: { currentState: appState, addEventListener() {} } },
    'expo-task-manager': { defineTask: (_, run) => (task = run) },
    'expo-location': {
      Accuracy: { High: 4 },
      ActivityType: { Fitness: 3 },
      PermissionStatus: { UNDETERMINED: 'undetermined', DENIED: 'denied' },
      getForegroundPermissionsAsync: granted,
      requestForegroundPermissionsAsync: granted,
      requestBackgroundPermissionsAsync: granted,
      hasServicesEnabledAsync: async () => true,
      hasStartedLocationUpdatesAsync: async () => phone.registration !== null,
      async startLocationUpdatesAsync(_, options) {
        if (appState !== 'active') throw new Error('A foreground service cannot start from the background.');
        phone.registration = options;
      },
      async stopLocationUpdatesAsync() {
        if (!phone.registration) throw new Error('Task not found.');
        phone.registration = null;
      },
    },
    'expo-battery': {
      BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
      getBatteryLevelAsync: async () => Math.fround(phone.level),
      getBatteryStateAsync: async () => (phone.pluggedIn ? 2 : 1),
    },
    'expo-secure-store': {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: AFTER_FIRST_UNLOCK,
      setItemAsync: async (key, value, options) => void phone.keychain.set(key, { value, ...options }),
      deleteItemAsync: async (key) => void phone.keychain.delete(key),
      async getItemAsync(key) {
        const item = phone.keychain.get(key);
        if (phone.locked && item?.keychainAccessible !== AFTER_FIRST_UNLOCK) throw new Error('The phone is locked.');
        return item?.value ?? null;
      },
    },
    '@react-native-async-storage/async-storage': {
      default: {
        getItem: async (key) => phone.disk.get(key) ?? null,
        removeItem: async (key) => void phone.disk.delete(key),
        async setItem(key, value) {
          if (phone.diskFull) throw new Error('The disk is full.');
          phone.disk.set(key, value);
        },
      },
    },
    '@/services/media/photoFiles': { photoFiles: () => ({ erase: async () => {} }) },
    '@/services/live/deviceLive': { goLive: () => () => {} },
    '@/services/sharing/sharing': { sharing: { discardImage: async () => {} } },
    '@/services/storage/cacheStore': { cacheStore: { clear: async () => {} } },
    '@/services/notifications/notifier': {
      notifier: {
        show: async (notice, afterMs) => void phone.notifications.push({ ...notice, afterMs }),
        cancel: async (id) => void (phone.notifications = phone.notifications.filter((shown) => shown.id !== id)),
        cancelAll: async () => void (phone.notifications = []),
      },
    },
  };
  for (const [name, exports] of Object.entries(modules)) vi.doMock(name, () => exports);
}

/** Android fires no JavaScript timer in the background. The server shares this process, and keeps its own. */
function freezeAppTimers() {
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const real = globalThis[name];
    vi.stubGlobal(name, (run, ...rest) =>
      real(new Error().stack.split('\n')[2].includes('frontend/src') ? () => {} : run, ...rest),
    );
  }
}

/** The app's real entry module, services and API client, on a simulated phone with no screen mounted. */
export async function createEscortPhone(server, { token, user }) {
  phone = newHardware(server.url);
  let now = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => now);
  freezeAppTimers();
  axios.interceptors.request.clear();
  axios.interceptors.response.clear();
  axios.interceptors.request.use((request) => {
    if (!phone.signal) throw new Error('No signal.');
    phone.requests.push({ to: request.url.split('/').at(-1), body: request.data });
    return request;
  });
  axios.interceptors.response.use((reply) => {
    if (reply.config.url.split('/').at(-1) === phone.loseReplyTo) throw new Error('The reply was lost.');
    return reply;
  });

  /** A fresh process: one that the user opened, or one that the system woke for the task alone. */
  async function launch(appState: 'active' | 'background') {
    vi.resetModules();
    installSystem(appState);
    await import('@/services/escort/trackingTask');
    (await import('@/services/session/lifecycle')).followSessions();
    const { escortClientOf } = await import('@/services/escort/deviceEscortClient');
    phone.escort = () => escortClientOf(user.id);
    phone.app = {
      ...(await import('@/services/battery/batteryLog')),
      ...(await import('@/services/session/credentials')),
    };
    if (appState === 'active') await phone.app.restoreSession();
  }

  /** Lets time pass, with a fix every 5 s for as long as the task is registered and the battery lasts. */
  async function walk(seconds, { metresPerSecond = 1.2, pctPerHour = 0, afterFix = async () => {} } = {}) {
    for (let passed = 0; passed < seconds; passed += 5) {
      now += 5000;
      phone.metres += 5 * metresPerSecond;
      if (phone.level > 0) phone.level = Math.max(0, phone.level - pctPerHour / 100 / 720);
      await server.advance(0);
      const silent = metresPerSecond === 0 && phone.registration?.distanceInterval !== 0;
      if (phone.registration && phone.level !== 0 && !silent) {
        const coords = { latitude: phone.lat(), longitude: START.lon, accuracy: 8 };
        await task({ data: { locations: [{ coords, timestamp: now }] }, error: null });
      }
      await afterFix();
    }
  }

  await launch('active');
  await phone.app.saveSession({ token, user });
  return Object.assign(phone, {
    launch,
    walk,
    lat: () => START.lat + phone.metres * METRE,
    reportError: () => task({ data: null, error: { code: 0, message: 'Location unknown' } }),
    titles: () => phone.notifications.filter(({ afterMs }) => !afterMs).map(({ title }) => title),
  });
}
