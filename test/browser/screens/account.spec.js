import {
  createAddress,
  createApiCaller,
  getWrongCode,
} from '../../server/support/apiCaller';
import {
  createCloudAccount,
  expectSyncStatus,
  failSync,
  OPEN_ACCOUNT_TAPS,
  OPEN_SIGN_IN_TAPS,
  requestCode,
  signIn,
  signInAndSync,
  submitAddress,
  submitCode,
} from '../support/accountFlow';
import { expect } from '../support/fixtures';
import { DAY_TEN, HARD_WEEK } from '../support/samples';
import { testScreens } from '../support/testScreens';

/** A screen state that `interact` reaches, recognized by `expectedText`. */
function defineState(openOptions, expectedText, interact) {
  return {
    ...openOptions,
    async interact(app) {
      await interact?.(app);
      await expect(
        app.page.getByText(expectedText).filter({ visible: true }).last(),
      ).toBeVisible();
    },
  };
}

const defineSetupState = (expectedText, interact) =>
  defineState({ taps: OPEN_SIGN_IN_TAPS }, expectedText, interact);

const defineSignedOutState = (expectedText, interact) =>
  defineState(
    { history: DAY_TEN, taps: OPEN_ACCOUNT_TAPS },
    expectedText,
    interact,
  );

const defineSignedInState = (expectedText, interact) =>
  defineSignedOutState(expectedText, async app => {
    await signInAndSync(app);
    await interact?.(app);
  });

async function changeSyncReply(app, fields) {
  await app.page.route('**/api/sync', async route => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, ...fields } });
  });
}

async function signInWithOtherPlan(app) {
  await signIn(app, (await createCloudAccount(HARD_WEEK)).address);
  await app.tapElement('plan-choice-account');
}

const DELETE_TAPS = ['open-delete-account', 'delete-account'];

testScreens({
  'account-sign-in': defineSignedOutState('Sync your records'),
  'account-sign-in-setup': defineSetupState(
    'Use the address you signed in with',
  ),
  'account-unavailable': defineSignedOutState(
    'Everything else works',
    async app => {
      await app.page.goto(`${process.env.PREVIEW_URL}?noApi`);
      await app.tapElements(...OPEN_ACCOUNT_TAPS);
    },
  ),
  'account-address-invalid': defineSignedOutState(
    'Enter one e-mail address',
    app => submitAddress(app, 'name@'),
  ),
  'account-address-phone': defineSignedOutState(
    'cannot be sent to a phone number',
    app => submitAddress(app, '+1 202 555 0100'),
  ),
  'account-address-offline': defineSignedOutState(
    'could not be reached',
    async app => {
      await app.page.context().setOffline(true);
      await submitAddress(app);
    },
  ),
  'account-address-limited': defineSignedOutState(
    'Try again in 60 minutes',
    async app => {
      const address = createAddress();
      const api = createApiCaller(`${process.env.PREVIEW_URL}/api`);
      await Promise.all(
        Array.from({ length: 5 }, () => api.postRegister(address)),
      );
      await submitAddress(app, address);
    },
  ),
  'account-code': defineSignedOutState('Check your inbox', submitAddress),
  'account-code-wrong': defineSignedOutState('That code is wrong', async app =>
    submitCode(app, getWrongCode(await requestCode(app, createAddress()))),
  ),
  'account-code-resent': defineSignedOutState(
    'A new code is on its way',
    async app => {
      await submitAddress(app);
      await app.tapElement('code-resend');
    },
  ),
  'account-overview': defineSignedInState('Signed in as'),
  'account-progress': defineSetupState('Getting your records', async app => {
    const { address } = await createCloudAccount({
      elapsedDays: 70,
      planDays: 180,
    });
    // Only the first page gets a reply.
    await app.page.route(
      '**/api/sync',
      route => route.request().postDataJSON().cursor === 0 && route.continue(),
    );
    await signIn(app, address);
  }),
  'account-no-plan': defineSetupState(
    'This account has no plan yet',
    signInAndSync,
  ),
  'account-plan-choice': defineSignedOutState(
    'replace those on this phone',
    signInWithOtherPlan,
  ),
  'account-plan-banner': defineSignedOutState(
    'have different plans',
    async app => {
      await signInWithOtherPlan(app);
      await app.tapElements('back', 'back');
    },
  ),
  'account-refused': defineSignedOutState(
    'did not accept 1 record',
    async app => {
      await changeSyncReply(app, {
        refused: [{ index: 0, code: 'accountFull' }],
      });
      await signIn(app);
    },
  ),
  'account-newer-records': defineSignedOutState('Update the app', async app => {
    await changeSyncReply(app, { records: [{ kind: 'laterKind' }] });
    await signIn(app);
  }),
  'account-error': defineSignedInState('The server has a problem', app =>
    failSync(app, 500),
  ),
  'account-error-banner': defineSignedInState('Nothing is lost', async app => {
    await failSync(app, 500);
    await expectSyncStatus(app, 'Sync is paused');
    await app.tapElements('back', 'back');
  }),
  'account-expired': defineSignedInState('Sync is off until', app =>
    failSync(app, 401),
  ),
  'account-sign-out': defineSignedInState('Sign out on this phone?', app =>
    app.tapElement('sign-out'),
  ),
  'account-other': defineSignedInState(
    'belong to another account',
    async app => {
      await app.tapElements('sign-out', 'dialog-confirm');
      await submitAddress(app, 'other@example.com');
    },
  ),
  'account-delete-confirm': defineSignedInState('This cannot be undone', app =>
    app.tapElements(...DELETE_TAPS),
  ),
  'account-delete-offline': defineSignedInState(
    'could not be reached',
    async app => {
      await app.page.context().setOffline(true);
      await app.tapElements(...DELETE_TAPS, 'dialog-confirm');
    },
  ),
  'account-deleted': defineSignedInState('Your account is deleted', app =>
    app.tapElements(...DELETE_TAPS, 'dialog-confirm'),
  ),
});
