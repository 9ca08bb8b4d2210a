import {
  getFractionDigits,
  hasHighPrices,
  isWrittenWithThreeDecimals,
} from '../currencies';
import { Money } from '../money';
import { normalizeNumericText } from './digits';
import { acceptInput, rejectInput } from './result';

const MAX_INPUT_LENGTH = 40;
// Optional text, the number, optional text.
const AFFIXED_NUMBER = /^([^\d.,]\D*?\.(?=\s)|[^\d.,]*)([\d.,][\d.,\s]*)(\D*)$/;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or of two and a final three (India), then an optional fraction.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
// One mark before exactly three digits reads as either a fraction or a thousands group.
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeSign(sign) {
  return sign.normalize('NFKC').replace(/[.\s]/g, '').toUpperCase();
}

/** @returns `group`, `decimal`, or null if `mark` is ambiguous. */
function classifyMark(mark, { currency, decimalSeparator, groupingSeparator }) {
  if (hasHighPrices(currency)) {
    return 'group';
  }
  if (isWrittenWithThreeDecimals(currency)) {
    return mark === decimalSeparator ? 'decimal' : null;
  }
  return mark === groupingSeparator ? 'group' : null;
}

function parseNumber(numberText, options) {
  const mark = TWO_READINGS.exec(numberText)?.[1];
  if (mark) {
    const role = classifyMark(mark, options);
    if (role === null) {
      return rejectInput('amountAmbiguous', {
        text: numberText,
        digits: numberText.replace(mark, ''),
      });
    }
    return acceptInput(
      new Money(numberText.replace(mark, role === 'group' ? '' : '.')),
    );
  }
  const grouped = GROUPED_NUMBER.exec(numberText);
  if (grouped) {
    return acceptInput(
      new Money(`${grouped[1].replace(/\D/g, '')}.${grouped[3] || 0}`),
    );
  }
  const plain = PLAIN_NUMBER.exec(numberText);
  if (plain && /\d/.test(numberText)) {
    return acceptInput(new Money(`${plain[1] || 0}.${plain[2] || 0}`));
  }
  return rejectInput('amountInvalid');
}

function checkAmount(amount, { currency, range }) {
  const fractionDigits = getFractionDigits(currency);
  if (amount.isZero()) {
    return rejectInput('amountNotPositive');
  }
  if (amount.decimalPlaces() > fractionDigits) {
    return rejectInput(
      fractionDigits === 0 ? 'amountHasFraction' : 'amountTooPrecise',
      { currency },
    );
  }
  if (amount.lessThan(range.min) || amount.greaterThan(range.max)) {
    return rejectInput('amountOutOfRange', range);
  }
  return acceptInput(amount.toFixed(fractionDigits));
}

/**
 * The parser of every amount field. The value is a decimal string.
 * @param options.currency ISO 4217 code.
 * @param options.currencySigns Signs that may stand beside the number, besides the code.
 * @param options.range `{ min, max }` as decimal strings.
 * @param options.decimalSeparator, options.groupingSeparator The user's number format.
 */
export function parseAmount(text, options) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return rejectInput('amountRequired');
  }
  // "7,-" is a common way to write a whole amount.
  const match =
    normalizedText.length <= MAX_INPUT_LENGTH &&
    AFFIXED_NUMBER.exec(normalizedText.replace(/(\d)[.,]-+/, '$1'));
  if (!match) {
    return rejectInput('amountInvalid');
  }
  const [, prefix, numberText, suffix] = match;
  if (`${prefix}${suffix}`.includes('-')) {
    return rejectInput('amountNotPositive');
  }
  const allowedSigns = ['', options.currency, ...options.currencySigns].map(
    normalizeSign,
  );
  const unknownSign = [prefix, suffix].find(
    sign => !allowedSigns.includes(normalizeSign(sign)),
  );
  if (unknownSign) {
    return rejectInput('amountUnknownSign', {
      sign: unknownSign.trim(),
      currency: options.currency,
    });
  }
  const number = parseNumber(
    numberText
      .trim()
      .replace(/\s*([.,])\s*/g, '$1')
      .replace(/\s+/g, ' '),
    options,
  );
  return number.error ? number : checkAmount(number.value, options);
}
