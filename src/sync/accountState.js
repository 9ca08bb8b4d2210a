import { ACCOUNT_STATE, getAccount } from '../queries/account';

/** Commits `changes` and the new account `fields` together, so a cursor is never ahead of its page. */
export function updateAccount(store, fields, changes) {
  store.commit({
    ...changes,
    states: [[ACCOUNT_STATE, { ...getAccount(store), ...fields }]],
  });
}

class RunCancelledError extends Error {
  constructor() {
    super('The account state changed or sync stopped during the run');
    this.name = 'RunCancelledError';
  }
}

/**
 * Ties one run to the account state that it started from. Any other write to that state, such as a
 * sign-out or an erase, cancels the run, so its late reply or error is dropped.
 */
export function createRunGuard(store, isStopped) {
  let account = getAccount(store);
  const isCancelled = () => isStopped() || getAccount(store) !== account;

  /** @throws RunCancelledError */
  function requireAccount() {
    if (isCancelled()) {
      throw new RunCancelledError();
    }
    return account;
  }

  function commitChanges(changes, fields) {
    requireAccount();
    updateAccount(store, fields, changes);
    account = getAccount(store);
  }

  return { isCancelled, requireAccount, commitChanges };
}
