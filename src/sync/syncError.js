/** `code` is an error code of the API, or `unreachable`, `server`, `keychain`, `otherAccount` or `cancelled`. */
export class SyncError extends Error {
  constructor(code, { retryAfterSeconds = 0, cause } = {}) {
    super(`Sync operation failed with code ${code}`, { cause });
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
