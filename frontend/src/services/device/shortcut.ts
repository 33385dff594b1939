import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { inBackground } from '@/utils/inBackground';
import type { Unsubscribe } from '@/utils/signal';

const REPORT_LINK = '/report';

let launchedByShortcut = Boolean(QuickActions.initial);

/** The icon's long-press shortcut. On the web the manifest has it, and this library does nothing. */
export function onShortcut(open: (link: string) => void): Unsubscribe {
  const icon = Platform.OS === 'ios' ? 'symbol:exclamationmark.shield' : null;
  inBackground(QuickActions.setItems([{ id: 'report', title: 'Report a Problem', icon }]));
  if (launchedByShortcut) open(REPORT_LINK);
  launchedByShortcut = false;
  const subscription = QuickActions.addListener(() => open(REPORT_LINK));
  return () => subscription.remove();
}
