import i18n from '../localization/i18n';
import { getReminderBasis } from '../queries/reminders';
import { listReminderOccurrences } from '../rules/reminders';
import { getWallClockInstant } from '../rules/timeZones';
import { createObservable } from '../utils/emitter';

/**
 * Keeps the phone's scheduled notifications equal to the reminder settings. Each occurrence is a
 * dated one-shot, because Notifee's daily repeat drifts at clock changes.
 */
export function createReminders({ store, clock, lifecycle, notifications }) {
  const permission = createObservable(null);
  // Empty at launch, so everything is scheduled again: a force stop on Android drops the alarms.
  let scheduledInstantsById = new Map();
  let lastScheduleKey = null;
  let queue = Promise.resolve();

  function enqueueTask(task) {
    const result = queue.then(task);
    queue = result.catch(() => scheduledInstantsById.clear());
    return result;
  }

  function listRequests() {
    const now = clock.getNow();
    const basis = getReminderBasis(store, now.day);
    if (!basis || permission.getValue() !== 'granted') {
      return [];
    }
    return listReminderOccurrences(basis)
      .map(({ reminderId, day, deliveryDay, minuteOfDay }) => ({
        id: `${reminderId}-${day}`,
        title: i18n.t(`reminders.notifications.${reminderId}.title`),
        body: i18n.t(`reminders.notifications.${reminderId}.body`),
        data: { reminderId, day },
        instant: getWallClockInstant(deliveryDay, minuteOfDay, now.timeZone),
      }))
      .filter(({ instant }) => instant > now.instant);
  }

  async function applySchedule() {
    permission.setValue(await notifications.getPermission());
    const requests = listRequests();
    const instantsById = new Map(
      requests.map(({ id, instant }) => [id, instant]),
    );
    for (const id of await notifications.listScheduledIds()) {
      if (!instantsById.has(id)) {
        await notifications.cancelScheduled(id);
      }
    }
    const changedRequests = requests.filter(
      ({ id, instant }) => scheduledInstantsById.get(id) !== instant,
    );
    if (changedRequests.length > 0) {
      await notifications.schedule(changedRequests);
    }
    scheduledInstantsById = instantsById;
  }

  /** Never rejects: after a failure, the next foreground schedules everything again. */
  function renewSchedule() {
    enqueueTask(applySchedule);
    return queue;
  }

  function renewScheduleIfChanged() {
    const { day, timeZone } = clock.observedNow.getValue();
    const scheduleKey = JSON.stringify([
      timeZone,
      getReminderBasis(store, day),
    ]);
    if (scheduleKey !== lastScheduleKey) {
      lastScheduleKey = scheduleKey;
      renewSchedule();
    }
  }

  /** @returns A function that stops the listeners. */
  function startReminders() {
    enqueueTask(notifications.loadLaunchPress);
    lastScheduleKey = null;
    renewScheduleIfChanged();
    const stopFunctions = [
      store.subscribe(renewScheduleIfChanged),
      clock.observedNow.subscribe(renewScheduleIfChanged),
      lifecycle.subscribeToForeground(renewSchedule),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  /** Shows the system prompt if the phone still allows one. Never rejects. */
  function requestPermission() {
    return notifications.requestPermission().then(renewSchedule, renewSchedule);
  }

  function cancelAll() {
    return enqueueTask(() => {
      scheduledInstantsById.clear();
      notifications.pressedData.setValue(null);
      return notifications.cancelAll();
    });
  }

  return { permission, startReminders, requestPermission, cancelAll };
}
