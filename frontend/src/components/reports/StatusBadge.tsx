import { STATUS_LABELS, type ReportStatus } from '@campus/domain/rules/status';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { Badge } from '../common/Badge';

const TONES: Record<ReportStatus, Tone> = {
  submitted: 'caution',
  acknowledged: 'brand',
  in_progress: 'brand',
  resolved: 'safe',
  closed: 'neutral',
};

export function StatusBadge({ status, withdrawn }: { status: ReportStatus; withdrawn?: boolean }): ReactElement {
  return <Badge label={withdrawn ? 'Withdrawn' : STATUS_LABELS[status]} tone={TONES[status]} />;
}

export function UrgentBadge(): ReactElement {
  return <Badge label="Urgent" tone="danger" />;
}
