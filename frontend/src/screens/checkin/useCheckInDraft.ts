import { DRAFT_FRESH_MS } from '@campus/domain/rules/delivery';
import { useState } from 'react';
import * as z from 'zod';
import { useDraft } from '@/hooks/drafts/useDraft';

const schema = z.object({ kind: z.enum(['ok', 'help']), note: z.string(), leftOut: z.array(z.string()) });
type Choices = z.infer<typeof schema>;

interface CheckInDraft extends Choices {
  edit: (change: Partial<Choices>) => void;
  /** Leaves the screen as it is for a second channel, and lets the next check-in start afresh. */
  markSent: () => void;
}

/** Kept only briefly: how someone was an hour ago must not go out as how they are. */
export function useCheckInDraft(): CheckInDraft {
  const draft = useDraft({ key: 'checkIn', schema, keepMs: DRAFT_FRESH_MS });
  const [lastSent, setLastSent] = useState<Choices>({ kind: 'ok', note: '', leftOut: [] });
  const choices = draft.value ?? lastSent;
  return {
    ...choices,
    edit: (change) => draft.write({ ...choices, ...change }),
    markSent: () => {
      setLastSent(choices);
      draft.drop();
    },
  };
}
