import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { Refusal, type ErrorCode } from '@campus/domain/contract/errors';
import type { PlaceRow } from '../../../database/tables';

interface PlacesRead {
  places: Pick<PlaceRow, 'name' | 'lat' | 'lon' | 'outline'>[];
  notes: string[];
}

export type WorkerOutcome = PlacesRead | { code: ErrorCode; message: string };

const HEAP_MB = 512;
let queue: Promise<unknown> = Promise.resolve();

async function runWorker(bytes: Buffer): Promise<PlacesRead> {
  // The nearest package.json says where the entry is: built, or in the source.
  const worker = new Worker(createRequire(import.meta.url).resolve('#importWorker'), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const [outcome] = (await once(worker, 'message')) as [WorkerOutcome];
    if ('code' in outcome) throw new Refusal(outcome.code, outcome.message);
    return outcome;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal('too_large', 'The file is too complex to read. Split it, or simplify its outlines.');
  } finally {
    await worker.terminate();
  }
}

/** Reads a file of places in a thread, so that no alarm waits for it. One is read at a time, to bound memory. */
export function readPlacesInWorker(bytes: Buffer): Promise<PlacesRead> {
  const reading = queue.then(() => runWorker(bytes));
  queue = reading.then(
    () => undefined,
    () => undefined,
  );
  return reading;
}
