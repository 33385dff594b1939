import type * as Native from './backgroundSending';

/** A closed page cannot send. What a browser can do is promise not to evict the queue. */
export const setBackgroundSending: typeof Native.setBackgroundSending = async (needed) => {
  if (needed && window.isSecureContext && !navigator.onLine) await navigator.storage.persist();
};
