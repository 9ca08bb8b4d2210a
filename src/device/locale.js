import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

// react-native-localize reports Latin America as `UN`, a region that has no number format.
const REGION_SUBTAGS = { UN: '419' };

export function readLocale() {
  const [{ languageCode }] = getLocales();
  const countryCode = getCountry();
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    // Numbers follow the region setting, which on iOS can differ from the language's own region.
    languageTag: `${languageCode}-${REGION_SUBTAGS[countryCode] ?? countryCode}`,
    countryCode,
    decimalSeparator,
    groupingSeparator,
    uses24HourClock: uses24HourClock(),
  };
}
