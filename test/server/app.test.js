import { createAddress, createCheckIn } from './support/apiCaller';
import { expectError } from './support/expectError';
import { startTestBackend } from './support/testBackend';

let backend;
afterEach(() => backend.stopBackend());

test.each([
  ['ignores the header by default', 0, '192.0.2.1', '192.0.2.2', 429],
  ['separates callers behind a proxy', 1, '192.0.2.1', '192.0.2.2', 200],
  [
    'ignores entries that the caller prepends',
    1,
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    429,
  ],
  ['groups an IPv6 /64', 1, '2001:db8::1', '2001:0db8:0:0:ffff::2', 429],
  ['separates IPv6 prefixes', 1, '2001:db8::1', '2001:db8:0:1::1', 200],
  [
    'separates IPv4-mapped addresses',
    1,
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
    200,
  ],
])(
  'the caller limit, given X-Forwarded-For, %s',
  async (_behavior, trustedProxyCount, firstHeader, secondHeader, status) => {
    backend = await startTestBackend({
      trustedProxyCount,
      rateLimits: {
        register: [{ scope: 'caller', points: 1, duration: 3600 }],
      },
    });
    const postFrom = header =>
      backend.postRegister(createAddress(), { 'X-Forwarded-For': header });
    await postFrom(firstHeader);
    expect((await postFrom(secondHeader)).status).toBe(status);
  },
);

test('the sync limit applies per account', async () => {
  backend = await startTestBackend({
    rateLimits: { sync: [{ scope: 'account', points: 1, duration: 3600 }] },
  });
  const [first, second] = [await backend.signIn(), await backend.signIn()];
  await backend.postSync(first.token);
  expectError(await backend.postSync(first.token), 429, 'rateLimited');
  expect((await backend.postSync(second.token)).status).toBe(200);
});

test.each(['+1 (202) 555-0100', '001 202 555 0100'])(
  'an SMS sender delivers the code for %j',
  async typedNumber => {
    const sendLoginCode = jest.fn();
    backend = await startTestBackend({ smsSender: { sendLoginCode } });
    await backend.postRegister(typedNumber);
    const [{ address, code }] = sendLoginCode.mock.lastCall;
    expect(address).toBe('+12025550100');
    expect((await backend.postLogin(typedNumber, code)).status).toBe(200);
  },
);

test('a mail error gets 502 and is logged without the address', async () => {
  const address = createAddress();
  backend = await startTestBackend({
    mailer: {
      sendLoginCode: () =>
        Promise.reject(new Error(`550 <${address}> unknown`)),
    },
  });
  expectError(await backend.postRegister(address), 502, 'codeNotSent');
  expect(backend.logLines.join()).toContain('The code could not be sent');
  expect(backend.logLines.join()).not.toContain(address);
});

test('a store error gets 500, and neither the reply nor the log quotes the note', async () => {
  backend = await startTestBackend();
  const { token } = await backend.signIn();
  const note = 'confidential\n    at confidential';
  jest
    .spyOn(backend.store, 'withLockedAccount')
    .mockRejectedValue(Object.assign(new Error(note), { detail: note }));
  const response = await backend.postSync(token, [createCheckIn(note)]);
  expectError(response, 500, 'internalError');
  expect(JSON.stringify([response.body, backend.logLines])).not.toContain(
    'confidential',
  );
});
