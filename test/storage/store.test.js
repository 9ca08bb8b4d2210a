import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { getDayOverview } from '../../src/queries/days';
import { getSavings } from '../../src/queries/savings';
import { StoreVersionError } from '../../src/storage/errors';
import { openJournal } from '../../src/storage/journal';
import { runMigrations } from '../../src/storage/migrations';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { readNextStep } from '../support/readers';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-01-13';

function createApp(elapsedDays = 3) {
  return createTestApp({
    keyValueStore: createFaultyKeyValueStore(),
    history: { elapsedDays, planDays: 2000, getStickCount: () => 2 },
  });
}

test('a log writes its own day and nothing else', () => {
  const app = createApp();
  app.actions.logStick();
  app.keyValueStore.clearLog();
  app.actions.logStick();
  expect(app.keyValueStore.log).toMatchObject({
    readKeys: [],
    writtenKeys: [`day:${TODAY}`],
  });
});

test('a launch after four years reads fewer than 30 values to show the next step', () => {
  const app = createApp(1461);
  app.keyValueStore.clearLog();
  readNextStep(app.relaunchApp());
  expect(app.keyValueStore.log.readKeys.length).toBeLessThan(30);
});

test('an invalid record is rejected before any write', () => {
  const app = createApp();
  app.keyValueStore.clearLog();
  expect(() =>
    app.store.commit({ save: [{ kind: 'stickLog', id: 'a', day: TODAY }] }),
  ).toThrow('Invalid stickLog record');
  expect(app.keyValueStore.log.writtenKeys).toEqual([]);
});

test('an acknowledgement of an older version leaves the record queued', () => {
  const { store, actions } = createTestApp({ history: {} });
  const uploaded = store.findRecord(actions.logStick().value);
  actions.setEntryTrigger(uploaded, 'coffee');
  store.commit({ acknowledge: [uploaded] });
  expect(store.getSummary().pendingDayCount).toBe(1);
});

test.each([
  ['today', store => getDayOverview(store, TODAY), 2],
  ['yesterday', store => getDayOverview(store, '2027-01-12'), 1],
  ['the savings', store => getSavings(store, TODAY), 1],
])(
  'after a log, the query for %s has run the expected number of times',
  (_description, query, expectedRunCount) => {
    const app = createApp();
    const runQuery = jest.fn(query);
    const getSnapshot = app.store.observeQuery(runQuery);
    getSnapshot();
    app.actions.logStick();
    getSnapshot();
    expect(runQuery).toHaveBeenCalledTimes(expectedRunCount);
  },
);

describe('migrations', () => {
  const appendLetter = letter => journal =>
    new Map([['text', journal.getString('text') + letter]]);
  const migrations = [appendLetter('b'), appendLetter('c')];

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'each runs exactly once although the first launch stops after %i writes',
    writeCount => {
      const keyValueStore = createFaultyKeyValueStore({
        formatVersion: '1',
        text: 'a',
      });
      keyValueStore.rejectWritesAfter(writeCount);
      try {
        runMigrations(openJournal(keyValueStore), migrations);
      } catch {
        // The launch was interrupted.
      }
      keyValueStore.rejectWritesAfter(Infinity);
      runMigrations(openJournal(keyValueStore), migrations);
      expect(keyValueStore.getEntries()).toEqual({
        formatVersion: '3',
        text: 'abc',
      });
    },
  );

  test('a store from a later release is refused and left unchanged', () => {
    const keyValueStore = createMemoryKeyValueStore({ formatVersion: '99' });
    expect(() => createTestApp({ keyValueStore })).toThrow(StoreVersionError);
    expect(keyValueStore.getEntries()).toEqual({ formatVersion: '99' });
  });
});
