import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type ConsoleSection = 'reports' | 'escorts' | 'alert' | 'admin';

export type TabParams = {
  Home: undefined;
  MyReports: undefined;
  Alerts: undefined;
  /** `id` is the open report or escort. */
  Console: { section?: ConsoleSection; id?: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `draft` is the id of the draft that is open in it. */
  ReportForm: { draft?: string } | undefined;
  /** A report's id, or the `clientId` of one that is still on this phone. */
  ReportThread: { id: string };
  DeskReport: { id?: string } | undefined;
  Alert: { id: string };
  Escort: undefined;
  EscortSummary: { id: string };
  CheckIn: undefined;
  Contacts: undefined;
  Passkeys: undefined;
  JoinAnother: undefined;
  Places: undefined;
};

type AllParams = StackParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
