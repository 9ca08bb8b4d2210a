import { createRandom } from '../../dev/samples/random';
import { createLocalBilling } from '../../dev/standIns/localBilling';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { readAllRecords } from '../support/readers';
import { recountSummary } from '../support/recount';
import { createTestApp } from '../support/testApp';
import {
  FRESH_INSTALL_CASES,
  HISTORY_CASES,
  MULTI_COMMIT_ACTIONS,
} from './actionCases';

// The history crosses a year boundary, so that every level of the summary tree has siblings.
const HISTORY = {
  elapsedDays: 18,
  getStickCount: () => 2,
  goal: { name: 'Book', target: '10.00' },
};
const CASES = [
  ...Object.entries(FRESH_INSTALL_CASES).map(([actionName, prepare]) => ({
    actionName,
    prepare,
  })),
  ...Object.entries(HISTORY_CASES).map(([actionName, prepare]) => ({
    actionName,
    prepare,
    history: HISTORY,
  })),
];

async function runAction({ actionName, prepare, history }, allowedWriteCount) {
  const keyValueStore = createFaultyKeyValueStore();
  const billing = createLocalBilling({
    devStore: createMemoryKeyValueStore(),
    timeSource: { getInstant: () => 0 },
  });
  const app = createTestApp({
    keyValueStore,
    history,
    adapters: { createId: createRandom(42).createId, billing },
  });
  const parameters = await prepare(app);
  const recordsBefore = readAllRecords(app);
  keyValueStore.clearLog();
  keyValueStore.rejectWritesAfter(allowedWriteCount);
  const result = await app.actions[actionName](...parameters);
  return { app, result, recordsBefore };
}

/** Runs the action once per write that it makes, with that write and all later ones rejected. */
async function runWithEachInterruption(actionCase) {
  const { app: completeApp } = await runAction(actionCase, Infinity);
  const recordsAfter = readAllRecords(completeApp);
  const runs = await Promise.all(
    completeApp.keyValueStore.log.writtenKeys.map((_key, writeCount) =>
      runAction(actionCase, writeCount),
    ),
  );
  expect(runs.length).toBeGreaterThan(0);
  return runs.map(run => ({ ...run, recordsAfter }));
}

test('every action has a case', () => {
  const coveredNames = [
    ...CASES.map(({ actionName }) => actionName),
    ...MULTI_COMMIT_ACTIONS,
  ];
  expect(coveredNames.sort()).toEqual(
    Object.keys(createTestApp().actions).sort(),
  );
});

describe.each(CASES)('$actionName', actionCase => {
  test('stopped after any write, it is applied whole or not at all at the next launch', async () => {
    for (const {
      app,
      recordsBefore,
      recordsAfter,
    } of await runWithEachInterruption(actionCase)) {
      app.keyValueStore.rejectWritesAfter(Infinity);
      const relaunched = app.relaunchApp();
      expect([recordsBefore, recordsAfter]).toContainEqual(
        readAllRecords(relaunched),
      );
      expect(relaunched.store.getSummary()).toEqual(
        recountSummary(relaunched.store),
      );
    }
  });

  test('on a disk that stays full, a relaunch shows what the running app showed', async () => {
    for (const { app } of await runWithEachInterruption(actionCase)) {
      const relaunched = app.relaunchApp();
      expect(readAllRecords(relaunched)).toEqual(readAllRecords(app));
      expect([app.store.getSummary(), relaunched.store.getSummary()]).toEqual(
        Array(2).fill(recountSummary(app.store)),
      );
    }
  });

  test('a refused write changes nothing and shows a notice', async () => {
    const { app, recordsBefore } = await runAction(actionCase, 0);
    expect(readAllRecords(app)).toEqual(recordsBefore);
    // The pause itself is never interrupted by a notice; `endSos` reports the failure.
    expect(app.notices.activeNoticeId.getValue()).toBe(
      actionCase.actionName === 'startSos' ? null : 'saveFailed',
    );
  });
});
