import '../../global.css';
import { AppRegistry } from 'react-native';
import { createRootComponent } from '../../App';
import { name as appName } from '../../app.json';
import { createServices } from '../../src/createServices';
import { createDeviceAdapters } from '../../src/device/createDeviceAdapters';
import { createKeyValueStore } from '../../src/device/keyValueStore';
import { splashScreen } from '../../src/device/splashScreen';
import { createDevCommandGroups } from '../devCommands';
import { createAdjustableTimeSource } from '../standIns/adjustableTimeSource';
import { createLocalBilling } from '../standIns/localBilling';
import { addDevMenuItems } from './devMenu';
import { DEV_API_URL, INBOX_COMMAND_GROUP } from './devServer';

const DEV_STORE_ID = 'downstep-dev';

function createDevAdapters() {
  const adapters = createDeviceAdapters();
  const devStore = createKeyValueStore(DEV_STORE_ID);
  const timeSource = createAdjustableTimeSource(adapters.timeSource, devStore);
  return {
    ...adapters,
    timeSource,
    network: { ...adapters.network, apiUrl: DEV_API_URL },
    billing: createLocalBilling({ devStore, timeSource }),
  };
}

function openServices() {
  const adapters = createDevAdapters();
  const services = createServices(adapters);
  addDevMenuItems([
    ...createDevCommandGroups({ services, ...adapters }),
    INBOX_COMMAND_GROUP,
  ]);
  return services;
}

AppRegistry.registerComponent(appName, () =>
  createRootComponent({ openServices, splashScreen }),
);
