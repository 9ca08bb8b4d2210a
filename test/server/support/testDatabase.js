import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  DEFAULT_DATABASE_URL,
  ensureDatabase,
  queryDatabase,
} from '../../../dev/server/localDatabase';

/** @returns Map of table name to its rows as text, for every table. */
export async function dumpTables(databaseUrl) {
  const tables = await queryDatabase(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const rows = await queryDatabase(
      databaseUrl,
      `SELECT stored::text AS text FROM ${pg.escapeIdentifier(tablename)} AS stored`,
    );
    rowsByTable[tablename] = rows.map(row => row.text);
  }
  return rowsByTable;
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const name = `downstep_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await ensureDatabase(serverUrl, name);
  return {
    databaseUrl,
    runQuery: (text, values) => queryDatabase(databaseUrl, text, values),
    dropDatabase: () =>
      queryDatabase(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Uses the command line, because Jest cannot load node-pg-migrate's ES modules. */
export async function createMigratedDatabase() {
  const database = await createTestDatabase();
  execFileSync(
    process.execPath,
    [
      'node_modules/node-pg-migrate/bin/node-pg-migrate.js',
      'up',
      '--migrations-dir=server/migrations',
    ],
    { env: { ...process.env, DATABASE_URL: database.databaseUrl } },
  );
  return database;
}
