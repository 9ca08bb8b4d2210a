/**
 * Locks the account's row until the transaction of `client` ends.
 * @returns The account's counters and record queries, or null if it does not exist.
 */
export async function lockAccount(client, accountId) {
  const {
    rows: [account],
  } = await client.query(
    `SELECT last_sequence, record_count FROM accounts
     WHERE id = $1 FOR NO KEY UPDATE`,
    [accountId],
  );
  if (!account) {
    return null;
  }

  async function listRowsAfter(cursor, limit) {
    const { rows } = await client.query(
      `SELECT sequence, body FROM records
       WHERE account_id = $1 AND sequence > $2
       ORDER BY sequence LIMIT $3`,
      [accountId, cursor, limit],
    );
    return rows.map(row => ({ ...row, sequence: Number(row.sequence) }));
  }

  async function findRecords(keys) {
    // LIMIT forces one primary key lookup per key. With `key = ANY`, the planner
    // scans all of an account's rows when its statistics say that accounts are small.
    const { rows } = await client.query(
      `SELECT stored.key, stored.body
       FROM unnest($2::text[]) AS requested (key),
       LATERAL (
         SELECT key, body FROM records
         WHERE account_id = $1 AND key = requested.key LIMIT 1
       ) AS stored`,
      [accountId, keys],
    );
    return new Map(rows.map(row => [row.key, row.body]));
  }

  async function saveRows(rows, { lastSequence, recordCount }) {
    await client.query(
      `INSERT INTO records (account_id, sequence, key, body)
       SELECT $1, sequence, key, body
       FROM jsonb_to_recordset($2) AS changed (sequence bigint, key text, body jsonb)
       ON CONFLICT (account_id, key)
       DO UPDATE SET sequence = excluded.sequence, body = excluded.body`,
      [accountId, JSON.stringify(rows)],
    );
    await client.query(
      'UPDATE accounts SET last_sequence = $2, record_count = $3 WHERE id = $1',
      [accountId, lastSequence, recordCount],
    );
  }

  return {
    lastSequence: Number(account.last_sequence),
    recordCount: account.record_count,
    listRowsAfter,
    findRecords,
    saveRows,
  };
}
