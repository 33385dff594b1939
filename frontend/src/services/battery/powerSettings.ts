import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { inBackground } from '@/utils/inBackground';

function androidSetting(action: string): (() => void) | null {
  return Platform.OS === 'android' ? () => inBackground(Linking.sendIntent(`android.settings.${action}`)) : null;
}

// Null where there is no link: iOS lets an app open only its own page of Settings.
export const openLowPowerSettings = androidSetting('BATTERY_SAVER_SETTINGS');
export const openOptimizationSettings = androidSetting('IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
export const openLocationSwitch = androidSetting('LOCATION_SOURCE_SETTINGS');
