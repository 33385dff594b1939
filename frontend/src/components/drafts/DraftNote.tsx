import type { ReactElement } from 'react';
import { formatTime } from '@/utils/format';
import { Callout } from '../common/Callout';

interface Props {
  leftAt: number | undefined;
  onDiscard: () => void;
}

/** Says that a form was filled from a draft, which would otherwise pass for what is saved. */
export function DraftNote({ leftAt, onDiscard }: Props): ReactElement | null {
  if (leftAt === undefined) return null;
  return (
    <Callout
      tone="caution"
      icon="edit"
      text={`This is your unfinished draft from ${formatTime(leftAt)}.`}
      action={{ label: 'Discard draft', onPress: onDiscard }}
    />
  );
}
