import {
  emptyReplySchema,
  errorReplySchema,
  loginReplySchema,
  registerReplySchema,
  syncReplySchema,
} from '../../protocol/api';
import { parseJsonWithSchema } from '../utils/parseJsonWithSchema';
import { SyncError } from './syncError';

export const REQUEST_TIMEOUT_MS = 30_000;

function createReplyError({ status, text }) {
  const { code, retryAfterSeconds } = parseJsonWithSchema(
    text,
    errorReplySchema,
  )?.error ?? { code: status === 401 ? 'unauthorized' : 'server' };
  return new SyncError(code, { retryAfterSeconds });
}

/** Every method resolves to a validated reply or rejects with a SyncError. */
export function createApiClient(network) {
  async function fetchReply(path, options) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await network.fetch(network.apiUrl + path, {
        ...options,
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new SyncError('unreachable', { cause });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function sendRequest(method, path, replySchema, { token, body }) {
    const reply = await fetchReply(path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    // A captive portal also answers 200, which must not count as an acknowledgement.
    const value =
      reply.status === 200 && parseJsonWithSchema(reply.text, replySchema);
    if (!value) {
      throw createReplyError(reply);
    }
    return value;
  }

  return {
    postRegister: body =>
      sendRequest('POST', '/auth/register', registerReplySchema, { body }),
    postLogin: body =>
      sendRequest('POST', '/auth/login', loginReplySchema, { body }),
    postLogout: token =>
      sendRequest('POST', '/auth/logout', emptyReplySchema, { token }),
    deleteAccount: token =>
      sendRequest('DELETE', '/account', emptyReplySchema, { token }),
    postSync: (token, body) =>
      sendRequest('POST', '/sync', syncReplySchema, { token, body }),
  };
}
