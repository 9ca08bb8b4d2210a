import { ACCOUNT_STATE, getAccount } from '../queries/account';
import {
  belongsToOtherAccount,
  createSignedInAccount,
  hasActiveSession,
} from '../rules/account';
import { attemptRepeatableWrite } from '../storage/errors';
import { updateAccount } from './accountState';
import { SyncError } from './syncError';

function throwKeychainError(cause) {
  throw new SyncError('keychain', { cause });
}

function ignoreError() {}

/** The token in the keychain, and the `session` field of the account state. */
export function createSession({ store, keychain, api }) {
  let signOutCount = 0;

  async function readToken() {
    const token = await keychain.getToken().catch(throwKeychainError);
    if (token === null) {
      throw new SyncError('unauthorized');
    }
    return token;
  }

  // Either of the next two writes stops sync by itself, so both ignore failure.
  const clearToken = () => keychain.clearToken().catch(ignoreError);

  function markSessionEnded(session) {
    if (getAccount(store)) {
      attemptRepeatableWrite(() => updateAccount(store, { session }));
    }
  }

  async function expireSession() {
    markSessionEnded('expired');
    await clearToken();
  }

  function assertOwnAddress(address) {
    if (belongsToOtherAccount(getAccount(store), address)) {
      throw new SyncError('otherAccount');
    }
  }

  async function requestCode(address) {
    assertOwnAddress(address);
    await api.postRegister({ address });
  }

  async function signIn({ address, code }) {
    assertOwnAddress(address);
    const initialSignOutCount = signOutCount;
    const assertNotSuperseded = () => {
      assertOwnAddress(address);
      if (signOutCount !== initialSignOutCount) {
        throw new SyncError('cancelled');
      }
    };
    const { accountId, token } = await api.postLogin({ address, code });
    assertNotSuperseded();
    // No run may pair the new token with the state of another account.
    if (hasActiveSession(getAccount(store))) {
      updateAccount(store, { session: 'signedOut' });
    }
    await keychain.setToken(token).catch(throwKeychainError);
    assertNotSuperseded();
    const account = createSignedInAccount(getAccount(store), {
      accountId,
      address,
    });
    store.commit({ states: [[ACCOUNT_STATE, account]] });
  }

  /** Never rejects and never waits for the network. A token that cannot be revoked expires by itself. */
  async function signOut() {
    signOutCount += 1;
    markSessionEnded('signedOut');
    const token = await keychain.getToken().catch(ignoreError);
    if (token) {
      api.postLogout(token).catch(ignoreError);
    }
    await clearToken();
  }

  async function deleteAccount() {
    const initialSignOutCount = signOutCount;
    const isSameSession = () => signOutCount === initialSignOutCount;
    try {
      await api.deleteAccount(await readToken());
    } catch (error) {
      if (error.code === 'unauthorized' && isSameSession()) {
        await expireSession();
      }
      throw error;
    }
    if (isSameSession()) {
      try {
        store.commit({ states: [[ACCOUNT_STATE, null]] });
      } finally {
        await clearToken();
      }
    }
  }

  return {
    readToken,
    expireSession,
    requestCode,
    signIn,
    signOut,
    deleteAccount,
  };
}
