import { dehydrate } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as QuickActions from 'expo-quick-actions';
import { createQueryClient } from '@/services/api/serverCache';
import { outboxOf } from '@/services/outbox/deviceOutbox';
import { followSessions } from '@/services/session/lifecycle';
import { cacheStore } from '@/services/storage/cacheStore';
import { keyValue } from '@/services/storage/keyValue';
import { App } from '../../App';

jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () =>
    JSON.stringify({
      token: 'secret',
      user: {
        id: 'user',
        email: 'r@example.edu',
        displayName: 'Riley',
        named: true,
        createdAt: '2027-01-01T00:00:00Z',
      },
    }),
}));
jest.mock('expo-linking', () => ({ createURL: () => 'campussafety://' }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  PermissionStatus: { UNDETERMINED: 'undetermined', DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
  // Indoors: no fix ever comes.
  watchPositionAsync: async () => ({ remove() {} }),
}));
jest.mock('expo-quick-actions', () => ({ setItems: async () => {}, addListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('react-native-volume-manager', () => ({}));
jest.mock('socket.io-client', () => {
  const socket = {
    active: true,
    onAny() {},
    off: () => socket,
    disconnect() {},
    on: (name, listener) => (name === 'connect_error' && setTimeout(listener), socket),
  };
  return { io: () => socket };
});

const ORG = {
  id: 'org',
  name: 'North Campus',
  role: 'reporter',
  securityPhone: '555 0100',
  emergencyPhone: null,
  allowAnonymous: true,
  placesVersion: 0,
};
/** As release 0.1.0 cached it: with no icon and no urgency. */
const CATEGORY = {
  id: 'c',
  orgId: 'org',
  name: 'Medical',
  defaultDestination: 'security',
  active: true,
  phrases: ['Someone is hurt'],
};

test('from a cold start with no network and no GPS fix, the icon’s shortcut and three taps queue a report', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  await keyValue.set('account/user/preferences/current', '{"permissionsExplained":true}');
  const client = createQueryClient();
  client.setQueryData(['orgs'], [ORG]);
  client.setQueryData(['categories', 'org'], [CATEGORY, { ...CATEGORY, id: 'own', name: 'Ferry' }]);
  await cacheStore.set('queries/user', JSON.stringify({ buster: '1', timestamp: 1, clientState: dehydrate(client) }));

  followSessions();
  render(<App />);
  const find = (role, name) => screen.findByRole(role, { name }, { timeout: 30_000 });
  expect(await find('button', 'Call security')).toBeTruthy();
  expect(screen.getByText(/No connection/)).toBeTruthy();
  expect(await find('button', /I need help now/)).toBeTruthy();
  await act(async () => QuickActions.addListener.mock.lastCall[0]({ id: 'report' }));
  fireEvent.press(await find('radio', 'Ferry'));
  expect(await find('switch', /Happening now/)).not.toBeChecked();
  fireEvent.press(await find('radio', 'Medical'));
  fireEvent.press(await find('checkbox', 'Someone is hurt'));
  expect(await find('switch', /Happening now/)).toBeChecked();
  fireEvent.press(await find('button', 'Send to security'));

  expect(await screen.findByText('Will send when online', {}, { timeout: 30_000 })).toBeTruthy();
  expect(outboxOf('user').items.getState()).toMatchObject([{ text: 'Someone is hurt', urgent: true, delivered: null }]);
  expect(require('expo-background-task').registerTaskAsync).toHaveBeenCalled();
}, 120_000);
