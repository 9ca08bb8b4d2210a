import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import i18n from '../localization/i18n';
import { getFractionDigits, listWrittenSigns } from '../rules/currencies';
import { countDaysBetween, getYear } from '../rules/days';
import { parseAmount } from '../rules/input/parseAmount';
import { Money, roundAmount } from '../rules/money';

const LEDGER_FRACTION_DIGITS = 4;
const DIGITS_AND_SPACES = /[\d\s\u200e\u200f]/g;

function formatDate(date, formatName) {
  return format(date, i18n.t(`common.dateFormats.${formatName}`));
}

/** @param locale `{ languageTag, decimalSeparator, groupingSeparator, uses24HourClock }` */
export function createFormatter(locale) {
  // Constructing an Intl.NumberFormat crosses into native code on Hermes.
  const numberFormats = new Map();

  function getNumberFormat(options, languageTag = locale.languageTag) {
    const cacheKey = `${languageTag}${JSON.stringify(options)}`;
    if (!numberFormats.has(cacheKey)) {
      numberFormats.set(cacheKey, new Intl.NumberFormat(languageTag, options));
    }
    return numberFormats.get(cacheKey);
  }

  function getDigitOptions(fractionDigits) {
    return {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
  }

  function formatNumber(number, fractionDigits = 0) {
    return getNumberFormat(getDigitOptions(fractionDigits)).format(number);
  }

  /** @param amount A Money or decimal string. It is rounded here, before Intl sees it. */
  function formatMoney(amount, currency) {
    const options = {
      style: 'currency',
      currency,
      ...getDigitOptions(getFractionDigits(currency)),
    };
    return getNumberFormat(options).format(
      Number(roundAmount(amount, currency)),
    );
  }

  /** Keeps fractions of a cent for the ledger. An ellipsis marks digits that are cut off. */
  function formatExactMoney(amount, currency) {
    const truncated = amount.toDecimalPlaces(
      LEDGER_FRACTION_DIGITS,
      Money.ROUND_DOWN,
    );
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: getFractionDigits(currency),
      maximumFractionDigits: LEDGER_FRACTION_DIGITS,
    };
    const text = getNumberFormat(options).format(truncated.toNumber());
    return truncated.equals(amount)
      ? text
      : i18n.t('common.truncatedAmount', { amount: text });
  }

  /** The initial text of an amount field. */
  function formatAmountInput(amount, currency) {
    return roundAmount(amount, currency).replace('.', locale.decimalSeparator);
  }

  function listCurrencySigns(currency) {
    const options = { style: 'currency', currency, ...getDigitOptions(0) };
    const localSigns = [
      getNumberFormat(options),
      getNumberFormat(options, 'en'),
    ].map(numberFormat =>
      numberFormat
        .format(1)
        .replace(formatNumber(1), '')
        .replace(DIGITS_AND_SPACES, ''),
    );
    // Hermes ignores `currencyDisplay: 'narrowSymbol'`, so the short sign comes from a table.
    return [...localSigns, ...listWrittenSigns(currency)];
  }

  /** `parseAmount` in the user's locale, with the bounds of a range error formatted for display. */
  function parseMoney(text, { currency, range }) {
    const result = parseAmount(text, {
      ...locale,
      currency,
      range,
      currencySigns: listCurrencySigns(currency),
    });
    if (result.error?.code !== 'amountOutOfRange') {
      return result;
    }
    const formatBound = bound =>
      formatNumber(Number(bound), getFractionDigits(currency));
    return {
      error: {
        ...result.error,
        min: formatBound(range.min),
        max: formatBound(range.max),
      },
    };
  }

  /** @param formatName A key under `common.dateFormats`. */
  function formatDay(day, formatName = 'dayMonth') {
    return formatDate(parseISO(day), formatName);
  }

  /** Adds the year if it is not the year of `today`. */
  function formatDayFrom(day, today, formatName = 'dayMonth') {
    return formatDay(
      day,
      getYear(day) === getYear(today) ? formatName : `${formatName}Year`,
    );
  }

  /** An adverbial phrase: "today", "tomorrow", "on Friday" or "on 24 January". */
  function formatRelativeDay(day, today) {
    const dayCount = countDaysBetween(today, day);
    if (dayCount === 0 || dayCount === 1) {
      return i18n.t(
        dayCount === 0 ? 'common.when.today' : 'common.when.tomorrow',
      );
    }
    const isThisWeek = dayCount > 1 && dayCount < 7;
    return i18n.t('common.when.onDay', {
      day: isThisWeek ? formatDay(day, 'weekday') : formatDayFrom(day, today),
    });
  }

  function formatTime(minuteOfDay) {
    // 1 January has no clock change in any zone.
    return formatDate(
      new Date(2001, 0, 1, 0, minuteOfDay),
      locale.uses24HourClock ? 'time24' : 'time12',
    );
  }

  return {
    formatNumber,
    formatMoney,
    formatAmountInput,
    parseMoney,
    formatExactMoney,
    formatDay,
    formatDayFrom,
    formatRelativeDay,
    formatTime,
  };
}
