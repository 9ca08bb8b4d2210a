import fc from 'fast-check';
import { getStreaks } from '../../src/queries/plan';
import { getGoalProgress, getSavings } from '../../src/queries/savings';
import { BackupError } from '../../src/rules/backup';
import { editBackupText, exportText, restoreText } from '../support/backups';
import {
  applyOperation,
  operationsArbitrary,
  setupArbitrary,
} from '../support/randomOperations';
import { getRelativeDay, readAllRecords, readDay } from '../support/readers';
import { createTestApp } from '../support/testApp';

function readState(app) {
  const today = getRelativeDay(app);
  return {
    records: readAllRecords(app),
    summary: app.store.getSummary(),
    savings: getSavings(app.store, today),
    goal: getGoalProgress(app.store),
    streaks: getStreaks(app.store, today),
    today: readDay(app),
  };
}

test('export, erase and restore give back the same records and figures', async () => {
  await fc.assert(
    fc.asyncProperty(
      setupArbitrary,
      operationsArbitrary,
      fc.string({ unit: 'grapheme', minLength: 1 }),
      async (history, operations, reason) => {
        const app = createTestApp({
          history: { ...history, profile: { reason } },
        });
        operations.forEach(operation => applyOperation(app, operation));
        const expectedState = readState(app);
        const text = await exportText(app);

        await app.actions.deleteLocalData();
        expect(readAllRecords(app)).toEqual([]);
        app.actions.answerAgeGate(true);
        await restoreText(app, text);
        expect(readState(app)).toEqual(expectedState);
        expect(readState(app.relaunchApp())).toEqual(expectedState);
      },
    ),
    { numRuns: 60 },
  );
});

function createFieldDamage(damageField) {
  return (text, position) =>
    editBackupText(text, ({ records }) => {
      const fields = records.flatMap(record =>
        Object.keys(record).map(name => [record, name]),
      );
      damageField(...fields[position % fields.length]);
    });
}

const DAMAGES = {
  truncate: (text, position) => text.slice(0, position % text.trimEnd().length),
  dropStart: (text, position) => text.slice(1 + (position % text.length)),
  zeroByte(text, position) {
    const index = position % text.length;
    return `${text.slice(0, index)}\0${text.slice(index + 1)}`;
  },
  removeField: createFieldDamage((record, name) => delete record[name]),
  replaceValue: createFieldDamage((record, name) =>
    Object.assign(record, { [name]: -1 }),
  ),
  addField: createFieldDamage((record, name) =>
    Object.assign(record, { [`${name}2`]: record[name] }),
  ),
};

test('no damaged file changes anything', async () => {
  const text = await exportText(
    createTestApp({
      history: { elapsedDays: 3, baselineDaily: 3, getCheckInCount: () => 1 },
    }),
  );
  const app = createTestApp({ history: { seed: 2, elapsedDays: 2 } });
  const storedValues = app.keyValueStore.getEntries();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(DAMAGES)),
      fc.nat(),
      async (damageName, position) => {
        await expect(
          restoreText(app, DAMAGES[damageName](text, position)),
        ).rejects.toBeInstanceOf(BackupError);
        expect(app.keyValueStore.getEntries()).toEqual(storedValues);
      },
    ),
    { numRuns: 500 },
  );
});
