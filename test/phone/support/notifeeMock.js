import { deviceState } from './deviceState';

const getSettings = async () => ({
  authorizationStatus: deviceState.authorizationStatus,
});

/** Notifee's native module. The library's own validation runs on top of it. */
export const notifeeModule = {
  getNotificationSettings: jest.fn(getSettings),
  requestPermission: jest.fn(getSettings),
  getInitialNotification: jest.fn(async () => null),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    deviceState.triggersById.set(notification.id, { notification, trigger });
  }),
  getTriggerNotificationIds: jest.fn(async () => [
    ...deviceState.triggersById.keys(),
  ]),
  cancelTriggerNotification: jest.fn(async id =>
    deviceState.triggersById.delete(id),
  ),
  cancelAllNotifications: jest.fn(async () => deviceState.triggersById.clear()),
  cancelAllNotificationsWithIds: jest.fn(async ids =>
    ids.forEach(id => deviceState.triggersById.delete(id)),
  ),
  createChannel: jest.fn(async () => {}),
  isChannelBlocked: jest.fn(async () => false),
  openNotificationSettings: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
