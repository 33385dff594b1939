import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { addAlert, ALERT_KEYS } from '@/services/alerts/alertCache';
import { createQueryClient } from '@/services/api/serverCache';
import { startAnnouncer } from '@/services/live/announcer';
import { deliverNotice, recallNotice } from '@/services/notifications/pushGateway';
import { currentSession } from '@/services/session/credentials';
import { keyValue } from '@/services/storage/keyValue';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationPriority: { MAX: 'max' },
  AndroidAudioUsage: {},
  AndroidAudioContentType: {},
  setNotificationChannelAsync: async () => {},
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

let queryClient;
let stopAnnouncing;

afterEach(() => {
  stopAnnouncing();
  queryClient.clear();
});

beforeEach(async () => {
  schedule.mockClear();
  await AsyncStorage.clear();
  currentSession.setState({ token: 'token', user: { id: 'riley' } } as never);
  queryClient = createQueryClient();
  const notices = { deliver: deliverNotice, recall: recallNotice };
  const setup = { userId: 'riley', store: keyValue, queryClient, notices, clock: Date, after: () => () => {} };
  stopAnnouncing = await startAnnouncer(setup as never);
});

test('an emergency, and only an emergency, is a high-priority notification', async () => {
  addAlert(queryClient, alert('fire', 'emergency'));
  addAlert(queryClient, alert('heat'));
  await untilShown(['fire', 'heat']);
  expect(shown()).toMatchObject([
    { trigger: { channelId: 'emergency' }, content: { priority: 'max', interruptionLevel: 'timeSensitive' } },
    { trigger: { channelId: 'alerts' }, content: { interruptionLevel: 'active' } },
  ]);
});

test('an event and a catch-up that race tell of an alert once, and never to the next user', async () => {
  addAlert(queryClient, alert('heat'));
  queryClient.setQueryData(ALERT_KEYS.active, [alert('ice'), alert('heat')]);
  stopAnnouncing();
  addAlert(queryClient, alert('theirs'));
  deliverNotice({ id: 'last', title: '', body: 'last', channel: 'alerts', link: '/' });
  await untilShown(['heat', 'ice', 'last']);
});

test('a full disk does not silence an alert', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  addAlert(queryClient, alert('fire', 'emergency'));
  await untilShown(['fire']);
  expect(warn).toHaveBeenCalledWith(expect.objectContaining({ cause: new Error('Disk full') }));
});
