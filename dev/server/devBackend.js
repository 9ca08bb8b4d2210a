import { randomBytes } from 'node:crypto';
import express from 'express';
import pino from 'pino';
import { openBackend } from '../../server/openBackend.js';
import { resolveDevDatabaseUrl } from './localDatabase.js';
import { startSmtpInbox } from './smtpInbox.js';

/**
 * The real backend with a local SMTP inbox.
 * @returns A router that serves the API at `/api` and the received codes at `/inbox`.
 */
export async function startDevBackend(backendOptions) {
  const inbox = await startSmtpInbox();
  const { app } = await openBackend({
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Downstep <codes@downstep.test>',
    codeSecret: randomBytes(32).toString('hex'),
    logger: pino({ level: 'error' }),
    ...backendOptions,
  });
  const router = express.Router();
  router.use('/api', app);
  router.get('/inbox', (_request, response) =>
    response.json(
      inbox.messages.map(({ address, code }) => ({ address, code })),
    ),
  );
  return router;
}

/** The app needs no database, so without one the API answers 503 and the preview still runs. */
export async function createDevRouter() {
  try {
    const databaseUrl = await resolveDevDatabaseUrl();
    return await startDevBackend({ databaseUrl });
  } catch (error) {
    const { message, code } = error.cause ?? error;
    console.log(
      `Sync is off: no database is reachable (${message || code}). Set DATABASE_URL to turn it on.`,
    );
    return express
      .Router()
      .use('/api', (_request, response) => response.sendStatus(503));
  }
}
