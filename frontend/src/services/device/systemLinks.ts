import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { inBackground } from '@/utils/inBackground';
import { phoneUrl } from '@/utils/links';

export function openOutside(url: string): void {
  inBackground(Linking.openURL(url));
}

export function dial(phone: string): void {
  openOutside(phoneUrl(phone));
}

/** Null in a browser, where a page cannot open its own permission settings. */
export const openAppSettings: (() => void) | null =
  Platform.OS === 'web' ? null : () => inBackground(Linking.openSettings());
