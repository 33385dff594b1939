import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Callout } from '../common/Callout';
import { SettingsLink } from '../common/PermissionCard';

const SWITCH = Platform.OS === 'ios' ? '“Precise Location”' : '“Use precise location”';

export function ApproximateLocation({ lead }: { lead?: string }): ReactElement {
  const text = `Location is approximate, so security sees only a wide area, and as seldom as every 10 minutes. Turn on ${SWITCH}.`;
  return (
    <Callout tone="caution" icon="location-searching" text={lead ? `${lead} ${text}` : text}>
      <SettingsLink />
    </Callout>
  );
}
