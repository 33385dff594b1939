import * as Haptics from 'expo-haptics';
import { inBackground } from '@/utils/inBackground';

const FEELS = {
  chosen: () => Haptics.selectionAsync(),
  holding: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A brief tick under the thumb. */
export function feel(what: keyof typeof FEELS): void {
  inBackground(FEELS[what]());
}
