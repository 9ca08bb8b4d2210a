import { getSetupDay } from '../rules/ceiling';
import { addDays } from '../rules/days';
import { listEnabledReminders } from '../rules/reminders';
import { getAppPhase } from './appPhase';
import { getSettings } from './profile';

/** Everything in the store that the schedule depends on, or null if no reminder is due. */
export function getReminderBasis(store, today) {
  const enabledReminders = listEnabledReminders(getSettings(store));
  if (enabledReminders.length === 0 || getAppPhase(store) !== 'main') {
    return null;
  }
  return {
    enabledReminders,
    today,
    setupDay: getSetupDay(store.getRecords('plan')),
    // After westward travel, tomorrow can be confirmed already.
    answeredDays: [addDays(today, -1), today, addDays(today, 1)].filter(
      day => store.getDayDigest(day).status !== 'open',
    ),
  };
}
