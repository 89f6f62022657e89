import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {CONNECTION_TIMEOUT_MS} from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl, runnerOptions) {
  const migrations = await runner({
    databaseUrl: {connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS},
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // An instance that starts while another is migrating waits for it instead of failing.
    advisoryLockMode: 'wait',
    log: () => {},
    ...runnerOptions,
  });
  return migrations.map(({name}) => name);
}
