import pg from 'pg';
import {ApiError} from '../errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;

const POOL_SIZE = 10;
const STATEMENT_TIMEOUT_MS = 30000;

// SQLSTATE classes that a retry can resolve: connection failure, read-only standby or idle transaction,
// deadlock, exhausted resources, shutdown or timeout, and I/O error.
const TRANSIENT_SQLSTATE_CLASSES = ['08', '25', '40', '53', '57', '58'];

// Raised when the caller's account or workspace is deleted during the request. The retry gets 401 or 404.
const FOREIGN_KEY_VIOLATION = '23503';

function isTransientError(error) {
  // Socket errors and the driver's timeouts are not DatabaseErrors.
  return (
    !(error instanceof pg.DatabaseError) ||
    error.severity === 'FATAL' ||
    error.code === FOREIGN_KEY_VIOLATION ||
    TRANSIENT_SQLSTATE_CLASSES.includes(error.code.slice(0, 2))
  );
}

function rethrowError(error) {
  throw isTransientError(error)
    ? new ApiError('unavailable', 'the database is unavailable', {cause: error})
    : error;
}

function createTypeParsers() {
  const parsers = new pg.TypeOverrides();
  // By default a date becomes a Date at local midnight, and a bigint (every count and sum) a string.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

/** `statement` is SQL text, or `{name, text}` for a statement that each connection prepares once. */
function createExecutor(poolOrClient) {
  function runQuery(statement, values) {
    return poolOrClient.query(statement, values).catch(rethrowError);
  }
  return {
    query: runQuery,
    queryRows: async (statement, values) => (await runQuery(statement, values)).rows,
    queryRow: async (statement, values) => (await runQuery(statement, values)).rows[0] ?? null,
  };
}

/** Returns a connection pool whose transient failures are ApiErrors with code `unavailable`. */
export function connectDatabase({databaseUrl, onIdleError}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'facetwise',
    max: POOL_SIZE,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, for a server that stops answering without closing the socket.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // Releases the locks of an instance that became unreachable during a transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // An `error` event with no listener ends the process. A checked-out client also rejects its next query.
  pool.on('error', error => onIdleError(error));
  pool.on('connect', client => client.on('error', () => {}));

  async function runInTransaction(transactionMode, action) {
    const client = await pool.connect().catch(rethrowError);
    const executor = createExecutor(client);
    let isBroken = false;
    try {
      await executor.query(`BEGIN ${transactionMode}`);
      const result = await action(executor);
      await executor.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isBroken = true;
      });
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {...createExecutor(pool), runInTransaction, close: () => pool.end()};
}
