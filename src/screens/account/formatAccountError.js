import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import i18n from '../../localization/i18n';

function formatWait(seconds) {
  return seconds > secondsInHour
    ? i18n.t('account.hours', { count: Math.ceil(seconds / secondsInHour) })
    : i18n.t('account.minutes', {
        count: Math.max(1, Math.ceil(seconds / secondsInMinute)),
      });
}

/** A code that has no text of its own reads as a server problem. */
export function formatAccountError({ code, retryAfterSeconds = 0, length }) {
  return i18n.t([`account.errors.${code}`, 'account.errors.server'], {
    length,
    wait: formatWait(retryAfterSeconds),
  });
}
