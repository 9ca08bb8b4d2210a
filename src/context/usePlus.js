import { getCachedEntitlement } from '../queries/entitlement';
import { getPlusStatus } from '../rules/entitlement';
import { useServices } from './ServicesContext';
import { useSubscription } from './UpdateTiming';
import { useQuery } from './useQuery';

/** The result of `getPlusStatus`. The clock causes a re-render only when the status changes. */
export function usePlusStatus() {
  const { observedNow } = useServices().clock;
  const entitlement = useQuery(getCachedEntitlement);
  return useSubscription(observedNow.subscribe, () =>
    getPlusStatus(entitlement, observedNow.getValue().instant),
  );
}

export function useHasPlus() {
  return usePlusStatus() === 'active';
}
