import './global.css';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createServices } from './src/createServices';
import { createDeviceAdapters } from './src/device/createDeviceAdapters';

// Android runs this provider again when a locale change recreates the activity.
AppRegistry.registerComponent(appName, () => {
  const services = createServices(createDeviceAdapters());
  return () => <App services={services} />;
});
