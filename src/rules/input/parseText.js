import {
  countCodePoints,
  removeUnstorableCharacters,
} from '../../../protocol/text';
import { acceptInput, rejectInput } from './result';

/** Blank optional text parses to null. Overlong text is rejected, never truncated. */
export function parseText(
  text,
  { maxLength, required = false, multiline = false },
) {
  const storableText = removeUnstorableCharacters(text).normalize('NFC').trim();
  const value = multiline
    ? storableText.replace(/\r\n?/g, '\n')
    : storableText.replace(/\s+/g, ' ');
  if (value === '') {
    return required ? rejectInput('textRequired') : acceptInput(null);
  }
  const length = countCodePoints(value);
  return length > maxLength
    ? rejectInput('textTooLong', { maxLength, length })
    : acceptInput(value);
}
