import { readLocale } from '../../../src/device/locale';
import { deviceState, resetDeviceState } from '../support/deviceState';

beforeEach(resetDeviceState);

test('reads the number and clock settings', () => {
  const settings = {
    countryCode: 'DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: false,
  };
  Object.assign(deviceState, { languageCode: 'de', ...settings });
  expect(readLocale()).toEqual({ languageTag: 'de-DE', ...settings });
});

test('combines the language with the region setting', () => {
  Object.assign(deviceState, { languageCode: 'en', countryCode: 'DE' });
  expect(readLocale().languageTag).toBe('en-DE');
});

test('maps the country code UN to the Latin American region subtag', () => {
  Object.assign(deviceState, { languageCode: 'es', countryCode: 'UN' });
  expect(readLocale().languageTag).toBe('es-419');
});
