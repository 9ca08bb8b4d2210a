import { expect, test } from './support/fixtures';
import { fillGoal, logSticks, startSetup } from './support/setupFlow';

test('a new user sets up a plan, logs, confirms the day and sees the goal move', async ({
  app,
  page,
}) => {
  await startSetup(app, {
    answers: {
      7: () => app.fillField('field-plan-days', '10'),
      10: () => fillGoal(app, 'Concert', '30.00'),
    },
  });
  await logSticks(app, 5);
  await app.resumeAt('2027-01-14T09:00:00+01:00');
  await page.reload();
  await app.tapElement('confirm-yesterday');

  await expect(app.getElement('today-ceiling')).toHaveText('18 sticks');
  await expect(app.getElement('next-step-title')).toHaveText(
    'Down to 16 tomorrow',
  );
  await expect(app.getElement('confirmation-effect')).toContainText(
    'Concert: from 0% to 25%',
  );
  await app.tapElement('tab-savings');
  await expect(app.getElement('savings-money')).toHaveText('€7.50');
  await expect(app.getElement('goal-percent')).toHaveText('25%');
});
