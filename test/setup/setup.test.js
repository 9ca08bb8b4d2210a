import { getSetupDraft, previewFirstStep } from '../../src/queries/setup';
import { parseInteger } from '../../src/rules/input/parseInteger';
import { parseText } from '../../src/rules/input/parseText';
import {
  getReachableStepIndex,
  listSetupStepIds,
} from '../../src/rules/setup/steps';
import { createTriggerCue } from '../../src/rules/skips';
import { parseTriggerLabel } from '../../src/rules/triggers';
import {
  getRelativeDay,
  readAllRecords,
  readDay,
  readNextStep,
  readSavedAmount,
} from '../support/readers';
import {
  completeSetup,
  parseSetupFields,
  SETUP_FIELDS,
} from '../support/setupAnswers';
import { createTestApp } from '../support/testApp';

let app;
beforeEach(() => {
  app = createTestApp();
});

test.each(['gradual', 'quit_now', 'stopped'])('%s setup has 16 steps', mode => {
  expect(new Set(listSetupStepIds(mode)).size).toBe(16);
});

test('every answer is stored in its record', () => {
  completeSetup(app, {
    planDays: '10',
    reason: ' My lungs ',
    goalName: 'Bike',
    goalTarget: '30',
    mainTriggerIds: ['coffee'],
    favoriteActionId: 'walk',
    skipCue: createTriggerCue('coffee'),
    wakeMinute: 360,
    eveningReminderEnabled: true,
  });
  expect(readAllRecords(app)).toMatchObject([
    { kind: 'goal', name: 'Bike', target: '30.00', currency: 'EUR' },
    {
      kind: 'plan',
      mode: 'gradual',
      startDate: '2027-01-13',
      quitDate: '2027-01-23',
      baselineDaily: 20,
    },
    {
      kind: 'pricing',
      baselineDaily: 20,
      packSize: 20,
      packPrice: '10.00',
      currency: 'EUR',
    },
    {
      kind: 'profile',
      reason: 'My lungs',
      countryCode: 'IE',
      mainTriggerIds: ['coffee'],
      favoriteActionId: 'walk',
      wakeMinute: 360,
    },
    { kind: 'settings', eveningReminderEnabled: true },
    { kind: 'skip', triggerId: 'coffee', actionId: 'walk' },
  ]);
});

test('sticks used before a quit-now setup count but do not make the day over', () => {
  completeSetup(app, { mode: 'quit_now', sticksToday: '4' });
  expect(readDay(app)).toMatchObject({
    stickCount: 4,
    ceiling: 0,
    isOver: false,
  });
});

test.each([
  { skipCue: createTriggerCue('coffee') },
  { mode: 'quit_now', sticksToday: '4' },
  { mode: 'stopped', daysSinceStop: '120', goalName: 'Book', goalTarget: '20' },
])('the summary shows the step that Today then shows, for %j', fields => {
  const preview = previewFirstStep(
    app.store,
    parseSetupFields(app, fields).values,
    app.clock.getNow(),
  );
  completeSetup(app, fields);
  expect(preview.id).toBe(readNextStep(app).id);
});

describe('stopped 120 days ago, with the days counted', () => {
  beforeEach(() => {
    completeSetup(app, { mode: 'stopped', daysSinceStop: '120' });
  });

  test('saves 1,200.00', () => {
    expect(readSavedAmount(app)).toBe('1200.00');
  });

  test.each([
    [100, '1000.00'],
    [150, '1500.00'],
  ])(
    'correcting the stop date to %i days ago gives %s',
    (dayCount, expected) => {
      app.actions.adjustPlan({
        mode: 'stopped',
        quitDate: getRelativeDay(app, -dayCount),
      });
      expect(readSavedAmount(app)).toBe(expected);
    },
  );

  test('a new quit day after a slip keeps the counted days', () => {
    app.setTime('2027-02-01T12:00:00+01:00');
    app.actions.adjustPlan({ mode: 'stopped', quitDate: '2027-01-30' });
    expect(readSavedAmount(app)).toBe('1200.00');
  });

  test('undoing the count gives 0 after the clock is set back', () => {
    app.setTime('2027-01-03T12:00:00+01:00');
    app.actions.uncountPastDays();
    expect(readSavedAmount(app)).toBe('0.00');
  });

  test('undoing the count gives 0', () => {
    app.actions.uncountPastDays();
    expect(readSavedAmount(app)).toBe('0.00');
  });

  test('undoing and counting again keeps a day that the user corrected', () => {
    app.actions.confirmDay(getRelativeDay(app, -5), 10);
    app.actions.uncountPastDays();
    app.actions.countPastDays();
    expect(readSavedAmount(app)).toBe('1195.00');
  });

  test('a new price on the setup day leaves the earlier days unchanged', () => {
    app.actions.changePricingFromToday({ packPrice: '12.00' });
    expect(readSavedAmount(app)).toBe('1200.00');
  });
});

describe('a draft', () => {
  test('keeps its stop date when it is resumed days later', () => {
    app.actions.saveSetupDraft({
      stepIndex: 8,
      fields: { ...SETUP_FIELDS, mode: 'stopped', daysSinceStop: '10' },
    });
    expect(
      getSetupDraft(app.store, getRelativeDay(app, 2), 'IE').fields
        .daysSinceStop,
    ).toBe('12');
  });

  test('keeps its quit date when it is resumed days later', () => {
    app.actions.saveSetupDraft({ stepIndex: 8, fields: SETUP_FIELDS });
    expect(
      getSetupDraft(app.store, getRelativeDay(app, 2), 'IE').fields.planDays,
    ).toBe('26');
  });

  test('resumes at the first step whose answer is invalid', () => {
    const fields = { ...SETUP_FIELDS, packPrice: '' };
    expect(
      getReachableStepIndex(
        { stepIndex: 12, fields },
        parseSetupFields(app, fields).errors,
      ),
    ).toBe(5);
  });

  test('asks for the currency when the locale names no country', () => {
    expect(
      getSetupDraft(app.store, getRelativeDay(app), 'UN').fields,
    ).toMatchObject({ countryCode: null, currency: '' });
  });
});

test.each([
  [' 20 ', 20],
  ['２０', 20],
  ['020', 20],
  ['', 'integerRequired'],
  ['2.5', 'integerInvalid'],
  ['1e1', 'integerInvalid'],
  ['0', 'integerOutOfRange'],
  ['101', 'integerOutOfRange'],
])('the count %j parses to %s', (text, expected) => {
  const { value, error } = parseInteger(text, { min: 1, max: 100 });
  expect(value ?? error.code).toBe(expected);
});

test.each([
  ['a\u0000b', 'ab'],
  ['a\ud83d', 'a'],
  ['😀😀😀', '😀😀😀'],
  ['  ', null],
])('the text %j parses to %j', (text, expected) => {
  expect(parseText(text, { maxLength: 3 })).toEqual({ value: expected });
});

describe('a custom trigger', () => {
  const triggers = Array.from({ length: 15 }, (_, index) => ({
    id: `id${index}`,
    label: `Label ${index}`,
    preset: false,
  }));

  test('with an existing label in another case is that trigger', () => {
    expect(parseTriggerLabel(' label  3 ', triggers).value.existingId).toBe(
      'id3',
    );
  });

  test('is rejected as the sixteenth', () => {
    expect(parseTriggerLabel('Tea', triggers).error.code).toBe(
      'tooManyTriggers',
    );
  });

  test('is rejected at 21 characters', () => {
    expect(parseTriggerLabel('x'.repeat(21), []).error.code).toBe(
      'textTooLong',
    );
  });
});
