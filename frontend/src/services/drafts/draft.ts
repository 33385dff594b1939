import { DRAFT_FRESH_MS } from '@campus/domain/rules/delivery';
import { isUrgentByItself } from '@campus/domain/rules/urgency';
import type { Category, Organization } from '@campus/domain/schemas/organization';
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
  /** For when its writer is no longer a member. */
  orgName: z.string().optional(),
  editedAt: z.number(),
  categoryId: z.string().nullable(),
  /** Null follows the category. */
  destination: destinationSchema.nullable(),
  text: z.string(),
  photoNames: z.array(z.string()),
  anonymous: z.boolean(),
  /** "Happening now". Left out, it follows the category and the text. */
  urgent: z.boolean().optional(),
  /** Null follows GPS. */
  pin: z.union([storedLocationSchema, z.literal('removed')]).nullable(),
  locationNote: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export function draftsOf(userId: string): Records<Draft> {
  return accountRecords(keyValue, userId, 'draft', draftSchema);
}

/** The change that addresses a draft to this campus, and drops what belonged to another. */
export function movedTo(org: Organization): Omit<Draft, 'id' | 'editedAt' | 'text' | 'photoNames' | 'anonymous'> {
  return { orgId: org.id, orgName: org.name, categoryId: null, destination: null, pin: null, locationNote: '' };
}

export function emptyDraft(org: Organization): Draft {
  return { ...movedTo(org), id: newClientId(), editedAt: 0, text: '', photoNames: [], anonymous: false };
}

export function isUrgent({ urgent, text }: Draft, category: Category): boolean {
  return urgent ?? isUrgentByItself(category, text);
}

/** The change for newly chosen words. A "not happening now" was said of the earlier ones, so it goes. */
export function reworded({ urgent }: Draft, text: string): Partial<Draft> {
  return { text, urgent: urgent || undefined };
}

/** The change to another category. The phrases of the last one go, since nothing could untick them. */
export function recategorized(draft: Draft, from: Category | undefined, to: Category): Partial<Draft> {
  const lines = draft.text.split('\n').filter((line) => !from?.phrases.includes(line) || to.phrases.includes(line));
  return { ...reworded(draft, lines.join('\n')), categoryId: to.id, destination: null };
}

export function isFresh({ editedAt }: Draft): boolean {
  return Math.abs(Date.now() - editedAt) < DRAFT_FRESH_MS;
}

export function isWorthResuming({ text, photoNames }: Draft): boolean {
  return hasContent(text, photoNames.length);
}

/** A refused report, back in the form. It keeps its campus, and the place where it was written. */
export function draftFrom(item: QueuedReport): Draft {
  const { orgId, orgName, categoryId, destination, text, anonymous, urgent, locationNote } = item;
  return {
    ...{ orgId, orgName, categoryId, destination, text, anonymous, urgent, locationNote },
    id: newClientId(),
    editedAt: Date.now(),
    photoNames: item.photos.filter(({ refusal }) => !refusal).map(({ name }) => name),
    pin: item.location ?? 'removed',
  };
}
