import { createLocalBilling } from '../../dev/standIns/localBilling';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createTestApp } from './testApp';

/** A test app after setup, with the local Billing on the app's clock. */
export function createBillingApp(options) {
  const billing = createLocalBilling({
    devStore: createMemoryKeyValueStore(),
    timeSource: { getInstant: () => app.clock.getInstant() },
  });
  const app = createTestApp({ history: {}, adapters: { billing }, ...options });
  return app;
}
