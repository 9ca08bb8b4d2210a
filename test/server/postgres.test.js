import {
  MAX_RECORDS_PER_ACCOUNT,
  SESSION_LIFETIME_MS,
} from '../../server/limits';
import {
  createAddress,
  createStickLog,
  createStickLogs,
  START_INSTANT,
} from './support/apiCaller';
import { setUpBackend, startPostgresBackend } from './support/testBackend';
import { dumpTables } from './support/testDatabase';

const backend = setUpBackend(startPostgresBackend);
const readTables = () => dumpTables(backend.database.databaseUrl);
const EMPTY_TABLES = {
  accounts: [],
  records: [],
  sessions: [],
  login_codes: [],
  rate_limits: [],
  pgmigrations: expect.any(Array),
};

let session;
beforeEach(async () => {
  await backend.database.runQuery(
    'TRUNCATE accounts, login_codes, rate_limits CASCADE',
  );
  session = await backend.signIn();
});

function saveFirstRow(account, body) {
  return account.saveRows([{ key: `stickLog:${body.id}`, sequence: 1, body }], {
    lastSequence: 1,
    recordCount: 1,
  });
}

async function waitForBlockedQuery() {
  let blockedQueries = [];
  while (blockedQueries.length === 0) {
    blockedQueries = await backend.database.runQuery(
      "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  }
}

test('codes and tokens are stored only as hashes', async () => {
  const { sessions, login_codes: codes } = await readTables();
  expect([sessions.length, codes.length]).toEqual([1, 1]);
  expect(sessions[0]).not.toContain(session.token);
  expect(codes[0]).not.toContain(backend.findCode(session.address));
});

test('an address is not stored before its first login', async () => {
  const address = createAddress();
  await backend.requestCode(address);
  expect(JSON.stringify(await readTables())).not.toContain(address);
});

test('deleting an account leaves none of its rows', async () => {
  await backend.postSync(session.token, createStickLogs(3));
  await backend.requestCode(session.address);
  await backend.sendRequest('DELETE', '/account', session);
  expect(await readTables()).toEqual(EMPTY_TABLES);
});

test('uploads that race with deletion leave no record', async () => {
  const postUploads = () =>
    createStickLogs(10).map(record =>
      backend.postSync(session.token, [record]),
    );
  const responses = await Promise.all([
    ...postUploads(),
    backend.sendRequest('DELETE', '/account', session),
    ...postUploads(),
  ]);
  expect(
    responses.filter(({ status }) => ![200, 401].includes(status)),
  ).toEqual([]);
  expect(await readTables()).toMatchObject({ accounts: [], records: [] });
});

test('a cursor does not pass a row that commits late', async () => {
  const lateStick = createStickLog();
  let concurrentSync;
  await backend.store.withLockedAccount(session.accountId, async account => {
    await saveFirstRow(account, lateStick);
    concurrentSync = backend.postSync(session.token, [createStickLog()]);
    await waitForBlockedQuery();
  });
  expect((await concurrentSync).body).toMatchObject({
    records: [lateStick],
    cursor: 2,
  });
});

test('a transaction that throws stores nothing', async () => {
  const transaction = backend.store.withLockedAccount(
    session.accountId,
    async account => {
      await saveFirstRow(account, createStickLog());
      throw new Error('Interrupted');
    },
  );
  await expect(transaction).rejects.toThrow('Interrupted');
  expect((await backend.postSync(session.token)).body).toMatchObject({
    records: [],
    cursor: 0,
  });
});

test('a full account refuses new records and accepts edits', async () => {
  const [stick, extraStick] = createStickLogs(2);
  const editedStick = { ...stick, updatedAt: 2000 };
  await backend.database.runQuery('UPDATE accounts SET record_count = $1', [
    MAX_RECORDS_PER_ACCOUNT - 1,
  ]);
  await backend.postSync(session.token, [stick]);
  const { body } = await backend.postSync(session.token, [
    extraStick,
    editedStick,
  ]);
  expect(body.refused).toMatchObject([
    { id: extraStick.id, code: 'accountFull' },
  ]);
  expect(await backend.pullRecords(session.token)).toEqual([editedStick]);
});

test('cleanup deletes expired codes, sessions and counters, and keeps records', async () => {
  await backend.postSync(session.token, [createStickLog()]);
  await backend.store.deleteExpiredRows(
    new Date(Math.max(START_INSTANT, Date.now()) + SESSION_LIFETIME_MS),
  );
  expect(await readTables()).toEqual({
    ...EMPTY_TABLES,
    accounts: [expect.any(String)],
    records: [expect.any(String)],
  });
});

test('cleanup keeps a valid session', async () => {
  await backend.store.deleteExpiredRows(new Date(START_INSTANT));
  expect((await backend.postSync(session.token)).status).toBe(200);
});
