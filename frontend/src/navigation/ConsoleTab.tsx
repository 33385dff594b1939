import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { ToastContext, ToastRoom } from '@/components/common/Toast';
import type { ScreenProps, StackParams } from '@/config/screens';
import { useGoBack } from '@/hooks/device/useGoBack';
import { ConsoleScreen } from '@/screens/console/ConsoleScreen';
import { ReportsDesk } from '@/screens/console/reports/ReportsDesk';
import { space, themedStyles, TOUCH_TARGET, useIsDeskSize } from '@/theme';

/** The Console draws its own heading, so its room for a toast is made here. */
export function ConsoleTab({ route }: ScreenProps<'Console'>): ReactElement {
  const styles = useStyles();
  const wide = useIsDeskSize();
  const { top } = useSafeAreaInsets();
  const threadFillsPhone = !wide && route.params?.section === 'reports' && route.params.id !== undefined;
  return (
    <View style={styles.page}>
      {threadFillsPhone && (
        <View style={[styles.heading, { marginTop: top }]}>
          <AppText variant="subtitle" aria-level={1} maxFontSizeMultiplier={1.5}>
            Console
          </AppText>
        </View>
      )}
      <SafeAreaProvider>
        <ToastContext value={null}>
          <ConsoleScreen route={route} />
        </ToastContext>
      </SafeAreaProvider>
      <ToastRoom style={[styles.room, { top: top + space.xs }, wide ? styles.besideSections : styles.across]} />
    </View>
  );
}

/** The Console's reports, opened by a notice over a screen that must not be lost. */
export function DeskReportScreen({ route }: ScreenProps<'DeskReport'>): ReactElement {
  const navigation = useNavigation<StackNavigationProp<StackParams, 'DeskReport'>>();
  return (
    <Screen title="Console" layout="fill" wide onBack={useGoBack()}>
      <ReportsDesk selectedId={route.params?.id} onSelect={(id) => navigation.setParams({ id })} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  heading: { height: TOUCH_TARGET + space.xs, justifyContent: 'center', paddingHorizontal: space.gutter },
  room: { left: space.md, height: TOUCH_TARGET },
  across: { right: space.md },
  besideSections: { width: 366 },
}));
