import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { inForeground } from '@/services/device/foreground';
import { layers } from '@/services/device/layers';

/** Whether this screen is the focused one, in a visible window. A sheet may lie over it. */
export function useIsInFront(): boolean {
  const focused = useIsFocused();
  return useStore(inForeground) && focused;
}

/** Whether the user can see this screen. */
export function useIsInView(): boolean {
  const covered = useStore(layers, (open) => open.length > 0);
  return useIsInFront() && !covered;
}
