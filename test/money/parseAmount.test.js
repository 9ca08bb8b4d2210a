import fc from 'fast-check';
import {
  findCountryCurrency,
  getGoalTargetRange,
  getPackPriceRange,
} from '../../src/rules/currencies';
import { roundAmount } from '../../src/rules/money';
import { createFormatter } from '../../src/services/formatter';

function createLocaleFormatter(languageTag) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.8);
  const getPart = type => parts.find(part => part.type === type).value;
  return createFormatter({
    languageTag,
    decimalSeparator: getPart('decimal'),
    groupingSeparator: getPart('group'),
  });
}

const parsePrice = (text, currency = 'EUR') =>
  createLocaleFormatter('en-IE').parseMoney(text, {
    currency,
    range: getPackPriceRange(currency),
  });
const parseTarget = (languageTag, currency, text) =>
  createLocaleFormatter(languageTag).parseMoney(text, {
    currency,
    range: getGoalTargetRange(currency),
  });

test.each([
  '7,60',
  '7.60',
  ' 7,6 € ',
  '７.６０',
  '€7.6',
  'eur 7.60',
  '7. 60',
  '07.60',
  '٧٫٦٠',
  '\u200e7.60\u00a0',
])('%j is the price 7.60', text => {
  expect(parsePrice(text)).toEqual({ value: '7.60' });
});

test.each([
  ['', 'amountRequired'],
  ['0', 'amountNotPositive'],
  ['-5', 'amountNotPositive'],
  ['1000', 'amountOutOfRange'],
  ['1e2', 'amountInvalid'],
  ['7.6.0', 'amountInvalid'],
  ['7 60', 'amountInvalid'],
  ['.', 'amountInvalid'],
  ['ten', 'amountInvalid'],
  ['7.6055', 'amountTooPrecise'],
  ['7.600', 'amountAmbiguous'],
  ['$7', 'amountUnknownSign'],
  ['1'.repeat(10_000), 'amountInvalid'],
])('invalid price %# is rejected with its cause', (text, code) => {
  expect(parsePrice(text).error.code).toBe(code);
});

test.each([
  ['KRW', '4,500', '4500'],
  ['KRW', '4,500원', '4500'],
  ['JPY', '６００円', '600'],
  ['IDR', 'Rp 30.000', '30000.00'],
  ['HUF', '1 900 Ft', '1900.00'],
])('a pack in %s can cost %s', (currency, text, expected) => {
  expect(parsePrice(text, currency)).toEqual({ value: expected });
});

test.each([
  ['en-US', 'USD', '1,250', '1250.00'],
  ['de-DE', 'EUR', '1.250', '1250.00'],
  ['de-DE', 'EUR', '1,250.50', '1250.50'],
  ['de-DE', 'EUR', '12,-', '12.00'],
  ['de-CH', 'CHF', "1'250.50", '1250.50'],
  ['en-IN', 'INR', '1,25,000', '125000.00'],
  ['en-US', 'AUD', '$10', '10.00'],
  ['en-US', 'KWD', '1.250', '1.25'],
])('in %s, the %s amount %s is %s', (languageTag, currency, text, expected) => {
  expect(parseTarget(languageTag, currency, text)).toEqual({ value: expected });
});

test.each([
  ['de-DE', '1,250'],
  ['fr-FR', '1.250'],
  ['en-US', '1.250'],
])('in %s, %s is ambiguous', (languageTag, text) => {
  expect(parseTarget(languageTag, 'EUR', text).error.code).toBe(
    'amountAmbiguous',
  );
});

test.each(['formatMoney', 'formatAmountInput'])(
  'the output of %s parses back to the same amount',
  methodName => {
    const languageTags = fc.constantFrom(
      'en-US',
      'de-DE',
      'ko-KR',
      'fr-FR',
      'de-CH',
      'en-IN',
      'pl-PL',
      'ja-JP',
      'da-DK',
      'id-ID',
      'ar-EG',
    );
    const currencies = fc.constantFrom(
      'EUR',
      'USD',
      'KRW',
      'JPY',
      'CHF',
      'PLN',
      'DKK',
      'IDR',
      'EGP',
    );
    fc.assert(
      fc.property(
        languageTags,
        currencies,
        fc.integer({ min: 100, max: 99_999_900 }),
        (languageTag, currency, cents) => {
          const amount = roundAmount((cents / 100).toFixed(2), currency);
          expect(
            parseTarget(
              languageTag,
              currency,
              createLocaleFormatter(languageTag)[methodName](amount, currency),
            ),
          ).toEqual({ value: amount });
        },
      ),
      { numRuns: 1000 },
    );
  },
);

test('any text gives a valid price or an error', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(..."0019.,' -€e") }),
      text => {
        const { value, error } = parsePrice(text);
        expect(value ?? error.code).toMatch(/^(\d{1,3}\.\d\d|amount\w+)$/);
      },
    ),
    { numRuns: 1000 },
  );
});

test.each(['HR', 'BG'])('the currency of %s is EUR', countryCode => {
  expect(findCountryCurrency(countryCode)).toBe('EUR');
});
