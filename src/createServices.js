import { bindActions } from './actions/bindActions';
import { startEntitlementListener } from './actions/listeners/entitlement';
import { startMilestoneListener } from './actions/listeners/milestones';
import { createClock } from './services/clock';
import { createFormatter } from './services/formatter';
import { createNotices } from './services/notices';
import { createReminders } from './services/reminders';
import { removeStaleData } from './services/removeStaleData';
import { openStore } from './storage/store';
import { createSync } from './sync/createSync';
import { createObservable } from './utils/emitter';

/**
 * The wiring that every entry point shares.
 * @param adapters The device adapters, or stand-ins with the same interfaces (see `src/device/`).
 */
export function createServices(adapters) {
  const { keyValueStore, timeSource, ...deviceServices } = adapters;
  const clock = createClock(timeSource);
  const notices = createNotices();
  const store = openStore({
    keyValueStore,
    getInstant: clock.getInstant,
    onUnreadableValue: () => notices.showNotice('unreadableData'),
  });
  const coreServices = {
    ...deviceServices,
    store,
    clock,
    notices,
    undoableEntry: createObservable(null),
  };

  const context = {
    ...coreServices,
    reminders: createReminders(coreServices),
    sync: createSync(coreServices),
  };
  removeStaleData(context);

  /** Starts timers and listeners. @returns A function that stops them. */
  function startServices() {
    const stopFunctions = [
      clock.startTimer(),
      adapters.lifecycle.subscribeToForeground(clock.refreshNow),
      startMilestoneListener(context),
      startEntitlementListener(context),
      context.reminders.startReminders(),
      context.sync.startSync(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return {
    ...context,
    actions: bindActions(context),
    formatter: createFormatter(adapters.locale),
    startServices,
  };
}
