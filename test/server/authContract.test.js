import { SESSION_LIFETIME_MS } from '../../server/limits';
import { MINUTE_MS } from '../support/timeUnits';
import {
  createAddress,
  createStickLog,
  getWrongCode,
} from './support/apiCaller';
import { expectError } from './support/expectError';
import { describeContract } from './support/testBackend';

describeContract(backend => {
  let address;
  beforeEach(() => {
    address = createAddress();
  });

  async function postConcurrentLogins(code, count) {
    const responses = await Promise.all(
      Array.from({ length: count }, () => backend.postLogin(address, code)),
    );
    return responses.map(response => response.status).sort();
  }

  test('the health check passes', async () => {
    expect((await backend.sendRequest('GET', '/health')).status).toBe(200);
  });

  test('register replies the same with and without an account', async () => {
    const { status, body } = await backend.postRegister(address);
    await backend.signIn(address);
    const secondResponse = await backend.postRegister(address);
    expect([secondResponse.status, secondResponse.body]).toEqual([
      status,
      body,
    ]);
  });

  test.each([
    ' Name.1@Example.COM ',
    'Ｎａｍｅ.1＠example.com',
    'Name <name.1@example.com>',
    'mailto:name.1@example.com',
    '\u202aname.1@example.com\u200b\n',
  ])('the address typed as %j opens the same account', async typedAddress => {
    const cleanAddress = 'name.1@example.com';
    const { accountId, token } = await backend.signIn(cleanAddress);
    await backend.postRegister(typedAddress);
    const { body } = await backend.postLogin(
      typedAddress,
      backend.findCode(cleanAddress),
    );
    await backend.sendRequest('DELETE', '/account', { token });
    expect(body.accountId).toBe(accountId);
  });

  test('a code typed with spaces and a dash is accepted', async () => {
    const code = await backend.requestCode(address);
    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)}\n`;
    expect((await backend.postLogin(address, typedCode)).status).toBe(200);
  });

  test('a used code is rejected', async () => {
    await backend.signIn(address);
    expectError(
      await backend.postLogin(address, backend.findCode(address)),
      401,
      'codeRejected',
    );
  });

  test('one of eight concurrent uses of a code succeeds', async () => {
    const code = await backend.requestCode(address);
    expect(await postConcurrentLogins(code, 8)).toEqual([
      200,
      ...Array(7).fill(401),
    ]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('a code used after %i ms gets status %i', async (elapsedMs, status) => {
    const code = await backend.requestCode(address);
    backend.advanceTime(elapsedMs);
    expect((await backend.postLogin(address, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'the right code after %i concurrent wrong ones gets status %i',
    async (attemptCount, status) => {
      const code = await backend.requestCode(address);
      await postConcurrentLogins(getWrongCode(code), attemptCount);
      expect((await backend.postLogin(address, code)).status).toBe(status);
    },
  );

  test('a code is rejected for another address', async () => {
    const code = await backend.requestCode(address);
    expectError(
      await backend.postLogin(createAddress(), code),
      401,
      'codeRejected',
    );
  });

  test('the attempt limit of an address outlasts a resend', async () => {
    for (let round = 0; round < 2; round += 1) {
      await postConcurrentLogins(
        getWrongCode(await backend.requestCode(address)),
        5,
      );
    }
    const code = await backend.requestCode(address);
    expectError(await backend.postLogin(address, code), 429, 'rateLimited');
  });

  test('the sixth code request in an hour is refused with Retry-After', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => backend.postRegister(address)),
    );
    const response = await backend.postRegister(address.toUpperCase());
    expectError(response, 429, 'rateLimited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test.each([
    '',
    'name',
    'a@example.com, b@example.com',
    'a@example.com, <b@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a\u0000@example.com',
    `${'a'.repeat(250)}@example.com`,
    '0170 1234567',
  ])('the address %j is refused and no code is sent', async invalidAddress => {
    const messageCount = backend.messages.length;
    expectError(
      await backend.postRegister(invalidAddress),
      400,
      'addressInvalid',
    );
    expect(backend.messages).toHaveLength(messageCount);
  });

  test('a phone number is refused without an SMS sender', async () => {
    expectError(
      await backend.postRegister('+1 202 555 0100'),
      422,
      'smsUnavailable',
    );
  });

  test('logout revokes only its own token', async () => {
    const first = await backend.signIn(address);
    const second = await backend.signIn(address);
    await backend.sendRequest('POST', '/auth/logout', first);
    expectError(await backend.postSync(first.token), 401, 'unauthorized');
    expect((await backend.postSync(second.token)).status).toBe(200);
  });

  test('a token expires', async () => {
    const { token } = await backend.signIn(address);
    backend.advanceTime(SESSION_LIFETIME_MS);
    expectError(await backend.postSync(token), 401, 'unauthorized');
  });

  test.each([
    ['POST', '/sync'],
    ['POST', '/auth/logout'],
    ['DELETE', '/account'],
  ])('%s %s needs a valid token', async (method, path) => {
    for (const token of [undefined, 'unknown']) {
      expectError(
        await backend.sendRequest(method, path, { token }),
        401,
        'unauthorized',
      );
    }
  });

  test('deleting an account revokes the tokens of its other phones', async () => {
    const { token } = await backend.signIn(address);
    await backend.sendRequest(
      'DELETE',
      '/account',
      await backend.signIn(address),
    );
    expectError(await backend.postSync(token), 401, 'unauthorized');
  });

  test('the address of a deleted account starts empty', async () => {
    const { token } = await backend.signIn(address);
    await backend.postSync(token, [createStickLog()]);
    await backend.sendRequest('DELETE', '/account', { token });
    const session = await backend.signIn(address);
    expect(await backend.pullRecords(session.token)).toEqual([]);
  });
});
