export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

/** @returns The digits of the code without separators, or null if `text` is not a code. */
export function parseLoginCode(text) {
  const code = text.normalize('NFKC').replace(/[\s.-]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
