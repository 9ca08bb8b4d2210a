import { getAccount } from '../../../src/queries/account';
import { getSyncStatus } from '../../../src/rules/account';
import { createEmitter } from '../../../src/utils/emitter';
import { createAddress } from '../../server/support/apiCaller';
import { createTestApp } from '../../support/testApp';

/** A test app that reaches `backend` over HTTP. `sentBodies` collects the text of each request. */
export function createTestPhone(backend, appOptions) {
  const sentBodies = [];
  const replyHandlers = [];
  const network = {
    apiUrl: backend.url,
    subscribeToConnection: createEmitter().subscribe,
    async fetch(url, options) {
      sentBodies.push(options.body);
      const handleReply = replyHandlers.shift();
      const response = await fetch(url, options);
      return (await handleReply?.(response)) ?? response;
    },
  };
  const app = createTestApp({ ...appOptions, adapters: { network } });
  const interceptNextReply = handleReply => replyHandlers.push(handleReply);

  return {
    ...app,
    sentBodies,
    /** Each call handles one more request. The handler can throw, or return a replacement. */
    interceptNextReply,
    /** Calls `run` after the server has handled the request that follows `skippedCount` others. */
    runDuringRequest(run, skippedCount = 0) {
      replyHandlers.push(...Array(skippedCount).fill(undefined));
      interceptNextReply(async () => {
        await run();
      });
    },
    syncRecords: app.actions.syncRecords,
    async signIn(address = createAddress()) {
      await app.actions.requestLoginCode(address);
      await app.actions.signIn({
        address,
        code: await backend.findCode(address),
      });
      await app.actions.syncRecords();
      return address;
    },
  };
}

export function readSyncStatus({ store, sync }) {
  return getSyncStatus(getAccount(store), sync.activity.getValue());
}

export function listUploadedRecords({ sentBodies }) {
  return sentBodies.flatMap(body => JSON.parse(body ?? '{}').changes ?? []);
}

/** @returns Two synced phones of one account. The second started as a fresh install. */
export async function createPhonePair(backend, history = { elapsedDays: 3 }) {
  const first = createTestPhone(backend, { history });
  const second = createTestPhone(backend);
  const address = await second.signIn(await first.signIn());
  return { first, second, address };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.syncRecords();
  }
}
