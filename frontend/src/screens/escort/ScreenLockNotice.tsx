import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '@/components/common/Callout';
import { keepScreenAwake, screenMayLock } from '@/services/escort/screenAwake';

/** Shown while a browser refuses to keep the screen on. */
export function ScreenLockNotice(): ReactElement | null {
  if (!useStore(screenMayLock)) return null;
  return (
    <Callout
      tone="caution"
      icon="screen-lock-portrait"
      text="The screen may lock. Keep it on, or security will lose you."
      action={{ label: 'Keep it on', onPress: () => keepScreenAwake(true) }}
    />
  );
}
