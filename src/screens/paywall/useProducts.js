import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const LOADING_STATE = { status: 'loading', products: [] };

/** @returns `status` (`loading`, `ready` or `unreachable`), `products` and `loadProducts`, to try again. */
export function useProducts() {
  const { actions, billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadProducts = useCallback(() => {
    setState(LOADING_STATE);
    // A user who has paid must not be offered the purchase again once the store is back.
    actions.refreshEntitlement();
    billing.getProducts().then(
      products => setState({ status: 'ready', products }),
      () => setState({ status: 'unreachable', products: [] }),
    );
  }, [actions, billing]);

  useEffect(loadProducts, [loadProducts]);

  return { ...state, loadProducts };
}
