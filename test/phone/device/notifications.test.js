const REQUEST = {
  id: 'evening-2027-01-11',
  title: 'Title',
  body: 'Body',
  data: { reminderId: 'evening', day: '2027-01-11' },
  instant: Date.now() + 3_600_000,
};
const DELIVERED_NOTIFICATION = {
  id: REQUEST.id,
  data: { ...REQUEST.data, instant: String(REQUEST.instant) },
};
const FOREGROUND_EVENT = 'app.notifee.notification-event';

/** Notifee reads the platform at import, so each test loads its own copy of every module. */
function loadAdapter(platform) {
  jest.resetModules();
  const reactNative = require('react-native');
  const { notifeeModule } = require('../support/notifeeMock');
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = {
    ...notifeeModule,
    ANDROID_API_LEVEL: 36,
  };
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  const { AlarmType, EventType } = require('@notifee/react-native');
  return {
    reactNative,
    notifeeModule,
    AlarmType,
    createEvent: typeName => ({
      type: EventType[typeName],
      detail: { notification: DELIVERED_NOTIFICATION },
    }),
    notifications: require('../../../src/device/notifications').notifications,
  };
}

describe.each(['android', 'ios'])('on %s', platform => {
  let notifications;
  let notifeeModule;
  let emitEvent;

  beforeEach(() => {
    const adapter = loadAdapter(platform);
    ({ notifications, notifeeModule } = adapter);
    emitEvent = typeName =>
      adapter.reactNative.DeviceEventEmitter.emit(
        FOREGROUND_EVENT,
        adapter.createEvent(typeName),
      );
  });

  test('schedules a one-shot with the given id, text and instant', async () => {
    await notifications.schedule([REQUEST]);
    expect(notifeeModule.createTriggerNotification.mock.lastCall).toMatchObject(
      [
        {
          id: REQUEST.id,
          title: 'Title',
          body: 'Body',
          data: DELIVERED_NOTIFICATION.data,
        },
        { timestamp: REQUEST.instant, repeatFrequency: -1 },
      ],
    );
  });

  test('skips an instant that has passed, for which Notifee throws', async () => {
    await notifications.schedule([
      { ...REQUEST, id: 'past', instant: Date.now() - 1 },
      REQUEST,
    ]);
    expect(await notifications.listScheduledIds()).toEqual([REQUEST.id]);
  });

  test('propagates a native scheduling error', async () => {
    notifeeModule.createTriggerNotification.mockRejectedValueOnce(
      new Error('Database is full'),
    );
    await expect(notifications.schedule([REQUEST])).rejects.toThrow(
      'Database is full',
    );
  });

  test('cancels one notification by id', async () => {
    await notifications.schedule([REQUEST, { ...REQUEST, id: 'other' }]);
    await notifications.cancelScheduled(REQUEST.id);
    expect(await notifications.listScheduledIds()).toEqual(['other']);
  });

  test('cancels scheduled and delivered notifications together', async () => {
    await notifications.cancelAll();
    expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])(
    'reads authorization status %i as %s',
    async (authorizationStatus, expectedPermission) => {
      notifeeModule.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus,
      });
      expect(await notifications.getPermission()).toBe(expectedPermission);
    },
  );

  test('returns the answer to the permission prompt', async () => {
    notifeeModule.requestPermission.mockResolvedValueOnce({
      authorizationStatus: 0,
    });
    expect(await notifications.requestPermission()).toBe('denied');
  });

  test.each([
    ['PRESS', REQUEST.data],
    ['DELIVERED', null],
    ['DISMISSED', null],
  ])('a %s event reports %j', (typeName, expectedData) => {
    emitEvent(typeName);
    expect(notifications.pressedData.getValue()).toEqual(expectedData);
  });

  test('reports the press that launched the app once', async () => {
    const listener = jest.fn();
    notifications.pressedData.subscribe(listener);
    notifeeModule.getInitialNotification.mockResolvedValueOnce({
      notification: DELIVERED_NOTIFICATION,
    });
    await notifications.loadLaunchPress();
    expect(listener.mock.calls).toEqual([[REQUEST.data]]);
    emitEvent('PRESS');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on android only', () => {
  test('uses an inexact alarm on a channel that it creates, and a press opens the app', async () => {
    const { notifications, notifeeModule, AlarmType } = loadAdapter('android');
    await notifications.schedule([REQUEST]);
    const [channel] = notifeeModule.createChannel.mock.lastCall;
    expect(notifeeModule.createTriggerNotification.mock.lastCall).toMatchObject(
      [
        {
          android: {
            channelId: channel.id,
            pressAction: { launchActivity: 'default' },
          },
        },
        { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
      ],
    );
  });

  test('reads a blocked channel as denied', async () => {
    const { notifications, notifeeModule } = loadAdapter('android');
    notifeeModule.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await notifications.getPermission()).toBe('denied');
  });

  test('reports a press that arrives as a headless task', async () => {
    const { notifications, reactNative, createEvent } = loadAdapter('android');
    const getTask = new Map(
      reactNative.AppRegistry.registerHeadlessTask.mock.calls,
    ).get(FOREGROUND_EVENT);
    await getTask()(createEvent('PRESS'));
    expect(notifications.pressedData.getValue()).toEqual(REQUEST.data);
  });

  test('opens the notification settings through Notifee', async () => {
    const { notifications, notifeeModule } = loadAdapter('android');
    await notifications.openSettings();
    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

test("on ios, opens the app's page in Settings", async () => {
  const { notifications, reactNative } = loadAdapter('ios');
  await notifications.openSettings();
  expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
});
