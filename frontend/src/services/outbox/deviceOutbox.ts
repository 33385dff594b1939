import { after } from '@/utils/after';
import { api } from '../api/api';
import { photoFiles } from '../media/photoFiles';
import { exclusive } from '../storage/exclusive';
import { keyValue } from '../storage/keyValue';
import { createOutbox, type Outbox } from './outbox';
import { keepReceipt } from './receipts';

let open: { userId: string; outbox: Outbox } | undefined;

/** The one queue that the screens and the background task share. */
export function outboxOf(userId: string): Outbox {
  if (open?.userId === userId) return open.outbox;
  closeOutbox();
  const outbox = createOutbox({
    userId,
    api,
    store: keyValue,
    photos: photoFiles(userId),
    exclusive,
    now: Date.now,
    after,
    keepReceipt: (report) => keepReceipt(userId, report),
  });
  open = { userId, outbox };
  return outbox;
}

/** Stops sending. The queue stays on disk for its owner. */
export function closeOutbox(): void {
  open?.outbox.stop();
  open = undefined;
}
