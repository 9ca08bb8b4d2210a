import fs from 'node:fs';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { getDayOverview } from '../../src/queries/days';
import { getProfile } from '../../src/queries/profile';
import { getGoalProgress } from '../../src/queries/savings';
import { createEmptyApp, restoreText } from '../support/backups';
import { readAllRecords, readSavedAmount } from '../support/readers';
import { createTestApp } from '../support/testApp';

// The fixtures were written by release 1.0.0. Never regenerate them: add a migration instead.
const readFixture = fileName =>
  fs.readFileSync(`test/fixtures/${fileName}`, 'utf8');

async function openStoreFixture() {
  return createTestApp({
    keyValueStore: createMemoryKeyValueStore(
      JSON.parse(readFixture('store-1.0.0.json')),
    ),
  });
}

async function restoreBackupFixture() {
  const app = createEmptyApp();
  await restoreText(app, readFixture('backup-1.0.0.json'));
  return app;
}

describe.each([
  ['store', openStoreFixture],
  ['backup', restoreBackupFixture],
])('the %s of release 1.0.0', (_name, openApp) => {
  test('opens with every record', async () => {
    const expectedRecords = JSON.parse(
      readFixture('backup-1.0.0.json'),
    ).records.filter(record => record.deletedAt === null);
    expect(new Set(readAllRecords(await openApp()))).toEqual(
      new Set(expectedRecords),
    );
  });

  test('gives the same figures', async () => {
    const app = await openApp();
    expect({
      savedAmount: readSavedAmount(app),
      goalPercent: getGoalProgress(app.store).percent,
      heldCeiling: getDayOverview(app.store, '2027-01-04').ceiling,
      reason: getProfile(app.store).reason,
    }).toEqual({
      savedAmount: '57.00',
      goalPercent: 23,
      heldCeiling: 18,
      reason: 'Für die Treppe 🙂',
    });
  });
});
