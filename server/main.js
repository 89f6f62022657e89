import {createApp} from './createApp.js';
import {LOGGER_OPTIONS} from './logging.js';
import {createSmtpMailer} from './mail/smtpMailer.js';
import {createRepositories} from './repositories/createRepositories.js';
import {connectDatabase} from './repositories/database.js';
import {migrateDatabase} from './repositories/migrateDatabase.js';
import {createRateLimitStore} from './repositories/rateLimitStore.js';
import {createRateLimiters} from './services/rateLimiters.js';
import {readSettings} from './settings.js';
import {closeOnSignals} from './shutdown.js';

function throwStartupError(description, cause) {
  throw new Error(`${description}: ${cause.message || cause.code}`, {cause});
}

async function startServer({databaseUrl, smtpUrl, mailFrom, authSecret, host, port, trustProxy}) {
  const migrationNames = await migrateDatabase(databaseUrl).catch(error =>
    throwStartupError('cannot migrate the database at DATABASE_URL', error),
  );
  const database = connectDatabase({
    databaseUrl,
    onIdleError: error => app.log.warn({err: error}, 'idle database connection closed'),
  });
  const app = createApp({
    repositories: createRepositories(database),
    mailer: createSmtpMailer({smtpUrl, mailFrom}),
    rateLimiters: createRateLimiters({
      authSecret,
      createStore: options => createRateLimitStore(database, options),
    }),
    authSecret,
    trustProxy,
    logger: LOGGER_OPTIONS,
  });
  app.log.info({migrationNames}, 'database is up to date');
  app.addHook('onClose', () => database.close());
  closeOnSignals(app);
  await app.listen({host, port}).catch(error => throwStartupError('cannot listen on HOST and PORT', error));
}

async function main() {
  try {
    await startServer(readSettings(process.env));
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

main();
