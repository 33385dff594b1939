import { useEffect, useState } from 'react';
import { inIosTab } from '@/services/device/browser';
import { inForeground } from '@/services/device/foreground';
import { notifier } from '@/services/notifications/notifier';
import { inBackground } from '@/utils/inBackground';

interface Access {
  /** Undefined until the system has answered. */
  access: 'unasked' | 'granted' | 'denied' | undefined;
  ask: () => void;
}

export function useNotificationAccess(): Access {
  const [allowed, setAllowed] = useState<boolean>();
  // There, asking would do nothing.
  const [refused, setRefused] = useState(inIosTab);

  useEffect(() => {
    const read = (): void => inBackground(notifier.isAllowed().then(setAllowed));
    read();
    return inForeground.subscribe(read);
  }, []);

  const ask = async (): Promise<void> => {
    // Android shows its prompt only once a channel exists.
    await notifier.prepare();
    const granted = await notifier.askPermission();
    setAllowed(granted);
    setRefused(!granted);
  };
  const off = refused ? 'denied' : 'unasked';
  return { access: allowed === undefined ? undefined : allowed ? 'granted' : off, ask: () => inBackground(ask()) };
}
