import {createRepositories} from '../../server/repositories/createRepositories.js';
import {connectDatabase} from '../../server/repositories/database.js';
import {migrateDatabase} from '../../server/repositories/migrateDatabase.js';

// The dev API has its own schema, so that its test logins and its reset never reach a real server's tables.
const SCHEMA_NAME = 'facetwise_dev';

export async function createPostgresStorage(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `--search_path=${SCHEMA_NAME}`);
  await migrateDatabase(url.href, {schema: SCHEMA_NAME, createSchema: true});
  const database = connectDatabase({databaseUrl: url.href, onIdleError: console.error});
  return {
    description: `PostgreSQL at ${url.host}${url.pathname}, schema ${SCHEMA_NAME}`,
    repositories: createRepositories(database),
    deleteData: () => database.query('TRUNCATE accounts, sign_in_codes, workspaces CASCADE'),
    close: database.close,
  };
}
