import en from '../../src/localization/en';
import { STORED_KINDS } from '../../src/storage/localKinds';
import { CSV_COLUMNS } from '../../src/storage/transfer/csvRows';
import { findDoseViolations, listStrings } from './doseGuard';

// The sentences that explain the rule.
const ALLOWED_KEYS = [
  'whatCounts.oneStick.body',
  'whatCounts.otherProducts.body',
  'whatCounts.notMedical.body',
];

test('only the sentences that explain the rule mention its subjects', () => {
  const violatingKeys = listStrings(en)
    .filter(([, text]) => findDoseViolations(text).length > 0)
    .map(([key]) => key);
  expect(violatingKeys).toEqual(ALLOWED_KEYS);
});

test('no record kind or field names a dose', () => {
  const names = Object.entries(STORED_KINDS).flatMap(([kind, { fields }]) => [
    kind,
    ...Object.keys(fields),
  ]);
  expect(names.filter(name => findDoseViolations(name).length > 0)).toEqual([]);
});

test('no export column names a dose', () => {
  expect(CSV_COLUMNS.flatMap(findDoseViolations)).toEqual([]);
});

test.each(listStrings(en.reminders.notifications))(
  'the notification text %s is neutral and has no placeholder',
  (_, text) => {
    expect(findDoseViolations(text)).toEqual([]);
    expect(text).not.toMatch(
      /\d|\{\{|stick|tobacco|heat|crav|quit|stop|ceiling|sav(e|ing)|goal|reason/i,
    );
  },
);

test.each([
  ['You avoided 12mg today', 'dose'],
  ['nicotineMg', 'dose'],
  ['puff_count', 'dose'],
  ['That is the same as 3 cigarettes', 'conversion'],
  ['Seven days smoke-free', 'conversion'],
  ['Fewer sticks mean less harm', 'health'],
  ['After 48 hours your body starts to recover', 'health'],
  ['You have won back 3 hours of life', 'health'],
  ['Your chance of success has doubled', 'prediction'],
  ['You will quit by March', 'prediction'],
  ['Works with IQOS', 'brand'],
])('the guard catches the planted text %j', (text, ruleName) => {
  expect(findDoseViolations(text)).toContain(ruleName);
});
