import { createSignal } from '@/utils/signal';

/** The device has come onto a network, so a request that it began on another may never be answered. */
export const newNetwork = createSignal();

/** Runs requests that are safe to repeat. If the network changes under them, they start over at once. */
export async function againOnNewNetwork<Result>(requests: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const attempt = new AbortController();
  const stopListening = newNetwork.listen(() => attempt.abort());
  try {
    return await requests(attempt.signal);
  } catch (error) {
    if (!attempt.signal.aborted) throw error;
  } finally {
    stopListening();
  }
  return againOnNewNetwork(requests);
}
