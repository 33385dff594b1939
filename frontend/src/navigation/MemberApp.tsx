import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import type { StackParams } from '@/config/screens';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useCategories } from '@/hooks/organizations/useCategories';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { JoinAnotherScreen } from '@/screens/auth/JoinScreen';
import { CheckInScreen } from '@/screens/checkin/CheckInScreen';
import { AlarmOverlay } from '@/screens/console/escorts/AlarmOverlay';
import { PlacesScreen } from '@/screens/console/places/PlacesScreen';
import { EscortRuntime } from '@/screens/escort/EscortRuntime';
import { EscortScreen } from '@/screens/escort/EscortScreen';
import { EscortSummaryScreen } from '@/screens/escort/EscortSummaryScreen';
import { ReportFormScreen } from '@/screens/reports/ReportFormScreen';
import { ReportThreadScreen } from '@/screens/reports/ReportThreadScreen';
import { ContactsScreen } from '@/screens/settings/ContactsScreen';
import { PasskeysScreen } from '@/screens/settings/PasskeysScreen';
import { useIsDark } from '@/theme';
import { ConnectionFrame } from './ConnectionFrame';
import { hideWhenCovered } from './hideWhenCovered';
import { linking } from './linking';
import { Notices } from './Notices';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackParams>();
const navigation = createNavigationContainerRef<StackParams>();

function openLink(link: string): void {
  const state = getStateFromPath(link, linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action) navigation.dispatch(action);
}

/** Fetched from the start, so that the report form has them when there is no signal. */
function KeptForOffline(): null {
  useCategories();
  useCampusMap();
  return null;
}

export function MemberApp(): ReactElement {
  const { role } = useOrg();
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <ConnectionFrame>
        <Stack.Navigator screenLayout={hideWhenCovered} screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ReportForm" component={ReportFormScreen} />
          <Stack.Screen name="ReportThread" component={ReportThreadScreen} />
          <Stack.Screen name="Escort" component={EscortScreen} />
          <Stack.Screen name="EscortSummary" component={EscortSummaryScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="JoinAnother" component={JoinAnotherScreen} />
          {role === 'admin' && <Stack.Screen name="Places" component={PlacesScreen} />}
        </Stack.Navigator>
      </ConnectionFrame>
      {ready && (
        <>
          <KeptForOffline />
          <Notices open={openLink} />
          <EscortRuntime />
          <AlarmOverlay />
        </>
      )}
    </NavigationContainer>
  );
}
