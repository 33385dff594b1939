import { browserDatabase } from './browserDatabase';
import type { KeyValueStore } from './types';
import { holdsUnsavedWriting } from './unsaved';
import { withMemory } from './withMemory';

// Not localStorage, which browsers write to disk seconds later: a killed browser would lose a report.
export const keyValue: KeyValueStore = withMemory<string>(browserDatabase('campus-safety-records', 'records'), {
  assumeMissing: 'ifLikely',
});

// The browser then asks before it closes or reloads the page.
addEventListener('beforeunload', (event) => holdsUnsavedWriting() && event.preventDefault());
