import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { getAppPhase } from '../../src/queries/appPhase';
import { getPricing } from '../../src/queries/savings';
import { setUpBackend, startTestBackend } from '../server/support/testBackend';
import {
  getRelativeDay,
  logSticks,
  readDay,
  readSavedAmount,
} from '../support/readers';
import { completeSetup } from '../support/setupAnswers';
import { MINUTE_MS } from '../support/timeUnits';
import { readSyncedRecords } from './support/storedVersions';
import {
  createTestPhone,
  listUploadedRecords,
  readSyncStatus,
  syncInTurn,
} from './support/testPhone';

const backend = setUpBackend(startTestBackend);
const LONG_HISTORY = { elapsedDays: 80, planDays: 180 };

function createFreshPhone() {
  const phone = createTestPhone(backend);
  phone.actions.answerAgeGate(true);
  return phone;
}

function collectProgress(phone) {
  const reports = new Set();
  phone.sync.activity.subscribe(
    ({ progress }) => progress && reports.add(progress),
  );
  return reports;
}

test('setup ends only after the last page', async () => {
  const oldPhone = createTestPhone(backend, { history: LONG_HISTORY });
  const newPhone = createFreshPhone();
  const amountsShown = new Set();
  newPhone.store.subscribe(() => {
    if (getAppPhase(newPhone.store) === 'main') {
      amountsShown.add(readSavedAmount(newPhone));
    }
  });
  await newPhone.signIn(await oldPhone.signIn());
  expect([...amountsShown]).toEqual([readSavedAmount(oldPhone)]);
});

test('a long first sync reports progress in both directions', async () => {
  const oldPhone = createTestPhone(backend, { history: LONG_HISTORY });
  const newPhone = createFreshPhone();
  const reports = [oldPhone, newPhone].map(collectProgress);
  await newPhone.signIn(await oldPhone.signIn());
  const [upload, download] = reports.map(progress => [...progress]);
  expect([upload[0].direction, download[0].direction]).toEqual([
    'upload',
    'download',
  ]);
  for (const [earlier, later] of [upload, download]) {
    expect(later.percent).toBeGreaterThan(earlier.percent);
  }
});

test("a phone that has a copy of the account's plan is not asked to choose", async () => {
  const oldPhone = createTestPhone(backend, { history: {} });
  const keyValueStore = createMemoryKeyValueStore(
    oldPhone.keyValueStore.getEntries(),
  );
  const newPhone = createTestPhone(backend, { keyValueStore });
  await newPhone.signIn(await oldPhone.signIn());
  expect(readSyncStatus(newPhone)).toBe('idle');
});

test('a phone that signed in to an empty account is asked once both have a plan', async () => {
  const newPhone = createFreshPhone();
  await createTestPhone(backend, { history: {} }).signIn(
    await newPhone.signIn(),
  );
  completeSetup(newPhone);
  await newPhone.syncRecords();
  expect(readSyncStatus(newPhone)).toBe('choosePlan');
});

describe('a phone with its own plan', () => {
  let oldPhone;
  let newPhone;
  let savedAmount;

  async function signInAfterSetup(setupFields) {
    oldPhone = createTestPhone(backend, {
      history: { elapsedDays: 10, getStickCount: () => 5 },
    });
    savedAmount = readSavedAmount(oldPhone);
    newPhone = createFreshPhone();
    newPhone.advanceTime(MINUTE_MS);
    completeSetup(newPhone, {
      baselineDaily: '8',
      packPrice: '12',
      ...setupFields,
    });
    await newPhone.signIn(await oldPhone.signIn());
  }

  async function choosePlan(keptSide) {
    newPhone.actions.choosePlan(keptSide);
    await syncInTurn(newPhone, oldPhone);
    expect(readSyncedRecords(newPhone)).toEqual(readSyncedRecords(oldPhone));
  }

  const readPackPrice = () =>
    getPricing(oldPhone.store, getRelativeDay(oldPhone)).packPrice;

  test('keeps it and uploads nothing until the user chooses, also after a relaunch', async () => {
    await signInAfterSetup();
    const relaunchedPhone = newPhone.relaunchApp();
    await relaunchedPhone.actions.syncRecords();
    expect(readSyncStatus(relaunchedPhone)).toBe('choosePlan');
    expect(readDay(relaunchedPhone).ceiling).toBe(8);
    expect(listUploadedRecords(newPhone)).toEqual([]);
  });

  test("takes the account's ceiling and price, and keeps its own logs", async () => {
    await signInAfterSetup();
    logSticks(newPhone, 2);
    await choosePlan('account');
    expect(readDay(newPhone)).toMatchObject({ ceiling: 14, stickCount: 7 });
    expect(readPackPrice()).toBe('10.00');
  });

  test("can keep its own, while earlier days keep the account's ceiling and savings", async () => {
    await signInAfterSetup();
    await choosePlan('phone');
    expect([readDay(oldPhone, -10).ceiling, readDay(oldPhone).ceiling]).toEqual(
      [20, 8],
    );
    expect([readPackPrice(), readSavedAmount(oldPhone)]).toEqual([
      '12.00',
      savedAmount,
    ]);
  });

  test("does not count its setup's sticks on top of the account's", async () => {
    await signInAfterSetup({ sticksToday: '5' });
    await choosePlan('account');
    expect(readDay(oldPhone).stickCount).toBe(5);
  });

  test("takes back its setup's counted days without un-confirming the account's", async () => {
    await signInAfterSetup({
      mode: 'stopped',
      daysSinceStop: '30',
      countsPastDays: true,
    });
    expect(newPhone.store.getSummary().setupCountedDayCount).toBe(30);
    await choosePlan('account');
    expect(readSavedAmount(oldPhone)).toBe(savedAmount);
  });

  test('keeps its price with a plan that the account had discarded', async () => {
    await signInAfterSetup();
    const entries = newPhone.keyValueStore.getEntries();
    await choosePlan('account');
    newPhone = createTestPhone(backend, {
      keyValueStore: createMemoryKeyValueStore(entries),
      keychain: newPhone.keychain,
    });
    await newPhone.syncRecords();
    await choosePlan('phone');
    expect(readPackPrice()).toBe('12.00');
  });

  test('does not undo a price correction made while it waited for the choice', async () => {
    await signInAfterSetup();
    oldPhone.actions.correctPricing(
      oldPhone.store.getRecords('pricing')[0].id,
      { packPrice: '11.00' },
    );
    await oldPhone.syncRecords();
    await choosePlan('account');
    expect(readPackPrice()).toBe('11.00');
  });
});
