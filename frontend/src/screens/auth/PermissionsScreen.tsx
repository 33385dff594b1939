import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { PermissionCard } from '@/components/common/PermissionCard';
import { Welcome } from '@/components/common/Welcome';
import { useNotificationAccess } from '@/hooks/device/useNotificationAccess';
import { useLocationAccess } from '@/hooks/device/usePosition';
import { changePreferences } from '@/store/sessionStore';

/** Asked now, at leisure, so that nothing has to prompt in an emergency. */
export function PermissionsScreen(): ReactElement {
  const { access = 'unasked', ask } = useLocationAccess();
  const notifications = useNotificationAccess();
  const finish = (): void => changePreferences({ permissionsExplained: true });

  return (
    <Welcome
      icon="verified-user"
      title="Be ready"
      line="Answer these now, so that nothing slows you down later."
      footer={
        access === 'unasked' ? (
          <Button label="Not now" variant="bare" onPress={finish} />
        ) : (
          <Button label="Continue" size="large" onPress={finish} />
        )
      }
    >
      <PermissionCard
        icon="my-location"
        name="Location"
        reason="Tells security where to go. It is shared only in a report, an escort or a check-in."
        state={access === 'servicesOff' ? 'denied' : access}
        onAllow={ask}
      />
      <PermissionCard
        icon="notifications"
        name="Notifications"
        reason="Brings you replies and campus alerts."
        state={notifications.access ?? 'unasked'}
        onAllow={notifications.ask}
      />
    </Welcome>
  );
}
