import type { CheckInChannel } from '@campus/domain/rules/checkInMessage';
import type { CheckIn } from '@/services/checkin/history';
import type { IconName } from '../common/Icon';

export const CHANNEL_LOOKS: Record<CheckInChannel, { label: string; icon: IconName }> = {
  sms: { label: 'SMS', icon: 'sms' },
  email: { label: 'Email', icon: 'email' },
  twitter: { label: 'Twitter/X', icon: 'alternate-email' },
  facebook: { label: 'Facebook', icon: 'facebook' },
};

export function describeOutcome(outcome: CheckIn['outcome'], channel: CheckInChannel): string {
  if (outcome === 'shared') return 'Opened in the share sheet';
  return `${outcome === 'sent' ? 'Sent by' : 'Opened in'} ${CHANNEL_LOOKS[channel].label}`;
}
