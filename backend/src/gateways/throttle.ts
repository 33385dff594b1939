import { Refusal } from '@campus/domain/contract/errors';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { RATE_LIMITS, type RateLimit, type RateLimitName } from '../config/rateLimits';

export class TooOften extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const wait = retryAfterSeconds > 60 ? `${Math.ceil(retryAfterSeconds / 60)} minutes` : 'a minute';
    super('too_often', `Too many tries. Wait ${wait} and try again.`);
  }
}

export interface Throttle {
  /** Counts one use, and throws `TooOften` past the limit. */
  spend(name: RateLimitName, key: string): Promise<void>;
  reset(name: RateLimitName, key: string): Promise<void>;
}

export const noThrottle: Throttle = { spend: () => Promise.resolve(), reset: () => Promise.resolve() };

export function createThrottle(pool: Pool | undefined): Throttle {
  const create = (keyPrefix: string, { points, seconds, shared }: RateLimit): RateLimiterAbstract => {
    const options = { keyPrefix, points, duration: seconds };
    if (!pool || !shared) return new RateLimiterMemory(options);
    const table = { tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false };
    return new RateLimiterPostgres({ ...options, ...table, storeClient: pool, storeType: 'pool' });
  };
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [name, create(name, limit)]),
  ) as Record<RateLimitName, RateLimiterAbstract>;

  return {
    async spend(name, key) {
      try {
        await limiters[name].consume(key);
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes ? new TooOften(Math.ceil(outcome.msBeforeNext / 1000)) : outcome;
      }
    },
    reset: async (name, key) => void (await limiters[name].delete(key)),
  };
}
