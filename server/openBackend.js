import { createApp } from './createApp.js';
import { describeError } from './logging.js';
import { applyMigrations } from './postgres/migrate.js';
import { createPool } from './postgres/pool.js';
import { createPostgresStore } from './postgres/store.js';
import { createSmtpMailer } from './smtpMailer.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

/**
 * Migrates the database and builds the Express app on PostgreSQL and SMTP.
 * @param appOptions Passed to `createApp`.
 */
export async function openBackend({
  databaseUrl,
  smtpUrl,
  mailFrom,
  logger,
  ...appOptions
}) {
  try {
    await applyMigrations(databaseUrl, logger);
  } catch (cause) {
    throw new Error(
      `the database at DATABASE_URL could not be opened (${cause.message || cause.code})`,
      { cause },
    );
  }
  const pool = createPool(databaseUrl, logger);
  const store = createPostgresStore(pool);
  const mailer = createSmtpMailer({ smtpUrl, mailFrom });

  const cleanupTimer = setInterval(() => {
    store
      .deleteExpiredRows(new Date())
      .catch(error =>
        logger.error({ error: describeError(error) }, 'Cleanup failed'),
      );
  }, CLEANUP_INTERVAL_MS);

  async function closeBackend() {
    clearInterval(cleanupTimer);
    await pool.end();
  }

  return {
    app: createApp({ ...appOptions, store, mailer, logger }),
    closeBackend,
  };
}
