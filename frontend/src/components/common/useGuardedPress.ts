import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import { Platform, type GestureResponderEvent, type PressableProps, type View } from 'react-native';
import { useStore } from 'zustand';
import { beginWork, heldControls, mountControl, takePress, type Control, type Place } from './pressGuard';

interface Options extends Pick<PressableProps, 'onPress' | 'disabled'> {
  repeats: boolean;
  busy?: boolean;
}

interface GuardedProps {
  ref: RefObject<View | null>;
  onPress: (event: GestureResponderEvent) => void;
  'aria-disabled': true | undefined;
}

/** A browser reports a key on a button as a click with no count, and on other controls with no `nativeEvent`. */
function placeOf({ nativeEvent }: GestureResponderEvent): Place {
  const { pageX: x, pageY: y, detail } = (nativeEvent ?? {}) as { pageX?: number; pageY?: number; detail?: number };
  return x === undefined || y === undefined || detail === 0 ? 'Enter' : { x, y };
}

/** Props for a Pressable that ignores the second tap of a double tap, and any tap while it is busy. */
export function useGuardedPress({ onPress, disabled, repeats, busy }: Options): GuardedProps {
  const ref = useRef<View>(null);
  const control = useMemo<Control>(() => ({ repeats, element: () => ref.current }), [repeats]);
  const held = useStore(heldControls, (controls) => controls.has(control)) || Boolean(busy);

  useLayoutEffect(() => mountControl(control), [control]);
  useLayoutEffect(() => (busy ? beginWork() : undefined), [busy]);
  // react-native-web sets aria-disabled only along with `disabled`, which would take the focus away.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as Element | null;
    if (held || disabled) element?.setAttribute('aria-disabled', 'true');
    else element?.removeAttribute('aria-disabled');
  }, [held, disabled]);

  return {
    ref,
    'aria-disabled': held || undefined,
    onPress: (event) => {
      // A press made by code has no event, and so no place.
      if (!busy && (!event || takePress(control, placeOf(event)))) onPress?.(event);
    },
  };
}
