import Papa from 'papaparse';
import { TWENTY_CONFIRMED_DAYS } from '../support/backups';
import {
  downloadExport,
  pickOtherPhoneBackup,
  pickRestoreFile,
} from './support/fileTransfers';
import { expect, test } from './support/fixtures';

async function openSettings(app, options) {
  await app.openApp({ history: TWENTY_CONFIRMED_DAYS, ...options });
  await app.tapElement('open-settings');
}

async function submitDeletion(app, text) {
  await app.tapElement('open-delete-data');
  await app.fillField('field-delete', text);
  await app.tapElement('delete-confirm');
}

function listRecordKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter(key =>
      /^downstep\/(day|records):/.test(key),
    ),
  );
}

test('acceptance 10: deleting local data restarts at the age gate with no records', async ({
  app,
  page,
}) => {
  await openSettings(app);
  await submitDeletion(app, 'DELETE');
  await expect(app.getElement('age-yes')).toBeVisible();
  expect(await listRecordKeys(page)).toEqual([]);
  await page.reload();
  await app.tapElement('age-yes');
  await expect(app.getElement('setup-step')).toHaveText('1/16');
});

test('another word than DELETE deletes nothing', async ({ app, page }) => {
  await openSettings(app);
  await submitDeletion(app, 'delete');
  await expect(app.getElement('field-error')).toContainText('Type DELETE');
  expect(await listRecordKeys(page)).toContain('downstep/records:plan');
});

test('acceptance 11: the CSV export has stick logs with ISO timestamps and triggers', async ({
  app,
}) => {
  await openSettings(app, {
    prepareData: ({ actions }) => actions.logStick({ triggerId: 'driving' }),
  });
  const { data } = Papa.parse(await downloadExport(app, 'csv'), {
    header: true,
  });
  const sticks = data.filter(row => row.type === 'stickLog');
  expect(sticks).toHaveLength(101);
  expect(sticks.at(-1)).toMatchObject({
    timestamp: '2027-01-13T12:00:00.000+01:00',
    trigger: 'Driving',
  });
});

test('export, erase and two restores give 150.00', async ({ app }) => {
  await openSettings(app);
  const text = await downloadExport(app, 'json');
  await submitDeletion(app, 'DELETE');
  await app.tapElements('age-yes', 'have-records');
  await pickRestoreFile(app, text);
  await app.tapElements('restore-confirm', 'open-settings');
  await pickRestoreFile(app, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
  await expect(app.getElement('restore-count-stickLog')).toContainText('100');
  await app.tapElements('restore-confirm', 'restore-done', 'tab-savings');
  await expect(app.getElement('savings-money')).toHaveText('€150.00');
});

test('the CSV picked by mistake is named, and the backup can be picked next', async ({
  app,
}) => {
  await openSettings(app);
  await pickRestoreFile(app, await downloadExport(app, 'csv'));
  await expect(app.getElement('restore-error')).toContainText('CSV');
  await pickOtherPhoneBackup(app);
  await expect(app.getElement('restore-confirm')).toBeVisible();
});

test("a restore after a quick new setup continues the backup's plan", async ({
  app,
}) => {
  await openSettings(app, { history: {} });
  await pickOtherPhoneBackup(app);
  await expect(app.getElement('restore-keep-file')).toBeChecked();
  await app.tapElements('restore-confirm', 'restore-done');
  await expect(app.getElement('today-ceiling')).toContainText('7');
});
