import countryToCurrency from 'country-to-currency';
import getSymbolFromCurrency from 'currency-symbol-map';

function createCodeSet(codes) {
  return new Set(codes.trim().split(/\s+/));
}

// ISO 4217 minor units. Intl is not used because its data differs between engines.
const ZERO_DECIMAL_CURRENCIES = createCodeSet(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
);
const THREE_DECIMAL_CURRENCIES = createCodeSet('BHD JOD KWD LYD OMR TND');

// Currencies in which a pack costs hundreds of units or more.
const HIGH_PRICE_CURRENCIES = createCodeSet(`
  AFN ALL AMD AOA ARS BDT BTN CDF COP CRC CUP CVE DZD ETB GMD GYD HTG HUF IDR
  INR IQD IRR JMD KES KGS KHR KPW KZT LAK LBP LKR LRD MGA MMK MNT MWK NGN NPR
  PKR RSD RUB SDG SOS SSP SYP TZS UZS VES YER
`);

export function getFractionDigits(currency) {
  return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

export function isWrittenWithThreeDecimals(currency) {
  return THREE_DECIMAL_CURRENCIES.has(currency);
}

export function hasHighPrices(currency) {
  return (
    ZERO_DECIMAL_CURRENCIES.has(currency) || HIGH_PRICE_CURRENCIES.has(currency)
  );
}

function getSmallestAmount(currency) {
  return getFractionDigits(currency) === 0 ? '1' : '0.01';
}

export function getPackPriceRange(currency) {
  return {
    min: getSmallestAmount(currency),
    max: hasHighPrices(currency) ? '999999' : '999.99',
  };
}

export function getGoalTargetRange(currency) {
  return {
    min: getSmallestAmount(currency),
    max: hasHighPrices(currency) ? '9999999999' : '999999.99',
  };
}

/** @returns undefined for a region that is not a country, such as `419`. */
export function findCountryCurrency(countryCode) {
  return countryToCurrency[countryCode];
}

export function isKnownCurrency(currency) {
  return Object.values(countryToCurrency).includes(currency);
}

// Signs that people type but that neither Intl nor the symbol table lists.
const WRITTEN_SIGNS = {
  CHF: ['Fr'],
  CNY: ['元'],
  EUR: ['euro', 'euros'],
  JPY: ['円'],
  KRW: ['원'],
  RUB: ['руб', 'р'],
  UAH: ['грн'],
};

export function listWrittenSigns(currency) {
  return [
    getSymbolFromCurrency(currency) ?? currency,
    ...(WRITTEN_SIGNS[currency] ?? []),
  ];
}
