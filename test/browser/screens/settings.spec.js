import {
  pickOtherPhoneBackup,
  pickRestoreFile,
} from '../support/fileTransfers';
import { DAY_TEN } from '../support/samples';
import { testScreens } from '../support/testScreens';

const showElement = (app, testId) =>
  app
    .getElement(testId)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

function defineSettingsScreen(taps, interact) {
  return {
    history: DAY_TEN,
    prepareData: ({ actions }) => actions.addTrigger('Phone calls'),
    taps: ['open-settings', ...taps],
    interact,
  };
}

function defineSetupScreen(interact) {
  return { taps: ['age-yes', 'have-records'], interact };
}

/** @param getOwner Runs in the page and returns the object whose method is to throw. */
async function breakMethod(page, getOwner, methodName) {
  const ownerHandle = await page.evaluateHandle(getOwner);
  await ownerHandle.evaluate((object, name) => {
    object[name] = () => {
      throw new Error('Planted failure');
    };
  }, methodName);
}

testScreens({
  settings: defineSettingsScreen([]),
  'settings-reminders-denied': defineSettingsScreen([], async app => {
    await app.page.getByText('Deny', { exact: true }).dispatchEvent('click');
    await app.tapElements(
      'reminder-evening',
      'reminder-evening-time-earlier',
      'reminder-evening-time-earlier',
    );
    await showElement(app, 'permission-hint');
  }),
  'settings-about': defineSettingsScreen([], app =>
    showElement(app, 'app-version'),
  ),
  'settings-export-error': defineSettingsScreen([], async app => {
    await breakMethod(app.page, () => URL, 'createObjectURL');
    await app.tapElement('export-csv');
    await showElement(app, 'field-error');
  }),
  'settings-reason-error': defineSettingsScreen(
    ['settings-reason'],
    async app => {
      await app.fillField('field-reason', 'For my family. '.repeat(15));
      await app.tapElement('settings-save');
      await showElement(app, 'field-error');
    },
  ),
  'settings-waking-hours': defineSettingsScreen(['settings-waking-hours']),
  'settings-favorite-action': defineSettingsScreen([
    'settings-favorite-action',
  ]),
  'settings-skips': defineSettingsScreen(['settings-skips']),
  'settings-triggers': defineSettingsScreen(['settings-triggers']),
  'settings-trigger-error': defineSettingsScreen(
    ['settings-triggers', 'edit-trigger-0'],
    async app => {
      await app.fillField('field-trigger-name', 'Coffee');
      await app.tapElement('settings-save');
      await showElement(app, 'field-error');
    },
  ),
  'settings-trigger-remove': defineSettingsScreen([
    'settings-triggers',
    'edit-trigger-0',
    'trigger-remove',
  ]),
  'settings-privacy': defineSettingsScreen(['open-privacy']),
  'delete-data': defineSettingsScreen(['open-delete-data']),
  'delete-data-error': defineSettingsScreen([
    'open-delete-data',
    'delete-confirm',
  ]),
  'setup-welcome': { taps: ['age-yes'] },
  'have-records': defineSetupScreen(),
  'restore-reading': defineSetupScreen(async app => {
    await app.page.evaluate(() => {
      Blob.prototype.text = () => new Promise(() => {});
    });
    await pickOtherPhoneBackup(app);
    await showElement(app, 'restore-reading');
  }),
  'restore-preview': defineSetupScreen(async app => {
    await pickOtherPhoneBackup(app);
    await showElement(app, 'restore-contents');
  }),
  'restore-refused': defineSetupScreen(async app => {
    await pickRestoreFile(app, '{"format": "downstep-backup", "formatV');
    await showElement(app, 'restore-error');
  }),
  'restore-interrupted': defineSetupScreen(async app => {
    await pickOtherPhoneBackup(app);
    await breakMethod(app.page, () => Storage.prototype, 'setItem');
    await app.tapElement('restore-confirm');
    await showElement(app, 'restore-interrupted');
  }),
  'restore-conflict': defineSettingsScreen([], async app => {
    await pickOtherPhoneBackup(app);
    await showElement(app, 'restore-keep-file');
  }),
  'restore-done': defineSettingsScreen([], async app => {
    await pickOtherPhoneBackup(app);
    await app.tapElement('restore-confirm');
    await showElement(app, 'restore-done');
  }),
  'recovery-screen': {
    history: DAY_TEN,
    async interact(app) {
      await showElement(app, 'open-settings');
      await app.page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
          value: null,
        });
      });
      await app.tapElement('open-settings');
      await showElement(app, 'screen-failure');
    },
  },
  'recovery-startup': {
    async interact(app) {
      await app.page.evaluate(() =>
        localStorage.setItem('downstep/formatVersion', '99'),
      );
      await app.page.reload();
      await app.tapElement('startup-retry');
      await showElement(app, 'startup-repeated');
    },
  },
});
