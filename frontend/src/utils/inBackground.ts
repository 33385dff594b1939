/** For work that nobody waits for and that a later event repeats, such as a cache write or a heartbeat. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => console.warn(error));
}
