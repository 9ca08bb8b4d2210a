// Removes the built-ins that Node has and the Hermes of React Native 0.86 lacks.
const MISSING_PROPERTIES = [
  [
    global,
    [
      'Atomics',
      'crypto',
      'FinalizationRegistry',
      'Iterator',
      'SharedArrayBuffer',
      'structuredClone',
      'TextDecoder',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [owner, propertyNames] of MISSING_PROPERTIES) {
  for (const propertyName of propertyNames) {
    delete owner[propertyName];
  }
}
