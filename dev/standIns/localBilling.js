export function createLocalBilling() {
  return undefined;
}
