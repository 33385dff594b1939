import type { Severity } from '@campus/domain/schemas/alert';
import type { Tone } from '@/theme';
import type { IconName } from '../common/Icon';

export const SEVERITY_LOOKS: Record<Severity, { label: string; tone: Tone; icon: IconName }> = {
  info: { label: 'Info', tone: 'brand', icon: 'info-outline' },
  warning: { label: 'Warning', tone: 'caution', icon: 'warning-amber' },
  emergency: { label: 'Emergency', tone: 'danger', icon: 'campaign' },
};
