import { DEFAULT_PROFILE, DEFAULT_SETTINGS } from '../rules/defaults';

export function getProfile(store) {
  return store.getRecords('profile')[0] ?? DEFAULT_PROFILE;
}

export function getSettings(store) {
  return store.getRecords('settings')[0] ?? DEFAULT_SETTINGS;
}

export function getThemeSetting(store) {
  return getSettings(store).theme;
}
