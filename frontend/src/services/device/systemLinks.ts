import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { inBackground } from '@/utils/inBackground';

export function dial(phone: string): void {
  inBackground(Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`));
}

/** Null in a browser, where a page cannot open its own permission settings. */
export const openAppSettings: (() => void) | null =
  Platform.OS === 'web' ? null : () => inBackground(Linking.openSettings());
