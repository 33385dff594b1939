import type { ReactElement } from 'react';
import { openAppSettings } from '@/services/device/systemLinks';
import { Button } from './Button';
import { Callout } from './Callout';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  name: string;
  reason: string;
  state: 'unasked' | 'granted' | 'denied';
  onAllow: () => void;
}

/** Opens the system's settings for this app. In a browser, which cannot, it says where they are. */
export function SettingsLink(): ReactElement {
  return openAppSettings ? (
    <Button label="Open settings" icon="settings" variant="outlined" onPress={openAppSettings} />
  ) : (
    <Callout
      tone="neutral"
      icon="settings"
      text="To change this, open your browser’s site settings from the icon beside the address."
    />
  );
}

export function PermissionCard({ icon, name, reason, state, onAllow }: Props): ReactElement {
  return (
    <Card>
      <ListRow icon={icon} title={name} detail={reason} />
      {state === 'unasked' && <Button label={`Allow ${name.toLowerCase()}`} variant="outlined" onPress={onAllow} />}
      {state === 'granted' && <Callout tone="safe" icon="check-circle" text="Allowed" />}
      {state === 'denied' && <SettingsLink />}
    </Card>
  );
}
