import { Platform } from 'react-native';
import { getRingerMode, RINGER_MODE } from 'react-native-volume-manager';

/** iOS follows its own silent switch. Android clicks whatever the ringer says, so there the ringer must be known to be on. */
export async function mayClick(): Promise<boolean> {
  return Platform.OS === 'ios' || (await getRingerMode().catch(() => undefined)) === RINGER_MODE.normal;
}
