import type { ReactElement } from 'react';
import type { Draft } from '@/services/drafts/draft';
import { countOf, formatAge } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Row } from '../common/Layout';

interface Props {
  draft: Draft;
  onResume: (draft: Draft) => void;
  onDiscard: (draft: Draft) => void;
}

export function DraftOffer({ draft, onResume, onDiscard }: Props): ReactElement {
  return (
    <Callout tone="neutral" icon="history" text={`Unsent draft from ${formatAge(draft.editedAt, Date.now())}`}>
      <AppText variant="small" numberOfLines={1}>
        {draft.text.trim() || countOf(draft.photoNames.length, 'photo')}
      </AppText>
      <Row wrap>
        <Button label="Resume draft" size="small" variant="outlined" onPress={() => onResume(draft)} />
        <Button label="Discard draft" size="small" variant="bare" tone="neutral" onPress={() => onDiscard(draft)} />
      </Row>
    </Callout>
  );
}
