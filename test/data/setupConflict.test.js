import { getProfile } from '../../src/queries/profile';
import { getSetupConflict } from '../../src/queries/restore';
import { getPricing } from '../../src/queries/savings';
import {
  createEmptyApp,
  exportText,
  readBackupText,
  restoreText,
  TWENTY_CONFIRMED_DAYS,
} from '../support/backups';
import {
  getRelativeDay,
  logSticks,
  readAllRecords,
  readDay,
  readSavedAmount,
} from '../support/readers';
import { completeSetup } from '../support/setupAnswers';
import { createTestApp } from '../support/testApp';
import { DAY_MS, HOUR_MS } from '../support/timeUnits';

let oldApp;

beforeEach(() => {
  oldApp = createTestApp({
    history: {
      ...TWENTY_CONFIRMED_DAYS,
      goal: { name: 'Old goal', target: '900.00' },
      profile: { reason: 'Old reason' },
    },
  });
});

function setUpNewApp(fields) {
  const app = createEmptyApp();
  app.advanceTime(HOUR_MS);
  completeSetup(app, {
    baselineDaily: '12',
    packPrice: '4',
    goalName: 'New goal',
    goalTarget: '900',
    ...fields,
  });
  return app;
}

async function restoreAfterSetup(keptSide, fields) {
  const app = setUpNewApp(fields);
  await restoreText(app, await exportText(oldApp), { keptSide });
  return app;
}

async function readConflict(app) {
  return getSetupConflict(
    app.store,
    await readBackupText(app, await exportText(oldApp)),
    getRelativeDay(app),
  );
}

test("a phone's own backup is no conflict", async () => {
  expect(await readConflict(oldApp)).toBeNull();
});

test('the file is suggested after a setup with no confirmed day', async () => {
  expect(await readConflict(setUpNewApp())).toMatchObject({
    suggestedSide: 'file',
  });
});

test('the phone is suggested once it has a confirmed day of its own', async () => {
  const app = setUpNewApp();
  app.advanceTime(2 * DAY_MS);
  app.actions.confirmDay(getRelativeDay(app, -1), 3);
  expect(await readConflict(app)).toMatchObject({ suggestedSide: 'phone' });
});

describe.each([
  { keptSide: 'file', ceiling: 7, packPrice: '11.00', goalName: 'Old goal' },
  { keptSide: 'phone', ceiling: 12, packPrice: '4.00', goalName: 'New goal' },
])('keeping the $keptSide', ({ keptSide, ceiling, packPrice, goalName }) => {
  test("gives today that side's ceiling, whichever has more plan versions", async () => {
    oldApp.actions.holdPlan(2);
    expect(readDay(await restoreAfterSetup(keptSide)).ceiling).toBe(ceiling);
  });

  test("gives today that side's price", async () => {
    oldApp.advanceTime(2 * HOUR_MS);
    oldApp.actions.changePricingFromToday({ packPrice: '11.00' });
    const app = await restoreAfterSetup(keptSide);
    expect(getPricing(app.store, getRelativeDay(app)).packPrice).toBe(
      packPrice,
    );
  });

  test("leaves only that side's goal", async () => {
    const app = await restoreAfterSetup(keptSide);
    expect(app.store.getRecords('goal')).toMatchObject([{ name: goalName }]);
  });

  test('counts earlier days at the old price', async () => {
    expect(readSavedAmount(await restoreAfterSetup(keptSide))).toBe('150.00');
  });

  test('keeps a reason that only the file has', async () => {
    expect(getProfile((await restoreAfterSetup(keptSide)).store).reason).toBe(
      'Old reason',
    );
  });

  test('is not changed by a second restore', async () => {
    const app = await restoreAfterSetup(keptSide);
    const records = readAllRecords(app);
    await restoreText(app, await exportText(oldApp));
    expect(readAllRecords(app)).toEqual(records);
  });
});

test('keeping the file takes back the past days that the new setup counted', async () => {
  const app = await restoreAfterSetup('file', {
    mode: 'stopped',
    daysSinceStop: '100',
  });
  expect(readSavedAmount(app)).toBe('150.00');
});

test('keeping the file does not double the sticks so far today', async () => {
  logSticks(oldApp, 3);
  expect(
    readDay(await restoreAfterSetup('file', { sticksToday: '4' })).stickCount,
  ).toBe(4);
});

test('a backup of the replaced setup brings that setup back', async () => {
  const app = setUpNewApp();
  const newSetupText = await exportText(app);
  await restoreText(app, await exportText(oldApp), { keptSide: 'file' });
  await restoreText(app, newSetupText, { keptSide: 'file' });
  expect(readDay(app).ceiling).toBe(12);
});

test('keeping the phone keeps a price that the file has deleted', async () => {
  const otherApp = setUpNewApp();
  const app = createEmptyApp();
  await restoreText(app, await exportText(otherApp));
  await restoreText(otherApp, await exportText(oldApp), { keptSide: 'file' });
  await restoreText(app, await exportText(otherApp), { keptSide: 'phone' });
  expect(getPricing(app.store, getRelativeDay(app)).packPrice).toBe('4.00');
});
