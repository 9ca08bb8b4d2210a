import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp({
    history: {
      mode: 'stopped',
      elapsedDays: 2,
      profile: { reason: 'For the stairs' },
    },
  });
  await app.tapElement('tab-sos');
  await expect(app.getElement('reason')).toHaveText('For the stairs');
});

test('an action shows at 60 s, and "Another" changes it', async ({
  app,
  page,
}) => {
  await expect(app.getElement('sos-action')).toHaveCount(0);
  await page.clock.fastForward(60_000);
  await expect(app.getElement('sos-action')).toContainText('cold water');
  await app.tapElement('sos-another');
  await expect(app.getElement('sos-action')).toContainText('Walk');
});

test('the check-in shows when the phone wakes after the three minutes', async ({
  app,
}) => {
  await app.resumeAt('2027-01-13T12:06:40+01:00');
  await expect(app.getElement('checkin-save')).toBeVisible();
});

test('the pause resumes after the app is killed', async ({ app, page }) => {
  await page.clock.fastForward(70_000);
  await page.reload();
  await expect(app.getElement('sos-remaining')).toHaveText(/^1:[2-5]\d$/);
});

test('ending early returns to Today with one craving', async ({ app }) => {
  await app.tapElement('sos-end');
  await expect(app.getElement('today-cravings')).toHaveText('1');
});

test('a check-in with a missing rating stays open with an error', async ({
  app,
  page,
}) => {
  await page.clock.fastForward(180_000);
  await app.tapElement('checkin-intensity-0');
  await app.tapElement('checkin-mood-4');
  await app.tapElement('checkin-save');
  await expect(app.getElement('field-error')).toHaveCount(1);
});

test('a skipped check-in does not reopen at the next launch', async ({
  app,
  page,
}) => {
  await page.clock.fastForward(180_000);
  await app.tapElements('checkin-skip', 'tab-today');
  await page.reload();
  await app.tapElement('log-craving');
  await expect(app.getElement('today-cravings')).toHaveText('2');
});
