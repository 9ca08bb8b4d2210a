import { getAppPhase } from '../queries/appPhase';

/** Runs at each launch, which also repeats a removal that failed. Never rejects. */
export function removeStaleData({ store, files, keychain }) {
  return Promise.allSettled([
    // Android's share sheet returns before the receiving app has read the file.
    files.removeExportFiles(),
    // On iOS, keychain items outlive an uninstall.
    getAppPhase(store) === 'ageGate' && keychain.clearToken(),
  ]);
}
