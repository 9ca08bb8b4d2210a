import { getAccount } from '../queries/account';
import { getSyncStatus } from '../rules/account';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';
import { useQuery } from './useQuery';

/** @returns `status` (`unavailable`, or see `getSyncStatus`), `account`, and the fields of `sync.activity`. */
export function useSyncStatus() {
  const { sync } = useServices();
  const account = useQuery(getAccount);
  const activity = useObservable(sync.activity);
  return {
    ...activity,
    account,
    status: sync.isAvailable ? getSyncStatus(account, activity) : 'unavailable',
  };
}
