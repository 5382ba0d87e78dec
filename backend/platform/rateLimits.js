import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { createPool } from './database/pool.js';
import { Refusal } from './refusal.js';

/**
 * A rule is `{ code, times, seconds }`: past it, the refusal `code` is thrown.
 * With `perServer` each server counts by itself, which costs no statement.
 */
export function createRateLimits(platform) {
  // Its own connections, so that a count survives the rollback of the request that it counted.
  const pool = createPool(platform, { max: 3 });
  const limiters = new Map();

  function limiterFor(rule) {
    if (!limiters.has(rule)) {
      const Limiter = rule.perServer ? RateLimiterMemory : RateLimiterPostgres;
      const limiter = new Limiter({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: rule.code,
        points: rule.times,
        duration: rule.seconds,
      });
      limiters.set(rule, limiter);
    }
    return limiters.get(rule);
  }

  return {
    async spend(rule, key) {
      try {
        await limiterFor(rule).consume(key);
      } catch (rejection) {
        if (rejection instanceof Error) throw rejection;
        throw new Refusal(rule.code, {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        });
      }
    },
    refund: (rule, key) => limiterFor(rule).reward(key),
    clear: (rule, key) => limiterFor(rule).delete(key),
    /** Drops a key's count under every rule. */
    forget: (key) =>
      pool.query("delete from rate_limits where substr(key, strpos(key, ':') + 1) = $1", [key]),
    close: () => pool.end(),
  };
}
