import axios from 'axios';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import '@/services/background/periodicTask';
import { photoFiles } from '@/services/media/photoFiles';
import { UnusablePhoto } from '@/services/media/types';
import { notifier } from '@/services/notifications/notifier';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import { queued, queuedReportSchema } from '@/services/outbox/item';
import { keyValue } from '@/services/storage/keyValue';
import { accountRecords } from '@/services/storage/records';
import { isOnlyInMemory, unsaved } from '@/services/storage/unsaved';
import { File, files, Paths } from './support/memoryFileSystem';

// A phone has React Native's FormData before axios loads.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('@/services/live/deviceLive', () => ({ catchUpNow: async () => {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
// A picture here is just its size.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const { files } = require('./support/memoryFileSystem');
      let size = files.get(uri);
      let stage = 'decode';
      // Android's loader has one message for every failure.
      const failIf = (failed) => (failed ? Promise.reject(new Error('Loading bitmap failed')) : Promise.resolve());
      async function saveAsync(options) {
        await failIf(mockMemory.runsOutAt === 'save');
        files.set('file:///cache/out.jpg', { ...size, ...options });
        return { uri: 'file:///cache/out.jpg' };
      }
      const context = {
        release() {},
        resize: (to) => (size = to) && (stage = 'resize') && context,
        async renderAsync() {
          await failIf(!size.width || mockMemory.runsOutAt === stage);
          mockMemory.mostBitmaps = Math.max(mockMemory.mostBitmaps, ++mockMemory.bitmaps);
          return { ...size, saveAsync, release: () => mockMemory.bitmaps-- };
        },
      };
      return context;
    },
  },
}));

const mockMemory = { runsOutAt: null, bitmaps: 0, mostBitmaps: 0 };
const LARGE_JPEG = { width: 3024, height: 4032, head: [0xff, 0xd8, 0xff, 0xe1] };
const photos = photoFiles('user');

beforeEach(() => {
  Object.assign(mockMemory, { runsOutAt: null, bitmaps: 0, mostBitmaps: 0 });
  Paths.availableDiskSpace = 1e9;
});

async function keep(name, picture) {
  files.set(`file:///cache/${name}`, picture);
  await photos.keep(name, `file:///cache/${name}`);
}

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %j is kept in documents as an 80%% JPEG of %j, with no copy left', async (picture, size) => {
  files.clear();
  await keep('a', picture);
  const { part } = await photos.prepare('a');
  expect(part).toEqual({ uri: 'file:///documents/photos/user/a.jpg', name: 'photo.jpg', type: 'image/jpeg' });
  expect([...files]).toEqual([[part.uri, { ...size, format: 'jpeg', compress: 0.8 }]]);
});

test('a file that is no photo, or is gone, is told apart from being offline', async () => {
  await keep('text', {});
  await expect(photos.prepare('text')).rejects.toBeInstanceOf(UnusablePhoto);
  await expect(photos.prepare('missing')).rejects.toBeInstanceOf(UnusablePhoto);
});

test.each(['decode', 'resize', 'save'])(
  'when memory runs out at the %s, the photo is neither refused nor sent as taken, and the next try shrinks it',
  async (stage) => {
    await keep(stage, LARGE_JPEG);
    mockMemory.runsOutAt = stage;
    const failure = await photos.prepare(stage).catch((error) => error);
    expect(failure.message).toContain('could not be opened just now');
    expect(failure).not.toBeInstanceOf(UnusablePhoto);
    expect(mockMemory.bitmaps).toBe(0);

    mockMemory.runsOutAt = null;
    expect(files.get((await photos.prepare(stage)).part.uri)).toMatchObject({ width: 1200, format: 'jpeg' });
  },
);

test('photos chosen together are decoded one at a time', async () => {
  const names = ['one', 'two', 'three', 'four'];
  for (const name of names) await keep(name, LARGE_JPEG);
  await Promise.allSettled(names.map(photos.prepare));
  expect(mockMemory.mostBitmaps).toBe(2);
});

test('on a full phone a photo goes as it was taken, and is shrunk and kept once there is room', async () => {
  files.clear();
  files.set('file:///cache/full', { width: 3024, height: 4032 });
  Paths.availableDiskSpace = 0;
  const full = () => {
    throw new Error('No space left on device');
  };
  const spies = [jest.spyOn(File.prototype, 'write'), jest.spyOn(files, 'set')].map((spy) =>
    spy.mockImplementation(full),
  );
  await photos.keep('full', 'file:///cache/full');
  expect((await photos.prepare('full')).part.uri).toBe('file:///cache/full');
  expect(isOnlyInMemory(unsaved.getState(), ['full'])).toBe(true);

  spies.forEach((spy) => spy.mockRestore());
  const { uri } = await photos.prepare('full');
  expect([...files]).toMatchObject([['file:///documents/photos/user/full.jpg', { width: 1200 }]]);
  expect([uri, isOnlyInMemory(unsaved.getState(), ['full'])]).toEqual([
    'file:///documents/photos/user/full.jpg',
    false,
  ]);
});

test('the background task finds the session and the queue on a locked phone, and uploads the photo as a file part', async () => {
  const user = {
    id: 'user',
    email: 'a@example.edu',
    displayName: 'A',
    named: true,
    createdAt: new Date().toISOString(),
  };
  SecureStore.getItemAsync.mockImplementation(
    async (_, { keychainAccessible }) =>
      keychainAccessible === 'afterFirstUnlock' && JSON.stringify({ token: 'secret', user }),
  );
  await keep('b', { width: 10, height: 10 });
  const records = accountRecords(keyValue, 'user', 'outbox', queuedReportSchema);
  const content = {
    orgId: 'org',
    categoryId: 'c',
    categoryName: 'C',
    destination: 'security',
    text: '',
    anonymous: false,
  };
  await records.set(
    'one',
    queued({ ...content, clientId: 'one', location: null, locationNote: '', locationOff: true, photoNames: ['b'] }, 0),
  );

  const adapter = jest
    .fn()
    .mockResolvedValueOnce({ status: 201, data: { fileRef: 'ref', width: 10, height: 10 } })
    .mockRejectedValue(new Error('Network Error'));
  axios.defaults.adapter = adapter;
  await TaskManager.defineTask.mock.calls[0][1]();
  outboxOf('user').stop();

  const [[upload], [create]] = adapter.mock.calls;
  expect(upload.headers.Authorization).toBe('Bearer secret');
  expect(upload.data.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///documents/photos/user/b.jpg', type: 'image/jpeg' },
  ]);
  expect(JSON.parse(create.data)).toMatchObject({ clientId: 'one', fileRefs: ['ref'] });
  expect(await records.get('one')).toMatchObject({ delivered: null, failures: 1 });
});

test('a report update makes no sound, and an emergency has high priority', async () => {
  await notifier.prepare();
  for (const channel of ['updates', 'emergency'])
    await notifier.show({ id: channel, title: 'T', body: 'B', link: '/', channel });
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { content: { sound: false }, trigger: { channelId: 'updates' } },
    {
      content: { sound: true, interruptionLevel: 'timeSensitive', priority: 'max' },
      trigger: { channelId: 'emergency' },
    },
  ]);
  expect(Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls)).toMatchObject(
    Platform.select({
      ios: {},
      android: { updates: { sound: null }, emergency: { importance: Notifications.AndroidImportance.MAX } },
    }),
  );
});
