import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../../server/postgres/pool.js';

export const DEFAULT_DATABASE_URL =
  'postgresql://postgres:postgres@127.0.0.1:5432/postgres';
const DEV_DATABASE_NAME = 'downstep_dev';

/** Runs `text` on a connection of its own. @returns The rows. */
export async function queryDatabase(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the server of `databaseUrl`, unless it exists. @returns Its URL. */
export async function ensureDatabase(databaseUrl, name) {
  const matches = await queryDatabase(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (matches.length === 0) {
    await queryDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function resolveDevDatabaseUrl() {
  return (
    process.env.DATABASE_URL ||
    ensureDatabase(DEFAULT_DATABASE_URL, DEV_DATABASE_NAME)
  );
}
