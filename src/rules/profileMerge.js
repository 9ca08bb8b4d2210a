import { compareVersions } from '../../protocol/merge';
import { DEFAULT_PROFILE } from './defaults';

function hasDefaultValue(profile, fieldName) {
  return (
    JSON.stringify(profile[fieldName]) ===
    JSON.stringify(DEFAULT_PROFILE[fieldName])
  );
}

/**
 * A phone that got its plan by sync has a default profile, which one edit makes newer than any backup.
 * @returns The newer profile with its default fields taken from the older one, or null if that changes nothing.
 */
export function mergeProfiles(left, right) {
  const [older, newer] = [left, right].sort(compareVersions);
  const fieldNames = Object.keys(DEFAULT_PROFILE).filter(
    name => hasDefaultValue(newer, name) && !hasDefaultValue(older, name),
  );
  return fieldNames.length > 0
    ? {
        ...newer,
        ...Object.fromEntries(fieldNames.map(name => [name, older[name]])),
      }
    : null;
}
