import { isApproximate, placeAt, type LatLon } from '@campus/domain/rules/geo';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { openAppSettings } from '@/services/device/systemLinks';
import type { Draft } from '@/services/drafts/draft';
import type { LocationAccess } from '@/services/location/position';
import type { StoredLocation } from '@/services/outbox/item';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { LocationPicker } from '../map/LocationPicker';
import type { Campus } from '../map/types';

interface Props {
  campus: Campus;
  pin: Draft['pin'];
  /** What would be sent now. */
  location: StoredLocation | null;
  here: LatLon | null;
  access: LocationAccess | undefined;
  locationOff: boolean;
  onPin: (pin: Draft['pin']) => void;
  onAskAccess: () => void;
  children: ReactNode;
}

function describe(
  { pin, location, locationOff }: Props,
  placeName: string | undefined,
): { title: string; detail: string } {
  if (location?.source === 'gps') {
    const accuracy = location.accuracyM === null ? '' : ` · ±${Math.round(location.accuracyM)} m`;
    return {
      title: placeName ?? 'Your position',
      detail: (isApproximate(location.accuracyM) ? 'Approximate' : 'From GPS') + accuracy,
    };
  }
  if (location) return { title: placeName ?? 'Pin on the map', detail: 'Chosen by you' };
  if (pin === 'removed') return { title: 'No location', detail: 'You removed it.' };
  if (locationOff)
    return { title: 'Location off', detail: 'The report still sends. You can set the place on the map.' };
  return { title: 'Finding your position…', detail: 'No need to wait: it follows the report.' };
}

export function WhereCard(props: Props): ReactElement {
  const { campus, pin, location, here, access, onPin } = props;
  const [picking, setPicking] = useState(false);
  const { lat, lon } = location ?? {};
  const place = useMemo(
    () => (lat === undefined || lon === undefined ? undefined : placeAt({ lat, lon }, campus.places)),
    [lat, lon, campus.places],
  );
  const small = { size: 'small', variant: 'bare' } as const;
  const blocked = access === 'denied' || access === 'servicesOff';

  return (
    <Card>
      <ListRow
        icon={location ? 'place' : props.locationOff || pin ? 'location-off' : 'location-searching'}
        tone={location ? 'brand' : 'neutral'}
        {...describe(props, place?.name)}
      />
      <Row wrap gap="xs">
        <Button {...small} variant="outlined" label="Set on map" icon="map" onPress={() => setPicking(true)} />
        {pin !== null && access === 'granted' && (
          <Button {...small} label="Use my position" onPress={() => onPin(null)} />
        )}
        {access === 'unasked' && <Button {...small} label="Turn on location" onPress={props.onAskAccess} />}
        {blocked && openAppSettings && <Button {...small} label="Open settings" onPress={openAppSettings} />}
        {pin !== 'removed' && !props.locationOff && (
          <Button {...small} tone="neutral" label="Remove location" onPress={() => onPin('removed')} />
        )}
      </Row>
      {props.children}
      <LocationPicker
        visible={picking}
        title="Where is it?"
        campus={campus}
        value={
          location && { lat: location.lat, lon: location.lon, source: location.source === 'place' ? 'place' : 'pin' }
        }
        here={here}
        onClose={() => setPicking(false)}
        onDone={({ lat, lon, source }) => {
          onPin({ lat, lon, source, accuracyM: null, at: Date.now() });
          setPicking(false);
        }}
      />
    </Card>
  );
}
