import { isStaff } from '@campus/domain/rules/access';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TabParams } from '@/config/screens';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { useReportCounts } from '@/hooks/reports/useReports';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MyReportsScreen } from '@/screens/reports/MyReportsScreen';
import { useIsDeskSize } from '@/theme';
import { ConsoleTab, SettingsScreen } from './lateScreens';
import { screenFrame } from './screenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  // A link to a report must open even while another organization is chosen.
  const staffAnywhere = useOrgs().data?.some(({ role }) => isStaff(role));
  const counts = useReportCounts().data;
  const forTheDesk = counts ? counts.waiting + counts.unread : 0;
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const retitle = (count: number): void => void (document.title = `${count ? `(${count}) ` : ''}Campus Safety`);
    retitle(forTheDesk);
    return () => retitle(0);
  }, [forTheDesk]);
  const tabBarPosition = useIsDeskSize() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenFrame}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="MyReports" component={MyReportsScreen} options={{ title: 'My Reports' }} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      {staffAnywhere && <Tab.Screen name="Console" component={ConsoleTab} options={{ tabBarBadge: forTheDesk }} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
