import { isStaff } from '@campus/domain/rules/access';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OfflineStrip } from '@/components/common/OfflineStrip';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { running } from '@/services/live/deviceLive';
import { connection } from '@/services/websocket/realtime';

export function ConnectionFrame({ children }: { children: ReactNode }): ReactElement {
  const offline = useStore(connection) === 'offline';
  const text = isStaff(useOrg().role)
    ? 'No connection. New reports and alarms cannot reach you.'
    : 'No connection. You can still write a report.';
  return (
    <View style={{ flex: 1 }}>
      {offline && <OfflineStrip text={text} onRetry={() => running.getState()?.live.wake()} />}
      {/* Measures again below the strip, which has already cleared the status bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
