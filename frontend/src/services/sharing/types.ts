import type { CheckInChannel } from '@campus/domain/rules/checkInMessage';

export interface Outgoing {
  channel: CheckInChannel;
  subject: string;
  /** The whole message, link included. */
  text: string;
  link: string | null;
  recipients: string[];
  image: string | null;
}

export interface Handover {
  outcome: 'sent' | 'opened' | 'shared' | 'cancelled';
  imageAttached: boolean;
  /** The text is on the clipboard, because the other app may drop it. */
  copied?: boolean;
}

export interface Sharing {
  /** Puts a captured PNG where other apps may read it, and gives its new URI. */
  keepImage: (uri: string) => Promise<string>;
  handOver: (message: Outgoing) => Promise<Handover>;
  /** For an image that the channel could not carry. */
  offerImage: (uri: string) => Promise<void>;
  offerImageLabel: string;
}

export const IMAGE_NAME = 'check-in-map.png';
export const IMAGE_TYPE = 'image/png';
