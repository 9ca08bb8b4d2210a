import pg from 'pg';
import { describeError } from '../logging.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the account lock of a process that froze or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  const logError = error =>
    logger.error({ error: describeError(error) }, 'Database connection lost');
  // An unhandled `error` event ends the process. The pool emits only those of idle clients.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export async function runTransaction(pool, runQueries) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error, the pool discards the connection.
    client.release(rollbackError);
  }
}
