// Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. Each block has zero at the listed code point.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const INVISIBLE_CHARACTERS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

function toAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps full-width and non-Latin digits and separators to ASCII, and trims. */
export function normalizeNumericText(text) {
  return Array.from(text.normalize('NFKC'), toAsciiDigit)
    .join('')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c\u2019']/g, ' ')
    .replace(/[\u2212\u2013]/g, '-')
    .trim();
}
