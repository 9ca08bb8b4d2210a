import { expect, test } from './support/fixtures';
import {
  buyLifetime,
  scrollThroughDiary,
  setBillingOutcome,
} from './support/progressFlow';

const TWENTY_DAYS = { elapsedDays: 19, getStickCount: () => 1 };
const ONE_STICK_TODAY = {
  elapsedDays: 1,
  getStickCount: ({ isToday }) => Number(isToday),
};

async function openDiary(app, history) {
  await app.openApp({ history });
  await app.tapElements('tab-progress', 'open-diary');
}

test('acceptance 7: the Diary shows 14 of 20 days and a lock, and all 20 after buying lifetime', async ({
  app,
}) => {
  await openDiary(app, TWENTY_DAYS);
  expect(await scrollThroughDiary(app)).toBe(14);
  await expect(app.getElement('diary-lock')).toBeInViewport();
  await buyLifetime(app);
  expect(await scrollThroughDiary(app)).toBe(20);
  await expect(app.getElement('diary-lock')).toHaveCount(0);
});

test('a lapse hides the older days of an open Diary', async ({ app }) => {
  await openDiary(app, TWENTY_DAYS);
  await buyLifetime(app);
  await setBillingOutcome(app, 'Lapse');
  await expect(app.getElement('diary-lock')).toBeVisible();
  expect(await scrollThroughDiary(app)).toBe(14);
});

test('the calendar starts the list at an earlier day', async ({ app }) => {
  await openDiary(app, TWENTY_DAYS);
  await app.tapElements('diary-go-to-day', 'calendar-2027-01-02');
  await expect(app.getElement('diary-day-2027-01-02')).toBeInViewport();
  await app.tapElement('diary-latest');
  await expect(app.getElement('diary-day-2027-01-13')).toBeInViewport();
});

test('a stick moved across midnight shows once and changes the savings', async ({
  app,
}) => {
  await openDiary(app, ONE_STICK_TODAY);
  await app.tapElements('diary-stickLog', 'entry-day', 'calendar-2027-01-12');
  await app.fillField('field-time', '2357');
  await app.tapElement('entry-save');
  await expect(app.getElement('diary-stickLog')).toHaveText([/23:57/]);
  await app.tapElements('back', 'tab-savings');
  await expect(app.getElement('savings-money')).toHaveText('€9.50');
});

test('a future time is refused until the day is earlier', async ({ app }) => {
  await openDiary(app, ONE_STICK_TODAY);
  await app.tapElement('diary-add');
  await app.fillField('field-time', '18:00');
  await app.tapElement('entry-save');
  await expect(app.getElement('field-error')).toContainText('has not come yet');
  await app.tapElements('entry-day', 'calendar-2027-01-12');
  await expect(app.getElement('field-error')).toHaveCount(0);
});

test('an added craving shows at the top of a long list', async ({ app }) => {
  await openDiary(app, TWENTY_DAYS);
  await app.tapElements(
    'diary-add',
    'entry-kind-cravingLog',
    'trigger-driving',
    'checkin-intensity-6',
    'entry-save',
  );
  await expect(app.getElement('diary-cravingLog')).toContainText(
    'Driving · 6 of 10',
  );
  await expect(app.getElement('diary-cravingLog')).toBeInViewport();
});

test('deleting the only entry empties the Diary', async ({ app }) => {
  await openDiary(app, ONE_STICK_TODAY);
  await app.tapElements('diary-stickLog', 'entry-remove', 'dialog-confirm');
  await expect(app.getElement('diary-empty')).toBeVisible();
});

test('leaving an edited entry asks first', async ({ app }) => {
  await openDiary(app, ONE_STICK_TODAY);
  await app.tapElement('diary-stickLog');
  await app.fillField('field-time', '6:01');
  await app.tapElements('back', 'dialog-cancel');
  await expect(app.getElement('field-time')).toHaveValue('6:01');
});
