import { createObservable } from '../../src/utils/emitter';

const PERMISSION_KEY = 'notificationPermission';

/** Keeps scheduled notifications in memory and shows none. An unanswered permission prompt is granted. */
export function createLocalNotifications(devStore) {
  const requestsById = new Map();
  const pressedData = createObservable(null);
  const getPermission = async () =>
    devStore.getString(PERMISSION_KEY) ?? 'undetermined';
  const setPermission = permission => devStore.set(PERMISSION_KEY, permission);
  const listScheduled = () =>
    [...requestsById.values()].sort(
      (left, right) => left.instant - right.instant,
    );
  return {
    pressedData,
    getPermission,
    async requestPermission() {
      setPermission(devStore.getString(PERMISSION_KEY) ?? 'granted');
      return getPermission();
    },
    async loadLaunchPress() {},
    async openSettings() {},
    schedule: async requests =>
      requests.forEach(request => requestsById.set(request.id, request)),
    listScheduledIds: async () => [...requestsById.keys()],
    cancelScheduled: async id => requestsById.delete(id),
    cancelAll: async () => requestsById.clear(),
    setPermission,
    listScheduled,
  };
}
