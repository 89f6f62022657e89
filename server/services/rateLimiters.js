import {RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../errors.js';
import {calculateHmac} from './secrets.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

const RATE_LIMITS = {
  codesPerMinute: {points: 1, duration: MINUTE_SECONDS},
  codesPerHour: {points: 10, duration: HOUR_SECONDS},
  wrongSignInCodes: {points: 10, duration: HOUR_SECONDS},
  wrongJoinCodes: {points: 10, duration: HOUR_SECONDS},
  authRequests: {points: 600, duration: HOUR_SECONDS},
};

// A point is consumed before the action and refunded afterwards if the outcome does not count. Counting only
// afterwards would let concurrent requests exceed the limit.
function createRateLimiter({name, store, authSecret}) {
  function refundPoint(key) {
    return store.reward(calculateHmac(authSecret, key));
  }

  async function consumePoint(key) {
    try {
      await store.consume(calculateHmac(authSecret, key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      await refundPoint(key);
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `rate limit ${name} exceeded, retry after ${retryAfterSeconds} s`, {
        headers: {'retry-after': retryAfterSeconds},
      });
    }
  }

  /** Runs `action` unless `key` is over the limit. An action that throws does not count. */
  async function limitCalls(key, action) {
    await consumePoint(key);
    try {
      return await action();
    } catch (error) {
      await refundPoint(key);
      throw error;
    }
  }

  /** Runs `lookup` unless `key` is over the limit. Only a lookup that returns null counts. */
  async function limitMisses(key, lookup) {
    const result = await limitCalls(key, lookup);
    if (result !== null) {
      await refundPoint(key);
    }
    return result;
  }

  return {consumePoint, limitCalls, limitMisses};
}

/** `createStore(options)` returns a rate-limiter-flexible limiter. It receives only HMACs of the keys. */
export function createRateLimiters({createStore, authSecret}) {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      createRateLimiter({name, store: createStore({...limit, keyPrefix: name}), authSecret}),
    ]),
  );
}
