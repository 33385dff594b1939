import axios from 'axios';
import { onTestFinished, vi } from 'vitest';
import { backgroundActionsModule, backgroundTaskModule, expireBackgroundTime } from './phoneBackground';
import { installTimers } from './phoneTimers';
import { audioModule, notificationsModule, presentDue } from './phoneTray';

const METRE = 1 / 111_195;
const START = { lat: 49.26, lon: -123.25 };
const COARSE = { everyMs: 600_000, accuracyM: 2000 };

/** What the system keeps when the app's process dies. */
function newHardware(serverUrl, os) {
  return {
    serverUrl,
    os,
    appState: 'active',
    disk: new Map(),
    keychain: new Map(),
    registration: null,
    /** The task is registered, and the system has no location request for it. */
    stalled: false,
    /** False when only approximate location is allowed. */
    precise: true,
    service: null,
    periodicTask: null,
    /** Doze, or suspension on iOS: only a service or a task has the network, and only a service keeps a socket. */
    dozing: false,
    tasksRunning: 0,
    notifications: [],
    channels: new Map(),
    ringerOn: true,
    /** Each sound and buzz that a notification made. */
    noises: [],
    playing: new Set(),
    level: 0.8,
    pluggedIn: false,
    locked: false,
    /** False after a restart, when iOS lets neither the keychain nor files be read. */
    unlockedOnce: true,
    network: { isConnected: true, type: 'wifi' },
    diskFull: false,
    signal: true,
    /** The last part of the path of a request whose reply is lost. */
    loseReplyTo: null,
    /** Replies that are slow to come, by the same name. */
    heldReplies: new Map(),
    requests: [],
    metres: 0,
  };
}

const AFTER_FIRST_UNLOCK = 1;
let phone;
const tasks = {};
let appStateListeners;
let networkListeners;

const isCutOff = () => phone.dozing && !phone.service;

async function runTask(name, body?) {
  phone.tasksRunning++;
  await tasks[name](body).finally(() => phone.tasksRunning--);
}

/** The native modules, with the refusals that their sources make. */
function installSystem(live, timers) {
  const accuracies = phone.os === 'ios' ? ['reduced', 'full'] : ['coarse', 'fine'];
  const granted = async () => ({
    granted: true,
    status: 'granted',
    [phone.os]: { accuracy: accuracies[+phone.precise] },
  });
  appStateListeners = [];
  networkListeners = new Set();
  const readDisk = () => {
    if (!phone.unlockedOnce) throw new Error('Failed to read storage file.');
    return phone.disk;
  };
  const modules = {
    '@/config/env': { serverUrl: phone.serverUrl },
    'react-native': {
      Platform: { OS: phone.os },
      AppState: { currentState: phone.appState, addEventListener: (_, listener) => appStateListeners.push(listener) },
      Vibration: { vibrate() {}, cancel() {} },
    },
    '@react-native-community/netinfo': {
      default: {
        configure() {},
        addEventListener(listener) {
          networkListeners.add(listener);
          listener(phone.network);
          return () => networkListeners.delete(listener);
        },
      },
    },
    'expo-notifications': notificationsModule(phone),
    'expo-audio': audioModule(phone),
    'expo-background-task': backgroundTaskModule(phone),
    'react-native-background-actions': backgroundActionsModule(phone, timers.thaw),
    'react-native-get-random-values': {},
    expo: { registerRootComponent() {} },
    'expo-splash-screen': { preventAutoHideAsync: async () => {} },
    '../../../App': { App: null },
    'expo-task-manager': { defineTask: (name, run) => (tasks[name] = run) },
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
        if (phone.appState !== 'active') throw new Error('A foreground service cannot start from the background.');
        phone.registration = options;
        phone.stalled = false;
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
        if (item && !phone.unlockedOnce) throw new Error('User interaction is not allowed.');
        if (phone.locked && item?.keychainAccessible !== AFTER_FIRST_UNLOCK) throw new Error('The phone is locked.');
        return item?.value ?? null;
      },
    },
    '@react-native-async-storage/async-storage': {
      default: {
        getAllKeys: async () => [...readDisk().keys()],
        getItem: async (key) => readDisk().get(key) ?? null,
        removeItem: async (key) => void phone.disk.delete(key),
        async setItem(key, value) {
          if (phone.diskFull) throw new Error('The disk is full.');
          phone.disk.set(key, value);
        },
      },
    },
    '@/services/media/photoFiles': {
      photoFiles: () => ({
        keep: async () => {},
        prepare: (name) => phone.preparePhoto(name),
        remove: async () => {},
        erase: async () => {},
      }),
    },
    '@/services/sharing/sharing': { sharing: { discardImage: async () => {} } },
    '@/services/storage/cacheStore': {
      cacheStore: { get: async () => null, set: async () => {}, clear: async () => {} },
    },
  };
  for (const [name, exports] of Object.entries(modules)) vi.doMock(name, () => exports);
  vi.doMock('@/services/websocket/socket', async (original) => {
    const { openSocket } = await original();
    return {
      openSocket: (url, token, listener) =>
        openSocket(url, token, { ...listener, onEvent: (event) => isCutOff() || listener.onEvent(event) }),
    };
  });
  vi.doMock('@/services/session/lifecycle', async (original) => {
    const { followSessions } = await original();
    return { followSessions: () => (phone.stopApp = followSessions()) };
  });
  if (live) vi.doUnmock('@/services/live/deviceLive');
  else
    vi.doMock('@/services/live/deviceLive', () => ({
      goLive: () => () => {},
      catchUpNow: async () => {},
      running: { subscribe: () => () => {} },
    }));
}

