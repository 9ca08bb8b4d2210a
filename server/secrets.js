import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../protocol/loginCode.js';

export function generateLoginCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Unkeyed: a token has 256 random bits, and sessions then survive a change of CODE_SECRET. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values with few enough possibilities to enumerate: codes, addresses and IP addresses. */
export function createKeyedHasher(secret) {
  return (...values) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(values))
      .digest('base64url');
}
