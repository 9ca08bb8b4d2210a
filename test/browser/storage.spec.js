import { expect, test } from './support/fixtures';

test('a logged stick survives a reload', async ({ app, page }) => {
  await app.openApp({ history: { elapsedDays: 2 } });
  await app.tapElement('log-stick');
  await page.reload();
  await expect(app.getElement('today-count')).toHaveText('1');
});

test('a failed write shows a notice and leaves the count unchanged', async ({
  app,
  page,
}) => {
  await app.openApp({ history: { elapsedDays: 2 } });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
  await app.tapElement('log-stick');
  await expect(app.getElement('notice')).toContainText('could not be saved');
  await expect(app.getElement('today-count')).toHaveText('0');
});

test('an unreadable day shows a notice and the app opens', async ({ app }) => {
  await app.openApp({
    history: { elapsedDays: 2 },
    prepareData: ({ keyValueStore }) =>
      keyValueStore.set('day:2027-01-12', '{"records":['),
  });
  await expect(app.getElement('notice')).toContainText('set aside');
  await expect(app.getElement('today-ceiling')).toContainText('19');
});
