import { MAX_LENGTHS, RANGES } from '../../../protocol/limits';
import {
  getGoalTargetRange,
  getPackPriceRange,
  isKnownCurrency,
} from '../currencies';
import { parseInteger } from './parseInteger';
import { parseText } from './parseText';
import { acceptInput, rejectInput } from './result';

// The rules of the fields that setup shares with later forms.
// `parseMoney` is `parseAmount` bound to the user's locale.

function parseCurrency(text) {
  const currency = text.normalize('NFKC').trim().toUpperCase();
  return isKnownCurrency(currency)
    ? acceptInput(currency)
    : rejectInput('currencyUnknown');
}

export function parseDailySticks(text) {
  return parseInteger(text, RANGES.dailySticks);
}

export function parseDayStickCount(text) {
  return parseInteger(text, RANGES.dayStickCount);
}

export function parseReason(text) {
  return parseText(text, { maxLength: MAX_LENGTHS.reason, multiline: true });
}

function parseNote(text) {
  return parseText(text, { maxLength: MAX_LENGTHS.note, multiline: true });
}

export function parseSleepMinute(sleepMinute, { wakeMinute }) {
  return sleepMinute === wakeMinute
    ? rejectInput('wakingHoursEmpty')
    : acceptInput(sleepMinute);
}

function parseRating(rating) {
  return rating === null ? rejectInput('ratingRequired') : acceptInput(rating);
}

export const CHECK_IN_PARSERS = {
  intensity: parseRating,
  mood: parseRating,
  confidence: parseRating,
  note: parseNote,
};

function createAmountParser(parseMoney, getRange) {
  return (text, fields) => {
    const { value: currency, error } = parseCurrency(fields.currency);
    return error
      ? rejectInput('currencyFirst')
      : parseMoney(text, { currency, range: getRange(currency) });
  };
}

/** @param fixedCurrency The only currency to accept, in a correction of a pricing that has savings. */
export function createPricingParsers(
  parseMoney,
  { fixedCurrency = null } = {},
) {
  return {
    baselineDaily: parseDailySticks,
    currency(text) {
      const result = parseCurrency(text);
      return fixedCurrency && result.value !== fixedCurrency
        ? rejectInput('currencyFixed', { currency: fixedCurrency })
        : result;
    },
    packSize: text => parseInteger(text, RANGES.packSize),
    packPrice: createAmountParser(parseMoney, getPackPriceRange),
  };
}

export function createGoalParsers(parseMoney) {
  return {
    goalName: text =>
      parseText(text, { maxLength: MAX_LENGTHS.goalName, required: true }),
    goalTarget: createAmountParser(parseMoney, getGoalTargetRange),
  };
}
