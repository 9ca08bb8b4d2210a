import { CHANGE_DELAY_MS } from '../../src/sync/scheduler';
import { createEmitter } from '../../src/utils/emitter';
import { logSticks } from '../support/readers';
import { createTestApp } from '../support/testApp';
import { HOUR_MS, MINUTE_MS } from '../support/timeUnits';
import { createSimulatedServer } from './support/simulatedServer';

const connectionEvents = createEmitter();
let fetch;
let phone;
let stopServices;

beforeEach(async () => {
  jest.useFakeTimers();
  const server = await createSimulatedServer();
  fetch = jest.fn((path, { body }) => server.handleRequest(path, body));
  const network = {
    apiUrl: '',
    fetch,
    subscribeToConnection: connectionEvents.subscribe,
  };
  phone = createTestApp({ history: {}, adapters: { network } });
  stopServices = phone.startServices();
  await phone.actions.signIn({ address: 'name@example.com', code: '000000' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  fetch.mockClear();
});

afterEach(() => {
  stopServices();
  jest.restoreAllMocks();
});

async function countRequestsAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return fetch.mock.calls.length;
}

test('an idle phone does not poll', async () => {
  expect(await countRequestsAfter(HOUR_MS)).toBe(0);
});

test('a burst of logs is sent later, in one request', async () => {
  logSticks(phone, 5);
  expect(await countRequestsAfter(CHANGE_DELAY_MS - 1)).toBe(0);
  expect(await countRequestsAfter(HOUR_MS)).toBe(1);
});

test.each([
  ['the foreground', () => phone.enterForeground()],
  ['a new connection', () => connectionEvents.emit()],
  [
    'a launch',
    () => {
      stopServices();
      stopServices = phone.relaunchApp().startServices();
    },
  ],
])('%s starts a run', async (_event, emitEvent) => {
  emitEvent();
  expect(await countRequestsAfter(0)).toBe(1);
});

test('triggers during a run wait for it, and then cause one more', async () => {
  let rejectRequest;
  fetch.mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectRequest = reject;
    }),
  );
  [1, 2, 3].forEach(() => phone.enterForeground());
  expect(await countRequestsAfter(0)).toBe(1);
  rejectRequest(new TypeError('Network request failed'));
  expect(await countRequestsAfter(HOUR_MS)).toBe(2);
});

test('retry delays double up to a limit, and logs do not shorten them', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const requestTimes = [];
  fetch.mockImplementation(async () => {
    requestTimes.push(Date.now());
    throw new TypeError('Network request failed');
  });
  for (let minute = 0; minute < 10; minute += 1) {
    logSticks(phone, 1);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
  const delaySeconds = requestTimes
    .slice(1)
    .map((time, index) => (time - requestTimes[index]) / 1000);
  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 150, 150]);
});

test("a retry waits for the server's retryAfterSeconds", async () => {
  const error = { code: 'rateLimited', retryAfterSeconds: 60 };
  fetch.mockResolvedValueOnce({
    status: 429,
    text: async () => JSON.stringify({ error }),
  });
  phone.enterForeground();
  expect(await countRequestsAfter(MINUTE_MS - 1)).toBe(1);
  expect(await countRequestsAfter(1)).toBe(2);
});

test('a signed-out phone sends no sync request', async () => {
  await phone.actions.signOut();
  fetch.mockClear();
  logSticks(phone, 1);
  phone.enterForeground();
  expect(await countRequestsAfter(HOUR_MS)).toBe(0);
});
