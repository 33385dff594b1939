import { isGoodFix } from '@campus/domain/rules/delivery';
import type { Category } from '@campus/domain/schemas/organization';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isUrgent, type Draft } from '@/services/drafts/draft';
import type { StoredLocation } from '@/services/outbox/item';
import { followWithLateFix } from '@/services/outbox/lateFix';
import { inBackground } from '@/utils/inBackground';
import { useOutbox } from './useOutbox';

interface Form {
  /** Sending twice under one id makes one report. */
  clientId: string;
  draft: Draft;
  category: Category;
  location: StoredLocation | null;
  locationOff: boolean;
}

/** Resolves to the report's `clientId` once it is in the queue. */
export function useSendReport(): UseMutationResult<string, Error, Form> {
  const outbox = useOutbox();

  return useMutation({
    mutationFn: async ({ clientId, draft, category, location, locationOff }) => {
      const { orgId, orgName, text, anonymous, locationNote, photoNames } = draft;
      const wantsFix = draft.pin === null && !locationOff && !(location && isGoodFix(location, Date.now()));
      await outbox.add({
        ...{ clientId, orgId, orgName, text, anonymous, locationNote, photoNames, location, locationOff, wantsFix },
        categoryId: category.id,
        categoryName: category.name,
        destination: draft.destination ?? category.defaultDestination,
        // Only the reporter says no. This device's copy of the category may be older than the server's.
        urgent: isUrgent(draft, category) || draft.urgent,
      });
      if (wantsFix) inBackground(followWithLateFix(outbox, clientId));
      // Lets the request leave before the thread is drawn.
      await new Promise((resolve) => setTimeout(resolve));
      return clientId;
    },
  });
}
