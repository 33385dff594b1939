import { keyValue } from '../storage/keyValue';
import { everyAccountsRecords } from '../storage/records';
import { isOnServer, queuedReportSchema, type QueuedReport } from './item';

export type Unsent = Pick<QueuedReport, 'delivered'>;

/** The unsent reports of every account, for the sign-in screen: nothing of what they say, or of who wrote them. */
export async function unsentOnDevice(): Promise<Unsent[]> {
  const items = await everyAccountsRecords(keyValue, 'outbox', queuedReportSchema);
  return items.filter((item) => !item.discarded && !isOnServer(item)).map(({ delivered }) => ({ delivered }));
}
