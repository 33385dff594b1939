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

export interface ShareResult {
  outcome: 'sent' | 'opened' | 'shared' | 'cancelled';
  imageAttached: boolean;
  /** The text is on the clipboard, because the other app may drop it. */
  copied?: boolean;
}

export interface Sharing {
  /** Puts a captured PNG where other apps may read it, and gives its new URI. */
  keepImage: (uri: string) => Promise<string>;
  discardImage: () => Promise<void>;
  /** Opens the channel's own app with the message, or else the share sheet. */
  share: (message: Outgoing) => Promise<ShareResult>;
  /** For an image that the channel could not carry. */
  offerImage: (uri: string) => Promise<void>;
  offerImageLabel: string;
}

export const IMAGE_NAME = 'check-in-map.png';
export const IMAGE_TYPE = 'image/png';
