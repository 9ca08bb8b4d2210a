import { HttpError } from '../httpError.js';
import { describeError } from '../logging.js';

export function createErrorHandler(logger) {
  // Express recognizes an error handler by its four parameters.
  return (error, _request, response, _next) => {
    const { status, code, message, retryAfterSeconds, cause } =
      error instanceof HttpError
        ? error
        : new HttpError(500, 'internalError', 'Internal server error', {
            cause: error,
          });
    if (cause) {
      logger.error({ error: describeError(cause) }, message);
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response
      .status(status)
      .json({ error: { code, message, retryAfterSeconds } });
  };
}
