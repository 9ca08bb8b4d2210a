// Every input parser returns `{ value }` or `{ error }`. `error.code` is a key under
// `errors` in localization/, and the other properties of `error` fill its placeholders.

export function acceptInput(value) {
  return { value };
}

export function rejectInput(code, parameters) {
  return { error: { code, ...parameters } };
}
