import { syncRecords } from '../../../server/syncRecords';
import { START_INSTANT } from '../../server/support/apiCaller';
import { createMemoryStore } from '../../server/support/memoryStore';

/** The server's sync logic for one account, without HTTP, so that a simulation is fast and repeatable. */
export async function createSimulatedServer() {
  const store = createMemoryStore();
  const accountId = await store.createSession({ address: 'name@example.com' });
  let instant = START_INSTANT;

  async function handleRequest(path, body) {
    const reply =
      path === '/sync'
        ? await syncRecords({ ...JSON.parse(body), store, accountId, instant })
        : { accountId, token: 'token', expiresInSeconds: 600 };
    return { status: 200, text: async () => JSON.stringify(reply) };
  }

  return {
    handleRequest,
    getInstant: () => instant,
    advanceTime(durationMs) {
      instant += durationMs;
    },
    listRecords: () =>
      store.withLockedAccount(accountId, async account =>
        (await account.listRowsAfter(0, Infinity)).map(row => row.body),
      ),
  };
}
