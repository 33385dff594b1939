import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { Layer } from '@/components/common/Layer';
import { AccountContext } from '@/hooks/account/useAccount';
import { OrgContext } from '@/hooks/organizations/useOrgs';
import { BatteryWarning } from '@/screens/escort/BatteryWarning';
import { WalkPill } from '@/screens/escort/WalkPill';
import { WalkProblem } from '@/screens/escort/WalkProblem';
import { api } from '@/services/api/api';
import { inForeground } from '@/services/device/foreground';
import { closeEscortClient, escortClientOf } from '@/services/escort/deviceEscortClient';
import { currentSession } from '@/services/session/credentials';
import { keyValue } from '@/services/storage/keyValue';
import { eraseAccountRecords } from '@/services/storage/records';

let mockPhone;
const mockNavigate = jest.fn();

jest.mock('@/services/api/api', () => ({ api: jest.fn() }));
jest.mock('@/services/websocket/realtime', () => ({}));
jest.mock('@/services/notifications/notifier', () => ({
  notifier: { isAllowed: async () => true, show: async () => {}, cancel: async () => {} },
}));
jest.mock('@/components/common/Icon', () => ({ Icon: () => null, IconDisc: () => null }));
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate: mockNavigate }) }));
jest.mock('expo-linking', () => ({
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getBatteryLevelAsync: async () => mockPhone.level,
  getBatteryStateAsync: async () => (mockPhone.charging ? 2 : 1),
  isLowPowerModeEnabledAsync: async () => Boolean(mockPhone.lowPower),
  isBatteryOptimizationEnabledAsync: async () => Boolean(mockPhone.optimized),
}));
jest.mock('expo-location', () => {
  const answer = (kind) =>
    jest.fn(async () => ({
      granted: mockPhone[kind],
      status: mockPhone[kind] ? 'granted' : 'denied',
      ...(require('react-native').Platform.OS === 'ios'
        ? { ios: { accuracy: mockPhone.coarse ? 'reduced' : 'full' } }
        : { android: { accuracy: mockPhone.coarse ? 'coarse' : 'fine' } }),
    }));
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: answer('foreground'),
    requestForegroundPermissionsAsync: answer('foreground'),
    getBackgroundPermissionsAsync: answer('background'),
    requestBackgroundPermissionsAsync: answer('background'),
    hasServicesEnabledAsync: async () => mockPhone.switchedOn,
    hasStartedLocationUpdatesAsync: async () => Boolean(mockPhone?.registered),
    stopLocationUpdatesAsync: async () => void (mockPhone.registered = false),
    // Like the library, this would start with foreground permission alone.
    startLocationUpdatesAsync: jest.fn(async () => void (mockPhone.registered = true)),
  };
});

const account = { token: 'token', user: { id: 'riley' } };
const org = { id: 'north', name: 'North Campus', securityPhone: '+1 604 555 0100', emergencyPhone: '911' };
const time = new Date().toISOString();
const escort = {
  ...{ id: 'walk', userId: 'riley', userName: 'Riley', orgId: 'north', destLat: 1, destLon: 2, destName: null },
  ...{ expectedMinutes: 20, startedAt: time, deadline: time, serverTime: time, endedAt: null },
  ...{ status: 'active', lastPoint: null, signalLost: false, alarm: null },
};

const inApp = (children) => (
  <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
    <AccountContext value={account}>
      <OrgContext value={org}>{children}</OrgContext>
    </AccountContext>
  </QueryClientProvider>
);

async function openWarning(phone = {}) {
  mockPhone = { level: 0.62, foreground: true, background: true, switchedOn: true, ...phone };
  render(inApp(<BatteryWarning destination={{ lat: 1, lon: 2 }} minutes={20} onBack={() => {}} />));
  await find(/% now\.|level is unknown/);
}
const patient = { timeout: 30_000 };
const find = (text) => screen.findByText(text, {}, patient);
const press = (label) => act(async () => fireEvent.press(screen.getByText(label)));
const client = () => escortClientOf(account.user.id);
const started = () =>
  waitFor(() => expect([client().walk.getState()?.escort.id, mockPhone.registered]).toEqual(['walk', true]), patient);

beforeEach(async () => {
  jest.clearAllMocks();
  api.mockResolvedValue(escort);
  inForeground.setState(true);
  currentSession.setState(account);
  await closeEscortClient();
  await eraseAccountRecords(keyValue, account.user.id);
});

