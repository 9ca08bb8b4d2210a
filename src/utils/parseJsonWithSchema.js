/** @returns The parsed value, or undefined if `text` is missing, not JSON, or fails `schema`. */
export function parseJsonWithSchema(text, schema) {
  if (text === undefined) {
    return undefined;
  }
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
