import {randomBytes} from 'node:crypto';
import pg from 'pg';

const ADMIN_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10000;

/** Runs `statement` on a connection of its own, and returns the rows. */
async function runStatement(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const {host} = new URL(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL.`, {
      cause: error,
    });
  }
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `facetwise_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  await runStatement(ADMIN_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: url.href,
    queryRows: (statement, values) => runStatement(url.href, statement, values),
    terminateConnections: () =>
      runStatement(ADMIN_URL, 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
        name,
      ]),
    setConnectionsAllowed: isAllowed =>
      runStatement(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    drop: () => runStatement(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
