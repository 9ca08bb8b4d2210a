import { z } from 'zod';

const MAX_INPUT_LENGTH = 500;
const emailSchema = z.email().max(254);
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;

function parseEmailAddress(text) {
  // Mail apps copy an address as `Name <address>` or as a `mailto:` link.
  const address = text
    .replace(/^[^<>@\r\n]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
  return emailSchema.safeParse(address).success
    ? { channel: 'email', address }
    : null;
}

function parsePhoneNumber(text) {
  const address = text
    .replace(/\(0\)|[\s().\u2010-\u2015-]/g, '')
    .replace(/^00/, '+');
  return E164_PATTERN.test(address) ? { channel: 'sms', address } : null;
}

/** @returns `{ channel, address }` with the canonical address, or null unless `text` is exactly one address. */
export function parseAddress(text) {
  if (text.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .toLowerCase();
  return parseEmailAddress(normalizedText) ?? parsePhoneNumber(normalizedText);
}
