import { batteryBand } from '@campus/domain/rules/battery';
import { isApproximate, placeAt } from '@campus/domain/rules/geo';
import type { Escort } from '@campus/domain/schemas/escort';
import type { Place } from '@campus/domain/schemas/place';
import { useMemo, type ReactElement } from 'react';
import { formatSpan, formatTime } from '@/utils/format';
import { Stack } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { CallerDetails } from '../console/CallerDetails';
import { formatPoint } from '../map/formatPoint';
import { BATTERY_TONES, batteryForStaff, destinationOf } from './wording';

interface Props {
  escort: Escort;
  places: Place[];
  /** By the server's clock. */
  now: number;
}

/** What a dispatcher reads out to the officer who goes. */
export function EscortFacts({ escort, places, now }: Props): ReactElement {
  const { lastPoint: point } = escort;
  const place = useMemo(() => point && placeAt(point, places), [point, places]);
  return (
    <Stack gap="sm">
      <CallerDetails phone={escort.alarm?.walkerPhone} note={escort.alarm?.responderNote} />
      {point ? (
        <ListRow
          icon="place"
          tone={escort.signalLost ? 'caution' : 'brand'}
          title={`Last point ${formatSpan(now - Date.parse(point.at))} ago${place ? `, near ${place.name}` : ''}`}
          detail={`${formatPoint(point)} · ${isApproximate(point.accuracyM) ? 'approximate, ' : ''}within ${Math.round(point.accuracyM)} m`}
        />
      ) : (
        <ListRow icon="location-off" tone="caution" title="No position has arrived" />
      )}
      <ListRow
        icon="battery-std"
        tone={BATTERY_TONES[batteryBand(point?.batteryPct)]}
        title={batteryForStaff(escort)}
      />
      <ListRow
        icon="flag"
        title={`Walking to ${destinationOf(escort)}`}
        detail={`Left ${formatTime(escort.startedAt)} · due ${formatTime(escort.deadline)}`}
      />
    </Stack>
  );
}
