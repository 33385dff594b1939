import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { serverUrl } from '@/config/env';
import type { StackParams } from '@/config/screens';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [Linking.createURL('/'), serverUrl],
  config: {
    // So that Back from a link leads Home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          MyReports: 'reports',
          Alerts: 'alerts',
          Console: 'console/:section?/:id?',
          Settings: 'settings',
        },
      },
      ReportForm: 'report',
      ReportThread: 'reports/:id',
      DeskReport: 'desk/:id?',
      Alert: 'alerts/:id',
      Escort: 'escort',
      EscortSummary: 'escort/:id/summary',
      CheckIn: 'check-in',
      Contacts: 'settings/contacts',
      Passkeys: 'settings/passkeys',
      JoinAnother: 'settings/join',
      Places: 'admin/places',
    },
  },
};
