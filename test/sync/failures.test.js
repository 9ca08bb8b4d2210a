import { getAccount } from '../../src/queries/account';
import { getDayKey } from '../../src/storage/keys';
import { updateAccount } from '../../src/sync/accountState';
import { REQUEST_TIMEOUT_MS } from '../../src/sync/apiClient';
import { createAddress } from '../server/support/apiCaller';
import { setUpBackend, startTestBackend } from '../server/support/testBackend';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { logSticks, readDay } from '../support/readers';
import { readQueue, readSyncedRecords } from './support/storedVersions';
import {
  createTestPhone,
  readSyncStatus,
  syncInTurn,
} from './support/testPhone';

const backend = setUpBackend(startTestBackend);
let phone;
let otherPhone;
let address;

beforeEach(async () => {
  phone = createTestPhone(backend, {
    history: { elapsedDays: 2 },
    keyValueStore: createFaultyKeyValueStore(),
  });
  otherPhone = createTestPhone(backend);
  address = await otherPhone.signIn(await phone.signIn());
});

function changeNextReply(changeReply) {
  phone.interceptNextReply(async response => {
    const reply = await response.json();
    return Response.json({ ...reply, ...changeReply(reply) });
  });
}

async function uploadFromOtherPhone() {
  const [stick] = logSticks(otherPhone, 1);
  await otherPhone.syncRecords();
  return stick;
}

test('a 500 keeps the queue and reports an error until a run succeeds', async () => {
  const sticks = logSticks(phone, 2);
  backend.setFault(500);
  await phone.syncRecords();
  expect([readSyncStatus(phone), readQueue(phone)]).toMatchObject([
    'error',
    sticks,
  ]);
  backend.setFault('none');
  await phone.syncRecords();
  expect([readSyncStatus(phone), readQueue(phone)]).toEqual(['idle', []]);
});

test('a request that gets no reply times out and keeps the queue', async () => {
  const sticks = logSticks(phone, 1);
  backend.setFault('timeout');
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const run = phone.syncRecords();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();
  await run;
  expect(phone.sync.activity.getValue().errorCode).toBe('unreachable');
  expect(readQueue(phone)).toMatchObject(sticks);
});

test('a 401 turns sync off and clears the token', async () => {
  backend.setFault(401);
  await phone.syncRecords();
  expect(readSyncStatus(phone.relaunchApp())).toBe('expired');
  expect(await phone.keychain.getToken()).toBeNull();
});

test('the queue outlasts a 401 and uploads after the next sign-in', async () => {
  logSticks(phone, 2);
  backend.setFault(401);
  await phone.syncRecords();
  backend.setFault('none');
  await phone.signIn(address);
  await otherPhone.syncRecords();
  expect(readDay(otherPhone).stickCount).toBe(2);
});

test("a captive portal's 200 acknowledges nothing", async () => {
  const sticks = logSticks(phone, 1);
  phone.interceptNextReply(() => new Response('<html>Welcome</html>'));
  await phone.syncRecords();
  expect([readSyncStatus(phone), readQueue(phone)]).toMatchObject([
    'error',
    sticks,
  ]);
});

test('a keychain error does not end the session', async () => {
  jest
    .spyOn(phone.keychain, 'getToken')
    .mockRejectedValueOnce(new Error('Locked'));
  await phone.syncRecords();
  expect(readSyncStatus(phone)).toBe('error');
  await phone.syncRecords();
  expect(readSyncStatus(phone)).toBe('idle');
});

test('a refused record stays queued and does not block the rest', async () => {
  const [refusedStick] = logSticks(phone, 3);
  changeNextReply(() => ({ refused: [{ index: 0, code: 'recordInvalid' }] }));
  await phone.syncRecords();
  expect([readSyncStatus(phone), readQueue(phone)]).toMatchObject([
    'partial',
    [refusedStick],
  ]);
});

test('a local kind in a reply is not stored', async () => {
  const [profile] = phone.store.getRecords('profile');
  changeNextReply(() => ({
    records: [
      { ...profile, reason: 'Planted', updatedAt: profile.updatedAt + 1 },
    ],
  }));
  await phone.syncRecords();
  expect(phone.store.getRecords('profile')).toEqual([profile]);
});

