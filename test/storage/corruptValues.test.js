import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { getAppPhase } from '../../src/queries/appPhase';
import { getBucketKey } from '../../src/storage/bucket';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { readAllRecords } from '../support/readers';
import { recountSummary } from '../support/recount';
import { createTestApp } from '../support/testApp';

const intactApp = createTestApp({
  history: {
    elapsedDays: 16,
    getStickCount: () => 2,
    goal: { name: 'Book', target: '10.00' },
  },
});
const STORED_VALUES = intactApp.keyValueStore.getEntries();
const ALL_KEYS = [...Object.keys(STORED_VALUES), 'journal'];
const CORRUPT_TEXTS = ['{"records":[{"kind"', '{"records":[1]}', ''];

async function launchWithCorruptValue(key, text) {
  const app = createTestApp({
    keyValueStore: createMemoryKeyValueStore({ ...STORED_VALUES, [key]: text }),
  });
  getAppPhase(app.store);
  readAllRecords(app);
  // The quarantine runs in a microtask.
  await Promise.resolve();
  return app;
}

describe.each(CORRUPT_TEXTS)('one value replaced by %j', text => {
  test('leaves every other record readable', async () => {
    for (const key of ALL_KEYS) {
      const app = await launchWithCorruptValue(key, text);
      expect(readAllRecords(app)).toEqual(
        readAllRecords(intactApp).filter(
          record => getBucketKey(record) !== key,
        ),
      );
    }
  });

  test('leaves every figure equal to a recount, also after a relaunch', async () => {
    for (const key of ALL_KEYS) {
      const app = await launchWithCorruptValue(key, text);
      expect([
        key,
        app.store.getSummary(),
        app.relaunchApp().store.getSummary(),
      ]).toEqual([key, recountSummary(app.store), recountSummary(app.store)]);
    }
  });

  test('is set aside with a notice, unless it can be rebuilt', async () => {
    for (const key of ALL_KEYS.filter(name =>
      /^(day|records|state):/.test(name),
    )) {
      const { store, notices } = await launchWithCorruptValue(key, text);
      expect([
        store.listQuarantinedValues(),
        notices.activeNoticeId.getValue(),
      ]).toEqual([[{ key: `quarantine:1:${key}`, text }], 'unreadableData']);
    }
  });
});

test('a log on an unreadable day keeps the unreadable text, also if the disk was full at launch', async () => {
  const keyValueStore = createFaultyKeyValueStore({
    ...STORED_VALUES,
    'day:2027-01-13': 'unreadable',
  });
  keyValueStore.rejectWritesAfter(0);
  const app = createTestApp({ keyValueStore });
  readAllRecords(app);
  await Promise.resolve();
  keyValueStore.rejectWritesAfter(Infinity);
  app.actions.logStick();
  expect(app.store.listQuarantinedValues()).toMatchObject([
    { text: 'unreadable' },
  ]);
});
