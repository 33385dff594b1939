import { SIDES, type Side } from '@campus/domain/rules/access';
import { DAY } from '@campus/domain/rules/time';
import { hasContent } from '@campus/domain/schemas/report';
import * as z from 'zod';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { allDrafts, dropDraft, readDraft, writeDraft, type DraftSlot } from '../drafts/formDrafts';
import { photoFiles } from '../media/photoFiles';
import { UndecodedPhoto } from '../media/types';

const contentSchema = z.object({ text: z.string(), photoName: z.string().optional() });

/** A reply that the server has not confirmed. A retry carries the same `clientId`, so it posts once. */
const attemptSchema = contentSchema.extend({ clientId: z.string(), problem: z.string().optional() });
export type Attempt = z.infer<typeof attemptSchema>;

const threadSchema = z.object({ reportId: z.string(), orgId: z.string(), side: z.enum(SIDES) });
/** One end of a report's thread. */
export type ThreadEnd = z.infer<typeof threadSchema>;

const replyDraftSchema = contentSchema.extend({
  thread: threadSchema,
  /** The last try at sending what is in the box. */
  typed: attemptSchema.optional(),
  /** Ready replies, in the order pressed. */
  ready: z.array(attemptSchema),
});
export type ReplyDraft = z.infer<typeof replyDraftSchema>;

const PREFIX = 'reply/';

export const replyKey = (reportId: string, side: Side): string => `${PREFIX}${side}/${reportId}`;

function replySlot({ reportId, orgId, side }: ThreadEnd): DraftSlot<ReplyDraft> {
  return {
    key: replyKey(reportId, side),
    schema: replyDraftSchema,
    keepMs: 7 * DAY,
    needs: side === 'desk' ? { orgId, right: 'staff' } : undefined,
    photoOf: ({ photoName }) => photoName,
  };
}

export function replyDraftOf(thread: ThreadEnd): ReplyDraft {
  return readDraft(replySlot(thread)) ?? { thread, text: '', ready: [] };
}

export function threadsWithDrafts(): ThreadEnd[] {
  return allDrafts().flatMap(({ key, value }) =>
    key.startsWith(PREFIX) ? (replyDraftSchema.safeParse(value).data?.thread ?? []) : [],
  );
}

export function changeReply(thread: ThreadEnd, change: (draft: ReplyDraft) => Partial<ReplyDraft>): void {
  const before = replyDraftOf(thread);
  const after = { ...before, ...change(before) };
  const slot = replySlot(thread);
  if (after.text || after.photoName || after.typed || after.ready.length > 0) writeDraft(slot, after);
  else dropDraft(slot.key);
}

/** What the user still means to send. Emptying the box gives up a typed reply. */
export function attemptsOf({ typed, ready, text, photoName }: ReplyDraft): Attempt[] {
  return typed && hasContent(text, photoName ? 1 : 0) ? [...ready, typed] : ready;
}

export async function attachToReply(userId: string, thread: ThreadEnd, sourceUri: string): Promise<void> {
  const files = photoFiles(userId);
  const photoName = newClientId();
  try {
    await files.keep(photoName, sourceUri);
    await files.prepare(photoName).catch((error: unknown) => {
      if (!(error instanceof UndecodedPhoto)) throw error;
    });
    changeReply(thread, () => ({ photoName }));
  } catch (error) {
    inBackground(files.remove(photoName));
    throw error;
  }
}
