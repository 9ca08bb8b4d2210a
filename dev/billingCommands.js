export function createBillingCommandGroup() {
  return { title: 'Billing', commands: [] };
}
