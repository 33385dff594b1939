// Tests run the server from its source, which a thread cannot load by itself.
import { tsImport } from 'tsx/esm/api';

await tsImport('../../src/services/places/import/importWorker.ts', import.meta.url);
