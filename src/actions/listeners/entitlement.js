import { getAppPhase } from '../../queries/appPhase';
import { StoreWriteError } from '../../storage/errors';
import { refreshEntitlement } from '../billing';

// The next check repeats the write.
function ignoreWriteError(error) {
  if (!(error instanceof StoreWriteError)) {
    throw error;
  }
}

/**
 * Checks the entitlement at launch, at the end of setup, on foreground and on each new day.
 * @returns A function that stops the listener.
 */
export function startEntitlementListener(context) {
  const { store, clock, lifecycle } = context;
  let checkedDay = null;

  // null before the end of setup, so that an erased store stays empty.
  const getDayToCheck = () =>
    getAppPhase(store) === 'main' ? clock.observedNow.getValue().day : null;

  function checkEntitlement() {
    checkedDay = getDayToCheck();
    if (checkedDay !== null) {
      refreshEntitlement(context).catch(ignoreWriteError);
    }
  }

  function checkIfDayChanged() {
    if (getDayToCheck() !== checkedDay) {
      checkEntitlement();
    }
  }

  checkEntitlement();
  const stopFunctions = [
    lifecycle.subscribeToForeground(checkEntitlement),
    clock.observedNow.subscribe(checkIfDayChanged),
    store.subscribe(checkIfDayChanged),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
