import {RateLimiterPostgres} from 'rate-limiter-flexible';

/** Returns a limiter that counts in `database`, so that its limit holds across instances. */
export function createRateLimitStore(database, limiterOptions) {
  return new RateLimiterPostgres({
    ...limiterOptions,
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}
