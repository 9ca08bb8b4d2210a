import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import i18n from '../localization/i18n';
import { createObservable } from '../utils/emitter';

const CHANNEL_ID = 'reminders';

const pressedData = createObservable(null);
let lastPressKey = null;

// A press that launches the app arrives both as an event and as the initial notification.
function recordPress({ id, data: { instant, ...data } }) {
  const pressKey = `${id} ${instant}`;
  if (pressKey !== lastPressKey) {
    lastPressKey = pressKey;
    pressedData.setValue(data);
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    recordPress(detail.notification);
  }
}

// Registered at import, because Android delivers background events without mounting the app.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

async function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

function createTriggerNotification({ id, title, body, data, instant }) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { ...data, instant: String(instant) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: instant,
      // The inexact type that fires in Doze. Exact types need a permission that the app removes.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Local notifications. A permission is `granted`, `denied` or `undetermined`. */
export const notifications = {
  /** The `data` of the last pressed notification. Its consumer sets it back to null. */
  pressedData,

  async loadLaunchPress() {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      recordPress(initial.notification);
    }
  },

  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    toPermission(
      await notifee.requestPermission({ badge: false, carPlay: false }),
    ),

  // Notifee's method does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  /** @param requests `{ id, title, body, data, instant }` objects. Each replaces the one with its id. */
  async schedule(requests) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('reminders.title'),
      sound: 'default',
    });
    for (const request of requests) {
      // Notifee throws for an instant that has passed.
      if (request.instant > Date.now()) {
        await createTriggerNotification(request);
      }
    }
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  cancelScheduled: id => notifee.cancelTriggerNotification(id),

  /** Also removes delivered notifications. */
  cancelAll: () => notifee.cancelAllNotifications(),
};
