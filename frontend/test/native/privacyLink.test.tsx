import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import browser from 'expo-web-browser/build/ExpoWebBrowser';
import { Platform } from 'react-native';
import { PrivacyLink } from '@/components/common/PrivacyLink';
import { serverUrl } from '@/config/env';

// The native module. On iOS it has no list of browsers, and asking for one throws.
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  getCustomTabsSupportingBrowsersAsync: require('react-native').Platform.select({
    android: async () => ({
      preferredBrowserPackage: 'org.example.browser',
      browserPackages: ['org.example.other', 'org.example.browser'],
    }),
  }),
}));

test('the privacy link opens the server’s page, on Android in a named browser', async () => {
  render(<PrivacyLink />);
  fireEvent.press(screen.getByText('Privacy'));
  await waitFor(() => expect(browser.openBrowserAsync).toHaveBeenCalled());
  const [[url, { browserPackage }]] = browser.openBrowserAsync.mock.calls;
  expect([url, browserPackage]).toEqual([`${serverUrl}/privacy`, Platform.select({ android: 'org.example.browser' })]);
});
