import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { inBackground } from '@/utils/inBackground';

function androidSetting(action: ActivityAction): (() => void) | null {
  return Platform.OS === 'android' ? () => inBackground(startActivityAsync(action)) : null;
}

// Null where there is no link: iOS lets an app open only its own page of Settings.
export const openLowPowerSettings = androidSetting(ActivityAction.BATTERY_SAVER_SETTINGS);
export const openOptimizationSettings = androidSetting(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
export const openLocationSwitch = androidSetting(ActivityAction.LOCATION_SOURCE_SETTINGS);
