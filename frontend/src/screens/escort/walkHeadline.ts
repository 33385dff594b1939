import { OVERDUE_GRACE_MS } from '@campus/domain/rules/escortTiming';
import { SECOND } from '@campus/domain/rules/time';
import type { IconName } from '@/components/common/Icon';
import { formatClock } from '@/components/escort/wording';
import { isOverdue, msLeft, type Walk } from '@/services/escort/walk';

/** A press that has had no answer for this long is called undelivered, without waiting for the timeout. */
const PATIENCE_MS = 3 * SECOND;

interface Headline {
  icon: IconName;
  title: string;
  text: string;
}

export function isUndelivered(walk: Walk, now: number): boolean {
  return (walk.helpAt ?? walk.safeAt) !== null && (walk.pressFailed || now - walk.lastPressAt > PATIENCE_MS);
}

/** What the walker must know, when all is not well. It claims only what the server has confirmed. */
export function walkHeadline(walk: Walk, now: number): Headline | null {
  const { alarm, status } = walk.escort;
  if (isUndelivered(walk, now)) {
    return walk.helpAt !== null
      ? { icon: 'cloud-off', title: 'Help was not delivered', text: 'Still trying. Phone for help if you can.' }
      : {
          icon: 'cloud-off',
          title: '“I’m safe” was not delivered',
          text: 'Still trying. Until it is, security thinks that you are still walking.',
        };
  }
  if (walk.helpAt !== null) return { icon: 'sos', title: 'Sending your alarm…', text: 'Not confirmed yet.' };
  if (status === 'alarm' && alarm?.acknowledgedAt)
    return {
      icon: 'verified-user',
      title: 'Security has seen your alarm',
      text: `Acknowledged by ${alarm.acknowledgedBy}.`,
    };
  if (status === 'alarm')
    return { icon: 'sos', title: 'Alarm sent to security', text: 'Waiting for a dispatcher to acknowledge it.' };
  if (!isOverdue(walk, now)) return null;
  const graceMs = msLeft(walk, now) + OVERDUE_GRACE_MS;
  return {
    icon: 'timer',
    title: 'Are you safe?',
    text: `Your escort is overdue. ${graceMs > 0 ? `Security is alarmed in ${formatClock(graceMs)}.` : 'Security is being alarmed.'}`,
  };
}
