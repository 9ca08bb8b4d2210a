import Papa from 'papaparse';
import { STORED_KINDS } from '../../src/storage/localKinds';
import { CSV_COLUMNS } from '../../src/storage/transfer/csvRows';
import { exportText, TWENTY_CONFIRMED_DAYS } from '../support/backups';
import { readAllRecords } from '../support/readers';
import { createTestApp } from '../support/testApp';

const SPANISH_LOCALE = {
  languageTag: 'es-ES',
  countryCode: 'ES',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};

async function exportRows(app, type) {
  const { data } = Papa.parse(await exportText(app, 'csv'), { header: true });
  return type ? data.filter(row => row.type === type) : data;
}

function saveNote(app, note) {
  const { session } = app.actions.startSos().value;
  app.actions.saveCheckIn(session, {
    intensity: 0,
    mood: 3,
    confidence: 4,
    note,
  });
}

async function exportNote(note) {
  const app = createTestApp({ history: {} });
  saveNote(app, note);
  return (await exportRows(app, 'checkIn'))[0].note;
}

describe('CSV', () => {
  test('a stick keeps the offset it was logged with, and its trigger name', async () => {
    const app = createTestApp({
      time: '2027-01-10T08:00:00+09:00',
      timeZone: 'Asia/Tokyo',
      history: {},
    });
    app.actions.logStick({ triggerId: 'afterMeal' });
    app.setTimeZone('America/Los_Angeles');
    expect(await exportRows(app, 'stickLog')).toMatchObject([
      {
        day: '2027-01-10',
        timestamp: '2027-01-10T08:00:00.000+09:00',
        trigger: 'After a meal',
      },
    ]);
  });

  test('the trigger `tea, "x"` survives a Spanish locale, and every row has the same columns', async () => {
    const app = createTestApp({
      history: { elapsedDays: 30, packPrice: '7.60' },
      adapters: { locale: SPANISH_LOCALE },
    });
    app.actions.logStick({
      triggerId: app.actions.addTrigger('tea, "x"').value,
    });
    const { data: rows } = Papa.parse(await exportText(app, 'csv'));
    expect(rows.at(-1)[CSV_COLUMNS.indexOf('trigger')]).toBe('tea, "x"');
    expect(new Set(rows.map(row => row.length))).toEqual(
      new Set([CSV_COLUMNS.length]),
    );
  });

  test.each([
    '=1+1',
    '+44 20',
    '-tired',
    '@home',
    '=A1\nsecond line',
    '＝1+1',
    '007',
    '1/2',
    '3pm',
  ])('the note %j is marked as text', async note => {
    expect(await exportNote(note)).toBe(`'${note}`);
  });

  test.each([
    'コーヒーの後 ☕️',
    'بعد القهوة',
    'two\nlines, "quoted"',
    '3 deep breaths',
  ])('the note %j is unchanged', async note => {
    expect(await exportNote(note)).toBe(note);
  });

  test('a formula in a trigger, a goal or the reason is marked as text', async () => {
    const app = createTestApp({
      history: {
        goal: { name: '=A1', target: '5.00' },
        profile: { reason: '=A2\nA3' },
      },
    });
    app.actions.logStick({ triggerId: app.actions.addTrigger('=A4').value });
    const cells = (await exportRows(app)).flatMap(Object.values);
    expect(cells.filter(cell => cell.includes('=')).sort()).toEqual([
      "'=A1",
      "'=A2\nA3",
      "'=A4",
      "'=A4",
    ]);
  });

  test('starts with a byte-order mark', async () => {
    expect(await exportText(createTestApp({ history: {} }), 'csv')).toMatch(
      /^\uFEFFtype,day,/,
    );
  });

  test('has rows of every record kind', async () => {
    const app = createTestApp({
      history: { elapsedDays: 1, goal: { name: 'Bike', target: '5.00' } },
    });
    const { day, timestamp } = app.clock.getNow();
    saveNote(app, null);
    app.actions.addTrigger('Tea');
    app.actions.updateSettings({ theme: 'dark' });
    app.actions.saveSkip({
      cue: { triggerId: null, timeBlockId: 'night' },
      actionId: 'walk',
    });
    app.store.commit({
      save: [
        {
          kind: 'practiceCompletion',
          id: 'practice',
          day,
          at: timestamp,
          practiceId: 'breathing',
        },
        {
          kind: 'milestone',
          id: 'firstSos',
          earnedAt: timestamp,
          countedAtSetup: false,
        },
      ],
    });
    expect(new Set((await exportRows(app)).map(row => row.type))).toEqual(
      new Set(Object.keys(STORED_KINDS)),
    );
  });

  test('day rows, locked history included, add up to the savings total', async () => {
    const rows = await exportRows(
      createTestApp({ history: TWENTY_CONFIRMED_DAYS }),
      'dayRecord',
    );
    expect(
      rows.reduce(
        (sum, row) =>
          sum + (row.sticks_avoided * row.pack_price) / row.pack_size,
        0,
      ),
    ).toBe(150);
  });

  test('leaves out an undone log', async () => {
    const app = createTestApp({ history: {} });
    app.actions.logStick();
    app.actions.undoLastLog();
    expect(await exportRows(app, 'stickLog')).toEqual([]);
  });
});

describe('JSON', () => {
  test('has a format version and every record', async () => {
    const app = createTestApp({ history: { elapsedDays: 30 } });
    const backup = JSON.parse(await exportText(app));
    expect(backup).toMatchObject({
      format: 'downstep-backup',
      formatVersion: 1,
    });
    expect(new Set(backup.records)).toEqual(new Set(readAllRecords(app)));
  });

  test('has the tombstone of an undone log', async () => {
    const app = createTestApp({ history: {} });
    const { id } = app.actions.logStick().value;
    app.actions.undoLastLog();
    expect(JSON.parse(await exportText(app)).records).toContainEqual(
      expect.objectContaining({ id, deletedAt: expect.any(Number) }),
    );
  });

  test('has a stored value that the export itself finds unreadable', async () => {
    const app = createTestApp({ history: { elapsedDays: 30 } });
    app.keyValueStore.set('day:2027-02-01', '{"records":[');
    expect(JSON.parse(await exportText(app)).unreadableValues).toEqual([
      { key: 'quarantine:1:day:2027-02-01', text: '{"records":[' },
    ]);
  });

  test('does not have the token', async () => {
    const app = createTestApp({ history: {} });
    await app.keychain.setToken('secret-token');
    expect(await exportText(app)).not.toContain('secret-token');
  });
});
