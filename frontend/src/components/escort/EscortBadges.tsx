import { batteryBand } from '@campus/domain/rules/battery';
import type { Escort } from '@campus/domain/schemas/escort';
import type { ReactElement } from 'react';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

export function EscortBadges({ escort }: { escort: Escort }): ReactElement {
  const { status, alarm, signalLost, lastPoint, endedAt } = escort;
  const battery = endedAt ? 'unknown' : batteryBand(lastPoint?.batteryPct);
  return (
    <Row wrap gap="xs">
      {status === 'active' && <Badge label="Active" tone="brand" />}
      {status === 'overdue' && <Badge label="Overdue" tone="caution" />}
      {status === 'alarm' && <Badge label="Alarm" tone="danger" />}
      {alarm?.acknowledgedAt && <Badge label="Acknowledged" tone="neutral" />}
      {alarm?.walkerSafeAt && <Badge label="Now says safe" tone="safe" />}
      {signalLost && <Badge label="Signal lost" tone="caution" />}
      {battery === 'low' && <Badge label="Low battery" tone="caution" />}
      {battery === 'critical' && <Badge label="Phone may die" tone="danger" />}
    </Row>
  );
}
