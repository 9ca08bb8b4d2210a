import { RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpError.js';

function createRateLimitError({ scope, points, duration }, { msBeforeNext }) {
  return new HttpError(
    429,
    'rateLimited',
    `More than ${points} requests per ${scope} in ${duration} seconds`,
    { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) },
  );
}

/** @param rateLimits See `RATE_LIMITS`. */
export function createRateLimiter({ store, computeKeyedHash, rateLimits }) {
  const limits = Object.entries(rateLimits).flatMap(([action, definitions]) =>
    definitions.map(({ scope, points, duration }) => ({
      action,
      scope,
      points,
      duration,
      counter: store.createRateCounter({
        keyPrefix: `${action}:${scope}:${duration}`,
        points,
        duration,
      }),
    })),
  );

  /**
   * @param subjects Map of scope to the caller, address or account id.
   * @throws HttpError with status 429 at the first limit that is exceeded.
   */
  async function countRequest(action, subjects) {
    for (const limit of limits.filter(each => each.action === action)) {
      try {
        await limit.counter.consume(computeKeyedHash(subjects[limit.scope]));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? createRateLimitError(limit, rejection)
          : rejection;
      }
    }
  }

  async function deleteCounters(subjects) {
    for (const limit of limits.filter(({ scope }) => scope in subjects)) {
      await limit.counter.delete(computeKeyedHash(subjects[limit.scope]));
    }
  }

  return { countRequest, deleteCounters };
}
