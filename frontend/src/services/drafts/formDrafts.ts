import { isSecurityStaff, isStaff, type Role } from '@campus/domain/rules/access';
import type { Organization } from '@campus/domain/schemas/organization';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { photoFiles } from '../media/photoFiles';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';
import { createTurns } from '../storage/turns';

const MAX_DRAFTS = 50;

const needsSchema = z.object({ orgId: z.string(), right: z.enum(['staff', 'security', 'admin']) });
type Needs = z.infer<typeof needsSchema>;

const HAS_RIGHT: Record<Needs['right'], (role: Role) => boolean> = {
  staff: isStaff,
  security: isSecurityStaff,
  admin: (role) => role === 'admin',
};

const storedSchema = z.object({
  key: z.string(),
  value: z.unknown(),
  editedAt: z.number(),
  expiresAt: z.number(),
  needs: needsSchema.optional(),
  photoName: z.string().optional(),
});
type StoredDraft = z.infer<typeof storedSchema>;

/** Where one form keeps what is typed into it. */
export interface DraftSlot<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** How long after its last change it may still fill the form. */
  keepMs: number;
  /** The draft is erased when its writer loses this right. */
  needs?: Needs;
  /** Names a photo that is erased with it. */
  photoOf?: (value: Value) => string | undefined;
}

/** What the signed-in user has typed and not yet sent or saved, by key. Each change goes to the disk at once. */
export const formDrafts = createStore<Record<string, StoredDraft | undefined>>(() => ({}));
export const draftsLoaded = createStore<boolean>(() => false);

interface Account {
  userId: string;
  records: Records<StoredDraft>;
  /** Keys whose newest state is not on the disk. */
  unwritten: Set<string>;
}

let account: Account | undefined;
const inTurn = createTurns();

export function allDrafts(): StoredDraft[] {
  return Object.values(formDrafts.getState()).filter((draft) => draft !== undefined);
}

/** Resolves once every change so far has been written, or refused by the device. */
export function draftsSaved(): Promise<void> {
  const owner = account;
  return inTurn('drafts', async () => {
    for (const key of [...(owner?.unwritten ?? [])]) {
      // A write after sign-out could undo "Also erase".
      if (!owner || owner !== account) break;
      const draft = formDrafts.getState()[key];
      owner.unwritten.delete(key);
      await (draft ? owner.records.set(key, draft) : owner.records.remove(key)).catch(() => owner.unwritten.add(key));
    }
  });
}

function put(key: string, draft: StoredDraft | undefined): void {
  const before = formDrafts.getState()[key];
  if (!account || before === draft) return;
  account.unwritten.add(key);
  formDrafts.setState({ [key]: draft });
  if (before?.photoName && before.photoName !== draft?.photoName)
    inBackground(photoFiles(account.userId).remove(before.photoName));
  void draftsSaved();
}

export function dropDraft(key: string): void {
  put(key, undefined);
}

export function readDraft<Value>({ key, schema }: DraftSlot<Value>, usableAt = Date.now()): Value | undefined {
  const draft = formDrafts.getState()[key];
  return draft && draft.expiresAt > usableAt ? schema.safeParse(draft.value).data : undefined;
}

export function writeDraft<Value>({ key, keepMs, needs, photoOf }: DraftSlot<Value>, value: Value): void {
  const editedAt = Date.now();
  put(key, { key, value, editedAt, expiresAt: editedAt + keepMs, needs, photoName: photoOf?.(value) });
  const newestFirst = allDrafts().sort((a, b) => b.editedAt - a.editedAt);
  for (const oldest of newestFirst.slice(MAX_DRAFTS)) dropDraft(oldest.key);
}

/** Takes the user's memberships as the server has just given them. */
export function dropForbiddenDrafts(orgs: Organization[]): void {
  for (const { key, needs } of allDrafts())
    if (needs && !orgs.some(({ id, role }) => id === needs.orgId && HAS_RIGHT[needs.right](role))) dropDraft(key);
}

/** If the disk cannot be read, drafts still last as long as the app runs. */
export async function openDrafts(userId: string): Promise<void> {
  closeDrafts();
  const records = accountRecords(keyValue, userId, 'formDraft', storedSchema);
  const owner = (account = { userId, records, unwritten: new Set() });
  const stored = await records.all().catch(() => []);
  if (owner !== account) return;
  formDrafts.setState((typed) => ({ ...Object.fromEntries(stored.map((draft) => [draft.key, draft])), ...typed }));
  for (const { key, expiresAt } of allDrafts()) if (expiresAt <= Date.now()) dropDraft(key);
  draftsLoaded.setState(true);
}

/** The drafts stay on the disk for their owner. */
export function closeDrafts(): void {
  account = undefined;
  formDrafts.setState({}, true);
  draftsLoaded.setState(false);
}
