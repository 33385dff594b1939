import { createTurns } from './turns';
import type { Exclusive } from './types';

/** Tabs share storage, so they take turns too. Browsers offer locks only over HTTPS and on localhost. */
export const exclusive: Exclusive = window.isSecureContext
  ? async (name, work) => await navigator.locks.request(name, work)
  : createTurns();