test('Acceptance 9: with foreground permission alone, Start escort explains, links to settings and creates nothing', async () => {
  await openWarning({ background: false });
  await press('Start escort');
  await find(/The escort has not started\. Background location is not allowed/);
  expect(screen.getByText(Platform.OS === 'ios' ? /“Always”/ : /“Allow all the time”/)).toBeTruthy();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(api).not.toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  mockPhone.background = true;
  await press('Start escort');
  await started();
});

test.each([
  [{ foreground: false }, /Location is not allowed/],
  [{ switchedOn: false }, /Location is switched off/],
])('nothing starts with %j', async (phone, reason) => {
  await openWarning(phone);
  await press('Start escort');
  await find(reason);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  expect(api).not.toHaveBeenCalled();
});

test('the warning comes before any permission prompt, and one tap starts background tracking', async () => {
  await openWarning();
  expect(screen.getByText('Continuous background location can sharply reduce battery life.')).toBeTruthy();
  expect(screen.getByText('62% now. About 58% when you arrive in 20 minutes.')).toBeTruthy();
  expect(screen.getByText(/An estimate, assuming 12% an hour/)).toBeTruthy();
  expect(screen.queryByText(/Call security|browser/)).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await press('Start escort');
  await started();
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationBody: expect.stringContaining('Background location is on and uses battery') },
  });
});

test('nothing is tracked when the server does not confirm the start', async () => {
  api.mockRejectedValue(new Error('The server could not be reached.'));
  await openWarning();
  await press('Start escort');
  await find('The escort has not started. The server could not be reached.');
  expect(mockPhone.registered).toBe(false);
  expect(api.mock.calls.map(([name]) => name)).toEqual(['startEscort']);
});

test('approximate location is said before the start, with a link to Settings, and does not block it', async () => {
  await openWarning({ coarse: true });
  await find(Platform.OS === 'ios' ? /^Location is approximate.*“Precise Location”/ : /“Use precise location”/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await press('Start escort anyway');
  await started();
});

test('approximate location chosen at the prompt is said before anything starts', async () => {
  await openWarning({ foreground: false });
  Object.assign(mockPhone, { foreground: true, coarse: true });
  await press('Start escort');
  await find(/^The escort has not started\. Location is approximate/);
  expect(api).not.toHaveBeenCalled();
  await press('Start escort anyway');
  await started();
});

test('the pill shows only while fixes arrive', async () => {
  await openWarning();
  await press('Start escort');
  await started();
  const walk = client().walk.getState();
  const show = () =>
    render(
      inApp(
        <>
          <WalkPill walk={walk} />
          <WalkProblem walk={walk} now={Date.now()} />
        </>,
      ),
    );
  show();
  await find('Waiting for your first position.');
  expect(screen.queryByText(/Background location on/)).toBeNull();

  await act(() => client().takeFixes([{ lat: 1, lon: 2, accuracyM: 8, at: Date.now() }]));
  await find(/Background location on/);

  act(() => client().tracking.setState({ lastFixAt: Date.now() - 180_000 }));
  expect(screen.getByText(/This phone has found no position for/)).toBeTruthy();
  expect(screen.queryByText(/Background location on/)).toBeNull();
});

test('a battery that may not last offers a call and Check-In, and does not block the start', async () => {
  await openWarning({ level: 0.08 });
  expect(screen.getByText('Your battery may not last')).toBeTruthy();
  await press('Call security');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+16045550100');
  await press('Check-In with a friend');
  expect(mockNavigate).toHaveBeenCalledWith('CheckIn');
  await press('Start escort');
  await started();
});

test.each([
  [{ level: 0.17 }, /will fall below 15%, so updates will slow to one a minute/],
  [{ level: -1 }, /level is unknown/],
  [{ charging: true }, /Charging now/],
])('%j gets its own line', async (phone, line) => {
  await openWarning(phone);
  expect(screen.getByText(line)).toBeTruthy();
});

test('power saving is named, with a link to the setting where the system has one', async () => {
  const android = Platform.OS === 'android';
  await openWarning({ lowPower: true, optimized: android });
  expect(screen.getByText(android ? /Low-power mode is on/ : /Low-power mode is on.*Settings › Battery/)).toBeTruthy();
  for (const link of screen.queryAllByText(/^(Battery Saver|Exempt this app)$/)) fireEvent.press(link);
  expect(Linking.sendIntent.mock.calls.flat()).toEqual(
    android ? ['android.settings.BATTERY_SAVER_SETTINGS', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'] : [],
  );
});

test('the alarm’s layer needs no Modal on iOS, where an open sheet would keep one from showing', () => {
  const { Modal, Text } = require('react-native');
  render(
    <Layer label="Alarm" rank="alarm">
      <Text>Alarm</Text>
    </Layer>,
  );
  expect(screen.getByText('Alarm')).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
