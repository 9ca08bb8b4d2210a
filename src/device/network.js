import NetInfo from '@react-native-community/netinfo';
import { apiUrl as configuredApiUrl } from '../../app.json';

/** Calls `listener` when the phone gains a connection. @returns A function that removes it. */
function subscribeToConnection(listener) {
  // netinfo also reports the state at subscription and each change of signal strength.
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected;
  });
}

/** The adapter's `apiUrl` is null, which turns sync off, unless the setting is an https address. */
export function createNetwork(apiUrl = configuredApiUrl) {
  // By default, netinfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl?.startsWith('https://') ? apiUrl.replace(/\/+$/, '') : null,
    fetch: (url, options) => fetch(url, options),
    subscribeToConnection,
  };
}
