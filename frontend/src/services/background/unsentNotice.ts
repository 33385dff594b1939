import { SECOND } from '@campus/domain/rules/time';
import type { Unsubscribe } from '@/utils/signal';
import { recallNotice, scheduleNotice } from '../notifications/pushGateway';
import type { Notice } from '../notifications/types';
import { isOnServer, type QueuedReport } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';

const ID = 'unsent';
const DELAY_MS = 30 * SECOND;

const onlyPhotos = (unsent: QueuedReport[]): boolean => unsent.every(({ delivered }) => delivered);

function noticeOf(unsent: QueuedReport[]): Notice {
  const title = onlyPhotos(unsent) ? 'Photos not sent yet' : 'Not sent yet';
  return { id: ID, title, body: 'Open the app to check.', channel: 'updates', link: '/reports' };
}

/** Hands the system a silent notice as a report is queued, since the app may not be running by the time it is late. */
export function keepUnsentNotice(outbox: Outbox): Unsubscribe {
  return outbox.items.subscribe((items = [], earlier) => {
    const unsent = items.filter((item) => !isOnServer(item));
    const before = earlier?.filter((item) => !isOnServer(item));
    if (unsent.length === 0) return before?.length === 0 ? undefined : recallNotice(ID);
    // What is found on the disk has had its notice, and each wake must not bring it back.
    if (!before) return;
    const added = unsent.some(({ clientId }) => !before.some((item) => item.clientId === clientId));
    if (!added && onlyPhotos(unsent) === onlyPhotos(before)) return;
    recallNotice(ID);
    scheduleNotice(noticeOf(unsent), DELAY_MS);
  });
}
