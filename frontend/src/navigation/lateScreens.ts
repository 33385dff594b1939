import { lateScreen } from '@/screens/lateScreen';

// Never here: sign-in, Home, the report form and its thread, alerts, Check-In, a running escort and the desk's alarm.
export const ConsoleTab = lateScreen('Console', async () => (await import('./ConsoleTab')).ConsoleTab);
export const DeskReportScreen = lateScreen('Console', async () => (await import('./ConsoleTab')).DeskReportScreen);
export const EscortSummaryScreen = lateScreen(
  'Escort summary',
  async () => (await import('@/screens/escort/EscortSummaryScreen')).EscortSummaryScreen,
);
export const SettingsScreen = lateScreen(
  'Settings',
  async () => (await import('@/screens/settings/SettingsScreen')).SettingsScreen,
);
export const ContactsScreen = lateScreen(
  'Check-in contacts',
  async () => (await import('@/screens/settings/ContactsScreen')).ContactsScreen,
);
export const PasskeysScreen = lateScreen(
  'Passkeys',
  async () => (await import('@/screens/settings/PasskeysScreen')).PasskeysScreen,
);
export const PlacesScreen = lateScreen(
  'Places',
  async () => (await import('@/screens/console/places/PlacesScreen')).PlacesScreen,
);
