// The entry of the thread that `readPlacesInWorker` starts for each file.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@campus/domain/contract/errors';
import { readPlaces } from './readPlaces';
import type { WorkerOutcome } from './readPlacesInWorker';

function read(bytes: Uint8Array): WorkerOutcome {
  try {
    const { places, notes } = readPlaces(Buffer.from(bytes));
    // As text, since a million corners would cost the main thread as much to receive as to parse.
    return {
      notes,
      places: places.map(({ outline, ...spot }) => ({ ...spot, outline: outline && JSON.stringify(outline) })),
    };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    throw error;
  }
}

parentPort?.postMessage(read(workerData as Uint8Array));
