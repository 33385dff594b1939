import type { CheckInChannel } from '@campus/domain/rules/checkInMessage';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Platform, Share } from 'react-native';
import { connection } from '../websocket/realtime';
import { copyForFacebook, facebookShareUrl } from './facebook';
import { IMAGE_NAME, IMAGE_TYPE, type ShareResult, type Outgoing, type Sharing } from './types';

/** Gives null when the channel's app is missing. */
type Composer = (message: Outgoing) => Promise<ShareResult | null>;

const isAndroid = Platform.OS === 'android';

/** One name, so that only the latest map stays on the phone. */
const keptImage = (): File => new File(Paths.cache, IMAGE_NAME);

/** Android tells nothing true: its SMS result is always `unknown`, and its mail result always `sent`. */
function outcomeOf(status: string): ShareResult['outcome'] {
  return !isAndroid && (status === 'sent' || status === 'cancelled') ? status : 'opened';
}

async function openApp(probe: string, url: string): Promise<ShareResult | null> {
  if (!(await Linking.canOpenURL(probe))) return null;
  await Linking.openURL(url);
  return { outcome: 'opened', imageAttached: false };
}

const COMPOSERS: Record<CheckInChannel, Composer> = {
  sms: async ({ recipients, text, image }) => {
    if (!(await SMS.isAvailableAsync())) return null;
    // A picture makes it an MMS, which waits for data where plain text would go.
    const attachments =
      image && connection.getState() !== 'offline'
        ? { uri: isAndroid ? new File(image).contentUri : image, mimeType: IMAGE_TYPE, filename: IMAGE_NAME }
        : undefined;
    const { result } = await SMS.sendSMSAsync(recipients, text, attachments && { attachments });
    return { outcome: outcomeOf(result), imageAttached: attachments !== undefined };
  },
  email: async ({ recipients, subject, text, image }) => {
    if (!(await MailComposer.isAvailableAsync())) return null;
    const attachments = image ? [image] : [];
    const { status } = await MailComposer.composeAsync({ recipients, subject, body: text, attachments });
    return { outcome: outcomeOf(status), imageAttached: image !== null };
  },
  twitter: ({ text }) => openApp('twitter://post', `twitter://post?message=${encodeURIComponent(text)}`),
  facebook: ({ link }) => openApp('fb://feed', link ? facebookShareUrl(link) : 'fb://feed'),
};

/** The words and the link matter most: a composer that refuses the image is tried again without it. */
async function compose(message: Outgoing): Promise<ShareResult | null> {
  try {
    return await COMPOSERS[message.channel](message);
  } catch {
    return message.image ? compose({ ...message, image: null }) : null;
  }
}

/** On Android the sheet takes text or a file, never both. */
async function openShareSheet({ text, subject, image }: Outgoing): Promise<ShareResult> {
  const url = isAndroid ? null : image;
  const { action } = await Share.share({ title: subject, message: text, ...(url && { url }) }, { subject });
  return { outcome: action === Share.dismissedAction ? 'cancelled' : 'shared', imageAttached: url !== null };
}

export const sharing: Sharing = {
  keepImage: async (uri) => {
    const kept = keptImage();
    await new File(uri).move(kept, { overwrite: true });
    return kept.uri;
  },

  discardImage: () => Promise.resolve(keptImage()).then((image) => void (image.exists && image.delete())),

  share: async (message) => {
    const copied = await copyForFacebook(message);
    return { ...((await compose(message)) ?? (await openShareSheet(message))), copied };
  },

  offerImage: (uri) => shareAsync(uri, { mimeType: IMAGE_TYPE, UTI: 'public.png' }),
  offerImageLabel: 'Share map image',
};
