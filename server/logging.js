/** Omits the message and details, in which pg and nodemailer quote addresses and row values. */
export function describeError(error) {
  const stack = String(error.stack).replace(error.message, '');
  return {
    name: error.name,
    code: error.code,
    frames: stack.match(/(?<=^ {4}at ).+$/gm),
  };
}

/** Logs the matched route and never the URL, headers or body, which the caller controls. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      ),
    );
    next();
  };
}
