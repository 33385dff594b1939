import type { ReactElement } from 'react';
import type { LocationAccess } from '@/services/location/position';
import { Callout } from '../common/Callout';
import { SettingsLink } from '../common/PermissionCard';

/** Why there is no live position, and what to do about it. */
export function LocationNotice({ access, ask }: { access: LocationAccess | undefined; ask: () => void }): ReactElement {
  if (access === 'unasked')
    return (
      <Callout
        icon="my-location"
        text="Add a map of where you are."
        action={{ label: 'Allow location', onPress: ask }}
      />
    );
  if (access === 'denied' || access === 'servicesOff')
    return (
      <Callout tone="caution" icon="location-off" text="Location off. You can still send a check-in.">
        <SettingsLink />
      </Callout>
    );
  return <Callout icon="location-searching" text="Finding your location. You can send without waiting." />;
}
