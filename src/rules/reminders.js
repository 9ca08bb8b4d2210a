import { CONFIRM_TODAY_FROM_MINUTE } from './confirmation';
import { addDays, listDays } from './days';

export const REMINDER_IDS = ['morning', 'evening'];

// Two a day stay under Notifee's limit of 50 scheduled notifications on Android.
const SCHEDULED_DAY_COUNT = 21;
const NOON_MINUTE = 12 * 60;

/** @returns `{ reminderId, minuteOfDay }` for each reminder that is switched on. */
export function listEnabledReminders(settings) {
  return REMINDER_IDS.filter(id => settings[`${id}ReminderEnabled`]).map(
    reminderId => ({
      reminderId,
      minuteOfDay: settings[`${reminderId}ReminderMinute`],
    }),
  );
}

/** @returns `previousDay` after midnight, `tooEarly` while the day cannot be confirmed, or `sameDay`. */
export function getEveningTiming(minuteOfDay) {
  if (minuteOfDay < NOON_MINUTE) {
    return 'previousDay';
  }
  return minuteOfDay < CONFIRM_TODAY_FROM_MINUTE ? 'tooEarly' : 'sameDay';
}

/**
 * @param basis The result of `getReminderBasis`.
 * @returns `{ reminderId, minuteOfDay, deliveryDay, day }` objects. `day` is the day that a press opens.
 */
export function listReminderOccurrences({
  enabledReminders,
  today,
  setupDay,
  answeredDays,
}) {
  return listDays(today, addDays(today, SCHEDULED_DAY_COUNT - 1)).flatMap(
    deliveryDay =>
      enabledReminders.flatMap(reminder => {
        if (reminder.reminderId === 'morning') {
          return { ...reminder, deliveryDay, day: deliveryDay };
        }
        const day =
          getEveningTiming(reminder.minuteOfDay) === 'previousDay'
            ? addDays(deliveryDay, -1)
            : deliveryDay;
        return day < setupDay || answeredDays.includes(day)
          ? []
          : { ...reminder, deliveryDay, day };
      }),
  );
}

export function shouldOpenToday({ reminderId, day }, today) {
  return reminderId === 'morning' && day === today;
}
