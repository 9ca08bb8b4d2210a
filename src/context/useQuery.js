import { useMemo } from 'react';
import { useServices } from './ServicesContext';
import { useSubscription } from './UpdateTiming';

/**
 * Returns `query(store, ...parameters)` and re-renders when a value that the query read changes.
 * @param query A module-level function from `src/queries/`.
 * @param parameters Primitives or stable references; a new one runs the query again.
 */
export function useQuery(query, ...parameters) {
  const { store } = useServices();
  const getSnapshot = useMemo(
    () => store.observeQuery(reader => query(reader, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the parameters are the dependencies
    [store, query, ...parameters],
  );
  return useSubscription(store.subscribe, getSnapshot);
}
