import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'expo-image';
import { AccountContext } from '@/hooks/account/useAccount';
import { OrgContext } from '@/hooks/organizations/useOrgs';
import { Thread } from '@/screens/thread/Thread';
import { api } from '@/services/api/api';
import { NetworkFailure } from '@/services/api/failures';
import { createQueryClient } from '@/services/api/serverCache';
import { inForeground } from '@/services/device/foreground';
import { formDrafts, openDrafts } from '@/services/drafts/formDrafts';
import { refresh } from '@/services/reports/reportCache';
import { currentSession } from '@/services/session/credentials';
import { followSessions } from '@/services/session/lifecycle';

jest.mock('@/services/api/api', () => ({ api: jest.fn() }));
jest.mock('@/services/media/photoFiles', () => ({ photoFiles: () => ({ erase: async () => undefined }) }));
jest.mock('expo-file-system', () => require('./support/memoryFileSystem'));
jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: async () => false }));
jest.mock('@/services/live/deviceLive', () => ({ goLive: () => () => {}, running: { subscribe: () => () => {} } }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@/services/notifications/notifier', () => ({
  notifier: { cancelAll: async () => {}, cancel: async () => {} },
}));
jest.mock('@/components/photos/CameraModal', () => ({ CameraModal: () => null }));
jest.mock('@/components/map/CampusMap', () => ({ CampusMap: () => null }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const createdAt = new Date().toISOString();
const org = { id: 'org', role: 'dispatcher' };
const report = {
  id: 'report',
  orgId: org.id,
  categoryName: 'Medical',
  destination: 'security',
  status: 'submitted',
  text: 'Someone is hurt',
  lat: null,
  locationOff: true,
  photos: [{ id: 'photo', fileRef: 'photo', width: 1600, height: 1200 }],
  expectedPhotos: 1,
  history: [],
  seenAt: null,
  writtenAt: createdAt,
  createdAt,
};
const JPEG = 'data:image/jpeg;base64,AAAA';
const untypedBlob = { type: '', size: 3, slice: (_start, _end, type) => ({ type }) };
const callsTo = (name) => jest.mocked(api).mock.calls.filter(([called]) => called === name);
let client;
let download;

beforeEach(() => {
  client = createQueryClient();
  currentSession.setState({ token: 'secret', user: { id: 'dana' } });
  inForeground.setState(true);
  download = jest
    .spyOn(axios, 'get')
    .mockResolvedValue({ data: untypedBlob, headers: { 'content-type': 'image/jpeg' } });
  global.FileReader = class {
    readAsDataURL({ type }) {
      this.result = `data:${type};base64,AAAA`;
      this.onload();
    }
  };
  let seenAt = null;
  jest
    .mocked(api)
    .mockReset()
    .mockImplementation(async (name) => {
      if (name === 'postMessage') throw new NetworkFailure();
      if (name === 'markReportSeen') seenAt = createdAt;
      return name === 'getReport' ? { ...report, seenAt } : { items: [], nextCursor: null };
    });
});

afterEach(() => {
  client.clear();
});

async function showThread() {
  render(
    <QueryClientProvider client={client}>
      <AccountContext value={currentSession.getState()}>
        <OrgContext value={org}>
          <NavigationContainer>
            <Thread reportId={report.id} side="desk" />
          </NavigationContainer>
        </OrgContext>
      </AccountContext>
    </QueryClientProvider>,
  );
  await screen.findByText(report.text, {}, { timeout: 30_000 });
}

test('a photo is fetched with the token, and shown from memory with no image cache', async () => {
  await showThread();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({ source: JPEG, cachePolicy: 'none' }),
  );
  expect(download.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer secret' });
});

test('a report is marked seen only once the app is in the foreground', async () => {
  inForeground.setState(false);
  await showThread();
  expect(callsTo('markReportSeen')).toEqual([]);
  await act(async () => inForeground.setState(true));
  expect(callsTo('markReportSeen')[0][1].body).toEqual({ fromDesk: true, upTo: expect.any(String) });
});

test('an unanswered message keeps its text and its clientId, until sign-out', async () => {
  const stopFollowing = followSessions();
  await openDrafts('dana');
  await showThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Stay there');
  for (const tries of [1, 2]) {
    fireEvent.press(await screen.findByLabelText('Send message'));
    await waitFor(() => expect(callsTo('postMessage')).toHaveLength(tries));
    await screen.findByText(/^Not sent/);
  }
  const [first, second] = callsTo('postMessage').map(([, { body }]) => body);
  expect(second).toEqual(first);
  expect(first).toMatchObject({ text: 'Stay there', clientId: expect.any(String) });
  act(() => currentSession.setState(null));
  expect(formDrafts.getState()).toEqual({});
  stopFollowing();
});

test('a burst of events costs one fetch at once and one after it', async () => {
  inForeground.setState(false);
  await showThread();
  await waitFor(() => expect(client.isFetching()).toBe(0));
  const before = callsTo('listMessages').length;
  await act(async () => {
    for (let event = 0; event < 50; event++) refresh(client, ['report', report.id, 'messages']);
  });
  await waitFor(() => expect(callsTo('listMessages')).toHaveLength(before + 2));
});
