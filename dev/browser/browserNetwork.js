export function createBrowserNetwork() {
  return {};
}
