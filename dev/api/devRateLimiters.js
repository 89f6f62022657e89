import {RateLimiterMemory, RLWrapperBlackAndWhite} from 'rate-limiter-flexible';
import {createRateLimiters} from '../../server/services/rateLimiters.js';
import {calculateHmac} from '../../server/services/secrets.js';
import {TEST_LOGINS} from './testLogins.js';

// Every request to the dev API comes from the loopback address, the test logins' included.
const EXEMPT_KEYS = ['127.0.0.1', ...Object.values(TEST_LOGINS).map(({email}) => email)];

/** Returns the production rate limits, counted in memory, with the test logins exempt. */
export function createDevRateLimiters(authSecret) {
  const whiteList = EXEMPT_KEYS.map(key => calculateHmac(authSecret, key));
  return createRateLimiters({
    authSecret,
    createStore: options => new RLWrapperBlackAndWhite({limiter: new RateLimiterMemory(options), whiteList}),
  });
}
