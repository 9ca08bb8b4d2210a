import { once } from 'node:events';
import pino from 'pino';
import { openBackend } from './openBackend.js';
import { readSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections and waits for the requests in progress. */
async function drainServer(server) {
  server.close();
  // A keep-alive connection that is busy at `close` would otherwise stay open after its reply.
  setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  ).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server, 'close');
}

async function runServer() {
  const { host, port, ...settings } = readSettings(process.env);
  const logger = pino();
  const { app, closeBackend } = await openBackend({ ...settings, logger });
  const shutdownSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const server = app.listen({ host, port });
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'Server listening');

  await shutdownSignal;
  logger.info('Server stopping');
  await drainServer(server);
  await closeBackend();
}

runServer().catch(error => {
  console.error(`The server cannot run: ${error.message}`);
  process.exit(1);
});
