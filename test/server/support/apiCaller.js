import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME } from '../../support/defaults';

export const START_INSTANT = Date.parse(DEFAULT_TIME);

export function createAddress() {
  return `name.${randomUUID().slice(-12)}@example.com`;
}

export function createStickLog(fields) {
  return {
    kind: 'stickLog',
    id: randomUUID(),
    day: '2027-01-04',
    at: '2027-01-04T09:30:00.000+01:00',
    triggerId: null,
    updatedAt: 1000,
    deletedAt: null,
    ...fields,
  };
}

export function createStickLogs(count) {
  return Array.from({ length: count }, () => createStickLog());
}

export function createCheckIn(note) {
  const { id, day, at, updatedAt, deletedAt } = createStickLog();
  const ratings = { intensity: 5, mood: 3, confidence: 3 };
  return {
    kind: 'checkIn',
    id,
    day,
    at,
    updatedAt,
    deletedAt,
    note,
    ...ratings,
  };
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** @param messages The `{ address, code }` objects that the server sent, newest first. */
export function createApiCaller(url, messages) {
  /** @param options.body Sent as it is if it is a string, otherwise as JSON. */
  async function sendRequest(method, path, { body, token, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await response.json(),
    };
  }

  const findCode = address =>
    messages.find(message => message.address === address).code;
  const postRegister = (address, headers) =>
    sendRequest('POST', '/auth/register', { body: { address }, headers });
  const postLogin = (address, code) =>
    sendRequest('POST', '/auth/login', { body: { address, code } });
  const postSync = (token, changes = [], cursor = 0) =>
    sendRequest('POST', '/sync', { token, body: { cursor, changes } });

  async function requestCode(address) {
    await postRegister(address);
    return findCode(address);
  }

  async function signIn(address = createAddress()) {
    const { body } = await postLogin(address, await requestCode(address));
    return { ...body, address };
  }

  async function pullRecords(token, cursor = 0) {
    const { body } = await postSync(token, [], cursor);
    return body.cursor === body.latestCursor
      ? body.records
      : body.records.concat(await pullRecords(token, body.cursor));
  }

  return {
    url,
    messages,
    sendRequest,
    findCode,
    postRegister,
    postLogin,
    postSync,
    requestCode,
    signIn,
    pullRecords,
  };
}
