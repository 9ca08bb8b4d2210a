/** An error that is sent to the caller as `{ error: { code, message, retryAfterSeconds? } }`. */
export class HttpError extends Error {
  constructor(status, code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createUnauthorizedError() {
  return new HttpError(
    401,
    'unauthorized',
    'The bearer token is missing, expired or revoked',
  );
}
