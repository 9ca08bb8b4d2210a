import i18n from '../../localization/i18n';
import { hasKnownCount } from '../../rules/dayDigest';

/** The `DayCircle` tone of a day overview. */
export function getDayTone(overview) {
  if (overview.isOver) {
    return 'over';
  }
  if (overview.status === 'confirmed') {
    return overview.stickCount === 0 ? 'stickFree' : 'within';
  }
  return overview.status === 'skipped' || overview.ceiling === null
    ? 'empty'
    : 'open';
}

export function getDayAccessibilityLabel(overview, formatter) {
  return i18n.t(overview.isOver ? 'days.labelOver' : 'days.label', {
    day: formatter.formatDay(overview.day, 'weekdayDayMonth'),
    sticks: hasKnownCount(overview)
      ? i18n.t('common.sticks', { count: overview.stickCount })
      : i18n.t('days.nothingLogged'),
    status: i18n.t(`days.status.${overview.status}`),
  });
}
