import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';

function createAccountView(account) {
  const { rowsByKey, lastSequence, recordCount } = account;
  return {
    lastSequence,
    recordCount,
    listRowsAfter: async (cursor, limit) =>
      [...rowsByKey.values()]
        .filter(row => row.sequence > cursor)
        .sort((left, right) => left.sequence - right.sequence)
        .slice(0, limit),
    findRecords: async keys =>
      new Map(
        keys
          .filter(key => rowsByKey.has(key))
          .map(key => [key, rowsByKey.get(key).body]),
      ),
    async saveRows(rows, counters) {
      rows.forEach(row => rowsByKey.set(row.key, row));
      Object.assign(account, counters);
    },
  };
}

/** The interface of `createPostgresStore`, in memory. */
export function createMemoryStore() {
  const accountsById = new Map();
  const sessionsByHash = new Map();
  const codesByAddressHash = new Map();
  let lastTransaction = Promise.resolve();

  function ensureAccount(address) {
    const account = [...accountsById.values()].find(
      candidate => candidate.address === address,
    ) ?? {
      id: randomUUID(),
      address,
      rowsByKey: new Map(),
      lastSequence: 0,
      recordCount: 0,
    };
    accountsById.set(account.id, account);
    return account;
  }

  return {
    checkConnection: async () => {},
    createRateCounter: options => new RateLimiterMemory(options),
    async saveLoginCode(code) {
      codesByAddressHash.set(code.addressHash, { ...code, attemptCount: 0 });
    },
    async redeemLoginCode({ addressHash, codeHash, maxAttempts, now }) {
      const code = codesByAddressHash.get(addressHash);
      if (!code || code.attemptCount >= maxAttempts || code.expiresAt <= now) {
        return false;
      }
      code.attemptCount += 1;
      return (
        code.codeHash === codeHash && codesByAddressHash.delete(addressHash)
      );
    },
    deleteLoginCode: async hash => codesByAddressHash.delete(hash),
    async createSession(session) {
      const accountId = ensureAccount(session.address).id;
      sessionsByHash.set(session.tokenHash, { ...session, accountId });
      return accountId;
    },
    async findSession(tokenHash, now) {
      const session = sessionsByHash.get(tokenHash);
      return session?.expiresAt > now && accountsById.has(session.accountId)
        ? session
        : null;
    },
    deleteSession: async tokenHash => sessionsByHash.delete(tokenHash),
    deleteAccount: async accountId => accountsById.delete(accountId),
    withLockedAccount(accountId, runQueries) {
      const transaction = lastTransaction.then(() => {
        const account = accountsById.get(accountId);
        return runQueries(account ? createAccountView(account) : null);
      });
      lastTransaction = Promise.allSettled([transaction]);
      return transaction;
    },
  };
}
