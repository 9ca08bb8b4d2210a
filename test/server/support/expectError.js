export function expectError(response, status, code) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}
