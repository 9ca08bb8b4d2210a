import { SYNC_BATCH_SIZE } from '../../protocol/api';
import { createTombstone } from '../../protocol/merge';
import { MAX_SYNC_BODY_BYTES } from '../../server/limits';
import {
  createCheckIn,
  createStickLog,
  createStickLogs,
  START_INSTANT,
} from './support/apiCaller';
import { expectError } from './support/expectError';
import { describeContract } from './support/testBackend';

describeContract(backend => {
  const stick = createStickLog();
  const editedStick = { ...stick, triggerId: 'coffee', updatedAt: 2000 };
  let token;
  beforeEach(async () => {
    ({ token } = await backend.signIn());
  });

  const pushChanges = async (changes, cursor) =>
    (await backend.postSync(token, changes, cursor)).body;
  const pullRecords = cursor => backend.pullRecords(token, cursor);

  test.each([
    ['older first', [[stick], [editedStick]]],
    ['newer first', [[editedStick], [stick]]],
    ['in one batch', [[editedStick, stick]]],
  ])('the newest version wins: %s', async (_order, batches) => {
    for (const batch of batches) {
      await pushChanges(batch);
    }
    expect(await pullRecords()).toEqual([editedStick]);
  });

  test('a tombstone wins a tie', async () => {
    const tombstone = createTombstone(stick, stick.updatedAt);
    await pushChanges([stick, tombstone, stick]);
    expect(await pullRecords()).toEqual([tombstone]);
  });

  test("the reply does not echo the caller's changes", async () => {
    expect(await pushChanges([stick])).toEqual({
      records: [],
      cursor: 1,
      latestCursor: 1,
      refused: [],
    });
  });

  test('an outdated change gets the newer version back', async () => {
    const { cursor } = await pushChanges([editedStick]);
    expect((await pushChanges([stick], cursor)).records).toEqual([editedStick]);
  });

  test('a repeated request stores nothing new', async () => {
    await pushChanges([stick]);
    expect((await pushChanges([stick])).latestCursor).toBe(1);
  });

  test('an old record that is uploaded late comes after the cursor', async () => {
    const { cursor } = await pushChanges([editedStick]);
    const oldStick = createStickLog({ updatedAt: 1 });
    await pushChanges([oldStick]);
    expect(await pullRecords(cursor)).toEqual([oldStick]);
  });

  test('an upload during paging skips no record', async () => {
    const sticks = createStickLogs(SYNC_BATCH_SIZE + 1);
    await pushChanges(sticks.slice(0, 1));
    await pushChanges(sticks.slice(1));
    const { records, cursor } = await pushChanges([stick]);
    expect(records).toHaveLength(SYNC_BATCH_SIZE);
    expect([...records, ...(await pullRecords(cursor))]).toEqual([
      ...sticks,
      stick,
    ]);
  });

  test('a reader that polls during concurrent uploads gets every record once', async () => {
    const sticks = createStickLogs(60);
    const uploads = Promise.all(sticks.map(record => pushChanges([record])));
    const receivedIds = [];
    for (let cursor = 0; cursor < sticks.length;) {
      const reply = await pushChanges([], cursor);
      receivedIds.push(...reply.records.map(record => record.id));
      cursor = reply.cursor;
    }
    await uploads;
    expect(receivedIds.sort()).toEqual(sticks.map(record => record.id).sort());
  });

  test('two accounts with the same record id each keep their own version', async () => {
    const other = await backend.signIn();
    await pushChanges([stick]);
    await backend.postSync(other.token, [editedStick]);
    expect(await pullRecords()).toEqual([stick]);
    expect(await backend.pullRecords(other.token)).toEqual([editedStick]);
  });

  test("a change does not reveal another account's newer version", async () => {
    await backend.postSync((await backend.signIn()).token, [editedStick]);
    expect((await pushChanges([stick])).records).toEqual([]);
  });

  test('deleting another account keeps this one', async () => {
    await pushChanges([stick]);
    await backend.sendRequest('DELETE', '/account', await backend.signIn());
    expect(await pullRecords()).toEqual([stick]);
  });

  test.each([
    ['an unknown kind', createStickLog({ kind: 'goal' })],
    ['an unknown field', createStickLog({ reason: 'private' })],
    ['content in a tombstone', createStickLog({ deletedAt: 1000 })],
    ['a NUL', createCheckIn('a\u0000b')],
    ['half an emoji', createCheckIn('a\ud83d')],
    ['an overlong note', createCheckIn('a'.repeat(501))],
  ])(
    'a record with %s is refused by id and the rest is stored',
    async (_fault, record) => {
      const { refused } = await pushChanges([record, stick]);
      expect(refused).toMatchObject([
        { index: 0, id: record.id, code: 'recordInvalid' },
      ]);
      expect(await pullRecords()).toEqual([stick]);
    },
  );

  test('changes that are not objects are refused by index', async () => {
    const { refused } = await pushChanges([null, stick, 'text', [1]]);
    expect(refused.map(({ index }) => index)).toEqual([0, 2, 3]);
  });

  test('a note with SQL, quotes and emoji is stored as text', async () => {
    const checkIn = createCheckIn(`'); DROP TABLE records; -- "$1" \\u0000 🙂`);
    await pushChanges([checkIn]);
    expect(await pullRecords()).toEqual([checkIn]);
  });

  test('a full batch of the largest records fits the body limit', async () => {
    const checkIns = Array.from({ length: SYNC_BATCH_SIZE }, () =>
      createCheckIn('\u0001'.repeat(500)),
    );
    expect((await pushChanges(checkIns)).cursor).toBe(SYNC_BATCH_SIZE);
  });

  test('a record from a clock far ahead is refused with a usable updatedAt', async () => {
    const { refused } = await pushChanges([
      { ...stick, updatedAt: Number.MAX_SAFE_INTEGER },
    ]);
    expect(refused).toMatchObject([
      { code: 'clockAhead', suggestedUpdatedAt: START_INSTANT },
    ]);
    expect(await pullRecords()).toEqual([]);
  });

  test('the suggested updatedAt outranks the stored version', async () => {
    await pushChanges([{ ...stick, updatedAt: START_INSTANT + 1000 }]);
    const { refused } = await pushChanges([
      { ...stick, updatedAt: START_INSTANT * 2 },
    ]);
    expect(refused[0].suggestedUpdatedAt).toBe(START_INSTANT + 1001);
  });

  const validJson = JSON.stringify({ cursor: 0, changes: [stick] });
  const deepArray = '['.repeat(100_000) + ']'.repeat(100_000);
  test.each([
    ['truncated JSON', 400, 'jsonInvalid', validJson.slice(0, -1)],
    ['an array body', 400, 'requestInvalid', [stick]],
    [
      'a negative cursor',
      400,
      'requestInvalid',
      { cursor: -1, changes: [stick] },
    ],
    [
      'an unknown field',
      400,
      'requestInvalid',
      { cursor: 0, changes: [stick], accountId: 'other' },
    ],
    [
      'deep nesting',
      400,
      'bodyTooDeep',
      validJson.replace(/]}$/, `,${deepArray}]}`),
    ],
    [
      'a cursor past the end',
      409,
      'cursorAhead',
      { cursor: 1, changes: [stick] },
    ],
    [
      'too many records',
      413,
      'tooManyRecords',
      { cursor: 0, changes: createStickLogs(SYNC_BATCH_SIZE + 1) },
    ],
    [
      'an oversized body',
      413,
      'bodyTooLarge',
      validJson.padEnd(MAX_SYNC_BODY_BYTES + 1),
    ],
  ])('%s gets %i %s and stores nothing', async (_fault, status, code, body) => {
    expectError(
      await backend.sendRequest('POST', '/sync', { token, body }),
      status,
      code,
    );
    expect(await pullRecords()).toEqual([]);
  });

  test('a body of another media type gets 415', async () => {
    const headers = { 'Content-Type': 'text/plain' };
    expectError(
      await backend.sendRequest('POST', '/sync', {
        token,
        headers,
        body: validJson,
      }),
      415,
      'jsonRequired',
    );
  });

  test('an unknown path gets a JSON 404', async () => {
    expectError(await backend.sendRequest('GET', '/%zz'), 404, 'notFound');
  });
});
