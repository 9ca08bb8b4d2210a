import express from 'express';
import {
  loginRequestSchema,
  registerRequestSchema,
  syncRequestSchema,
} from '../../protocol/api.js';
import { HttpError } from '../httpError.js';
import { MAX_AUTH_BODY_BYTES, MAX_SYNC_BODY_BYTES } from '../limits.js';
import { syncRecords } from '../syncRecords.js';
import { getCallerKey } from './callerKey.js';
import { createBodyParser } from './jsonBody.js';

export function createRouter({ store, authService, rateLimiter, getInstant }) {
  const router = express.Router();

  async function authenticateRequest(request, response, next) {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    response.locals.session = await authService.requireSession(token);
    next();
  }

  async function limitSyncRate(_request, response, next) {
    await rateLimiter.countRequest('sync', {
      account: response.locals.session.accountId,
    });
    next();
  }

  router.get('/health', async (_request, response) => {
    try {
      await store.checkConnection();
    } catch (cause) {
      throw new HttpError(503, 'unavailable', 'The database is unreachable', {
        cause,
      });
    }
    response.json({ status: 'ok' });
  });

  router.post(
    '/auth/register',
    createBodyParser(registerRequestSchema, MAX_AUTH_BODY_BYTES),
    async ({ body, ip }, response) => {
      response.json(await authService.sendLoginCode(body, getCallerKey(ip)));
    },
  );

  router.post(
    '/auth/login',
    createBodyParser(loginRequestSchema, MAX_AUTH_BODY_BYTES),
    async ({ body, ip }, response) => {
      response.json(await authService.createSession(body, getCallerKey(ip)));
    },
  );

  router.post(
    '/auth/logout',
    authenticateRequest,
    async (_request, response) => {
      await authService.deleteSession(response.locals.session);
      response.json({});
    },
  );

  router.delete('/account', authenticateRequest, async (_request, response) => {
    await authService.deleteAccount(response.locals.session);
    response.json({});
  });

  router.post(
    '/sync',
    authenticateRequest,
    limitSyncRate,
    createBodyParser(syncRequestSchema, MAX_SYNC_BODY_BYTES),
    async ({ body }, response) => {
      response.json(
        await syncRecords({
          store,
          accountId: response.locals.session.accountId,
          cursor: body.cursor,
          changes: body.changes,
          instant: getInstant(),
        }),
      );
    },
  );

  router.use(() => {
    throw new HttpError(404, 'notFound', 'No route has this method and path');
  });

  return router;
}
