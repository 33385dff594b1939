import { CommonActions, useIsFocused, useNavigation, type Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { CrashScreen } from '@/components/common/CrashScreen';
import { ToastContext } from '@/components/common/Toast';
import type { TabParams } from '@/config/screens';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useShowing } from '@/hooks/notices/useNotices';
import { PassingNotice } from './PassingNotice';

interface Props {
  route: Route<string>;
  children: ReactElement;
}

const TOAST = (
  <CrashBoundary>
    <PassingNotice />
  </CrashBoundary>
);

/** The link of the thread that a route shows. */
function threadOf({ name, params }: Route<string>): string | undefined {
  const { section, id } = (params as TabParams['Console']) ?? {};
  if (!id) return undefined;
  if (name === 'ReportThread') return `/reports/${id}`;
  return name === 'DeskReport' || section === 'reports' ? `/console/reports/${id}` : undefined;
}

function ShowingThread({ link }: { link: string }): null {
  useShowing(link);
  return null;
}

function Crashed({ retry }: { retry: () => void }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const state = navigation.getState();
  if (state?.type === 'stack') return <CrashScreen onRetry={retry} onBack={state.index > 0 ? goBack : undefined} />;
  // A tab has no Back, so it leaves whatever it had open, which may be the cause.
  return <CrashScreen onRetry={() => navigation.dispatch(CommonActions.replaceParams({}))} />;
}

function Frame({ route, children }: Props): ReactElement {
  const focused = useIsFocused();
  const thread = threadOf(route);
  // In a browser, a covered screen would otherwise keep its controls within the keyboard's reach.
  const display = focused || Platform.OS !== 'web' ? 'flex' : 'none';
  return (
    <View style={{ flex: 1, display }}>
      <ToastContext value={focused ? TOAST : null}>
        <CrashBoundary resetKey={route.params} fallback={(retry) => <Crashed retry={retry} />}>
          {thread && <ShowingThread link={thread} />}
          {children}
        </CrashBoundary>
      </ToastContext>
    </View>
  );
}

/** What every screen gets: a crash boundary of its own, and the passing notices while it is in front. */
export function screenFrame({ route, children }: Props): ReactElement {
  return <Frame route={route}>{children}</Frame>;
}
