import { SYNC_BATCH_SIZE } from '../../protocol/api';
import { MAX_LENGTHS } from '../../protocol/limits';
import { getTriggers } from '../../src/queries/triggers';
import { setEntryTime } from '../../src/rules/entries';
import { parseText } from '../../src/rules/input/parseText';
import { createCheckIn } from '../server/support/apiCaller';
import {
  setUpBackend,
  startPostgresBackend,
} from '../server/support/testBackend';
import { dumpTables } from '../server/support/testDatabase';
import {
  getRelativeDay,
  logSticks,
  readDay,
  readSavedAmount,
} from '../support/readers';
import { DAY_MS, HOUR_MS } from '../support/timeUnits';
import { readQueue, readSyncedRecords } from './support/storedVersions';
import { createPhonePair, syncInTurn } from './support/testPhone';

const backend = setUpBackend(startPostgresBackend);
let first;
let second;

beforeEach(async () => {
  ({ first, second } = await createPhonePair(backend));
});

async function logSharedStick() {
  const [stick] = logSticks(first, 1);
  await syncInTurn(first, second);
  return stick;
}

const readStickCounts = dayOffset =>
  [first, second].map(phone => readDay(phone, dayOffset).stickCount);
const readTriggerIds = stick =>
  [first, second].map(phone => phone.store.findRecord(stick).triggerId);

test('acceptance 9: the reason and the goal are in neither the requests nor the database', async () => {
  first.actions.updateProfile({ reason: 'For my daughter' });
  first.actions.saveGoal({
    name: 'Red bicycle',
    target: '987.65',
    currency: 'EUR',
  });
  first.actions.updateSettings({ theme: 'dark' });
  const stick = await logSharedStick();

  const tables = await dumpTables(backend.database.databaseUrl);
  for (const text of [first.sentBodies.join(), JSON.stringify(tables)]) {
    expect(text).toContain(stick.id);
    expect(text).not.toMatch(
      /daughter|bicycle|987\.65|\b(reason|goal|profile|settings)\b/i,
    );
  }
});

test('two phones that log 4 and 6 sticks offline both show 10, and 7 triggers', async () => {
  logSticks(first, 4);
  logSticks(second, 6);
  await syncInTurn(first, second, first);
  expect(readStickCounts()).toEqual([10, 10]);
  expect(getTriggers(second.store)).toHaveLength(7);
});

test("Monday's log, uploaded on Friday, reaches a phone that synced on Thursday", async () => {
  first.setTime('2027-01-04T10:00:00+01:00');
  const [stick] = logSticks(first, 1);
  second.setTime('2027-01-07T10:00:00+01:00');
  await second.syncRecords();
  first.advanceTime(4 * DAY_MS);
  await syncInTurn(first, second);
  expect(second.store.findRecord(stick)).toMatchObject(stick);
});

test('a stick deleted after the clock is set back an hour is deleted on both phones', async () => {
  const stick = await logSharedStick();
  first.advanceTime(-HOUR_MS);
  first.store.commit({ remove: [stick] });
  await syncInTurn(first, second);
  expect(readStickCounts()).toEqual([0, 0]);
});

test.each([
  ['a NUL', 'be\u0000fore', 'before'],
  [
    'an emoji cut at the length limit',
    `${'a'.repeat(499)}🙂`.slice(0, 500),
    'a'.repeat(499),
  ],
])('a note with %s syncs', async (_fault, typedNote, expectedNote) => {
  const checkIn = createCheckIn(
    parseText(typedNote, { maxLength: MAX_LENGTHS.note }).value,
  );
  first.store.commit({ save: [checkIn] });
  await syncInTurn(first, second);
  expect(second.store.findRecord(checkIn).note).toBe(expectedNote);
});

test('the same count correction on two phones is not doubled', async () => {
  [first, second].forEach(phone =>
    phone.actions.confirmDay(getRelativeDay(phone, -1), 25),
  );
  await syncInTurn(first, second, first);
  expect(readStickCounts(-1)).toEqual([25, 25]);
});

test('an entry that two phones move to different days stays one entry', async () => {
  const stick = await logSharedStick();
  first.store.commit({
    save: [setEntryTime(stick, '2027-01-12T23:59:00.000+01:00')],
  });
  second.advanceTime(1000);
  second.store.commit({
    save: [setEntryTime(stick, '2027-01-11T23:59:00.000+01:00')],
  });
  await syncInTurn(first, second, first);
  expect(
    readSyncedRecords(first).filter(({ id }) => id === stick.id),
  ).toMatchObject([{ day: '2027-01-11' }]);
});

test('a phone with a clock ten years ahead cannot lock a record', async () => {
  const stick = await logSharedStick();
  first.advanceTime(3650 * DAY_MS);
  first.actions.setEntryTrigger(stick, 'coffee');
  await first.syncRecords();
  second.advanceTime(1000);
  second.actions.setEntryTrigger(stick, 'stress');
  await syncInTurn(second, first);
  expect(readTriggerIds(stick)).toEqual(['stress', 'stress']);
});

test('successive edits from a clock far ahead all arrive', async () => {
  const stick = await logSharedStick();
  first.advanceTime(3650 * DAY_MS);
  for (const triggerId of ['stress', 'coffee']) {
    first.actions.setEntryTrigger(stick, triggerId);
    await syncInTurn(first, second);
    expect(readTriggerIds(stick)).toEqual([triggerId, triggerId]);
  }
});

test('an edit made during its upload is sent too', async () => {
  const [stick] = logSticks(first, 1);
  first.runDuringRequest(() => first.actions.setEntryTrigger(stick, 'coffee'));
  await syncInTurn(first, second);
  expect(readTriggerIds(stick)).toEqual(['coffee', 'coffee']);
});

test('a history of several pages arrives whole', async () => {
  ({ first, second } = await createPhonePair(backend, {
    elapsedDays: 80,
    planDays: 180,
  }));
  expect(readSyncedRecords(first).length).toBeGreaterThan(2 * SYNC_BATCH_SIZE);
  expect(readSyncedRecords(second)).toEqual(readSyncedRecords(first));
  expect(readSavedAmount(second)).toBe(readSavedAmount(first));
  expect(readQueue(first)).toEqual([]);
});

describe('3 sticks logged offline on one phone and confirmed as "about 3" on the other', () => {
  beforeEach(async () => {
    logSticks(first, 3);
    [first, second].forEach(phone => phone.advanceTime(DAY_MS));
    second.actions.confirmDay(getRelativeDay(second, -1), 3);
    await syncInTurn(first, second, first);
  });

  test('leave the day unconfirmed on both', () => {
    expect([first, second].map(phone => readDay(phone, -1).status)).toEqual([
      'open',
      'open',
    ]);
  });

  test('become the 3 logged sticks once the count is corrected', async () => {
    first.actions.confirmDay(getRelativeDay(first, -1), 3);
    await syncInTurn(first, second);
    expect(readDay(second, -1)).toMatchObject({
      status: 'confirmed',
      stickCount: 3,
      untimedStickCount: 0,
    });
  });
});
