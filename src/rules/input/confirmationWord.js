/** Accepts full-width letters and the space that a keyboard adds after a suggestion. */
export function isConfirmationWord(text, word) {
  return text.normalize('NFKC').trim() === word;
}
