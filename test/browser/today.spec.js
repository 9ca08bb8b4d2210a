import { doubleTapElement } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { LONG_ABSENCE } from './support/samples';
import { logSticks } from './support/setupFlow';

const FIVE_YESTERDAY = {
  elapsedDays: 1,
  getStickCount: ({ isToday }) => (isToday ? 0 : 5),
};

test('acceptance 3: day 5 of a 10-day plan from 20 has a ceiling of 10', async ({
  app,
}) => {
  await app.openApp({ history: { planDays: 10, elapsedDays: 5 } });
  await expect(app.getElement('today-ceiling')).toHaveText('10 sticks');
});

test('acceptance 4: Undo restores the count', async ({ app }) => {
  await app.openApp({ history: {} });
  await logSticks(app, 2);
  await app.tapElement('undo');
  await expect(app.getElement('today-count')).toHaveText('1');
});

test('the undo bar goes after 10 s', async ({ app, page }) => {
  await app.openApp({ history: {} });
  await app.tapElement('log-stick');
  await expect(app.getElement('undo')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.getElement('undo')).toHaveCount(0, { timeout: 2000 });
});

test('the undo bar does not move the log buttons', async ({ app }) => {
  await app.openApp({ history: {} });
  await app.page.evaluate(() => document.fonts.ready);
  const { y } = await app.getElement('log-stick').boundingBox();
  await app.tapElement('log-stick');
  await expect(app.getElement('undo')).toBeVisible();
  expect(await app.getElement('log-stick').boundingBox()).toMatchObject({ y });
});

test('acceptance 5: confirming yesterday saves 7.50, and un-confirming takes it back', async ({
  app,
}) => {
  await app.openApp({
    history: { ...FIVE_YESTERDAY, isConfirmed: () => false },
  });
  for (const [buttonId, amount, avoidedCount] of [
    ['confirm-yesterday', '€7.50', '15'],
    ['unconfirm-yesterday', '€0.00', '0'],
  ]) {
    await app.tapElement('tab-today');
    await app.tapElement(buttonId);
    await app.tapElement('tab-savings');
    await expect(app.getElement('savings-money')).toHaveText(amount);
    await expect(app.getElement('savings-avoided')).toHaveText(avoidedCount);
  }
});

test('acceptance 12: going over the ceiling shows support and keeps earlier savings', async ({
  app,
}) => {
  await app.openApp({
    history: {
      elapsedDays: 1,
      getStickCount: ({ isToday }) => (isToday ? 20 : 5),
    },
  });
  await app.tapElement('log-stick');
  await expect(app.getElement('next-step-title')).toHaveText(
    'A hard day. Your progress stays.',
  );
  await app.tapElement('tab-savings');
  await expect(app.getElement('savings-money')).toHaveText('€7.50');
});

test('an open app turns to the new day at midnight', async ({ app, page }) => {
  await app.openApp({
    time: '2027-01-13T23:55:00+01:00',
    history: { getStickCount: () => 5 },
  });
  await expect(app.getElement('today-count')).toHaveText('5');
  await page.clock.fastForward('06:00');
  await expect(app.getElement('today-count')).toHaveText('0');
  await expect(app.getElement('prompt-yesterday')).toContainText('5 sticks');
});

test('the pacing step ends by itself at its time', async ({ app, page }) => {
  await app.openApp({
    time: '2027-01-13T13:12:00+01:00',
    history: { baselineDaily: 14, planDays: 180 },
  });
  await app.tapElement('log-stick');
  await expect(app.getElement('next-step-title')).toHaveText(
    'Wait until 14:20',
  );
  await page.clock.fastForward('01:08:00');
  await expect(app.getElement('next-step-title')).toHaveText(
    'Pick something to save for',
  );
});

test('a long press logs one stick with a new custom trigger', async ({
  app,
}) => {
  await app.openApp({ history: {} });
  await app.getElement('log-stick').click({ delay: 1200 });
  await app.fillField('field-trigger', 'Phone call');
  await app.tapElement('trigger-add');
  await expect(app.getElement('last-log')).toContainText('Phone call');
  await expect(app.getElement('today-count')).toHaveText('1');
});

test('a trigger can be attached by role and name, without a long press or a time limit', async ({
  app,
  page,
}) => {
  await app.openApp({ history: {} });
  await page.getByRole('button', { name: 'Log craving' }).click();
  await page.clock.fastForward('05:00');
  await page.getByRole('button', { name: 'Add a trigger' }).click();
  await page.getByRole('radio', { name: 'Stress' }).click();
  await expect(app.getElement('last-log')).toContainText('Stress');
});

test('with 200% text on a 320-point screen, the log buttons and SOS are fully in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp({ history: {} });
  await app.setTextScale(2);
  for (const testId of ['log-stick', 'log-craving', 'tab-sos']) {
    await expect(app.getElement(testId)).toBeInViewport({ ratio: 1 });
    await app.tapElement(testId);
  }
});

test('the day sheet confirms a corrected count', async ({ app }) => {
  await app.openApp({
    history: { ...FIVE_YESTERDAY, isConfirmed: () => false },
  });
  await app.tapElement('edit-yesterday');
  await app.fillField('field-day-count', '8');
  await app.tapElement('day-confirm');
  await expect(app.getElement('confirmation-effect')).toContainText(
    '€6.00 added',
  );
});

test('the review counts only the days that the user answers', async ({
  app,
}) => {
  await app.openApp({ history: LONG_ABSENCE });
  await app.tapElement('next-step-action');
  await expect(app.getElement('review-save')).toBeDisabled();
  await app.tapElement('review-all-skip');
  await app.tapElement('review-2027-01-12-zero');
  await app.tapElement('review-save');
  await expect(app.getElement('confirmation-effect')).toContainText(
    '€10.00 added',
  );
});

test('"About" for all empty days starts at the usual count, which saves nothing', async ({
  app,
}) => {
  await app.openApp({ history: { ...LONG_ABSENCE, planDays: 60 } });
  await app.tapElements('next-step-action', 'review-all-count', 'review-save');
  await expect(app.getElement('confirmation-effect')).toContainText(
    '€0.00 added',
  );
});

test('the review confirms all logged days at once', async ({ app }) => {
  await app.openApp({
    history: { ...FIVE_YESTERDAY, elapsedDays: 4, isConfirmed: () => false },
  });
  await app.tapElements('next-step-action', 'review-as-logged', 'review-save');
  await expect(app.getElement('confirmation-effect')).toContainText(
    '€30.00 added',
  );
});

test('a double tap on "Not now" puts off one step', async ({ app }) => {
  await app.openApp({ history: {} });
  await doubleTapElement(app, 'next-step-snooze', 150);
  await expect(app.getElement('next-step-title')).toHaveText(
    'Pick something to save for',
  );
});

test('a double tap on a closing button does not start SOS', async ({ app }) => {
  await app.openApp({ history: {} });
  await app.tapElements('tab-plan', 'plan-hold');
  await doubleTapElement(app, 'hold-save', 150);
  await expect(app.getElement('plan-quit-date')).toHaveText(
    'Zero on 15 February',
  );
});

test('closing the day sheet with an edited count asks first', async ({
  app,
}) => {
  await app.openApp({
    history: { ...FIVE_YESTERDAY, isConfirmed: () => false },
  });
  await app.tapElement('edit-yesterday');
  await app.fillField('field-day-count', '8');
  await app.tapElements('sheet-close', 'dialog-cancel');
  await expect(app.getElement('field-day-count')).toHaveValue('8');
});
