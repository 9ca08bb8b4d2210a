import { useSubscription } from './UpdateTiming';

export function useObservable(observable) {
  return useSubscription(observable.subscribe, observable.getValue);
}
