import type { ReactElement } from 'react';
import { InstallPrompt } from '@/components/common/InstallOffer';
import { PermissionCard } from '@/components/common/PermissionCard';
import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useLocationAccess } from '@/hooks/device/usePosition';

/** Offers each permission that is off, and shows nothing when all are on. */
export function MissingPermissions(): ReactElement {
  const { access = 'granted', ask } = useLocationAccess();
  const { access: notifying = 'granted', ask: askToNotify } = useNotificationAccess();

  return (
    <>
      <InstallPrompt />
      {notifying !== 'granted' && (
        <PermissionCard
          icon="notifications-off"
          name="Notifications"
          reason="They are off, so you see alerts and replies only while you look at the app."
          state={notifying}
          onAllow={askToNotify}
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
