import { keyValue } from './keyValue';
import type { Vault } from './types';

/** A browser has no keychain. */
export const vault: Vault = keyValue;
