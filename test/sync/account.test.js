import { getAccount } from '../../src/queries/account';
import {
  parseAddressField,
  parseCodeField,
} from '../../src/rules/input/accountParsers';
import { createAddress } from '../server/support/apiCaller';
import { setUpBackend, startTestBackend } from '../server/support/testBackend';
import { logSticks } from '../support/readers';
import { readSyncedRecords, sortByKey } from './support/storedVersions';
import { createPhonePair, readSyncStatus } from './support/testPhone';

const backend = setUpBackend(startTestBackend);
let first;
let second;
let address;
let syncedRecords;

beforeEach(async () => {
  ({ first, second, address } = await createPhonePair(backend));
  syncedRecords = readSyncedRecords(first);
});

async function readCloudRecords(accountAddress) {
  const { token } = await backend.signIn(accountAddress);
  return sortByKey(await backend.pullRecords(token));
}

test('the token is in the keychain and not in the store', async () => {
  const token = await first.keychain.getToken();
  expect((await backend.postSync(token)).status).toBe(200);
  expect(JSON.stringify(first.keyValueStore.getEntries())).not.toContain(token);
});

test('sign-out revokes the token', async () => {
  const token = await first.keychain.getToken();
  const logoutReply = new Promise(resolve => first.runDuringRequest(resolve));
  await first.actions.signOut();
  await logoutReply;
  expect((await backend.postSync(token)).status).toBe(401);
  expect(await first.keychain.getToken()).toBeNull();
});

test('a signed-out phone uploads nothing', async () => {
  await first.actions.signOut();
  logSticks(first, 1);
  await first.syncRecords();
  expect(await readCloudRecords(address)).toEqual(syncedRecords);
});

test("signing in to another account is refused while the phone has this one's records", async () => {
  await first.actions.signOut();
  const otherAddress = createAddress();
  const requestCount = first.sentBodies.length;
  const results = [
    await first.actions.requestLoginCode(otherAddress),
    await first.actions.signIn({
      address: otherAddress,
      code: await backend.requestCode(otherAddress),
    }),
  ];
  expect(results.map(({ value }) => value.error.code)).toEqual([
    'otherAccount',
    'otherAccount',
  ]);
  expect(first.sentBodies).toHaveLength(requestCount);
});

test('deleting local data leaves the cloud copy', async () => {
  await first.actions.deleteLocalData();
  await first.syncRecords();
  expect(await readCloudRecords(address)).toEqual(syncedRecords);
});

test('after deleting local data, another account gets none of the old records', async () => {
  await first.actions.deleteLocalData();
  expect(await readCloudRecords(await first.signIn())).toEqual([]);
});

test('deleting the account keeps local data, tied to no account', async () => {
  await first.actions.deleteAccount();
  expect(readSyncedRecords(first)).toEqual(syncedRecords);
  expect([getAccount(first.store), await first.keychain.getToken()]).toEqual([
    null,
    null,
  ]);
  expect(await readCloudRecords(address)).toEqual([]);
});

test('after the account is deleted, a new account gets every record', async () => {
  await first.actions.deleteAccount();
  expect(await readCloudRecords(await first.signIn())).toEqual(syncedRecords);
});

test('a phone whose account was deleted elsewhere fills a new account of the same address', async () => {
  await first.actions.deleteAccount();
  await second.syncRecords();
  expect(readSyncStatus(second)).toBe('expired');
  await second.signIn(address);
  expect(await readCloudRecords(address)).toEqual(syncedRecords);
});

test.each([
  [500, 'internalError', 'idle'],
  [401, 'unauthorized', 'expired'],
])(
  'an account deletion that gets %i reports %s',
  async (fault, code, status) => {
    backend.setFault(fault);
    expect((await first.actions.deleteAccount()).value.error.code).toBe(code);
    expect(readSyncStatus(first)).toBe(status);
  },
);

test.each(['123456', ' 123 456 ', '123-456', '１２３４５６', '١٢٣٤٥٦'])(
  'the code typed as %j is 123456',
  text => {
    expect(parseCodeField(text)).toEqual({ value: '123456' });
  },
);

test.each(['', '12345', '1234567', '12345a'])(
  'the code %j is refused',
  text => {
    expect(parseCodeField(text).error.code).toBe('codeInvalid');
  },
);

test('a typed address is canonical before it is compared with the stored one', () => {
  expect(parseAddressField(` ${address.toUpperCase()} `)).toEqual({
    value: address,
  });
});
