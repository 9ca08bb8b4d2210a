import { getProfile, getSettings } from '../queries/profile';

export function updateProfile({ store }, fields) {
  store.commit({ save: [{ ...getProfile(store), ...fields }] });
}

export function updateSettings({ store }, fields) {
  store.commit({ save: [{ ...getSettings(store), ...fields }] });
}
