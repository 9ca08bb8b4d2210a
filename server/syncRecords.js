import { SYNC_BATCH_SIZE } from '../protocol/api.js';
import { createUnauthorizedError, HttpError } from './httpError.js';
import { mergeChanges, validateChanges } from './mergeChanges.js';

function assertCursorExists(account, cursor) {
  if (cursor > account.lastSequence) {
    throw new HttpError(
      409,
      'cursorAhead',
      `cursor ${cursor} is past the account's last sequence number ${account.lastSequence}`,
    );
  }
}

/**
 * Stores a batch and returns the next page. The account lock is held until commit, so sequence
 * numbers become visible in order and a cursor never passes an uncommitted row.
 */
export function syncRecords({ store, accountId, cursor, changes, instant }) {
  if (changes.length > SYNC_BATCH_SIZE) {
    throw new HttpError(
      413,
      'tooManyRecords',
      `changes has ${changes.length} records; the limit is ${SYNC_BATCH_SIZE}`,
    );
  }
  const { validChanges, refused } = validateChanges(changes);

  return store.withLockedAccount(accountId, async account => {
    if (!account) {
      throw createUnauthorizedError();
    }
    assertCursorExists(account, cursor);
    // Reading before writing keeps the caller's own changes out of the page.
    const page = await account.listRowsAfter(cursor, SYNC_BATCH_SIZE);
    const pageCursor = page.at(-1)?.sequence ?? account.lastSequence;
    const isLastPage = pageCursor === account.lastSequence;

    const merge = mergeChanges({
      validChanges,
      storedByKey: await account.findRecords(
        validChanges.map(({ key }) => key),
      ),
      storedRecordCount: account.recordCount,
      instant,
    });
    const rows = [...merge.acceptedByKey].map(([key, body], index) => ({
      key,
      body,
      sequence: account.lastSequence + index + 1,
    }));
    const lastSequence = account.lastSequence + rows.length;
    if (rows.length > 0) {
      await account.saveRows(rows, {
        lastSequence,
        recordCount: merge.recordCount,
      });
    }

    return {
      records: [...page.map(row => row.body), ...merge.newerRecords],
      cursor: isLastPage ? lastSequence : pageCursor,
      latestCursor: lastSequence,
      refused: [...refused, ...merge.refused],
    };
  });
}
