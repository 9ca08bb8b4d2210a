import { SYNC_BATCH_SIZE } from '../../protocol/api';
import { getRecordKey } from '../../protocol/records';
import { listQueuedRecords } from '../../src/sync/queue';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { getRelativeDay, logSticks } from '../support/readers';
import { createTestApp } from '../support/testApp';
import { readQueue } from './support/storedVersions';

let app;

beforeEach(() => {
  app = createTestApp({
    history: { elapsedDays: 60, planDays: 180 },
    keyValueStore: createFaultyKeyValueStore(),
  });
  logSticks(app, 1);
});

const listQueuedIds = ({ store }) =>
  listQueuedRecords(store, new Set()).map(({ id }) => id);

test('a whole batch of refused records does not hide the rest', () => {
  const refusedKeys = new Set(
    listQueuedRecords(app.store, new Set()).map(getRecordKey),
  );
  const nextKeys = listQueuedRecords(app.store, refusedKeys).map(getRecordKey);
  expect(new Set([...refusedKeys, ...nextKeys]).size).toBe(2 * SYNC_BATCH_SIZE);
});

describe('after every record is acknowledged', () => {
  beforeEach(() => {
    app.store.commit({ acknowledge: readQueue(app) });
  });

  test('a log recomputes no summary', () => {
    const summary = app.store.getSummary();
    logSticks(app, 1);
    expect(app.store.getSummary()).toBe(summary);
  });

  test('a log between two syncs writes only its day', () => {
    logSticks(app, 1);
    app.store.commit({ acknowledge: readQueue(app) });
    app.keyValueStore.clearLog();
    const [{ day }] = logSticks(app, 1);
    expect(app.keyValueStore.log).toMatchObject({
      readKeys: [],
      writtenKeys: [`day:${day}`],
    });
  });

  test('a log is queued, also after a relaunch', () => {
    const [{ id }] = logSticks(app, 1);
    expect([app, app.relaunchApp()].map(listQueuedIds)).toEqual([[id], [id]]);
  });

  test('an edit in an earlier month stays queued once the index is saved', () => {
    const days = [-50, -5, -4, -3, -2, -1].map(dayOffset =>
      getRelativeDay(app, dayOffset),
    );
    days.forEach(day => app.actions.confirmDay(day));
    expect(app.store.listRecentlyWrittenDays()).not.toContain(days[0]);
    expect(listQueuedIds(app.relaunchApp()).sort()).toEqual(days);
  });
});
