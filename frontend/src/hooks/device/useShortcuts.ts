import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { takePress } from '@/components/common/pressGuard';

/** Moving through a list is the one thing done at speed. */
const ARROWS = { repeats: true };

/**
 * In a browser, runs the action for Alt plus a key, named by its `code`. Bare keys would let
 * typing into an unfocused box send replies. A key struck twice acts once.
 */
export function useShortcuts(actions: Record<string, (() => void) | undefined>): void {
  const active = useIsFocused() && Platform.OS === 'web';
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.code];
    if (!action || !event.altKey || event.ctrlKey || event.metaKey || event.repeat) return;
    // A Mac types characters with Option and a digit.
    const typing = event.key.length === 1 && document.activeElement?.matches('input, textarea');
    if (typing || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    event.stopPropagation();
    if (takePress(event.code.startsWith('Arrow') ? ARROWS : { repeats: false }, event.code)) action();
  });

  useEffect(() => {
    if (!active) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [active]);
}
