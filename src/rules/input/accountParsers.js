import { parseAddress } from '../../../protocol/address';
import { CODE_LENGTH, parseLoginCode } from '../../../protocol/loginCode';
import { normalizeNumericText } from './digits';
import { acceptInput, rejectInput } from './result';

export function parseAddressField(text) {
  const parsedAddress = parseAddress(text);
  return parsedAddress
    ? acceptInput(parsedAddress.address)
    : rejectInput('addressInvalid');
}

export function parseCodeField(text) {
  const code = parseLoginCode(normalizeNumericText(text));
  return code
    ? acceptInput(code)
    : rejectInput('codeInvalid', { length: CODE_LENGTH });
}
