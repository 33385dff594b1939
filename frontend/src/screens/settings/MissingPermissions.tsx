import { useEffect, useState, type ReactElement } from 'react';
import { PermissionCard } from '@/components/common/PermissionCard';
import { useLocationAccess } from '@/hooks/device/usePosition';
import { inForeground } from '@/services/device/foreground';
import { notifier } from '@/services/notifications/notifier';
import { inBackground } from '@/utils/inBackground';

/** Offers each permission that is off, and shows nothing when all are on. */
export function MissingPermissions(): ReactElement {
  const { access = 'granted', ask } = useLocationAccess();
  const [notifying, setNotifying] = useState(true);
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    const read = (): void => inBackground(notifier.isAllowed().then(setNotifying));
    read();
    return inForeground.subscribe(read);
  }, []);

  const askToNotify = async (): Promise<void> => {
    setNotifying(await notifier.askPermission());
    setAsked(true);
  };

  return (
    <>
      {!notifying && (
        <PermissionCard
          icon="notifications-off"
          name="Notifications"
          reason="They are off, so you see alerts and replies only while you look at the app."
          state={asked ? 'denied' : 'unasked'}
          onAllow={() => inBackground(askToNotify())}
        />
      )}
      {access !== 'granted' && (
        <PermissionCard
          icon="location-off"
          name="Location"
          reason="It is off, so reports and check-ins cannot say where you are, and escorts cannot start."
          state={access === 'unasked' ? access : 'denied'}
          onAllow={ask}
        />
      )}
    </>
  );
}
