import fc from 'fast-check';
import { compareVersions, createTombstone } from '../../protocol/merge';
import { findSyncedRecordError } from '../../protocol/records';
import { DEFAULT_PROFILE } from '../../src/rules/defaults';
import { setEntryTime } from '../../src/rules/entries';
import { readAllRecords } from '../support/readers';
import { createTestApp } from '../support/testApp';

const STICK = {
  kind: 'stickLog',
  id: 'a',
  day: '2027-01-10',
  at: '2027-01-10T23:50:00.000+01:00',
  triggerId: null,
  updatedAt: 5,
  deletedAt: null,
};

// Versions of one stick: edited, moved across midnight or deleted, with frequent ties on updatedAt.
const versionArbitrary = fc
  .record({
    updatedAt: fc.integer({ min: 1, max: 4 }),
    date: fc.integer({ min: 10, max: 12 }),
    triggerId: fc.constantFrom(null, 'coffee'),
    isDeleted: fc.constantFrom(false, false, false, true),
  })
  .map(({ updatedAt, date, triggerId, isDeleted }) => {
    const version = {
      ...setEntryTime(STICK, `2027-01-${date}T00:10:00.000+01:00`),
      triggerId,
      updatedAt,
    };
    return isDeleted ? createTombstone(version, updatedAt) : version;
  });

test('versions merged in any order leave only the winner', () => {
  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 1 }), versions => {
      const app = createTestApp();
      versions.forEach(version => app.store.commit({ mergeRemote: [version] }));
      const winner = [...versions].reverse().sort(compareVersions).pop();
      expect(readAllRecords(app)).toEqual(
        winner.deletedAt === null ? [winner] : [],
      );
    }),
    { numRuns: 300 },
  );
});

test('key order does not affect the comparison', () => {
  expect(
    compareVersions(STICK, Object.fromEntries(Object.entries(STICK).reverse())),
  ).toBe(0);
});

test('a tombstone wins a tie', () => {
  expect(
    compareVersions(createTombstone(STICK, STICK.updatedAt), STICK),
  ).toBeGreaterThan(0);
});

test('a tombstone keeps no content', () => {
  expect(createTombstone(STICK, 9)).toEqual({
    kind: 'stickLog',
    id: 'a',
    day: '2027-01-10',
    updatedAt: 9,
    deletedAt: 9,
  });
});

test('an edit outranks a version from a clock that is far ahead', () => {
  const { store } = createTestApp();
  const futureVersion = { ...STICK, updatedAt: Date.parse('2099-01-01') };
  store.commit({ mergeRemote: [futureVersion] });
  store.commit({ save: [{ ...futureVersion, triggerId: 'coffee' }] });
  expect(
    compareVersions(store.findRecord(STICK), futureVersion),
  ).toBeGreaterThan(0);
});

test.each([
  [
    'a local-only kind',
    { ...DEFAULT_PROFILE, updatedAt: 1, deletedAt: null },
    'kind',
  ],
  [
    'an inherited property name as kind',
    { ...STICK, kind: 'constructor' },
    'kind',
  ],
  ['an unknown field', { ...STICK, reason: 'x' }, 'reason'],
  ['a day that differs from its time', { ...STICK, day: '2027-01-11' }, 'day'],
  ['a tombstone with content', { ...STICK, deletedAt: 5 }, 'triggerId'],
  [
    'a plan of 7,000 years',
    {
      ...createTestApp({ history: {} }).store.getRecords('plan')[0],
      quitDate: '9027-01-01',
    },
    'quitDate',
  ],
  ['null', null, 'kind'],
])('the allow-list rejects %s', (_description, record, expectedText) => {
  expect(findSyncedRecordError(record)).toContain(expectedText);
});
