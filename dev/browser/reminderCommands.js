import { addDays } from '../../src/rules/days';

/** Plays the phone's part for `createLocalNotifications`. */
export function createReminderCommandGroup({
  notifications,
  reminders,
  clock,
}) {
  function answerPrompt(permission) {
    notifications.setPermission(permission);
    reminders.requestPermission();
  }

  function pressReminder(reminderId, dayOffset) {
    notifications.pressedData.setValue({
      reminderId,
      day: addDays(clock.getNow().day, dayOffset),
    });
  }

  return {
    title: 'Notifications',
    commands: [
      { label: 'Allow', run: () => answerPrompt('granted') },
      { label: 'Deny', run: () => answerPrompt('denied') },
      { label: "Tap this morning's", run: () => pressReminder('morning', 0) },
      { label: "Tap last evening's", run: () => pressReminder('evening', -1) },
    ],
  };
}
