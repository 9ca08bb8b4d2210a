import { DEV_STORE_PREFIX } from '../../dev/browser/localKeyValueStore';
import { OUTCOME_KEY } from '../../dev/standIns/localBilling';
import { expect, test } from './support/fixtures';
import { setBillingOutcome } from './support/progressFlow';

test.beforeEach(async ({ app }) => {
  await app.openApp({ history: {} });
  await app.tapElement('tab-progress');
});

test('"Try again" loads the prices once the store is reachable', async ({
  app,
  page,
}) => {
  await setBillingOutcome(app, 'Fail');
  await app.tapElement('open-paywall');
  await expect(app.getElement('paywall-retry')).toHaveText('Try again');
  await setBillingOutcome(app, 'Succeed');
  await app.tapElement('paywall-retry');
  await expect(page.getByRole('radio')).toHaveText([
    /€7.99/,
    /€19.99/,
    /€39.99/,
  ]);
});

test('after 8 days offline, "Try again" brings back a purchase instead of offering it', async ({
  app,
}) => {
  await app.tapElements('open-paywall', 'paywall-buy');
  await setBillingOutcome(app, 'Fail');
  await app.resumeAt('2027-01-21T12:00:00+01:00');
  await expect(app.getElement('paywall-retry')).toBeVisible();
  // The dev command would also check the entitlement.
  await app.page.evaluate(
    key => localStorage.removeItem(key),
    DEV_STORE_PREFIX + OUTCOME_KEY,
  );
  await app.tapElement('paywall-retry');
  await expect(app.getElement('current-purchase')).toContainText('Quarterly');
});

for (const outcomeLabel of ['Cancel purchases', 'Fail']) {
  test(`with Billing set to "${outcomeLabel}", a purchase changes nothing and says so`, async ({
    app,
  }) => {
    await app.tapElements('open-paywall', 'product-annual');
    await setBillingOutcome(app, outcomeLabel);
    await app.tapElement('paywall-buy');
    await expect(app.getElement('paywall-outcome')).toContainText(
      'Nothing has changed',
    );
    await app.tapElement('back');
    await expect(app.getElement('insights-lock')).toBeVisible();
  });
}

test('a purchase opens a paid practice, also after a relaunch without the store', async ({
  app,
  page,
}) => {
  await app.tapElements('open-paywall', 'product-annual', 'paywall-buy');
  await expect(app.getElement('current-purchase')).toContainText(
    '13 January 2028',
  );
  await setBillingOutcome(app, 'Fail');
  await page.reload();
  await app.tapElements(
    'tab-progress',
    'open-practices',
    'practice-kindReview',
  );
  await expect(app.getElement('practice-steps')).toBeVisible();
});
