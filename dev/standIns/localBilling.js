import { addMonths } from 'date-fns/addMonths';

export const OUTCOME_KEY = 'billingOutcome';
const PURCHASE_KEY = 'billingPurchase';
const PRODUCTS = [
  { id: 'quarterly', priceText: '€7.99', monthCount: 3 },
  { id: 'annual', priceText: '€19.99', monthCount: 12 },
  { id: 'lifetime', priceText: '€39.99', monthCount: null },
];
const NO_ENTITLEMENT = { plus: false, product: null, expiresAt: null };

/** A Billing that charges nothing. `devStore` keeps its purchase, which does not renew. */
export function createLocalBilling({ devStore, timeSource }) {
  const getOutcome = () => devStore.getString(OUTCOME_KEY) ?? 'succeed';

  function assertReachable() {
    if (getOutcome() === 'fail') {
      throw new Error('Local billing outcome is set to "fail"');
    }
  }

  async function getProducts() {
    assertReachable();
    return PRODUCTS.map(({ id, priceText }) => ({ id, priceText }));
  }

  async function getEntitlement() {
    assertReachable();
    const text = devStore.getString(PURCHASE_KEY);
    if (text === undefined) {
      return NO_ENTITLEMENT;
    }
    const { product, expiresAt } = JSON.parse(text);
    return expiresAt === null || timeSource.getInstant() < expiresAt
      ? { plus: true, product, expiresAt }
      : NO_ENTITLEMENT;
  }

  async function purchase(productId) {
    assertReachable();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) {
      throw new RangeError(`Unknown productId: ${productId}`);
    }
    if (getOutcome() === 'cancel') {
      return null;
    }
    const expiresAt =
      product.monthCount &&
      addMonths(timeSource.getInstant(), product.monthCount).getTime();
    devStore.set(
      PURCHASE_KEY,
      JSON.stringify({ product: productId, expiresAt }),
    );
    return getEntitlement();
  }

  /** @param outcome `succeed`, `cancel`, `fail`, or `lapse`, which ends the current purchase and lets the next one succeed. */
  function setOutcome(outcome) {
    devStore.set(OUTCOME_KEY, outcome);
    if (outcome === 'lapse') {
      devStore.remove(PURCHASE_KEY);
    }
  }

  return {
    getProducts,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    setOutcome,
  };
}
