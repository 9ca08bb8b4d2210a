import { parseAddress } from '../protocol/address.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  parseLoginCode,
} from '../protocol/loginCode.js';
import { createUnauthorizedError, HttpError } from './httpError.js';
import { SESSION_LIFETIME_MS } from './limits.js';
import { generateLoginCode, generateToken, hashToken } from './secrets.js';

const CODE_LIFETIME_SECONDS = CODE_LIFETIME_MINUTES * 60;

function requireAddress(text) {
  const parsedAddress = parseAddress(text);
  if (!parsedAddress) {
    throw new HttpError(
      400,
      'addressInvalid',
      'address must be one e-mail address or one phone number with its country code',
    );
  }
  return parsedAddress;
}

function requireCode(text) {
  const code = parseLoginCode(text);
  if (!code) {
    throw new HttpError(
      400,
      'codeInvalid',
      `code must have ${CODE_LENGTH} digits`,
    );
  }
  return code;
}

/** @param senders Map of channel to `{ sendLoginCode({ address, code }) }`. `sms` is optional. */
export function createAuthService({
  store,
  senders,
  rateLimiter,
  computeKeyedHash,
  getInstant,
}) {
  /** Never reads the accounts table, so neither the reply nor its timing reveals an account. */
  async function sendLoginCode(request, caller) {
    const { channel, address } = requireAddress(request.address);
    if (!senders[channel]) {
      throw new HttpError(
        422,
        'smsUnavailable',
        'This server has no SMS sender; use an e-mail address',
      );
    }
    await rateLimiter.countRequest('register', { caller, address });
    const code = generateLoginCode();
    await store.saveLoginCode({
      addressHash: computeKeyedHash(address),
      codeHash: computeKeyedHash(address, code),
      expiresAt: new Date(getInstant() + CODE_LIFETIME_SECONDS * 1000),
    });
    try {
      await senders[channel].sendLoginCode({ address, code });
    } catch (cause) {
      throw new HttpError(502, 'codeNotSent', 'The code could not be sent', {
        cause,
      });
    }
    return { expiresInSeconds: CODE_LIFETIME_SECONDS };
  }

  async function createSession(request, caller) {
    const { address } = requireAddress(request.address);
    const code = requireCode(request.code);
    await rateLimiter.countRequest('login', { caller, address });
    const isRedeemed = await store.redeemLoginCode({
      addressHash: computeKeyedHash(address),
      codeHash: computeKeyedHash(address, code),
      maxAttempts: MAX_CODE_ATTEMPTS,
      now: new Date(getInstant()),
    });
    if (!isRedeemed) {
      throw new HttpError(
        401,
        'codeRejected',
        `The code is wrong, used, expired or past ${MAX_CODE_ATTEMPTS} attempts`,
      );
    }
    const token = generateToken();
    const accountId = await store.createSession({
      address,
      tokenHash: hashToken(token),
      expiresAt: new Date(getInstant() + SESSION_LIFETIME_MS),
    });
    return { accountId, token };
  }

  /** @returns `{ accountId, address, tokenHash }` */
  async function requireSession(token) {
    const session =
      token &&
      (await store.findSession(hashToken(token), new Date(getInstant())));
    if (!session) {
      throw createUnauthorizedError();
    }
    return session;
  }

  async function deleteAccount({ accountId, address }) {
    // The account goes last: until then, the caller can retry with the same token.
    await rateLimiter.deleteCounters({ account: accountId, address });
    await store.deleteLoginCode(computeKeyedHash(address));
    await store.deleteAccount(accountId);
  }

  return {
    sendLoginCode,
    createSession,
    requireSession,
    deleteSession: ({ tokenHash }) => store.deleteSession(tokenHash),
    deleteAccount,
  };
}
