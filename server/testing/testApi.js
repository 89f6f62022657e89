import {after, before, beforeEach, describe} from 'node:test';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createFakeMailer} from '../../dev/api/fakeMailer.js';
import {createMemoryStorage} from '../../dev/api/memoryStorage.js';
import {createApp} from '../createApp.js';
import {createRepositories} from '../repositories/createRepositories.js';
import {connectDatabase} from '../repositories/database.js';
import {migrateDatabase} from '../repositories/migrateDatabase.js';
import {createRateLimitStore} from '../repositories/rateLimitStore.js';
import {createRateLimiters} from '../services/rateLimiters.js';
import {createInjectTransport, createTestClient} from './testClient.js';
import {createTestDatabase} from './testDatabase.js';

const AUTH_SECRET = 'test-auth-secret';

async function openMemoryStorage() {
  return {...createMemoryStorage(), createStore: options => new RateLimiterMemory(options)};
}

/** `setupSql` runs before the migrations. */
export async function openPostgresStorage(setupSql = '') {
  const testDatabase = await createTestDatabase();
  await testDatabase.queryRows(setupSql);
  await migrateDatabase(testDatabase.url);
  const database = connectDatabase({databaseUrl: testDatabase.url, onIdleError() {}});
  return {
    database,
    testDatabase,
    repositories: createRepositories(database),
    createStore: options => createRateLimitStore(database, options),
    deleteData: () =>
      database.query(
        'DELETE FROM workspaces; DELETE FROM accounts; DELETE FROM sign_in_codes; DELETE FROM rate_limits',
      ),
    async close() {
      await database.close();
      await testDatabase.drop();
    },
  };
}

/** Returns the app with its production rate limits and random codes, on `storage` and a fake mailer. */
export function createTestApi(storage) {
  const limiterOptions = {authSecret: AUTH_SECRET, createStore: storage.createStore};
  const rateLimiters = createRateLimiters(limiterOptions);
  const mailer = createFakeMailer();
  const {sentEmails} = mailer;
  const {repositories} = storage;
  const app = createApp({repositories, mailer, rateLimiters, authSecret: AUTH_SECRET});
  app.addHook('onClose', () => storage.close());

  async function resetData() {
    await storage.deleteData();
    sentEmails.length = 0;
    Object.assign(rateLimiters, createRateLimiters(limiterOptions));
  }

  const client = createTestClient({transport: createInjectTransport(app), sentEmails});
  return {app, client, mailer, sentEmails, storage, resetData};
}

function describeOnStorage(title, openStorage, defineTests) {
  describe(title, () => {
    // Filled in before the first test runs.
    const api = {};
    before(async () => Object.assign(api, createTestApi(await openStorage())));
    beforeEach(() => api.resetData());
    after(() => api.app?.close());
    defineTests(api);
  });
}

export function describeOnPostgres(title, defineTests) {
  describeOnStorage(`${title} (PostgreSQL)`, openPostgresStorage, defineTests);
}

/** Calls `defineTests(api)` once for each set of repositories. Every test starts with no data. */
export function describeContract(title, defineTests) {
  describeOnStorage(`${title} (in memory)`, openMemoryStorage, defineTests);
  describeOnPostgres(title, defineTests);
}
