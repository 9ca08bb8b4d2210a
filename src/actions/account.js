import { getAccount } from '../queries/account';
import { updateAccount } from '../sync/accountState';
import { createPlanChoiceChanges } from '../sync/firstPull';
import { SyncError } from '../sync/syncError';

/** @returns `{ error }`, with the SyncError that `operation` rejects with, or null. */
async function captureSyncError(operation) {
  try {
    await operation;
    return { error: null };
  } catch (error) {
    if (error instanceof SyncError) {
      return { error };
    }
    throw error;
  }
}

export function requestLoginCode({ sync }, address) {
  return captureSyncError(sync.requestCode(address));
}

export function signIn({ sync }, { address, code }) {
  return captureSyncError(sync.signIn({ address, code }));
}

export function signOut({ sync }) {
  return sync.signOut();
}

export function deleteAccount({ sync }) {
  return captureSyncError(sync.deleteAccount());
}

export function syncRecords({ sync }) {
  return sync.requestRun();
}

/** @param keptSide `account` or `phone`. */
export function choosePlan({ store, sync }, keptSide) {
  const account = getAccount(store);
  if (account?.stage === 'choosePlan') {
    updateAccount(
      store,
      { stage: 'linked', heldRecords: [] },
      createPlanChoiceChanges(store, account.heldRecords, keptSide),
    );
    sync.requestRun();
  }
}

/** Dismissing the request to sign in again lasts across launches. */
export function dismissSyncBanner({ store, sync }, status) {
  if (status === 'expired') {
    updateAccount(store, { session: 'signedOut' });
  } else {
    sync.dismissBanner(status);
  }
}
