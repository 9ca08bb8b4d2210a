import { doubleTapElement } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { runSetup, startSetup } from './support/setupFlow';

test('acceptance 1: "No" at the age gate blocks the app, also after a relaunch', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapElement('age-no');
  await page.reload();
  await expect(app.getElement('age-blocked')).toBeVisible();
});

for (const gapMs of [0, 50, 250]) {
  test(`acceptance 2: two taps on Next ${gapMs} ms apart advance one step`, async ({
    app,
    page,
  }) => {
    await startSetup(app, { untilStep: 2 });
    await doubleTapElement(app, 'setup-next', gapMs);
    await page.reload();
    await expect(app.getElement('setup-step')).toHaveText('3/16');
  });
}

test('a double tap on the last step does not press the SOS button behind it', async ({
  app,
  page,
}) => {
  await startSetup(app, { untilStep: 16 });
  await doubleTapElement(app, 'setup-next', 150);
  await page.reload();
  await expect(app.getElement('today-count')).toHaveText('0');
  await expect(app.getElement('last-log')).toHaveCount(0);
});

test('an invalid price shows an inline error and the form stays', async ({
  app,
}) => {
  await startSetup(app, { untilStep: 6 });
  for (const text of ['0', '1000', '-5', '1e2', '7.6.0', '']) {
    await app.fillField('field-pack-price', text);
    await app.tapElement('setup-next');
    await expect(app.getElement('field-error')).toBeVisible();
    await expect(app.getElement('setup-step')).toHaveText('6/16');
  }
});

test('Back and a relaunch keep the answers', async ({ app, page }) => {
  await startSetup(app, { untilStep: 6 });
  await app.fillField('field-pack-price', '7,6');
  await app.tapElement('setup-back');
  await page.reload();
  await runSetup(app, { fromStep: 5, untilStep: 6 });
  await expect(app.getElement('pack-spend')).toHaveText(
    '€228.00 every 30 days',
  );
});

test('picking a country sets its currency', async ({ app }) => {
  await startSetup(app, { untilStep: 5 });
  await app.fillField('field-country', 'japa');
  await app.tapElement('country-JP');
  await expect(app.getElement('field-currency')).toHaveValue('JPY');
});

test('a long wait for the first drop can be shortened', async ({ app }) => {
  await startSetup(app, {
    untilStep: 8,
    answers: {
      4: () => app.fillField('field-baseline', '5'),
      7: () => app.fillField('field-plan-days', '180'),
    },
  });
  await expect(app.getElement('first-drop')).toContainText('36 days at 5');
  await app.tapElement('shorten-plan');
  await expect(app.getElement('first-drop')).toContainText(
    'to 4 on 20 January',
  );
});

test('the calendar sets the days until quit day', async ({ app }) => {
  await startSetup(app, { untilStep: 7 });
  await app.tapElement('calendar-2027-02-01');
  await expect(app.getElement('field-plan-days')).toHaveValue('19');
});

test('a user who stopped 120 days ago can take back the count of those days', async ({
  app,
}) => {
  await startSetup(app, {
    answers: {
      2: () => app.tapElement('mode-stopped'),
      7: () => app.fillField('field-days-since-stop', '120'),
    },
  });
  await app.tapElement('tab-savings');
  await expect(app.getElement('savings-money')).toHaveText('€1,200.00');
  await app.tapElement('count-past-days');
  await expect(app.getElement('savings-money')).toHaveText('€0.00');
});

test('Next adds a trigger that was typed but not added', async ({
  app,
  page,
}) => {
  await startSetup(app, {
    untilStep: 13,
    answers: { 11: () => app.fillField('field-trigger', 'Phone call') },
  });
  await expect(page.getByRole('radio', { name: 'Phone call' })).toContainText(
    'One of your main triggers',
  );
});
