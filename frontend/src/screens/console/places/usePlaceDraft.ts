import { DAY } from '@campus/domain/rules/time';
import type { Place } from '@campus/domain/schemas/place';
import * as z from 'zod';
import { useDraft } from '@/hooks/drafts/useDraft';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { draftOf, type PlaceDraft } from './placeDraft';

/** Holds only the fields that were changed, so the other follows a colleague's edit. */
const schema = z.object({ placeId: z.string(), name: z.string(), position: z.string() }).partial();

interface KeptPlace {
  kept: PlaceDraft | undefined;
  leftAt: number | undefined;
  keep: (draft: PlaceDraft) => void;
  drop: () => void;
}

const startOf = (place: Place | undefined): PlaceDraft => (place ? draftOf(place) : { name: '', position: '' });

export function usePlaceDraft(places: Place[]): KeptPlace {
  const orgId = useOrg().id;
  const needs = { orgId, right: 'admin' } as const;
  const { value, leftAt, write, drop } = useDraft({ key: `place/${orgId}`, schema, keepMs: DAY, needs });
  const place = places.find(({ id }) => id === value?.placeId);
  const start = startOf(place);

  return {
    kept:
      value && value.placeId === place?.id
        ? { place, name: value.name ?? start.name, position: value.position ?? start.position }
        : undefined,
    leftAt,
    drop,
    keep: (draft) => {
      const saved = startOf(draft.place);
      const name = draft.name === saved.name ? undefined : draft.name;
      const position = draft.position === saved.position ? undefined : draft.position;
      if (name === undefined && position === undefined) drop();
      else write({ placeId: draft.place?.id, name, position });
    },
  };
}
