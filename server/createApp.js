import express from 'express';
import helmet from 'helmet';
import { createAuthService } from './authService.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createRouter } from './http/routes.js';
import { RATE_LIMITS } from './limits.js';
import { createRequestLogger } from './logging.js';
import { createRateLimiter } from './rateLimiter.js';
import { createKeyedHasher } from './secrets.js';

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param store See `postgres/store.js`.
 * @param mailer, smsSender `{ sendLoginCode({ address, code }) }`. Without `smsSender`, phone numbers are refused.
 * @param trustedProxyCount How many proxies append to X-Forwarded-For. At 0 the header is ignored.
 */
export function createApp({
  store,
  mailer,
  smsSender,
  codeSecret,
  logger,
  getInstant = Date.now,
  trustedProxyCount = 0,
  rateLimits = RATE_LIMITS,
}) {
  const computeKeyedHash = createKeyedHasher(codeSecret);
  const rateLimiter = createRateLimiter({
    store,
    computeKeyedHash,
    rateLimits,
  });
  const authService = createAuthService({
    store,
    senders: { email: mailer, sms: smsSender },
    rateLimiter,
    computeKeyedHash,
    getInstant,
  });

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.use(createRouter({ store, authService, rateLimiter, getInstant }));
  app.use(createErrorHandler(logger));
  return app;
}
