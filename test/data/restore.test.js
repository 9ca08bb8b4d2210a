import { getAppPhase } from '../../src/queries/appPhase';
import { getProfile } from '../../src/queries/profile';
import { MAX_BACKUP_BYTES } from '../../src/rules/backup';
import {
  createEmptyApp,
  editBackupText,
  exportText,
  readBackupText,
  restoreText,
  TWENTY_CONFIRMED_DAYS,
} from '../support/backups';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import {
  logSticks,
  readAllRecords,
  readDay,
  readSavedAmount,
} from '../support/readers';
import { createTestApp } from '../support/testApp';

let sourceApp;
let backupText;

beforeEach(async () => {
  sourceApp = createTestApp({ history: TWENTY_CONFIRMED_DAYS });
  backupText = await exportText(sourceApp);
});

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

const createEditor = editBackup => text => editBackupText(text, editBackup);
const findStick = backup =>
  backup.records.find(record => record.kind === 'stickLog');

test('20 confirmed 5-stick days give 150.00 after export, erase and two restores', async () => {
  await sourceApp.actions.deleteLocalData();
  sourceApp.actions.answerAgeGate(true);
  await restoreText(sourceApp, backupText);
  await restoreText(sourceApp, backupText);
  expect(readSavedAmount(sourceApp)).toBe('150.00');
});

