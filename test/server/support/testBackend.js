import { once } from 'node:events';
import express from 'express';
import pino from 'pino';
import { createApp } from '../../../server/createApp';
import { RATE_LIMITS } from '../../../server/limits';
import { createPool } from '../../../server/postgres/pool';
import { createPostgresStore } from '../../../server/postgres/store';
import { createApiCaller, START_INSTANT } from './apiCaller';
import { createMemoryStore } from './memoryStore';
import { createMigratedDatabase } from './testDatabase';

const FAULT_HANDLERS = {
  none: (_response, next) => next(),
  timeout: () => {},
  500: response =>
    response.status(500).json({ error: { code: 'internalError' } }),
  401: response =>
    response.status(401).json({ error: { code: 'unauthorized' } }),
};

// Every test calls from 127.0.0.1.
const RATE_LIMITS_WITHOUT_CALLER = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([action, limits]) => [
    action,
    limits.filter(({ scope }) => scope !== 'caller'),
  ]),
);

/**
 * The Express app on loopback with a manual clock. By default it is the stand-in, on a memory store.
 * `setFault` takes `timeout`, 500, 401 or `none`.
 * @param appOptions Overrides for `createApp`.
 */
export async function startTestBackend(appOptions) {
  const state = { instant: START_INSTANT, fault: 'none' };
  const messages = [];
  const logLines = [];
  const options = {
    store: createMemoryStore(),
    mailer: { sendLoginCode: async message => messages.unshift(message) },
    codeSecret: 'test-secret',
    logger: pino({}, { write: line => logLines.push(line) }),
    getInstant: () => state.instant,
    rateLimits: RATE_LIMITS_WITHOUT_CALLER,
    ...appOptions,
  };
  const server = express()
    .use((_request, response, next) =>
      FAULT_HANDLERS[state.fault](response, next),
    )
    .use(createApp(options))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    ...createApiCaller(`http://127.0.0.1:${server.address().port}`, messages),
    store: options.store,
    logLines,
    setFault: fault => Object.assign(state, { fault }),
    advanceTime(durationMs) {
      state.instant += durationMs;
    },
    async stopBackend() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function startPostgresBackend(appOptions) {
  const database = await createMigratedDatabase();
  const pool = createPool(database.databaseUrl, pino({ level: 'silent' }));
  const backend = await startTestBackend({
    store: createPostgresStore(pool),
    ...appOptions,
  });
  return {
    ...backend,
    database,
    async stopBackend() {
      await backend.stopBackend();
      await pool.end();
      await database.dropDatabase();
    },
  };
}

/** Starts one backend for the enclosing suite. @returns An object that has its methods once the tests run. */
export function setUpBackend(startBackend) {
  const backend = {};
  beforeAll(async () => Object.assign(backend, await startBackend()));
  afterEach(() => {
    backend.setFault('none');
  });
  afterAll(() => backend.stopBackend());
  return backend;
}

/** Runs the contract tests that `defineTests(backend)` declares against both stores. */
export function describeContract(defineTests) {
  describe.each([
    ['memory', startTestBackend],
    ['PostgreSQL', startPostgresBackend],
  ])('on the %s store', (_storeName, startBackend) => {
    defineTests(setUpBackend(startBackend));
  });
}
