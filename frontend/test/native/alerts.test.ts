import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { announceOnce } from '@/services/alerts/announce';
import { currentSession } from '@/services/session/credentials';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationPriority: { MAX: 'max' },
  scheduleNotificationAsync: jest.fn(),
}));

const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const shown = () => schedule.mock.calls.map(([request]) => request);
const untilShown = (ids) =>
  waitFor(() => expect(shown().map(({ content }) => content.body)).toEqual(ids), { timeout: 20_000 });
const alert = (id, severity = 'warning') =>
  ({
    id,
    severity,
    title: 'Title',
    body: id,
    createdAt: '2027-01-01T00:00:00Z',
    expiresAt: '2999-01-01T00:00:00Z',
  }) as never;

beforeEach(async () => {
  schedule.mockClear();
  await AsyncStorage.clear();
  currentSession.setState({ token: 'token', user: { id: 'riley' } } as never);
});

test('an emergency, and only an emergency, is a high-priority notification', async () => {
  await announceOnce('riley', [alert('fire', 'emergency')]);
  await announceOnce('riley', [alert('heat')]);
  await untilShown(['fire', 'heat']);
  expect(shown()).toMatchObject([
    { trigger: { channelId: 'emergency' }, content: { priority: 'max', interruptionLevel: 'timeSensitive' } },
    { trigger: { channelId: 'alerts' }, content: { interruptionLevel: 'active' } },
  ]);
});

test('an event and a catch-up that race tell of an alert once, and never to the next user', async () => {
  await Promise.all([announceOnce('riley', [alert('heat')]), announceOnce('riley', [alert('heat')])]);
  await announceOnce('previous', [alert('theirs')]);
  await announceOnce('riley', [alert('heat'), alert('ice')]);
  await untilShown(['heat', 'ice']);
});

test('a full disk does not silence an alert', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(announceOnce('riley', [alert('fire', 'emergency')])).rejects.toThrow('Disk full');
  await untilShown(['fire']);
});
