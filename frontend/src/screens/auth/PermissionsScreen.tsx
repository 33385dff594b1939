import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { PermissionCard } from '@/components/common/PermissionCard';
import { Welcome } from '@/components/common/Welcome';
import { useLocationAccess } from '@/hooks/device/usePosition';
import { notifier } from '@/services/notifications/notifier';
import { changePreferences } from '@/store/sessionStore';
import { inBackground } from '@/utils/inBackground';

/** Asked now, at leisure, so that nothing has to prompt in an emergency. */
export function PermissionsScreen(): ReactElement {
  const { access = 'unasked', ask } = useLocationAccess();
  const [notifications, setNotifications] = useState<'unasked' | 'granted' | 'denied'>('unasked');
  useEffect(() => inBackground(notifier.isAllowed().then((allowed) => allowed && setNotifications('granted'))), []);

  const askForNotifications = async (): Promise<void> => {
    // Android shows its prompt only once a channel exists.
    await notifier.prepare();
    setNotifications((await notifier.askPermission()) ? 'granted' : 'denied');
  };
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
        state={notifications}
        onAllow={() => inBackground(askForNotifications())}
      />
    </Welcome>
  );
}
