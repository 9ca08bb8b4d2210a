import { findSyncedRecordError } from '../../protocol/records';
import { splitFirstPullPage } from './firstPull';

/** Sorts the records of a request by the server's answer to each. */
export function classifySentRecords(sentRecords, refusals) {
  const refusalsByIndex = new Map(
    refusals.map(refusal => [refusal.index, refusal]),
  );
  const result = { acknowledge: [], restamp: [], refused: [] };
  sentRecords.forEach((record, index) => {
    const refusal = refusalsByIndex.get(index);
    if (!refusal) {
      result.acknowledge.push(record);
    } else if (refusal.suggestedUpdatedAt < record.updatedAt) {
      result.restamp.push([record, refusal.suggestedUpdatedAt]);
    } else {
      result.refused.push(record);
    }
  });
  return result;
}

/** @returns The records to merge, and the account `fields` to commit with them. */
export function readPage({ store, account, reply, now }) {
  const isLastPage = reply.cursor >= reply.latestCursor;
  const records = reply.records.filter(
    record => findSyncedRecordError(record) === null,
  );
  const hasSkippedRecords = records.length < reply.records.length;
  const { mergeRemote, stage, heldRecords } =
    account.stage === 'linked'
      ? { mergeRemote: records, stage: 'linked', heldRecords: [] }
      : splitFirstPullPage(store, account, { records, isLastPage });
  return {
    isLastPage,
    mergeRemote,
    fields: {
      stage,
      heldRecords,
      cursor: reply.cursor,
      retryCursor:
        account.retryCursor ?? (hasSkippedRecords ? account.cursor : null),
      hasExchangedRecords:
        account.hasExchangedRecords || stage === 'linked' || reply.cursor > 0,
      lastSyncAt: isLastPage ? now.timestamp : account.lastSyncAt,
    },
  };
}
