import { getPricing } from '../../src/queries/savings';
import { createCountAnswer, SKIPPED_ANSWER } from '../../src/rules/dayReview';
import { PRACTICES } from '../../src/rules/practices';
import { createTriggerCue } from '../../src/rules/skips';
import { getRelativeDay } from '../support/readers';
import {
  completeSetup,
  parseSetupFields,
  SETUP_FIELDS,
} from '../support/setupAnswers';

const STOPPED_FIELDS = { mode: 'stopped', daysSinceStop: '14' };
const SKIP = { cue: createTriggerCue('coffee'), actionId: 'walk' };

const DIARY_VALUES = {
  kind: 'stickLog',
  day: '2026-12-31',
  time: '2026-12-31T23:50:00.000+01:00',
  triggerId: null,
};

async function buyLifetime(app) {
  await app.actions.purchaseProduct('lifetime');
  return [];
}

function startFinishedSos(app) {
  const { session } = app.actions.startSos().value;
  app.advanceTime(180_000);
  return session;
}

/** Actions that run on a fresh install. Each function prepares the app and returns the action's arguments. */
export const FRESH_INSTALL_CASES = {
  answerAgeGate: () => [true],
  saveSetupDraft: () => [{ stepIndex: 3, fields: SETUP_FIELDS }],
  finishSetup: app => [parseSetupFields(app, STOPPED_FIELDS).values],
  countPastDays(app) {
    completeSetup(app, { ...STOPPED_FIELDS, countsPastDays: false });
    return [];
  },
  uncountPastDays(app) {
    completeSetup(app, STOPPED_FIELDS);
    return [];
  },
};

/** Actions that run on a history with a reached goal. */
export const HISTORY_CASES = {
  logStick: () => [],
  logCraving: () => [],
  undoLastLog(app) {
    app.actions.logStick();
    return [];
  },
  setEntryTrigger: app => [app.actions.logStick().value, 'coffee'],
  addTrigger: () => ['Tea'],
  confirmDay: app => [getRelativeDay(app, -14), 4],
  unconfirmDay: app => [getRelativeDay(app, -14)],
  skipDay: app => [getRelativeDay(app, -14)],
  answerDays: app => [
    [-15, -14, -9, -8, -7, -1].map(offset => ({
      day: getRelativeDay(app, offset),
      ...(offset === -8 ? SKIPPED_ANSWER : createCountAnswer(1)),
    })),
  ],
  adjustPlan: app => [
    { mode: 'gradual', quitDate: getRelativeDay(app, 5), startCeiling: 1 },
  ],
  holdPlan: () => [3],
  saveSkip: () => [SKIP],
  removeSkip(app) {
    app.actions.saveSkip(SKIP);
    return [app.store.getRecords('skip')[0].id];
  },
  snoozeStep: () => ['nextDrop'],
  markSkipsSeen: () => [],
  updateProfile: () => [{ reason: 'Stairs' }],
  updateSettings: () => [{ theme: 'dark' }],
  saveGoal: () => [{ name: 'Bike', target: '300.00', currency: 'EUR' }],
  removeGoal: app => [app.store.getRecords('goal')[0].id],
  completeGoal: () => [],
  changePricingFromToday: () => [{ packPrice: '12.00' }],
  correctPricing: app => [
    getPricing(app.store, getRelativeDay(app)).id,
    { baselineDaily: 30 },
  ],
  startSos: () => [],
  endSos: app => [startFinishedSos(app), 'walk'],
  saveCheckIn: app => [
    startFinishedSos(app),
    { intensity: 1, mood: 2, confidence: 3, note: 'Fine' },
  ],
  closeCheckIn: () => [],
  renameTrigger: app => [app.actions.addTrigger('Tea').value, 'Green tea'],
  removeTrigger: app => [app.actions.addTrigger('Tea').value],
  addDiaryEntry: () => [DIARY_VALUES],
  updateDiaryEntry: app => [app.actions.logStick().value, DIARY_VALUES],
  removeDiaryEntry: app => [app.actions.logStick().value],
  completePractice: () => [PRACTICES[0].id],
  purchaseProduct: () => ['lifetime'],
  restorePurchase: buyLifetime,
  refreshEntitlement: buyLifetime,
};

/** These make many commits or none. test/data/ and test/sync/ interrupt the ones that write. */
export const MULTI_COMMIT_ACTIONS = [
  'restoreBackup',
  'readBackup',
  'exportRecords',
  'deleteLocalData',
  'requestLoginCode',
  'signIn',
  'signOut',
  'deleteAccount',
  'syncRecords',
  'choosePlan',
  'dismissSyncBanner',
];
