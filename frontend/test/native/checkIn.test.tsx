import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Platform, Share } from 'react-native';
import { AccountContext } from '@/hooks/account/useAccount';
import { OrgContext } from '@/hooks/organizations/useOrgs';
import { CheckInScreen } from '@/screens/checkin/CheckInScreen';
import { contactRecords } from '@/services/checkin/contacts';
import { readHistory } from '@/services/checkin/history';
import { sendCheckIn } from '@/services/checkin/sendCheckIn';
import { openDrafts } from '@/services/drafts/formDrafts';
import { connection } from '@/services/websocket/realtime';

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri;
    contentUri;
    constructor(...parts) {
      this.uri = parts.join('/');
      this.contentUri = this.uri.replace('file://', 'content://app');
    }
    async move() {
      if (this.uri !== 'file:///tmp/shot.png') throw new Error('No such file');
    }
  },
}));
jest.mock('@/services/location/position', () => ({
  locationAccess: async () => 'granted',
  lastKnownFix: async () => null,
  watchPosition: (onFix) => {
    onFix({ lat: 49.26671, lon: -123.25519, accuracyM: 8, at: Date.now() });
    return () => undefined;
  },
}));
jest.mock('@/hooks/places/useCampusMap', () => ({ useCampusMap: () => null }));
jest.mock('@/components/map/CampusMap', () => ({
  CampusMap: ({ ref }) => {
    require('react').useImperativeHandle(ref, () => ({ capture: async () => 'file:///tmp/shot.png' }));
    return null;
  },
}));

const ios = Platform.OS === 'ios';
const LINK = 'https://www.openstreetmap.org/?mlat=49.26671&mlon=-123.25519&zoom=17';
const TEXT = `I'm here and OK\nHome\n${LINK}`;
const IMAGE = 'file:///cache/check-in-map.png';
const mum = { id: 'mum', name: 'Mum', phone: '+1 (604) 555-0100', email: 'mum@example.org' };
const [mail, sms, links] = [jest.mocked(MailComposer), jest.mocked(SMS), jest.mocked(Linking)];
const share = jest.spyOn(Share, 'share');

const send = (channel, image = 'file:///tmp/shot.png') =>
  sendCheckIn('riley', {
    kind: 'ok',
    note: 'Home',
    position: { lat: 49.26671, lon: -123.25519, at: Date.now(), live: true },
    contacts: [mum],
    channel,
    image,
  });

function installApps(present) {
  for (const probe of [mail.isAvailableAsync, sms.isAvailableAsync, links.canOpenURL]) probe.mockResolvedValue(present);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mail.composeAsync.mockReset();
  sms.sendSMSAsync.mockReset();
  await AsyncStorage.clear();
  installApps(true);
  connection.setState('online');
  // Android's mail answers "sent" whatever the user did, and its SMS always "unknown".
  mail.composeAsync.mockResolvedValue({ status: 'sent' } as never);
  sms.sendSMSAsync.mockResolvedValue({ result: ios ? 'sent' : 'unknown' });
  share.mockResolvedValue({ action: Share.sharedAction });
  jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true);
});

const patiently = { timeout: 20_000 };

async function openScreen() {
  await openDrafts('riley');
  await contactRecords('riley').set(mum.id, mum);
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={client}>
      <AccountContext value={{ user: { id: 'riley' } } as never}>
        <OrgContext value={{ id: 'north' } as never}>
          <NavigationContainer>
            <CheckInScreen />
          </NavigationContainer>
        </OrgContext>
      </AccountContext>
    </QueryClientProvider>,
  );
  await screen.findByText(/openstreetmap/, {}, patiently);
  await screen.findByText('Mum', {}, patiently);
}

test('Acceptance 10: Need Help by email opens the composer with the text, link and map image, and is logged', async () => {
  await openScreen();
  fireEvent.press(screen.getByText('Need Help'));
  fireEvent.press(screen.getByText('Email'));

  await screen.findByText(
    ios ? /^Sent by Email · / : /^Opened in Email · /,
    { includeHiddenElements: true },
    patiently,
  );
  expect(mail.composeAsync.mock.calls).toEqual([
    [
      {
        recipients: ['mum@example.org'],
        subject: "I'm here and I need help",
        body: `I'm here and I need help\n${LINK}`,
        attachments: [IMAGE],
      },
    ],
  ]);
  expect(await readHistory('riley')).toMatchObject([
    { kind: 'help', channel: 'email', lat: 49.26671, lon: -123.25519 },
  ]);
});

