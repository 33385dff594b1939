import { browserDatabase } from './browserDatabase';
import type { Vault } from './types';
import { withMemory } from './withMemory';

/** A browser has no keychain, so this lies among the records. */
export const vault: Vault = withMemory<string>(browserDatabase('campus-safety-records', 'records'), {
  assumeMissing: 'never',
});
