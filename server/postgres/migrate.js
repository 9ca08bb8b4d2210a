import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

export async function applyMigrations(databaseUrl, logger) {
  const migrations = await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
    // Several processes can start at once.
    advisoryLockMode: 'wait',
    logger: logger.child({}, { level: 'silent' }),
  });
  migrations.forEach(({ name }) =>
    logger.info({ migration: name }, 'Migration applied'),
  );
}
