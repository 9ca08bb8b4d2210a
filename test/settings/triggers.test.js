import { getProfile } from '../../src/queries/profile';
import { createTriggerCue } from '../../src/rules/skips';
import { readDay } from '../support/readers';
import { createTestApp } from '../support/testApp';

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
