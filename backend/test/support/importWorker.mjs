// Tests run the server from its source, which a thread cannot load by itself.
import { tsImport } from 'tsx/esm/api';

await tsImport('../../src/services/placeImport/importWorker.ts', import.meta.url);
