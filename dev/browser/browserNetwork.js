import { createObservable } from '../../src/utils/emitter';

/** The `{ address, code }` messages of the local SMTP inbox, newest first. */
export const inboxMessages = createObservable([]);

async function fetchAndRefreshInbox(url, options) {
  const response = await fetch(url, options);
  if (response.ok && url.endsWith('/auth/register')) {
    inboxMessages.setValue(await (await fetch('/inbox')).json());
  }
  return response;
}

/** Open the preview with `?noApi` to see a build that has no API address. */
export function createBrowserNetwork() {
  return {
    apiUrl: new URLSearchParams(location.search).has('noApi') ? null : '/api',
    fetch: fetchAndRefreshInbox,
    subscribeToConnection(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}
