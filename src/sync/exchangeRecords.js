import { SYNC_BATCH_SIZE } from '../../protocol/api';
import { getRecordKey } from '../../protocol/records';
import { listQueuedRecords, requeueAllRecords } from './queue';
import { classifySentRecords, readPage } from './readReply';

function createProgress(direction, doneCount, totalCount) {
  const percent = (100 * Math.max(0, doneCount)) / Math.max(1, totalCount);
  return { direction, percent: Math.floor(percent) };
}

/**
 * Sends batches and applies pages until both are exhausted.
 * @param guard The result of `createRunGuard`.
 * @param onProgress Receives `{ direction, percent }` while more than one request's worth remains.
 * @returns The number of records that the server refused. They stay queued for the next run.
 */
export async function exchangeRecords({
  store,
  clock,
  guard,
  postSync,
  onProgress,
}) {
  if (guard.requireAccount().stage === 'requeue') {
    await requeueAllRecords(store, guard.commitChanges);
    guard.commitChanges({}, { stage: 'pull' });
  }
  const countPendingDays = () => store.getSummary().pendingDayCount;
  const initialDayCount = countPendingDays();
  const refusedKeys = new Set();
  const listChanges = () =>
    guard.requireAccount().stage === 'linked'
      ? listQueuedRecords(store, refusedKeys)
      : [];

  let changes = listChanges();
  let hasMorePages = true;
  while (hasMorePages || changes.length > 0) {
    const { cursor } = guard.requireAccount();
    const reply = await postSync({ cursor, changes });

    const account = guard.requireAccount();
    const page = readPage({ store, account, reply, now: clock.getNow() });
    const { acknowledge, restamp, refused } = classifySentRecords(
      changes,
      reply.refused,
    );
    guard.commitChanges(
      { acknowledge, restamp, mergeRemote: page.mergeRemote },
      page.fields,
    );
    refused.forEach(record => refusedKeys.add(getRecordKey(record)));
    changes = listChanges();
    hasMorePages = !page.isLastPage;

    if (hasMorePages) {
      onProgress(createProgress('download', reply.cursor, reply.latestCursor));
    } else if (changes.length === SYNC_BATCH_SIZE) {
      const sentDayCount = initialDayCount - countPendingDays();
      onProgress(createProgress('upload', sentDayCount, initialDayCount));
    }
  }
  return refusedKeys.size;
}
