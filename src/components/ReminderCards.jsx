import { listEnabledReminders, REMINDER_IDS } from '../rules/reminders';
import NotificationPermissionHint from './NotificationPermissionHint';
import ReminderCard from './ReminderCard';

/** Both reminders, for setup and Settings. `onChange` receives the name and the new value of one field. */
const ReminderCards = ({ settings, onChange }) => (
  <>
    {REMINDER_IDS.map(reminderId => (
      <ReminderCard
        key={reminderId}
        reminderId={reminderId}
        settings={settings}
        onChange={onChange}
      />
    ))}
    {listEnabledReminders(settings).length > 0 && (
      <NotificationPermissionHint />
    )}
  </>
);

export default ReminderCards;
