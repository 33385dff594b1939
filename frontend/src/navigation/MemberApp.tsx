import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import type { StackParams } from '@/config/screens';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useKeepAllCategories } from '@/hooks/organizations/useCategories';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { AlertScreen } from '@/screens/alerts/AlertScreen';
import { EmergencyOverModal } from '@/screens/alerts/EmergencyOverModal';
import { JoinAnotherScreen } from '@/screens/auth/JoinScreen';
import { CheckInScreen } from '@/screens/checkin/CheckInScreen';
import { AlarmOverlay } from '@/screens/console/escorts/AlarmOverlay';
import { EscortRuntime } from '@/screens/escort/EscortRuntime';
import { EscortScreen } from '@/screens/escort/EscortScreen';
import { ReportFormScreen } from '@/screens/reports/ReportFormScreen';
import { ReportThreadScreen } from '@/screens/reports/ReportThreadScreen';
import { useIsDark } from '@/theme';
import { FetchTheRest } from './FetchTheRest';
import { ContactsScreen, DeskReportScreen, EscortSummaryScreen, PasskeysScreen, PlacesScreen } from './lateScreens';
import { linking } from './linking';
import { Notices } from './Notices';
import { navigation } from './openLink';
import { screenFrame } from './screenFrame';
import { UnderStrips } from './Strips';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackParams>();

/** Fetched from the start, so that the report form has them when there is no signal. */
function KeptForOffline(): null {
  useKeepAllCategories();
  useCampusMap();
  return null;
}

function OwnEscort(): ReactElement {
  return <EscortRuntime frame={(prompt) => <UnderStrips>{prompt}</UnderStrips>} />;
}

const ALWAYS_MOUNTED = [KeptForOffline, Notices, EmergencyOverModal, OwnEscort, AlarmOverlay, FetchTheRest];

export function MemberApp(): ReactElement {
  const { role } = useOrg();
  const [ready, setReady] = useState(false);
  const [onTabs, setOnTabs] = useState(false);
  const followState = (): void => setOnTabs(navigation.getRootState()?.routes.length === 1);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReady(true);
        followState();
      }}
      onStateChange={followState}
    >
      <UnderStrips mayReload={onTabs}>
        <Stack.Navigator screenLayout={screenFrame} screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ReportForm" component={ReportFormScreen} />
          <Stack.Screen name="ReportThread" component={ReportThreadScreen} />
          <Stack.Screen name="DeskReport" component={DeskReportScreen} />
          <Stack.Screen name="Alert" component={AlertScreen} />
          <Stack.Screen name="Escort" component={EscortScreen} />
          <Stack.Screen name="EscortSummary" component={EscortSummaryScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="JoinAnother" component={JoinAnotherScreen} />
          {role === 'admin' && <Stack.Screen name="Places" component={PlacesScreen} />}
        </Stack.Navigator>
      </UnderStrips>
      {ready &&
        ALWAYS_MOUNTED.map((Part, at) => (
          <CrashBoundary key={at}>
            <Part />
          </CrashBoundary>
        ))}
    </NavigationContainer>
  );
}
