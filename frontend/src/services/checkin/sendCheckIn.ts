import {
  checkInPost,
  checkInText,
  HEADLINES,
  mapLink,
  type CheckInChannel,
  type CheckInContent,
} from '@campus/domain/rules/checkInMessage';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { sharing } from '../sharing/sharing';
import type { ShareResult, Outgoing } from '../sharing/types';
import { addressesFor, type Contact } from './contacts';
import { checkInRecords, trimHistory, type CheckIn } from './history';

export interface CheckInRequest extends CheckInContent {
  channel: CheckInChannel;
  contacts: readonly Contact[];
  image: string | null;
}

export interface CheckInResult extends ShareResult {
  message: Outgoing;
  /** False when the history could not be written. */
  logged: boolean;
  /** Set when the picture may have kept the words from going: some mail apps refuse it, and an MMS needs data. */
  sendWithoutPicture?: () => Promise<CheckInResult>;
}

/** Hands a check-in to another app and logs it on this device. The server has no part in it. */
export async function sendCheckIn(userId: string, request: CheckInRequest): Promise<CheckInResult> {
  const { kind, position, channel } = request;
  const now = Date.now();
  const message: Outgoing = {
    channel,
    subject: HEADLINES[kind],
    text: (channel === 'twitter' ? checkInPost : checkInText)(request, now),
    link: position && mapLink(position),
    recipients: addressesFor(channel, request.contacts),
    image: request.image && (await sharing.keepImage(request.image).catch(() => null)),
  };
  const entry = {
    id: newClientId(),
    kind,
    note: request.note.trim(),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    channel,
    sentAt: new Date(now).toISOString(),
  };

  const records = checkInRecords(userId);
  let lastWrite = Promise.resolve(true);
  /** A full disk must not hold back a call for help, so a failed write is only reported. */
  const log = (outcome: CheckIn['outcome'] | 'cancelled'): Promise<boolean> =>
    (lastWrite = lastWrite
      .then(() => (outcome === 'cancelled' ? records.remove(entry.id) : records.set(entry.id, { ...entry, outcome })))
      .then(
        () => true,
        () => false,
      ));

  // Logged first, because the system may end this app while the other one is in front.
  void log('opened');
  try {
    const result = await sharing.share(message);
    const logged = await log(result.outcome);
    inBackground(trimHistory(userId));
    const inDoubt = result.imageAttached && result.outcome !== 'sent';
    const sendWithoutPicture = inDoubt ? () => sendCheckIn(userId, { ...request, image: null }) : undefined;
    return { ...result, message, logged, sendWithoutPicture };
  } catch (cause) {
    await log('cancelled');
    throw new Error('No app could take this check-in. Try another way to send it.', { cause });
  }
}
