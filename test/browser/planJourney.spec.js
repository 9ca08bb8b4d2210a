import { addDays } from '../../src/rules/days';
import { expect, test } from './support/fixtures';
import { startSetup } from './support/setupFlow';

const SETUP_DAY = '2027-01-13';

/** Returns a function that moves to the next morning and confirms yesterday with each given count. */
function createDayRunner(app) {
  let dayIndex = 0;
  return async function completeDays(stickCounts) {
    for (const stickCount of stickCounts) {
      dayIndex += 1;
      await app.resumeAt(`${addDays(SETUP_DAY, dayIndex)}T09:00:00+01:00`);
      await app.tapElement('confirm-yesterday');
      await app.fillField('field-day-count', String(stickCount));
      await app.tapElement('day-confirm');
      await expect(app.getElement('day-unconfirm')).toBeVisible();
      await app.tapElement('sheet-close');
    }
  };
}

test('a 28-day plan with a hard week, a hold, an adjustment, quit day and a slip', async ({
  app,
}) => {
  test.slow();
  const completeDays = createDayRunner(app);
  const stepTitle = app.getElement('next-step-title');
  await startSetup(app);

  await test.step('the first drop asks for a skip', async () => {
    await expect(stepTitle).toHaveText('Down to 19 on Friday');
    await app.tapElements(
      'next-step-action',
      'cue-coffee',
      'action-walk',
      'skip-save',
    );
    await expect(app.getElement('next-step')).toContainText(
      'Leave out the one with coffee. Walk',
    );
  });

  await test.step('a hard week leads to a hold', async () => {
    await completeDays([20, 19, 19, 18, 17, 17, 16, 18, 18, 17]);
    await expect(stepTitle).toHaveText('The plan can bend');
    await app.tapElements('next-step-action', 'hold-save');
    await completeDays([13, 13, 12]);
    await expect(app.getElement('today-ceiling')).toHaveText('13 sticks');
  });

  await test.step('three good days lead to an earlier quit day', async () => {
    await completeDays([9, 8, 8]);
    await expect(stepTitle).toHaveText('You are ahead');
    await app.tapElement('next-step-action');
    await app.fillField('field-plan-days', '12');
    await app.tapElements('plan-save', 'tab-plan');
    await expect(app.getElement('plan-quit-date')).toHaveText(
      'Zero on 10 February',
    );
    await expect(app.getElement('plan-streak')).toHaveText('6 days');
  });

  await test.step('the chart opens the first day with its original ceiling', async () => {
    await app.getElement('plan-chart').click({ position: { x: 32, y: 80 } });
    await expect(app.getElement('day-sheet')).toContainText(
      'Wednesday 13 January',
    );
    await expect(app.getElement('day-ceiling')).toHaveText('20');
    await app.tapElements('sheet-close', 'tab-today');
  });

  await test.step('the last days bring the get-ready list, then quit day', async () => {
    await completeDays([10, 9, 8, 7, 7, 6, 5, 4, 3]);
    await expect(stepTitle).toHaveText('Get ready');
    await completeDays([2, 1, 1]);
    await expect(stepTitle).toHaveText('Today is the day');
  });

  await test.step('a slip opens the slip plan and keeps the stick-free days', async () => {
    await completeDays([0, 0]);
    await app.tapElement('log-stick');
    await expect(app.getElement('stick-free-days')).toHaveText('2');
    await app.tapElement('next-step-action');
    await expect(app.getElement('slip-move')).toHaveText('Put the pack away');
  });
});

test('a stopped user can return to a gradual plan with their own starting ceiling', async ({
  app,
}) => {
  await app.openApp({ history: { mode: 'stopped', elapsedDays: 5 } });
  await app.tapElements('tab-plan', 'plan-adjust', 'mode-gradual');
  await app.fillField('field-start-ceiling', '6');
  await app.fillField('field-plan-days', '12');
  await app.tapElements('plan-save', 'tab-today');
  await expect(app.getElement('today-ceiling')).toHaveText('6 sticks');
});

test('leaving Adjust with edits asks first', async ({ app }) => {
  await app.openApp({ history: {} });
  await app.tapElements('tab-plan', 'plan-adjust');
  await app.fillField('field-plan-days', '12');
  await app.tapElements('back', 'dialog-cancel');
  await expect(app.getElement('field-plan-days')).toHaveValue('12');
});

test('a skip can be dropped from Plan', async ({ app, page }) => {
  await app.openApp({ history: {} });
  await app.tapElements('tab-plan', 'skip-add', 'cue-night', 'skip-save');
  await page.getByRole('button', { name: 'Night' }).click();
  await app.tapElement('skip-drop');
  await expect(app.getElement('skips')).toContainText('Pick one stick');
});

test('an untouched Adjust form saved after midnight keeps the quit date', async ({
  app,
}) => {
  await app.openApp({ history: {} });
  await app.tapElements('tab-plan', 'plan-adjust');
  await app.resumeAt('2027-01-14T08:00:00+01:00');
  await app.tapElement('plan-save');
  await expect(app.getElement('plan-quit-date')).toHaveText(
    'Zero on 12 February',
  );
});
