import { createAddress } from '../../server/support/apiCaller';
import { createTestPhone } from '../../sync/support/testPhone';
import { expect } from './fixtures';

export const OPEN_ACCOUNT_TAPS = ['open-settings', 'open-account'];
export const OPEN_SIGN_IN_TAPS = ['age-yes', 'have-records', 'open-sign-in'];

/** The latest code that the SMTP inbox received for `address`. */
export async function findCode(address) {
  const response = await fetch(`${process.env.PREVIEW_URL}/inbox`);
  return (await response.json()).find(message => message.address === address)
    .code;
}

/** Uploads `history` from a phone outside the browser. @returns That phone and its `address`. */
export async function createCloudAccount(history) {
  const phone = createTestPhone(
    { url: `${process.env.PREVIEW_URL}/api`, findCode },
    // The default seed would give both phones the same record ids.
    { history: { ...history, seed: 2 } },
  );
  return { phone, address: await phone.signIn() };
}

export async function submitAddress(app, address = createAddress()) {
  await app.fillField('field-address', address);
  await app.tapElement('address-submit');
  return address;
}

export async function requestCode(app, address) {
  await submitAddress(app, address);
  await expect(app.getElement('field-code')).toBeVisible();
  return findCode(address);
}

export async function submitCode(app, code) {
  await app.fillField('field-code', code);
  await app.tapElement('code-submit');
}

/** Starts on the address form. */
export async function signIn(app, address = createAddress()) {
  await submitCode(app, await requestCode(app, address));
  return address;
}

export function expectSyncStatus(app, text) {
  return expect(app.getElement('sync-status')).toHaveText(text);
}

/** Signs in and waits for the first sync. */
export async function signInAndSync(app, address = createAddress()) {
  await signIn(app, address);
  await expect(app.getElement('sync-card')).toContainText(
    /Up to date.*Last synced/,
  );
  return address;
}

/** Answers every later sync request with `status`, and starts one. */
export async function failSync(app, status) {
  await app.page.route('**/api/sync', route => route.fulfill({ status }));
  await app.tapElement('sync-now');
}
