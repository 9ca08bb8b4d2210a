import { getAccount } from '../queries/account';
import { hasActiveSession, UNLINKED_FIELDS } from '../rules/account';
import { attemptRepeatableWrite, StoreWriteError } from '../storage/errors';
import { createObservable } from '../utils/emitter';
import { createRunGuard, updateAccount } from './accountState';
import { createApiClient } from './apiClient';
import { exchangeRecords } from './exchangeRecords';
import { CHANGE_DELAY_MS, createScheduler } from './scheduler';
import { createSession } from './session';

const IDLE_ACTIVITY = Object.freeze({
  isSyncing: false,
  progress: null,
  errorCode: null,
  refusedCount: 0,
  dismissedStatus: null,
});

function getErrorCode(error) {
  return error instanceof StoreWriteError
    ? 'storage'
    : (error.code ?? 'server');
}

/** `activity` is the observable, in-memory part of the sync status. The rest is ACCOUNT_STATE. */
export function createSync(services) {
  const { store, clock, network, keychain, lifecycle, notices } = services;
  const isAvailable = network.apiUrl !== null;
  const api = createApiClient(network);
  const session = createSession({ store, keychain, api });
  const scheduler = createScheduler(runSync);
  const activity = createObservable(IDLE_ACTIVITY);
  let stopCount = 0;

  const canSync = () => isAvailable && hasActiveSession(getAccount(store));
  const updateActivity = fields =>
    activity.setValue({ ...activity.getValue(), ...fields });

  /** @throws `error`, if the run is to be retried with backoff. */
  async function handleRunError(error, guard) {
    if (guard.isCancelled()) {
      scheduler.scheduleRun(0);
    } else if (error.code === 'unauthorized') {
      activity.setValue(IDLE_ACTIVITY);
      await session.expireSession();
    } else if (error.code === 'cursorAhead') {
      // The server was restored from a backup, and lacks records that it had acknowledged.
      guard.commitChanges({}, UNLINKED_FIELDS);
      throw error;
    } else {
      updateActivity({ errorCode: getErrorCode(error) });
      throw error;
    }
  }

  async function runSync() {
    if (!canSync()) {
      return;
    }
    const initialStopCount = stopCount;
    const guard = createRunGuard(store, () => stopCount !== initialStopCount);
    updateActivity({ isSyncing: true });
    try {
      const token = await session.readToken();
      const refusedCount = await exchangeRecords({
        store,
        clock,
        guard,
        postSync: body => api.postSync(token, body),
        onProgress: progress => updateActivity({ progress, errorCode: null }),
      });
      activity.setValue({ ...IDLE_ACTIVITY, refusedCount });
    } catch (error) {
      updateActivity({ isSyncing: false, progress: null });
      await handleRunError(error, guard);
    }
  }

  function handleCommit({ save, remove, mergeRestored }) {
    if ((save || remove || mergeRestored) && canSync()) {
      scheduler.scheduleRun(CHANGE_DELAY_MS);
    }
  }

  function rewindCursor(cursor) {
    attemptRepeatableWrite(() =>
      updateAccount(store, { cursor, retryCursor: null }),
    );
    scheduler.scheduleRun(CHANGE_DELAY_MS);
  }

  // The account has a copy of what the store set aside. The notice can come before `startSync`.
  notices.activeNoticeId.subscribe(noticeId => {
    if (noticeId === 'unreadableData' && getAccount(store)) {
      rewindCursor(0);
    }
  });

  /** @returns A function that stops sync and drops the reply in flight. */
  function startSync() {
    // This launch can be of a later release, which accepts the skipped records.
    const retryCursor = getAccount(store)?.retryCursor ?? null;
    if (retryCursor !== null) {
      rewindCursor(retryCursor);
    }
    scheduler.startTimers();
    scheduler.scheduleRun(0);
    const unsubscribeFunctions = [
      store.subscribe(handleCommit),
      lifecycle.subscribeToForeground(scheduler.requestRun),
      network.subscribeToConnection(scheduler.requestRun),
    ];
    return () => {
      stopCount += 1;
      scheduler.stopTimers();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }

  async function signIn(credentials) {
    await session.signIn(credentials);
    activity.setValue(IDLE_ACTIVITY);
    scheduler.requestRun();
  }

  return {
    isAvailable,
    activity,
    startSync,
    requestRun: scheduler.requestRun,
    requestCode: session.requestCode,
    signIn,
    signOut: session.signOut,
    deleteAccount: session.deleteAccount,
    dismissBanner: status => updateActivity({ dismissedStatus: status }),
  };
}
