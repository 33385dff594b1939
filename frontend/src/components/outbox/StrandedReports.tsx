import type { ReactElement } from 'react';
import type { Unsent } from '@/services/outbox/unsentOnDevice';
import { countOf } from '@/utils/format';
import { Callout } from '../common/Callout';

interface Props {
  items: readonly Unsent[];
  why: 'signedOut' | 'leftCampus';
  onOpen?: () => void;
}

/** Says that reports cannot go until their writer acts, and nothing of what is in them. */
export function StrandedReports({ items, why, onOpen }: Props): ReactElement | null {
  if (items.length === 0) return null;
  const [has, it, its] = items.length === 1 ? ['has', 'it', 'its'] : ['have', 'them', 'their'];
  const sent = items.some(({ delivered }) => delivered) ? 'fully sent' : 'sent';
  const news = `${countOf(items.length, 'report')} on this phone ${has} not been ${sent}`;
  const advice = {
    signedOut: `. To send ${it}, sign in with the account that wrote ${it}.`,
    leftCampus: `: you are no longer a member of ${its} campus. To send ${it}, join that campus again.`,
  };
  return (
    <Callout
      tone="danger"
      icon="warning"
      text={`${news}${advice[why]} If it is urgent, call.`}
      action={onOpen && { label: 'Open', onPress: onOpen }}
    />
  );
}
