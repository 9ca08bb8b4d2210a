import { expect, test } from './support/fixtures';
import { buyLifetime } from './support/progressFlow';

test('acceptance 6: SOS runs offline and unpaid, saves its check-in and earns the first badge', async ({
  app,
  page,
  context,
}) => {
  await app.openApp({ history: {} });
  await expect(app.getElement('tab-sos')).toBeVisible();
  await context.setOffline(true);
  await app.tapElement('tab-sos');
  await page.clock.fastForward(160_000);
  await expect(app.getElement('sos-remaining')).toHaveText(/^0:[0-2]\d$/);
  await page.clock.fastForward(20_000);
  await app.tapElements(
    'checkin-intensity-3',
    'checkin-mood-4',
    'checkin-confidence-5',
    'checkin-save',
    'tab-progress',
    'open-diary',
  );
  await expect(app.getElement('diary-checkIn')).toContainText(
    'Craving 3 · Mood 4 · Confidence 5',
  );
  await app.tapElements('back', 'open-milestones');
  await expect(app.getElement('milestone-firstSos')).toContainText(
    'Earned 13 Jan 2027',
  );
});

test('acceptance 8: a paid user with 5 check-ins sees "5 of 7 needed"', async ({
  app,
}) => {
  await app.openApp({ history: { elapsedDays: 4, getCheckInCount: () => 1 } });
  await app.tapElement('tab-progress');
  await buyLifetime(app);
  await expect(app.getElement('averages-needed')).toHaveText('5 of 7 needed');
});

test('a free user sees neither the check-in count nor the ratings', async ({
  app,
}) => {
  await app.openApp({ history: { elapsedDays: 9, getCheckInCount: () => 1 } });
  await app.tapElement('tab-progress');
  await expect(app.getElement('insights-lock')).toBeVisible();
  await expect(app.getElement('check-ins')).toHaveCount(0);
  await expect(app.getElement('ratings-chart')).toHaveCount(0);
});

test('the next step leads through a practice to Milestones', async ({
  app,
}) => {
  await app.openApp({
    history: {
      mode: 'stopped',
      elapsedDays: 5,
      goal: { name: 'Bike', target: '500.00' },
    },
  });
  const stepTitle = app.getElement('next-step-title');
  await expect(stepTitle).toHaveText('What do I need?');
  await app.tapElements('next-step-action', 'practice-finish', 'practice-done');
  await expect(stepTitle).toHaveText('2 stick-free days to your next badge');
  await app.tapElement('next-step-action');
  await expect(app.getElement('milestone-zeroDays7')).toContainText(
    '2 days to go',
  );
});

test('a double tap on Finish records one practice', async ({ app }) => {
  await app.openApp({ history: {} });
  await app.tapElements('tab-progress', 'open-practices', 'practice-start');
  await app.getElement('practice-finish').dblclick();
  await app.tapElement('practice-done');
  await expect(app.getElement('practice-count')).toContainText(
    '1 practice so far',
  );
});
