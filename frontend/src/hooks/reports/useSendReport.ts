import { isGoodFix } from '@campus/domain/rules/delivery';
import type { Category } from '@campus/domain/schemas/organization';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Draft } from '@/services/drafts/draft';
import type { StoredLocation } from '@/services/outbox/item';
import { followWithLateFix } from '@/services/outbox/lateFix';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { useOutbox } from './useOutbox';

interface Form {
  draft: Draft;
  category: Category;
  location: StoredLocation | null;
  locationOff: boolean;
}

/** Resolves to the report's `clientId` once it is in the queue. One form has one id, so a double tap makes one report. */
export function useSendReport(): UseMutationResult<string, Error, Form> {
  const outbox = useOutbox();
  const [clientId] = useState(newClientId);

  return useMutation({
    mutationFn: async ({ draft, category, location, locationOff }) => {
      const { orgId, text, anonymous, locationNote, photoNames } = draft;
      const wantsFix = draft.pin === null && !locationOff && !(location && isGoodFix(location, Date.now()));
      await outbox.add({
        ...{ clientId, orgId, text, anonymous, locationNote, photoNames, location, locationOff, wantsFix },
        categoryId: category.id,
        categoryName: category.name,
        destination: draft.destination ?? category.defaultDestination,
      });
      if (wantsFix) inBackground(followWithLateFix(outbox, clientId));
      // Lets the request leave before the thread is drawn.
      await new Promise((resolve) => setTimeout(resolve));
      return clientId;
    },
  });
}
