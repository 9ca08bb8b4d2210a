/** @returns A function that stops the listener. */
export function startEntitlementListener() {
  return () => {};
}
