/** The `network` adapter of a phone in airplane mode. */
export function createOfflineNetwork() {
  return {
    apiUrl: '',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    subscribeToConnection: () => () => {},
  };
}
