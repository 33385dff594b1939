import { tolerant } from '@campus/domain/schemas/tolerance';
import { reportDetailSchema, type ReportDetail } from '@campus/domain/schemas/report';
import * as z from 'zod';
import { currentSession } from '../session/credentials';
import { cacheStore } from '../storage/cacheStore';
import { exclusive } from '../storage/exclusive';
import { parseRecord } from '../storage/records';

const receiptsSchema = z.array(z.object({ report: tolerant(reportDetailSchema), at: z.number() }));

/**
 * The server's copy of a report, stored before the report leaves the queue. The cache of lists is written up to a
 * second later, and not at all by a background task.
 */
export type Receipt = z.infer<typeof receiptsSchema>[number];

/** Keeps the receipts that `change` returns, oldest first, and resolves to them. */
export function changeReceipts(userId: string, change: (receipts: Receipt[]) => Receipt[]): Promise<Receipt[]> {
  const key = `receipts/${userId}`;
  return exclusive(key, async () => {
    const receipts = change(parseRecord(receiptsSchema, await cacheStore.get(key)) ?? []);
    if (currentSession.getState()?.user.id === userId) await cacheStore.set(key, JSON.stringify(receipts));
    return receipts;
  });
}

const without = (receipts: Receipt[], id: string): Receipt[] => receipts.filter(({ report }) => report.id !== id);

export async function keepReceipt(userId: string, report: ReportDetail): Promise<void> {
  await changeReceipts(userId, (receipts) => [...without(receipts, report.id), { report, at: Date.now() }]);
}

export async function dropReceipt(userId: string, reportId: string): Promise<void> {
  await changeReceipts(userId, (receipts) => without(receipts, reportId));
}
