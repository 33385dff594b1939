import * as z from 'zod';
import { inBackground } from '@/utils/inBackground';
import type { Notice } from '../notifications/types';
import { accountRecords } from '../storage/records';
import type { LiveSetup } from './types';

const RECORD = 'announced';
const entriesSchema = z.array(z.object({ id: z.string(), noticeId: z.string().optional() }));

/** Something that the user must be told of once. Several may share one notice. */
export interface Announcement {
  id: string;
  /** Null counts it as told. */
  notice: Notice | null;
}

/** What this device has announced of one topic, and has not taken back. */
export interface Ledger {
  has: (id: string) => boolean;
  ids: () => string[];
  /** Announces what is new among these, takes back what is no longer among them, and says whether it announced any. */
  match: (current: readonly Announcement[]) => boolean;
}

/** Each browser tab works from memory, so that a hidden one cannot take a notice from the one in view. */
export async function openLedger({ store, userId, notices }: LiveSetup, topic: string): Promise<Ledger> {
  const records = accountRecords(store, userId, topic, entriesSchema);
  // When storage fails, telling twice is better than not telling.
  const stored = (await records.get(RECORD).catch(() => null)) ?? [];
  let told = new Map(stored.map(({ id, noticeId }) => [id, noticeId]));

  return {
    has: (id) => told.has(id),
    ids: () => [...told.keys()],
    match: (current) => {
      const before = told;
      const fresh = current.filter(({ id }) => !before.has(id));
      told = new Map(current.map(({ id, notice }) => [id, before.has(id) ? before.get(id) : notice?.id]));
      if (fresh.length === 0 && told.size === before.size) return false;

      const standing = new Set(told.values());
      for (const id of new Set(before.values())) if (id && !standing.has(id)) notices.recall(id);
      const due = [...new Set(fresh.flatMap(({ notice }) => notice ?? []))];
      due.forEach(notices.deliver);
      inBackground(
        records.set(
          RECORD,
          [...told].map(([id, noticeId]) => ({ id, noticeId })),
        ),
      );
      return due.length > 0;
    },
  };
}
