import { createTurns } from './turns';
import type { Exclusive } from './types';

/** Background tasks share the app's runtime. */
export const exclusive: Exclusive = createTurns();
