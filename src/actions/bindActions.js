import { StoreWriteError } from '../storage/errors';
import * as accountActions from './account';
import * as billingActions from './billing';
import * as dayActions from './days';
import * as deleteActions from './deleteLocalData';
import * as diaryActions from './diary';
import * as exportActions from './exportRecords';
import * as goalActions from './goals';
import * as logActions from './logs';
import * as planActions from './plan';
import * as practiceActions from './practices';
import * as pricingActions from './pricing';
import * as profileActions from './profile';
import * as promptActions from './prompts';
import * as restoreActions from './restore';
import * as setupActions from './setup';
import * as skipActions from './skips';
import * as sosActions from './sos';
import * as triggerActions from './triggers';

// Every export of these modules is an action: a function of `(context, ...parameters)`.
const ACTIONS = {
  ...accountActions,
  ...billingActions,
  ...dayActions,
  ...deleteActions,
  ...diaryActions,
  ...exportActions,
  ...goalActions,
  ...logActions,
  ...planActions,
  ...practiceActions,
  ...pricingActions,
  ...profileActions,
  ...promptActions,
  ...restoreActions,
  ...setupActions,
  ...skipActions,
  ...sosActions,
  ...triggerActions,
};

function bindAction(action, context) {
  const toSuccess = value => ({ ok: true, value });

  function toFailure(error) {
    if (!(error instanceof StoreWriteError)) {
      throw error;
    }
    context.notices.showNotice('saveFailed');
    return { ok: false };
  }

  return (...parameters) => {
    try {
      const result = action(context, ...parameters);
      return result instanceof Promise
        ? result.then(toSuccess, toFailure)
        : toSuccess(result);
    } catch (error) {
      return toFailure(error);
    }
  };
}

/** A bound action returns `{ ok: true, value }`, or shows a notice and returns `{ ok: false }` if the write failed. */
export function bindActions(context) {
  return Object.fromEntries(
    Object.entries(ACTIONS).map(([name, action]) => [
      name,
      bindAction(action, context),
    ]),
  );
}
