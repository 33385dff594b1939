import { browserDatabase } from './browserDatabase';
import { cacheOn } from './cacheOn';
import type { CacheStore } from './types';

export const cacheStore: CacheStore = cacheOn(browserDatabase('campus-safety-cache', 'cache'));
