import pg from 'pg';
import {waitUntil} from './clock.js';

/** Blocks writes to `tableName` of `testDatabase` until the returned `releaseLock` is called. */
export async function lockTable(testDatabase, tableName) {
  const client = new pg.Client(testDatabase.url);
  // A test may terminate this connection together with the server's.
  client.on('error', () => {});
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return () => client.end();
}

export function waitForBlockedStatement(testDatabase) {
  return waitUntil(async () => {
    const rows = await testDatabase.queryRows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.length > 0;
  });
}
