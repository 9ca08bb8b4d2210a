import { dumpTables } from '../server/support/testDatabase';
import { readDay } from '../support/readers';
import {
  createCloudAccount,
  failSync,
  findCode,
  OPEN_ACCOUNT_TAPS,
  OPEN_SIGN_IN_TAPS,
  signIn,
  signInAndSync,
  submitCode,
  requestCode,
  submitAddress,
} from './support/accountFlow';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { DAY_TEN, HARD_WEEK } from './support/samples';

const PRIVATE_TEXT = /run for the bus|Concert ticket/;

async function readDatabaseText() {
  return JSON.stringify(await dumpTables(process.env.PREVIEW_DATABASE_URL));
}

async function openAccount(app) {
  await app.openApp({ history: DAY_TEN });
  await app.tapElements(...OPEN_ACCOUNT_TAPS);
}

async function signInAtSetup(app, address) {
  await app.openApp();
  await app.tapElements(...OPEN_SIGN_IN_TAPS);
  await signIn(app, address);
}

/** Starts on Today. */
async function readVisibleFigures(app) {
  const figures = {};
  for (const [taps, testIds] of [
    [[], ['today-ceiling', 'today-count']],
    [['tab-plan'], ['plan-quit-date']],
    [['tab-savings'], ['savings-money', 'savings-avoided', 'savings-days']],
    [['tab-progress', 'open-diary'], []],
  ]) {
    await app.tapElements(...taps);
    for (const testId of testIds) {
      await expect(app.getElement(testId)).toContainText(/\d/);
      figures[testId] = await app.getElement(testId).textContent();
    }
  }
  // The list is virtualized, so the number of rendered rows varies.
  const diaryRows = app.getElement('diary-stickLog');
  await expect(diaryRows.nth(9)).toBeVisible();
  return {
    ...figures,
    diaryRows: (await diaryRows.allTextContents()).slice(0, 10),
  };
}

test('acceptance 9: the bytes sent and the database hold neither the reason nor the goal', async ({
  app,
  page,
}) => {
  const sentBodies = [];
  page.on('request', request => sentBodies.push(request.postData()));
  await openAccount(app);
  await signInAndSync(app);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).toMatch(
    PRIVATE_TEXT,
  );
  for (const text of [sentBodies.join(), await readDatabaseText()]) {
    expect(text).toContain('stickLog');
    expect(text).not.toMatch(PRIVATE_TEXT);
  }
});

test('a second phone signs in at setup and shows the same figures, without the reason or the goal', async ({
  app,
  browser,
  timezoneId,
}) => {
  const firstPhone = createAppDriver(await browser.newPage(), timezoneId);
  await openAccount(firstPhone);
  const address = await signInAndSync(firstPhone);
  await firstPhone.tapElements('back', 'back');
  const expectedFigures = await readVisibleFigures(firstPhone);
  await firstPhone.page.close();

  await signInAtSetup(app, address);

  expect(await readVisibleFigures(app)).toEqual(expectedFigures);
  expect(
    await app.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toMatch(PRIVATE_TEXT);
});

test('a stick logged offline shows a banner, and uploads when the connection returns', async ({
  app,
  context,
}) => {
  const { phone, address } = await createCloudAccount(DAY_TEN);
  await signInAtSetup(app, address);
  await expect(app.getElement('today-count')).toHaveText('9');

  await context.setOffline(true);
  await app.tapElement('log-stick');
  await expect(app.getElement('today-count')).toHaveText('10');
  await expect(app.getElement('sync-banner')).toBeVisible();
  await context.setOffline(false);
  await expect(app.getElement('sync-banner')).toBeHidden();

  await phone.syncRecords();
  expect(readDay(phone).stickCount).toBe(10);
});

test('after a 401, the banner leads to sign-in and sync resumes', async ({
  app,
  page,
}) => {
  await openAccount(app);
  const address = await signInAndSync(app);
  await failSync(app, 401);
  await expect(app.getElement('session-expired')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await app.tapElement('sync-banner');
  await expect(app.getElement('field-address')).toHaveValue(address);
  await signInAndSync(app, address);
});

test('a dismissed error banner stays away during retries', async ({
  app,
  page,
}) => {
  await openAccount(app);
  await signInAndSync(app);
  await failSync(app, 500);
  await app.tapElements('back', 'back');
  await app.getElement('sync-banner').getByLabel('Close').click();
  await page.waitForResponse('**/api/sync');
  await expect(app.getElement('sync-banner')).toBeHidden();
});

test("keeping the account's plan changes today's ceiling", async ({ app }) => {
  const { address } = await createCloudAccount(HARD_WEEK);
  await openAccount(app);
  await signIn(app, address);
  await app.tapElements(
    'plan-choice-account',
    'plan-choice-confirm',
    'back',
    'back',
  );
  await expect(app.getElement('today-ceiling')).toContainText('10');
});

test('another address offers export, and erasing starts over', async ({
  app,
  page,
}) => {
  await openAccount(app);
  await signInAndSync(app);
  await app.tapElements('sign-out', 'dialog-confirm');
  await submitAddress(app);

  const download = page.waitForEvent('download');
  await app.tapElement('export-json');
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
  await app.tapElement('other-account-erase');
  await app.fillField('field-delete', 'DELETE');
  await app.tapElement('delete-confirm');
  await expect(app.getElement('age-yes')).toBeVisible();
});

test('deleting the cloud account removes it from the database and keeps local data', async ({
  app,
}) => {
  await openAccount(app);
  const address = await signInAndSync(app);
  expect(await readDatabaseText()).toContain(address);
  await app.tapElements(
    'open-delete-account',
    'delete-account',
    'dialog-confirm',
    'delete-account-done',
  );
  await expect(app.getElement('today-count')).toHaveText('9');
  expect(await readDatabaseText()).not.toContain(address);
});

test('the dev controls show the mailed code', async ({ app }) => {
  await openAccount(app);
  const address = await submitAddress(app);
  await expect(app.getElement('field-code')).toBeVisible();
  await expect(app.getElement('dev-inbox')).toContainText(
    `${await findCode(address)} for ${address}`,
  );
});

test('a code still signs in after a relaunch', async ({ app, page }) => {
  const address = 'relaunch@example.com';
  await app.openApp();
  await app.tapElements(...OPEN_SIGN_IN_TAPS);
  const code = await requestCode(app, address);
  await page.reload();
  await app.tapElements(
    ...OPEN_SIGN_IN_TAPS.filter(testId => testId !== 'age-yes'),
  );
  await app.fillField('field-address', address);
  await app.tapElement('have-code');
  await submitCode(app, code);
  await expect(page.getByText('This account has no plan yet')).toBeVisible();
});
