// `account` is the value of ACCOUNT_STATE: null, or the account that this phone's records belong to.

/** The fields that make the next sync exchange every record. */
export const UNLINKED_FIELDS = Object.freeze({
  stage: 'requeue',
  cursor: 0,
  retryCursor: null,
  heldRecords: [],
});

export function hasActiveSession(account) {
  return account?.session === 'active';
}

export function belongsToOtherAccount(account, address) {
  return Boolean(account?.hasExchangedRecords) && account.address !== address;
}

/** An address gets a new account id if another phone deleted its account. */
export function createSignedInAccount(previous, { accountId, address }) {
  if (previous?.accountId === accountId) {
    return { ...previous, session: 'active' };
  }
  return {
    ...UNLINKED_FIELDS,
    accountId,
    address,
    session: 'active',
    hasExchangedRecords: previous?.hasExchangedRecords ?? false,
    lastSyncAt: null,
  };
}

/**
 * An error stays until a run succeeds, so that the banner does not flicker during retries.
 * @returns `off`, `expired`, `choosePlan`, `error`, `syncing`, `partial` or `idle`.
 */
export function getSyncStatus(account, { isSyncing, errorCode, refusedCount }) {
  if (!hasActiveSession(account)) {
    return account?.session === 'expired' ? 'expired' : 'off';
  }
  if (account.stage === 'choosePlan') {
    return 'choosePlan';
  }
  if (errorCode) {
    return 'error';
  }
  if (isSyncing) {
    return 'syncing';
  }
  return refusedCount > 0 || account.retryCursor !== null ? 'partial' : 'idle';
}