test.each([
  ['Email', () => mail.composeAsync.mock.calls.map(([{ body, attachments }]) => [body, attachments.length > 0])],
  ['SMS', () => sms.sendSMSAsync.mock.calls.map(([, text, options]) => [text, options !== undefined])],
])('%s that may not have gone can be sent again without the picture', async (label, composed) => {
  if (ios) mail.composeAsync.mockResolvedValueOnce({ status: 'cancelled' } as never);
  if (ios) sms.sendSMSAsync.mockResolvedValueOnce({ result: 'cancelled' });
  await openScreen();
  fireEvent.press(screen.getByText(label));
  fireEvent.press(await screen.findByText('Send without the picture', {}, patiently));

  await screen.findByText('The message has the map link, but no picture of the map.', {}, patiently);
  const text = `I'm here and OK\n${LINK}`;
  expect(composed()).toEqual([
    [text, true],
    [text, false],
  ]);
  expect(screen.queryByText('Send without the picture')).toBeNull();
  const logged = () =>
    screen.getAllByText(new RegExp(`^${ios ? 'Sent by' : 'Opened in'} ${label} · `), { includeHiddenElements: true });
  await waitFor(() => expect(logged()).toHaveLength(ios ? 1 : 2), patiently);
});

test('with no data, an SMS is plain text', async () => {
  connection.setState('offline');
  expect(await send('sms')).toMatchObject({ imageAttached: false, sendWithoutPicture: undefined });
  expect(sms.sendSMSAsync.mock.calls).toEqual([[['+16045550100'], TEXT, undefined]]);
});

test.each(
  ios
    ? [
        ['email', 'sent', ['sent']],
        ['email', 'cancelled', []],
        ['email', 'saved', ['opened']],
        ['sms', 'sent', ['sent']],
        ['sms', 'cancelled', []],
      ]
    : [
        ['email', 'sent', ['opened']],
        ['sms', 'unknown', ['opened']],
      ],
)('when the %s composer answers "%s", the history holds %j', async (channel, answer, outcomes) => {
  mail.composeAsync.mockResolvedValue({ status: answer } as never);
  sms.sendSMSAsync.mockResolvedValue({ result: answer } as never);
  await send(channel);
  expect((await readHistory('riley')).map(({ outcome }) => outcome)).toEqual(outcomes);
  expect(share).not.toHaveBeenCalled();
});

test('a phone that can text but has no messaging app gets the share sheet', async () => {
  sms.sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));
  expect((await send('sms')).outcome).toBe('shared');
  expect(share.mock.calls[0][0].message).toBe(TEXT);
});

test('an SMS has the image in the form that each system reads', async () => {
  expect((await send('sms')).outcome).toBe(ios ? 'sent' : 'opened');
  const uri = ios ? IMAGE : 'content://app/cache/check-in-map.png';
  expect(sms.sendSMSAsync).toHaveBeenCalledWith(['+16045550100'], TEXT, {
    attachments: { uri, mimeType: 'image/png', filename: 'check-in-map.png' },
  });
});

test('the words and the link go even when the image is refused or lost', async () => {
  sms.sendSMSAsync.mockRejectedValueOnce(new Error('Cannot attach'));
  expect(await send('sms')).toMatchObject({ imageAttached: false });
  expect(sms.sendSMSAsync).toHaveBeenLastCalledWith(['+16045550100'], TEXT, undefined);
  await send('email', 'file:///tmp/purged.png');
  expect(mail.composeAsync).toHaveBeenCalledWith(expect.objectContaining({ body: TEXT, attachments: [] }));
});

test('X gets the text, and Facebook the link with the text on the clipboard', async () => {
  await send('twitter');
  expect(Clipboard.setStringAsync).not.toHaveBeenCalled();
  expect(await send('facebook')).toMatchObject({ outcome: 'opened', copied: true });
  expect(links.openURL.mock.calls.flat().map(decodeURIComponent)).toEqual([
    `twitter://post?message=${TEXT}`,
    `https://www.facebook.com/sharer/sharer.php?u=${LINK}`,
  ]);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(TEXT);
});

test.each(['sms', 'email', 'twitter', 'facebook'])('without the app for %s, the share sheet opens', async (channel) => {
  installApps(false);
  expect(await send(channel)).toMatchObject({ outcome: 'shared', imageAttached: ios });
  expect(share.mock.calls[0][0]).toEqual({ title: "I'm here and OK", message: TEXT, url: ios ? IMAGE : undefined });
});

test('a check-in that nothing took is not logged', async () => {
  installApps(false);
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  expect((await send('sms')).outcome).toBe('cancelled');
  share.mockRejectedValueOnce(new Error('No activity'));
  await expect(send('sms')).rejects.toThrow('Try another way');
  expect(await readHistory('riley')).toEqual([]);
});

test('a full disk does not stop a check-in', async () => {
  const full = new Error('Disk full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  expect((await send('email')).logged).toBe(false);
  expect(mail.composeAsync).toHaveBeenCalledTimes(1);
});
