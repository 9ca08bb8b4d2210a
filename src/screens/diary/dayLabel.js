import i18n from '../../localization/i18n';
import { addDays } from '../../rules/days';

/** "Today", "Yesterday" or "Monday 11 January". */
export function getDayLabel(day, today, formatter) {
  if (day === today) {
    return i18n.t('common.today');
  }
  return day === addDays(today, -1)
    ? i18n.t('common.yesterday')
    : formatter.formatDayFrom(day, today, 'weekdayDayMonth');
}
