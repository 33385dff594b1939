import { PRIVACY_PATH } from '@campus/domain/contract/route';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { serverUrl } from '@/config/env';

async function androidBrowser(): Promise<string | undefined> {
  const { preferredBrowserPackage, browserPackages } = await WebBrowser.getCustomTabsSupportingBrowsersAsync();
  return preferredBrowserPackage ?? browserPackages[0];
}

/** The app claims the server's links, so Android would hand this one straight back unless a browser is named. */
export async function openPrivacyPage(): Promise<void> {
  const browserPackage = Platform.OS === 'android' ? await androidBrowser() : undefined;
  await WebBrowser.openBrowserAsync(serverUrl + PRIVACY_PATH, { browserPackage });
}
