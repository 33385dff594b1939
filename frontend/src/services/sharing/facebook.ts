import * as Clipboard from 'expo-clipboard';
import type { Outgoing } from './types';

export function facebookShareUrl(link: string): string {
  return `https://www.facebook.com/sharer/sharer.php?u=${encodeURIComponent(link)}`;
}

/** Facebook drops text that another app fills in, so the user has to paste it. Tells whether it was copied. */
export async function copyForFacebook({ channel, text }: Outgoing): Promise<boolean> {
  return channel === 'facebook' && (await Clipboard.setStringAsync(text).catch(() => false));
}