test('a record that this release cannot read is pulled again at the next launch', async () => {
  const stick = await uploadFromOtherPhone();
  changeNextReply(({ records }) => ({
    records: [{ ...records[0], laterField: 1 }],
  }));
  await phone.syncRecords();
  expect(readSyncStatus(phone)).toBe('partial');

  const relaunchedPhone = phone.relaunchApp();
  const stopSync = relaunchedPhone.sync.startSync();
  await relaunchedPhone.actions.syncRecords();
  stopSync();
  expect(relaunchedPhone.store.findRecord(stick)).toMatchObject(stick);
});

test.each([0, 1, 2, 3])(
  'a page survives a disk that fills after %i writes',
  async writeCount => {
    await uploadFromOtherPhone();
    phone.keyValueStore.rejectWritesAfter(writeCount);
    await phone.syncRecords();
    phone.keyValueStore.rejectWritesAfter(Infinity);
    const relaunchedPhone = phone.relaunchApp();
    await relaunchedPhone.actions.syncRecords();
    expect(readDay(relaunchedPhone).stickCount).toBe(1);
  },
);

test('a day that became unreadable is pulled again', async () => {
  const stick = await uploadFromOtherPhone();
  await phone.syncRecords();
  phone.keyValueStore.set(getDayKey(stick.day), '{corrupt');
  const relaunchedPhone = phone.relaunchApp();
  const notice = new Promise(resolve =>
    relaunchedPhone.notices.activeNoticeId.subscribe(resolve),
  );
  expect(relaunchedPhone.store.findRecord(stick)).toBeNull();
  await notice;
  await relaunchedPhone.actions.syncRecords();
  expect(relaunchedPhone.store.findRecord(stick)).toMatchObject(stick);
});

test('a server restored from a backup gets the records that it lost', async () => {
  logSticks(phone, 2);
  updateAccount(
    phone.store,
    { cursor: getAccount(phone.store).cursor + 2 },
    { acknowledge: readQueue(phone) },
  );
  await syncInTurn(phone, phone, otherPhone);
  expect(readSyncedRecords(otherPhone)).toEqual(readSyncedRecords(phone));
});

test.each([
  ['a sign-out', () => phone.actions.signOut()],
  ['deleting local data', () => phone.actions.deleteLocalData()],
  ['the services stop', () => phone.sync.startSync()()],
])(
  'a reply that arrives after %s writes nothing',
  async (_event, interruptRun) => {
    await uploadFromOtherPhone();
    let expectedEntries;
    phone.runDuringRequest(async () => {
      await interruptRun();
      expectedEntries = phone.keyValueStore.getEntries();
    });
    await phone.syncRecords();
    expect(phone.keyValueStore.getEntries()).toEqual(expectedEntries);
  },
);

test('a late 401 does not end a newer session', async () => {
  phone.interceptNextReply(async () => {
    await phone.actions.signOut();
    await phone.actions.signIn({
      address,
      code: await backend.requestCode(address),
    });
    return new Response('', { status: 401 });
  });
  await phone.syncRecords();
  expect(readSyncStatus(phone)).toBe('idle');
});

test('a login reply that arrives after deleting local data is dropped', async () => {
  const newPhone = createTestPhone(backend, { history: {} });
  const newAddress = createAddress();
  newPhone.runDuringRequest(newPhone.actions.deleteLocalData);
  const { value } = await newPhone.actions.signIn({
    address: newAddress,
    code: await backend.requestCode(newAddress),
  });
  expect(value.error.code).toBe('cancelled');
  expect([
    getAccount(newPhone.store),
    await newPhone.keychain.getToken(),
  ]).toEqual([null, null]);
});

test('sign-out resolves with a silent server, a full disk and a failing keychain', async () => {
  backend.setFault('timeout');
  phone.keyValueStore.rejectWritesAfter(0);
  jest
    .spyOn(phone.keychain, 'clearToken')
    .mockRejectedValue(new Error('Locked'));
  await expect(phone.sync.signOut()).resolves.toBeUndefined();
});
