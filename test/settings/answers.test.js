import { getProfile } from '../../src/queries/profile';
import { getStopDate } from '../../src/queries/stopDate';
import { createTriggerCue } from '../../src/rules/skips';
import { createEmptyApp } from '../support/backups';
import { getRelativeDay, readDay, readSavedAmount } from '../support/readers';
import { completeSetup } from '../support/setupAnswers';
import { createTestApp } from '../support/testApp';
import { DAY_MS } from '../support/timeUnits';

describe('a custom trigger', () => {
  let app;
  let triggerId;

  beforeEach(() => {
    app = createTestApp({ history: {} });
    triggerId = app.actions.addTrigger('Tea').value;
  });

  test('keeps its id when renamed', () => {
    app.actions.renameTrigger(triggerId, 'Green tea');
    expect(app.store.getRecords('trigger')).toMatchObject([
      { id: triggerId, label: 'Green tea' },
    ]);
  });

  test('leaves the main triggers and the skips when removed', () => {
    app.actions.updateProfile({ mainTriggerIds: ['coffee', triggerId] });
    app.actions.saveSkip({
      cue: createTriggerCue(triggerId),
      actionId: 'walk',
    });
    app.actions.removeTrigger(triggerId);
    expect(getProfile(app.store).mainTriggerIds).toEqual(['coffee']);
    expect(app.store.getRecords('skip')).toEqual([]);
  });

  test('does not take its entries with it', () => {
    app.actions.logStick({ triggerId });
    app.actions.removeTrigger(triggerId);
    expect(readDay(app).stickCount).toBe(1);
  });
});

describe('the stop date', () => {
  function setUpStoppedApp(countsPastDays) {
    const app = createEmptyApp();
    completeSetup(app, {
      mode: 'stopped',
      daysSinceStop: '10',
      countsPastDays,
    });
    return app;
  }

  test.each([
    [12, true, '120.00'],
    [4, true, '40.00'],
    [12, false, '0.00'],
  ])(
    'corrected from 10 to %i days ago, with past days counted: %s, gives %s',
    (daysAgo, countsPastDays, expectedAmount) => {
      const app = setUpStoppedApp(countsPastDays);
      app.actions.correctStopDate(getRelativeDay(app, -daysAgo));
      expect(getStopDate(app.store, getRelativeDay(app)).daysAgo).toBe(daysAgo);
      expect(readSavedAmount(app)).toBe(expectedAmount);
    },
  );

  test('moved later takes back the milestones that the removed days gave', () => {
    const app = setUpStoppedApp(true);
    const stopServices = app.startServices();
    expect(app.store.getRecords('milestone')).toHaveLength(3);
    app.actions.correctStopDate(getRelativeDay(app, -4));
    stopServices();
    expect(app.store.getRecords('milestone')).toHaveLength(2);
  });

  test('cannot be later than the setup day', () => {
    const app = setUpStoppedApp(true);
    app.advanceTime(3 * DAY_MS);
    expect(getStopDate(app.store, getRelativeDay(app)).daysAgoRange.min).toBe(
      3,
    );
  });
});
