import { once } from 'node:events';
import net from 'node:net';
import { createAddress, createApiCaller } from '../server/support/apiCaller';
import { spawnScript } from '../server/support/serverProcess';
import { createTestDatabase } from '../server/support/testDatabase';

// Covers bundling with a cold Metro cache.
jest.setTimeout(300_000);

let devProcess;
let releaseDatabase;

afterEach(async () => {
  await devProcess.stopProcess();
  await releaseDatabase();
});

/** Runs what `npm run dev` runs. @returns The address that it prints. */
async function startDevProcess(databaseUrl) {
  devProcess = spawnScript('dev/start.js', {
    NODE_ENV: 'development',
    PORT: '0',
    DATABASE_URL: databaseUrl,
  });
  const [, url] = await devProcess.waitForOutput(/Downstep is at (\S+)\n/);
  return url;
}

async function fetchText(url) {
  return (await fetch(url)).text();
}

test('npm run dev serves the app with no database reachable, and says so in one line', async () => {
  const closingServer = net.createServer(socket => socket.destroy());
  await once(closingServer.listen(0, '127.0.0.1'), 'listening');
  releaseDatabase = () => closingServer.close();

  const url = await startDevProcess(
    `postgresql://127.0.0.1:${closingServer.address().port}/downstep`,
  );

  expect(devProcess.getOutput()).toMatch(
    /^Sync is off: no database is reachable.*\nBundling/,
  );
  expect(await fetchText(url)).toContain('<title>Downstep</title>');
  expect((await fetchText(`${url}/app.js`)).includes('log-stick')).toBe(true);
  expect((await fetch(`${url}/api/health`)).status).toBe(503);
});

test('npm run dev serves the API, and the inbox shows a code that signs in', async () => {
  const database = await createTestDatabase();
  releaseDatabase = database.dropDatabase;
  const url = await startDevProcess(database.databaseUrl);
  const api = createApiCaller(`${url}/api`);
  const address = createAddress();

  await api.postRegister(address);
  const [{ code }] = JSON.parse(await fetchText(`${url}/inbox`));

  expect((await api.postLogin(address, code)).status).toBe(200);
});
