import { getCachedEntitlement } from '../../src/queries/entitlement';
import { getPlusStatus } from '../../src/rules/entitlement';
import { createBillingApp } from '../support/billingApp';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { readAllRecords } from '../support/readers';
import { completeSetup } from '../support/setupAnswers';
import { createTestApp } from '../support/testApp';
import { DAY_MS } from '../support/timeUnits';

let app;
let stopServices;

const flushPromises = () => new Promise(setImmediate);
const readStatus = ({ store, clock } = app) =>
  getPlusStatus(getCachedEntitlement(store), clock.getInstant());

async function enterForegroundAfter(durationMs) {
  app.advanceTime(durationMs);
  app.enterForeground();
  await flushPromises();
}

beforeEach(async () => {
  app = createBillingApp({
    history: { elapsedDays: 20 },
    keyValueStore: createFaultyKeyValueStore(),
  });
  stopServices = app.startServices();
  await flushPromises();
});

afterEach(() => stopServices());

test.each(['quarterly', 'annual', 'lifetime'])(
  'buying %s activates the paid tier',
  async productId => {
    await app.actions.purchaseProduct(productId);
    expect(readStatus()).toBe('active');
    expect(getCachedEntitlement(app.store).product).toBe(productId);
  },
);

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'refused'],
])(
  'a purchase with the outcome %s writes nothing',
  async (outcome, expected) => {
    const storedValues = app.keyValueStore.getEntries();
    app.billing.setOutcome(outcome);
    expect((await app.actions.purchaseProduct('annual')).value).toBe(expected);
    expect(app.keyValueStore.getEntries()).toEqual(storedValues);
  },
);

test.each([
  ['succeed', 'notFound'],
  ['fail', 'unreachable'],
])(
  'a restore without a purchase and with the outcome %s grants nothing',
  async (outcome, expected) => {
    app.billing.setOutcome(outcome);
    expect((await app.actions.restorePurchase()).value).toBe(expected);
    expect(readStatus()).toBe('free');
  },
);

test('a restore finds a purchase made on another phone', async () => {
  await app.billing.purchase('lifetime');
  await app.actions.restorePurchase();
  expect(readStatus()).toBe('active');
});

test('a check that started before a purchase does not override it', async () => {
  const staleEntitlement = await app.billing.getEntitlement();
  let resolveCheck;
  jest.spyOn(app.billing, 'getEntitlement').mockReturnValueOnce(
    new Promise(resolve => {
      resolveCheck = resolve;
    }),
  );
  app.enterForeground();
  await app.actions.purchaseProduct('annual');
  resolveCheck(staleEntitlement);
  await flushPromises();
  expect(readStatus()).toBe('active');
});

test('a purchase that could not be cached is picked up by a later check', async () => {
  app.keyValueStore.rejectWritesAfter(0);
  await app.actions.purchaseProduct('annual');
  await enterForegroundAfter(0);
  app.keyValueStore.rejectWritesAfter(Infinity);
  await enterForegroundAfter(0);
  expect(readStatus()).toBe('active');
});

describe('with a subscription', () => {
  beforeEach(() => app.actions.purchaseProduct('quarterly'));

  test.each([
    [7, 'active'],
    [8, 'unverified'],
    [-8, 'unverified'],
  ])('day %i offline has the status %s', async (dayCount, expected) => {
    app.billing.setOutcome('fail');
    await enterForegroundAfter(dayCount * DAY_MS);
    expect(readStatus(app.relaunchApp())).toBe(expected);
  });

  test('the paid tier returns with the store', async () => {
    app.billing.setOutcome('fail');
    await enterForegroundAfter(8 * DAY_MS);
    app.billing.setOutcome('succeed');
    await enterForegroundAfter(0);
    expect(readStatus()).toBe('active');
  });

  test('an app that stays open checks on a new day', async () => {
    app.advanceTime(8 * DAY_MS);
    await flushPromises();
    expect(readStatus()).toBe('active');
  });

  test('a refused purchase keeps the entitlement', async () => {
    const entitlement = getCachedEntitlement(app.store);
    app.billing.setOutcome('fail');
    await app.actions.purchaseProduct('lifetime');
    expect(getCachedEntitlement(app.store)).toBe(entitlement);
  });

  test('a lapse ends the paid tier and deletes no record', async () => {
    const records = readAllRecords(app);
    app.billing.setOutcome('lapse');
    await enterForegroundAfter(0);
    expect(readStatus()).toBe('lapsed');
    expect(readAllRecords(app)).toEqual(records);
  });

  test('it lapses when the store reports the end of its period', async () => {
    await enterForegroundAfter(92 * DAY_MS);
    expect(readStatus()).toBe('lapsed');
  });

  test('an erased store stays without it until setup is finished', async () => {
    app.store.eraseAll();
    await enterForegroundAfter(0);
    expect(readStatus()).toBe('free');
    app.actions.answerAgeGate(true);
    completeSetup(app);
    await flushPromises();
    expect(readStatus()).toBe('active');
  });

  test('a build without Billing grants nothing from the cache', () => {
    const releaseApp = createTestApp({ keyValueStore: app.keyValueStore });
    const stopReleaseServices = releaseApp.startServices();
    stopReleaseServices();
    expect(readStatus(releaseApp)).toBe('free');
  });
});
