import './global.css';
import { AppRegistry } from 'react-native';
import { createRootComponent } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/createServices';
import { createDeviceAdapters } from './src/device/createDeviceAdapters';
import { splashScreen } from './src/device/splashScreen';

// Android runs this provider again when a locale change recreates the activity.
AppRegistry.registerComponent(appName, () =>
  createRootComponent({
    openServices: () => createServices(createDeviceAdapters()),
    splashScreen,
  }),
);
