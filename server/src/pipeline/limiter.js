import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import RateLimiterRes from 'rate-limiter-flexible/lib/RateLimiterRes.js';
import { Refusal } from '../errors.js';

// A limit is { name, points, seconds }. On PostgreSQL all servers count together, unless it is `perServer`.
export function createLimiter(config, { pool }) {
  const limiters = new Map();

  function create({ name, points, seconds, perServer }) {
    const options = { keyPrefix: name, points, duration: seconds };
    if (!pool || perServer) return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rateLimits',
      tableCreated: true,
    });
  }

  async function consume(limit, subject, points = 1) {
    if (!config.rateLimits) return;
    if (!limiters.has(limit.name)) limiters.set(limit.name, create(limit));
    try {
      await limiters.get(limit.name).consume(subject, points);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal(429, 'errors:tooFast', { retryAfter: Math.ceil(outcome.msBeforeNext / 1000) });
    }
  }

  return { consume };
}
