import {
  ENTITLEMENT_STATE,
  getCachedEntitlement,
} from '../queries/entitlement';

// docs/billing.md describes the `billing` interface. Each of its calls rejects on a store error.

function settleCall(promise) {
  return promise.then(
    entitlement => ({ entitlement }),
    () => ({ isRejected: true }),
  );
}

function cacheEntitlement({ store, clock }, entitlement) {
  // An empty cache distinguishes a free user from a lapsed one.
  if (entitlement.plus || getCachedEntitlement(store) !== null) {
    store.commit({
      states: [
        [ENTITLEMENT_STATE, { ...entitlement, checkedAt: clock.getInstant() }],
      ],
    });
  }
}

/** Keeps the cached entitlement if the call is rejected. Clears it in a build without Billing. */
export async function refreshEntitlement(context) {
  const { store, billing } = context;
  const cachedEntitlement = getCachedEntitlement(store);
  if (!billing) {
    if (cachedEntitlement !== null) {
      store.commit({ states: [[ENTITLEMENT_STATE, null]] });
    }
    return;
  }
  const { entitlement, isRejected } = await settleCall(
    billing.getEntitlement(),
  );
  // A purchase that completed during the call is newer than this answer.
  if (!isRejected && getCachedEntitlement(store) === cachedEntitlement) {
    cacheEntitlement(context, entitlement);
  }
}

/** @returns `purchased`, `cancelled` or `refused`. */
export async function purchaseProduct(context, productId) {
  const { entitlement, isRejected } = await settleCall(
    context.billing.purchase(productId),
  );
  if (isRejected) {
    return 'refused';
  }
  if (entitlement === null) {
    return 'cancelled';
  }
  cacheEntitlement(context, entitlement);
  context.haptics.playSuccess();
  return 'purchased';
}

/** @returns `restored`, `notFound` or `unreachable`. */
export async function restorePurchase(context) {
  const { entitlement, isRejected } = await settleCall(
    context.billing.restore(),
  );
  if (isRejected) {
    return 'unreachable';
  }
  cacheEntitlement(context, entitlement);
  return entitlement.plus ? 'restored' : 'notFound';
}
