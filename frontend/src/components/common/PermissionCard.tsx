import type { ReactElement } from 'react';
import { settingsAdvice, type Permission } from '@/services/device/settingsAdvice';
import { openAppSettings } from '@/services/device/systemLinks';
import { Button } from './Button';
import { Callout } from './Callout';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  name: 'Location' | 'Notifications';
  reason: string;
  state: 'unasked' | 'granted' | 'denied';
  onAllow: () => void;
}

/** Opens the system's settings for this app. In a browser, which cannot, it says where they are. */
export function SettingsLink({ permission = 'location' }: { permission?: Permission }): ReactElement {
  return openAppSettings ? (
    <Button label="Open settings" icon="settings" variant="outlined" onPress={openAppSettings} />
  ) : (
    <Callout tone="neutral" icon="settings" text={settingsAdvice(permission)} />
  );
}

export function PermissionCard({ icon, name, reason, state, onAllow }: Props): ReactElement {
  const permission = name.toLowerCase() as Lowercase<typeof name>;
  return (
    <Card>
      <ListRow icon={icon} title={name} detail={reason} />
      {state === 'unasked' && <Button label={`Allow ${permission}`} variant="outlined" onPress={onAllow} />}
      {state === 'granted' && <Callout tone="safe" icon="check-circle" text="Allowed" />}
      {state === 'denied' && <SettingsLink permission={permission} />}
    </Card>
  );
}
