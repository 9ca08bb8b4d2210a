// PostgreSQL rejects NUL and unpaired surrogates in jsonb.
function isStorableCharacter(character) {
  const codePoint = character.codePointAt(0);
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
}

export function removeUnstorableCharacters(text) {
  return Array.from(text).filter(isStorableCharacter).join('');
}

export function countCodePoints(text) {
  return Array.from(text).length;
}