/**
 * The app's real entry module, services and API client, on a simulated phone with no screen mounted.
 * With `live`, the socket, the catch-up and the report queue run too.
 */
export async function createEscortPhone(server, { token, user }, { os = 'android', live = false } = {}) {
  phone = newHardware(server.url, os);
  let now = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => now);
  const timers = installTimers(() => phone.appState !== 'active' && !phone.service);
  let fixedAt = now;
  axios.interceptors.request.clear();
  axios.interceptors.response.clear();
  axios.interceptors.request.use((request) => {
    if (!phone.signal || (isCutOff() && phone.tasksRunning === 0)) throw new Error('No signal.');
    phone.requests.push({ to: request.url.split('/').at(-1), body: request.data });
    return request;
  });
  axios.interceptors.response.use(async (reply) => {
    const to = reply.config.url.split('/').at(-1);
    await phone.heldReplies.get(to);
    if (to === phone.loseReplyTo) throw new Error('The reply was lost.');
    return reply;
  });

  function kill() {
    phone.stopApp?.();
    phone.service = phone.serviceStarting = null;
    timers.kill();
  }
  onTestFinished(kill);

  function setAppState(state) {
    phone.appState = state;
    if (state === 'active') phone.dozing = false;
    else phone.pocketedAt = now;
    for (const listener of appStateListeners) listener(state);
    if (state === 'active') timers.thaw();
  }

  /** A fresh process: one that the user opened, or one that the system woke for the task alone. */
  async function launch(appState: 'active' | 'background') {
    kill();
    vi.resetModules();
    phone.appState = appState;
    if (appState === 'active') phone.dozing = false;
    installSystem(live, timers);
    await import('../../../index');
    const { escortClientOf } = await import('@/services/escort/deviceEscortClient');
    phone.escort = () => escortClientOf(user.id);
    phone.app = {
      ...(await import('@/services/battery/batteryLog')),
      ...(await import('@/services/session/credentials')),
    };
    if (appState === 'active') await phone.app.restoreSession();
  }

  /** Lets time pass, with a fix every 5 s for as long as the system delivers them and the battery lasts. */
  async function walk(seconds, { metresPerSecond = 1.2, pctPerHour = 0, afterFix = async () => {} } = {}) {
    for (let passed = 0; passed < seconds; passed += 5) {
      now += 5000;
      phone.metres += 5 * metresPerSecond;
      if (phone.level > 0) phone.level = Math.max(0, phone.level - pctPerHour / 100 / 720);
      await server.advance(0);
      presentDue(phone);
      expireBackgroundTime(phone);
      const still = metresPerSecond === 0 && phone.registration?.distanceInterval !== 0;
      const silent = still || phone.stalled || (!phone.precise && now - fixedAt < COARSE.everyMs);
      if (phone.registration && phone.level !== 0 && !silent) {
        fixedAt = now;
        const coords = { latitude: phone.lat(), longitude: START.lon, accuracy: phone.precise ? 8 : COARSE.accuracyM };
        await runTask('escort-tracking', { data: { locations: [{ coords, timestamp: now }] }, error: null });
      }
      await afterFix();
    }
  }

  await launch('active');
  await phone.app.saveSession({ token, user });
  return Object.assign(phone, {
    launch,
    walk,
    /** Lets time pass at one stroke, and runs the app's timers that fall due, unless they are frozen. */
    async wait(ms) {
      now += ms;
      await server.advance(0);
      presentDue(phone);
      expireBackgroundTime(phone);
      timers.runDue();
    },
    runPeriodicTask: () => runTask(phone.periodicTask),
    changeNetwork(change) {
      phone.network = { ...phone.network, ...change };
      for (const listener of [...networkListeners]) listener(phone.network);
    },
    pocket: () => setAppState('background'),
    takeOut: () => setAppState('active'),
    /** Gives the function that lets the reply through. */
    holdReplyTo(to) {
      let release;
      phone.heldReplies.set(to, new Promise((resolve) => (release = resolve)));
      return release;
    },
    lat: () => START.lat + phone.metres * METRE,
    reportError: () => tasks['escort-tracking']({ data: null, error: { code: 0, message: 'Location unknown' } }),
    titles: () => phone.notifications.filter(({ afterMs }) => !afterMs).map(({ title }) => title),
  });
}
