import { DRAFT_FRESH_MS } from '@campus/domain/rules/delivery';
import { hasContent } from '@campus/domain/schemas/report';
import { destinationSchema } from '@campus/domain/schemas/common';
import * as z from 'zod';
import { newClientId } from '@/utils/ids';
import { storedLocationSchema, type QueuedReport } from '../outbox/item';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';

const draftSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  editedAt: z.number(),
  categoryId: z.string().nullable(),
  /** Null follows the category. */
  destination: destinationSchema.nullable(),
  text: z.string(),
  photoNames: z.array(z.string()),
  anonymous: z.boolean(),
  /** Null follows GPS. */
  pin: z.union([storedLocationSchema, z.literal('removed')]).nullable(),
  locationNote: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export function draftsOf(userId: string): Records<Draft> {
  return accountRecords(keyValue, userId, 'draft', draftSchema);
}

export function emptyDraft(orgId: string): Draft {
  return {
    id: newClientId(),
    orgId,
    editedAt: 0,
    categoryId: null,
    destination: null,
    text: '',
    photoNames: [],
    anonymous: false,
    pin: null,
    locationNote: '',
  };
}

export function isFresh({ editedAt }: Draft): boolean {
  return Math.abs(Date.now() - editedAt) < DRAFT_FRESH_MS;
}

export function isWorthResuming({ text, photoNames }: Draft): boolean {
  return hasContent(text, photoNames.length);
}

/** A refused report, back in the form. It keeps the place where it was written. */
export function draftFrom(item: QueuedReport): Draft {
  const { orgId, categoryId, destination, text, anonymous, locationNote } = item;
  return {
    ...{ orgId, categoryId, destination, text, anonymous, locationNote },
    id: newClientId(),
    editedAt: Date.now(),
    photoNames: item.photos.filter(({ refusal }) => !refusal).map(({ name }) => name),
    pin: item.location ?? 'removed',
  };
}
