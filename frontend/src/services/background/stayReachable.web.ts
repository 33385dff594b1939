import { inBackground } from '@/utils/inBackground';
import { isOnServer } from '../outbox/item';
import type * as Native from './stayReachable';

/** A closed page can neither send nor listen. What a browser can do is promise not to evict the queue. */
export const stayReachable: typeof Native.stayReachable = (outbox) =>
  outbox.items.subscribe((items = [], before = []) => {
    const startsWaiting = !items.every(isOnServer) && before.every(isOnServer);
    if (startsWaiting && window.isSecureContext && !navigator.onLine) inBackground(navigator.storage.persist());
  });
