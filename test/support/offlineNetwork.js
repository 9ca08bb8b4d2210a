export function createOfflineNetwork() {
  return {};
}
