import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { findSyncedRecordError } from '../../protocol/records';
import {
  createAddress,
  createApiCaller,
  createCheckIn,
  createStickLog,
} from './support/apiCaller';
import { expectError } from './support/expectError';
import { spawnServer, startServerProcess } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';

const SAVED_RECORD_COUNT = 12;

let inbox;
let database;
let servers;

beforeEach(async () => {
  inbox = await startSmtpInbox();
  database = await createTestDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map(server => server.stopProcess()));
  await inbox.closeInbox();
  await database.dropDatabase();
});

function getEnvironment() {
  return { DATABASE_URL: database.databaseUrl, SMTP_URL: inbox.smtpUrl };
}

async function startServer() {
  const server = await startServerProcess(getEnvironment());
  servers.push(server);
  return { ...server, ...createApiCaller(server.url, inbox.messages) };
}

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
  [
    { SMTP_URL: '', MAIL_FROM: '' },
    'SMTP_URL is not set; MAIL_FROM is not set',
  ],
  [{ CODE_SECRET: 'short' }, 'CODE_SECRET must have at least 16 characters'],
  [{ PORT: 'eighty' }, 'PORT must be an integer from 0 to 65535'],
])('stops with one line given %j', async (settings, message) => {
  const server = spawnServer({ ...getEnvironment(), ...settings });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toBe(`The server cannot run: ${message}\n`);
});

test('stops with one line if the database cannot be opened', async () => {
  await database.dropDatabase();
  const server = spawnServer(getEnvironment());
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(
    /^.*DATABASE_URL could not be opened.*\n$/,
  );
});

test('mails the code over SMTP from MAIL_FROM', async () => {
  const server = await startServer();
  await server.postRegister("o'name@example.com");
  expect(inbox.messages).toEqual([
    {
      address: "o'name@example.com",
      code: expect.stringMatching(/^\d{6}$/),
      source: expect.stringContaining('From: Downstep <codes@example.com>'),
    },
  ]);
});

test('logs no address, code, token or note', async () => {
  const server = await startServer();
  const { address, token } = await server.signIn();
  await server.postSync(token, [createCheckIn('confidential')]);
  await server.sendRequest('POST', '/sync', { token, body: '{confidential' });
  await server.sendRequest('GET', `/${address}?token=${token}`);
  await server.stopProcess();
  expect(server.getOutput()).toContain('"route":"/sync"');
  for (const secret of [
    address,
    token,
    `"${server.findCode(address)}`,
    'confidential',
  ]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

test('two processes that start together share codes, sessions and records', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const address = createAddress();
  const stick = createStickLog();
  const { body } = await second.postLogin(
    address,
    await first.requestCode(address),
  );
  await first.postSync(body.token, [stick]);
  expect(await second.pullRecords(body.token)).toEqual([stick]);
});

test('two processes share rate limits', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const address = createAddress();
  await Promise.all(
    Array.from({ length: 5 }, () => first.postRegister(address)),
  );
  expectError(await second.postRegister(address), 429, 'rateLimited');
});

test('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await startServer();
  const { token } = await server.signIn();
  const request = http.request(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  server.stopProcess();
  await server.waitForOutput(/Server stopping/);
  request.end(JSON.stringify({ cursor: 0, changes: [createStickLog()] }));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await server.exitCode).toBe(0);
});

test('stays up and fails the health check when the database goes away', async () => {
  const server = await startServer();
  await server.sendRequest('GET', '/health');
  await database.dropDatabase();
  expectError(await server.sendRequest('GET', '/health'), 503, 'unavailable');
});

test('opens a database saved by release 1.0.0 and serves its records', async () => {
  await database.runQuery(
    fs.readFileSync('test/fixtures/server-1.0.0.sql', 'utf8'),
  );
  const server = await startServer();
  const { token } = await server.signIn('saved@example.com');
  const stick = createStickLog();
  await server.postSync(token, [stick]);
  const records = await server.pullRecords(token);

  expect(await database.runQuery('SELECT name FROM pgmigrations')).toHaveLength(
    fs.readdirSync('server/migrations').length,
  );
  expect(records).toHaveLength(SAVED_RECORD_COUNT + 1);
  expect(records.filter(findSyncedRecordError)).toEqual([]);
  expect(records).toContainEqual(
    expect.objectContaining({ note: 'Went for a walk 🙂' }),
  );
  expect(records.at(-1)).toEqual(stick);
});
