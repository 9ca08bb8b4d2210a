import { expect, test } from './support/fixtures';
import { DAY_TEN } from './support/samples';
import { startSetup } from './support/setupFlow';

const EDITS = [
  [
    'settings-reason',
    app => app.fillField('field-reason', 'For Sunday runs'),
    'For Sunday runs',
  ],
  [
    'settings-waking-hours',
    app => app.tapElement('sleep-time-later'),
    '07:00 to 00:00',
  ],
  [
    'settings-favorite-action',
    app => app.tapElement('action-walk'),
    'A short walk',
  ],
];

for (const [rowId, editAnswer, expectedText] of EDITS) {
  test(`${rowId} shows the saved answer`, async ({ app }) => {
    await app.openApp({ history: { mode: 'stopped' } });
    await app.tapElements('open-settings', rowId);
    await editAnswer(app);
    await app.tapElement('settings-save');
    await expect(app.getElement(rowId)).toContainText(expectedText);
  });
}

test('the other answers open the screens that own them', async ({ app }) => {
  await app.openApp({ history: DAY_TEN });
  await app.tapElement('open-settings');
  for (const [rowId, expectedId] of [
    ['settings-plan', 'plan-save'],
    ['settings-prices', 'price-change'],
    ['settings-goal', 'goal-save'],
    ['settings-slip-plan', 'slip-done'],
    ['settings-get-ready', 'ready-done'],
  ]) {
    await app.tapElement(rowId);
    await expect(app.getElement(expectedId)).toBeVisible();
    await app.tapElement('back');
  }
});

test.describe('a custom trigger', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({
      history: DAY_TEN,
      // The limit, which must not block a rename.
      prepareData: ({ actions }) =>
        Array.from({ length: 15 }, (_, index) =>
          actions.addTrigger(`Trigger ${index}`),
        ),
    });
    await app.tapElements(
      'open-settings',
      'settings-triggers',
      'edit-trigger-0',
    );
  });

  test('can be renamed', async ({ app }) => {
    await app.fillField('field-trigger-name', 'Green tea');
    await app.tapElement('settings-save');
    await expect(app.getElement('edit-trigger-0')).toContainText('Green tea');
  });

  test("cannot take another trigger's name", async ({ app }) => {
    await app.fillField('field-trigger-name', 'coffee');
    await app.tapElement('settings-save');
    await expect(app.getElement('field-error')).toContainText('already');
  });

  test('can be removed', async ({ app }) => {
    await app.tapElements('trigger-remove', 'dialog-confirm');
    await expect(app.getElement('edit-trigger-0')).toContainText('Trigger 1');
  });
});

test('the dark theme outlasts a reload', async ({ app, page }) => {
  await app.openApp({ history: DAY_TEN });
  await app.tapElements('open-settings', 'theme-dark');
  await page.reload();
  await app.tapElement('open-settings');
  await expect(app.getElement('settings')).toHaveCSS(
    'background-color',
    'rgb(15, 23, 32)',
  );
});

test('setup step 15 asks for permission only when a reminder is switched on', async ({
  app,
  page,
}) => {
  const readPermission = () =>
    page.evaluate(() =>
      localStorage.getItem('downstep-dev/notificationPermission'),
    );
  await startSetup(app, { untilStep: 15 });
  expect(await readPermission()).toBeNull();
  await app.tapElement('reminder-morning');
  expect(await readPermission()).toBe('granted');
});
