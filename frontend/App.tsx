import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { CrashScreen } from '@/components/common/CrashScreen';
import { Entrance } from '@/navigation/Entrance';
import { useColors } from '@/theme';

export function App(): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
          <Entrance />
        </CrashBoundary>
      </SafeAreaProvider>
    </View>
  );
}