test.each([
  ['a byte-order mark', text => `\uFEFF${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['tab indenting', text => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no white space', text => JSON.stringify(JSON.parse(text))],
  ['another key order', text => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['another record order', createEditor(backup => backup.records.reverse())],
  [
    'a repeated record',
    createEditor(backup => backup.records.push(findStick(backup))),
  ],
])('a backup saved with %s restores the same', async (_, resaveText) => {
  const app = createEmptyApp();
  await restoreText(app, resaveText(backupText));
  expect(readAllRecords(app)).toEqual(readAllRecords(sourceApp));
  expect(readSavedAmount(app)).toBe('150.00');
});

test.each([
  ['cut short', 'damaged', text => text.slice(0, -40)],
  [
    'from a newer format',
    'newer',
    createEditor(backup =>
      Object.assign(backup, { formatVersion: 2, records: {} }),
    ),
  ],
  ['that is the CSV export', 'csv', () => exportText(sourceApp, 'csv')],
  [
    'saved as UTF-16',
    'encoding',
    text => Buffer.from(`\uFEFF${text}`, 'utf16le').toString(),
  ],
  [
    'with accents saved as Latin-1',
    'encoding',
    text =>
      Buffer.from(
        text.replace('"reason":null', '"reason":"Zoë"'),
        'latin1',
      ).toString(),
  ],
  ['with no text', 'empty', () => ' \n'],
  ['from another app', 'foreign', () => '{"records":[]}'],
  ['that is not JSON', 'foreign', () => '%PDF-1.7'],
  [
    'without a list of records',
    'damaged',
    createEditor(backup => delete backup.records),
  ],
  [
    'with an invalid last record',
    'invalidRecord',
    createEditor(backup => delete backup.records.at(-1).status),
  ],
  [
    'with an entitlement record',
    'invalidRecord',
    createEditor(backup =>
      backup.records.push({
        kind: 'entitlement',
        id: 'plus',
        plus: true,
        updatedAt: 1,
        deletedAt: null,
      }),
    ),
  ],
  [
    'with one id on two days',
    'invalidRecord',
    createEditor(backup =>
      backup.records.push({
        ...findStick(backup),
        day: '2020-01-01',
        at: null,
      }),
    ),
  ],
  [
    'with a version that no edit could outrank',
    'invalidRecord',
    createEditor(backup =>
      Object.assign(findStick(backup), { updatedAt: Number.MAX_SAFE_INTEGER }),
    ),
  ],
  [
    'with a deeply nested record',
    'invalidRecord',
    text =>
      text.replace(
        '"records": [',
        `$&${'['.repeat(100_000)}${']'.repeat(100_000)},`,
      ),
  ],
  [
    'with over 5,000 records in a day',
    'tooManyRecords',
    createEditor(backup =>
      backup.records.push(
        ...Array.from({ length: 5000 }, (_, index) => ({
          ...findStick(backup),
          id: `stick-${index}`,
        })),
      ),
    ),
  ],
  [
    'past the size limit',
    'tooLarge',
    text => text.padEnd(MAX_BACKUP_BYTES + 1),
  ],
])(
  'a file %s is refused as %s and changes nothing',
  async (_, code, damageText) => {
    const app = createEmptyApp();
    const storedValues = app.keyValueStore.getEntries();
    await expect(
      restoreText(app, await damageText(backupText)),
    ).rejects.toMatchObject({ code });
    expect(app.keyValueStore.getEntries()).toEqual(storedValues);
  },
);

test('an entitlement or a token added to the file is ignored', async () => {
  const app = createEmptyApp();
  const additions = {
    entitlement: { plus: true, product: 'lifetime' },
    token: 'lifetime',
    unreadableValues: [
      { key: 'state:entitlement', text: '{"product":"lifetime"}' },
    ],
  };
  await restoreText(
    app,
    editBackupText(backupText, backup => Object.assign(backup, additions)),
  );
  expect(JSON.stringify(app.keyValueStore.getEntries())).not.toContain(
    'lifetime',
  );
  expect(await app.keychain.getToken()).toBeNull();
});

test('a replacement character that the user typed is restored', async () => {
  sourceApp.actions.updateProfile({ reason: 'Zo\uFFFD and me' });
  const app = createEmptyApp();
  await restoreText(app, await exportText(sourceApp));
  expect(readAllRecords(app)).toEqual(readAllRecords(sourceApp));
});

test('milestones keep their dates while the listener runs', async () => {
  const oldApp = createTestApp({
    history: { mode: 'stopped', elapsedDays: 400 },
  });
  const stopOldServices = oldApp.startServices();
  stopOldServices();
  const app = createEmptyApp({ time: '2027-03-01T12:00:00Z' });
  const stopServices = app.startServices();
  await restoreText(app, await exportText(oldApp));
  stopServices();
  expect(app.store.getRecords('milestone')).toHaveLength(5);
  expect(readAllRecords(app)).toEqual(readAllRecords(oldApp));
});

test('the preview counts neither tombstones nor skipped days', async () => {
  sourceApp.actions.logStick();
  sourceApp.actions.undoLastLog();
  sourceApp.actions.skipDay('2027-01-12');
  const backup = await readBackupText(sourceApp, await exportText(sourceApp));
  expect(backup.countsByKind).toMatchObject({ stickLog: 100, dayRecord: 19 });
});

test('logs made after the export stay', async () => {
  logSticks(sourceApp, 2);
  await restoreText(sourceApp, backupText);
  expect(readDay(sourceApp).stickCount).toBe(2);
});

test('a day un-confirmed after the export stays un-confirmed', async () => {
  sourceApp.actions.unconfirmDay('2027-01-12');
  await restoreText(sourceApp, backupText);
  expect(readSavedAmount(sourceApp)).toBe('142.50');
});

test('restored records join the sync queue', async () => {
  const app = createEmptyApp();
  await restoreText(app, backupText);
  expect(readDay(app, -1).hasPendingRecords).toBe(true);
});

test('milestones are stored before any day', async () => {
  sourceApp.store.commit({
    save: [
      {
        kind: 'milestone',
        id: 'firstSos',
        earnedAt: sourceApp.clock.getNow().timestamp,
        countedAtSetup: false,
      },
    ],
  });
  const app = createEmptyApp();
  const counts = [];
  app.store.subscribe(() =>
    counts.push([
      app.store.getRecords('milestone').length,
      app.store.listStoredDays().length,
    ]),
  );
  await restoreText(app, await exportText(sourceApp));
  expect(counts[0]).toEqual([1, 0]);
});

test('progress rises to 100', async () => {
  const onProgress = jest.fn();
  await restoreText(createEmptyApp(), backupText, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([50, 100]);
});

test('a restore interrupted at any write stays in setup, and a second run completes it', async () => {
  let isInterrupted = true;
  for (let writeCount = 0; isInterrupted; writeCount += 1) {
    const keyValueStore = createFaultyKeyValueStore();
    const firstApp = createEmptyApp({ keyValueStore });
    keyValueStore.rejectWritesAfter(writeCount);
    const { ok } = await restoreText(firstApp, backupText);
    isInterrupted = keyValueStore.log.rejectedCount > 0;
    keyValueStore.rejectWritesAfter(Infinity);

    const app = firstApp.relaunchApp();
    expect(getAppPhase(app.store)).toBe(ok ? 'main' : 'setup');
    await restoreText(app, backupText);
    expect(readAllRecords(app)).toEqual(readAllRecords(sourceApp));
    expect(readSavedAmount(app)).toBe('150.00');
  }
});

test('a newer profile takes the answers it lacks from the backup', async () => {
  sourceApp.actions.updateProfile({ reason: 'For the stairs' });
  const app = createTestApp({
    time: '2027-01-14T12:00:00+01:00',
    history: TWENTY_CONFIRMED_DAYS,
  });
  app.actions.updateProfile({ checkedReadyItemIds: ['clearSticks'] });
  await restoreText(app, await exportText(sourceApp));
  expect(getProfile(app.store)).toMatchObject({
    reason: 'For the stairs',
    checkedReadyItemIds: ['clearSticks'],
  });
});
