import { setImmediate as flushPromises } from 'node:timers/promises';
import { createEmptyApp, exportText, restoreText } from '../support/backups';
import { createTestApp } from '../support/testApp';

let app;
let stopServices;

afterEach(() => stopServices());

async function startApp({ settings, permission = 'granted', ...options } = {}) {
  app = createTestApp({
    history: { elapsedDays: 2, isConfirmed: () => false },
    ...options,
  });
  app.notifications.setPermission(permission);
  stopServices = app.startServices();
  app.actions.updateSettings({
    morningReminderEnabled: true,
    eveningReminderEnabled: true,
    ...settings,
  });
  await flushPromises();
}

/** @returns Map of notification id to its time in the phone's zone, without seconds. */
async function readSchedule({ notifications, clock } = app) {
  await flushPromises();
  return Object.fromEntries(
    notifications
      .listScheduled()
      .map(({ id, instant }) => [
        id,
        clock.getMomentAt(instant).timestamp.replace(':00.000', ''),
      ]),
  );
}

test('schedules three weeks, without the time that has passed today', async () => {
  await startApp();
  const times = Object.values(await readSchedule());
  expect(times).toHaveLength(41);
  expect([times[0], times.at(-1)]).toEqual([
    '2027-01-13T21:00+01:00',
    '2027-02-02T21:00+01:00',
  ]);
});

test.each([
  ['2027-03-27', 8 * 60, '2027-03-27T08:00+01:00'],
  ['2027-03-28', 8 * 60, '2027-03-28T08:00+02:00'],
  ['2027-10-31', 8 * 60, '2027-10-31T08:00+01:00'],
  ['2027-03-28', 150, '2027-03-28T03:30+02:00'],
  ['2027-10-31', 150, '2027-10-31T02:30+02:00'],
])(
  'around a clock change, the reminder of %s at minute %i comes at %s',
  async (day, morningReminderMinute, expectedTime) => {
    await startApp({
      time: `${day.slice(0, 8)}25T12:00:00Z`,
      settings: { morningReminderMinute },
    });
    expect(await readSchedule()).toHaveProperty(`morning-${day}`, expectedTime);
  },
);

test('keeps the wall-clock time after travel', async () => {
  await startApp();
  app.setTimeZone('Asia/Kathmandu');
  expect(await readSchedule()).toHaveProperty(
    'evening-2027-01-14',
    '2027-01-14T21:00+05:45',
  );
});

test('moves the window forward on a later day', async () => {
  await startApp();
  app.setTime('2027-01-20T12:00:00+01:00');
  expect(await readSchedule()).toHaveProperty('evening-2027-02-09');
});

test('a confirmed evening has no reminder until it is un-confirmed', async () => {
  await startApp({ time: '2027-01-13T20:05:00+01:00' });
  app.actions.confirmDay('2027-01-13', 5);
  expect(await readSchedule()).not.toHaveProperty('evening-2027-01-13');
  app.actions.unconfirmDay('2027-01-13');
  expect(await readSchedule()).toHaveProperty('evening-2027-01-13');
});

test('an evening reminder after midnight is for the day before', async () => {
  await startApp({ settings: { eveningReminderMinute: 30 } });
  expect(await readSchedule()).toHaveProperty(
    'evening-2027-01-13',
    '2027-01-14T00:30+01:00',
  );
});

test('switching one reminder off cancels only that one', async () => {
  await startApp();
  app.actions.updateSettings({ morningReminderEnabled: false });
  expect(Object.keys(await readSchedule())).toEqual(
    Array(21).fill(expect.stringMatching(/^evening/)),
  );
});

test('a log makes no notification call', async () => {
  await startApp();
  const spies = ['getPermission', 'listScheduledIds', 'schedule'].map(name =>
    jest.spyOn(app.notifications, name),
  );
  app.actions.logStick();
  app.actions.logCraving();
  await flushPromises();
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('with permission denied, nothing is scheduled and no notice shows', async () => {
  await startApp({ permission: 'denied' });
  expect(await readSchedule()).toEqual({});
  expect(app.notices.activeNoticeId.getValue()).toBeNull();
});

test("permission granted in the phone's settings takes effect at the next foreground", async () => {
  await startApp({ permission: 'denied' });
  app.notifications.setPermission('granted');
  app.enterForeground();
  expect(await readSchedule()).toHaveProperty('evening-2027-01-13');
});

test('a scheduling failure is repaired at the next foreground', async () => {
  await startApp();
  jest
    .spyOn(app.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Database is full'));
  app.actions.updateSettings({ eveningReminderMinute: 22 * 60 });
  await flushPromises();
  app.enterForeground();
  expect(await readSchedule()).toHaveProperty(
    'evening-2027-01-13',
    '2027-01-13T22:00+01:00',
  );
});

test('a restore with reminders on asks for permission and schedules them', async () => {
  await startApp();
  const newApp = createEmptyApp();
  await restoreText(newApp, await exportText(app));
  expect(await readSchedule(newApp)).toEqual(await readSchedule());
});
