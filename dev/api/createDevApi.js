// The app's Jest tests import this module, so its import graph must not use `import.meta` or top-level await.
import {createApp} from '../../server/createApp.js';
import * as secrets from '../../server/services/secrets.js';
import {createInjectTransport, createTestClient} from '../../server/testing/testClient.js';
import {registerControlRoutes} from './controlRoutes.js';
import {createDevRateLimiters} from './devRateLimiters.js';
import {createFakeMailer} from './fakeMailer.js';
import {addFaultHook, NO_FAULTS} from './faults.js';
import {createMemoryStorage} from './memoryStorage.js';
import {seedSampleWorkspace} from './sampleWorkspace/seedSampleWorkspace.js';
import {findTestLogin, TEST_LOGINS} from './testLogins.js';

const AUTH_SECRET = 'dev-auth-secret-that-protects-no-real-data';

/**
 * Returns the production routes with stand-in dependencies, ready for `app.inject` or `app.listen`. The tokens
 * of TEST_LOGINS are valid from the start. With `withSampleData`, both belong to the sample workspace.
 */
export async function createDevApi({
  withSampleData = false,
  storage = createMemoryStorage(),
  extendApp,
  logger,
} = {}) {
  const {repositories} = storage;
  const faults = {...NO_FAULTS};
  const mailer = createFakeMailer();
  const {sentEmails} = mailer;
  const rateLimiters = createDevRateLimiters(AUTH_SECRET);

  const app = createApp({
    repositories,
    mailer,
    rateLimiters,
    logger,
    authSecret: AUTH_SECRET,
    generateSignInCode: email => findTestLogin(email)?.code ?? secrets.generateSignInCode(),
    generateSessionToken: email => findTestLogin(email)?.token ?? secrets.generateSessionToken(),
    extendApp(instance) {
      extendApp?.(instance);
      addFaultHook(instance, faults);
      instance.register(registerControlRoutes, {faults, sentEmails, resetData});
      instance.addHook('onClose', () => storage.close());
    },
  });
  const client = createTestClient({transport: createInjectTransport(app), sentEmails});

  function clearSignInHistory() {
    sentEmails.length = 0;
    Object.assign(rateLimiters, createDevRateLimiters(AUTH_SECRET));
  }

  async function seedData(seedOptions) {
    const compiler = await client.signIn(TEST_LOGINS.compiler);
    await client.signIn(TEST_LOGINS.evaluator);
    if (seedOptions.withSampleData) {
      await seedSampleWorkspace({client, compiler, repositories});
    }
    clearSignInHistory();
  }

  async function resetData(seedOptions) {
    Object.assign(faults, NO_FAULTS);
    clearSignInHistory();
    await storage.deleteData();
    await seedData({withSampleData, ...seedOptions});
  }

  await seedData({withSampleData});
  return {app, client, faults, mailer, sentEmails, resetData, close: () => app.close()};
}
