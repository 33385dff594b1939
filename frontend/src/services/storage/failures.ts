/** A change is in memory only. Reads see it, and it is written when the store is back. */
export class NotSaved extends Error {
  constructor(cause: unknown) {
    super('This device could not save that. It may be out of space.', { cause });
  }
}

/** The store has never opened in this run, as when the browser forbids storage. */
export class StoreUnavailable extends Error {
  constructor(cause: unknown) {
    super('This device’s storage could not be opened.', { cause });
  }
}

/** Catches a write's failure, for work that goes on from memory. */
export function goOnUnsaved(error: unknown): void {
  if (!(error instanceof NotSaved)) throw error;
}
