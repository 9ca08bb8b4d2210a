import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { lockAccount } from './lockAccount.js';
import { runTransaction } from './pool.js';

/** All of the server's state. Times are `Date` objects. */
export function createPostgresStore(pool) {
  return {
    checkConnection: () => pool.query('SELECT 1'),

    createRateCounter: options =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    /** Replaces the address's previous code. */
    saveLoginCode: ({ addressHash, codeHash, expiresAt }) =>
      pool.query(
        `INSERT INTO login_codes (address_hash, code_hash, expires_at)
         VALUES ($1, $2, $3)
         ON CONFLICT (address_hash) DO UPDATE
         SET code_hash = $2, expires_at = $3, attempt_count = 0, is_used = false`,
        [addressHash, codeHash, expiresAt],
      ),

    /** One statement counts the attempt and marks the code used, so concurrent attempts serialize. */
    async redeemLoginCode({ addressHash, codeHash, maxAttempts, now }) {
      const { rows } = await pool.query(
        `UPDATE login_codes
         SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
         WHERE address_hash = $1 AND NOT is_used AND attempt_count < $3 AND expires_at > $4
         RETURNING is_used`,
        [addressHash, codeHash, maxAttempts, now],
      );
      return rows[0]?.is_used ?? false;
    },

    deleteLoginCode: addressHash =>
      pool.query('DELETE FROM login_codes WHERE address_hash = $1', [
        addressHash,
      ]),

    /** Creates the account if the address has none. @returns The account id. */
    async createSession({ address, tokenHash, expiresAt }) {
      const { rows } = await pool.query(
        `WITH account AS (
           INSERT INTO accounts (address) VALUES ($1)
           ON CONFLICT (address) DO UPDATE SET address = excluded.address
           RETURNING id
         )
         INSERT INTO sessions (token_hash, account_id, expires_at)
         SELECT $2, id, $3 FROM account
         RETURNING account_id`,
        [address, tokenHash, expiresAt],
      );
      return rows[0].account_id;
    },

    async findSession(tokenHash, now) {
      const { rows } = await pool.query(
        `SELECT account_id AS "accountId", address, token_hash AS "tokenHash"
         FROM sessions JOIN accounts ON accounts.id = account_id
         WHERE token_hash = $1 AND expires_at > $2`,
        [tokenHash, now],
      );
      return rows[0] ?? null;
    },

    deleteSession: tokenHash =>
      pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

    /** Cascades to the account's records and sessions. */
    deleteAccount: accountId =>
      pool.query('DELETE FROM accounts WHERE id = $1', [accountId]),

    /** Calls `runQueries` in a transaction, with the result of `lockAccount`. */
    withLockedAccount: (accountId, runQueries) =>
      runTransaction(pool, async client =>
        runQueries(await lockAccount(client, accountId)),
      ),

    async deleteExpiredRows(now) {
      await pool.query('DELETE FROM login_codes WHERE expires_at <= $1', [now]);
      await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
      await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [
        now.getTime(),
      ]);
    },
  };
}
