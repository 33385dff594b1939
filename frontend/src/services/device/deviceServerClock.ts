import { keyValue } from '../storage/keyValue';
import { createServerClock } from './serverClock';

export const serverClock = createServerClock(keyValue, () => Date.now());
