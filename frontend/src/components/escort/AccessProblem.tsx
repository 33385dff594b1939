import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { openLocationSwitch } from '@/services/battery/powerSettings';
import type { TrackingAccess } from '@/services/escort/trackingAccess';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { SettingsLink } from '../common/PermissionCard';

const NEEDED = Platform.select({ ios: '“Always”', android: '“Allow all the time”', default: '“Allow”' });
const NOT_ALLOWED = `Location is not allowed, and an escort needs it so that security can find you. Set Location to ${NEEDED}.`;

const REASONS = {
  unasked: NOT_ALLOWED,
  denied: NOT_ALLOWED,
  foregroundOnly: `Background location is not allowed, so security would lose you when the screen locks. Set Location to ${NEEDED}.`,
  servicesOff: 'Location is switched off on this phone. Switch it on, so that security can find you.',
};

interface Props {
  access: Exclude<TrackingAccess, 'granted'>;
  /** What this means just now. */
  lead: string;
}

export function AccessProblem({ access, lead }: Props): ReactElement {
  return (
    <Callout tone="danger" icon="location-off" text={`${lead} ${REASONS[access]}`}>
      {access === 'servicesOff' && openLocationSwitch ? (
        <Button label="Open settings" icon="settings" variant="outlined" onPress={openLocationSwitch} />
      ) : (
        <SettingsLink />
      )}
    </Callout>
  );
}
