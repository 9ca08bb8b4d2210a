import { createRoot } from 'react-dom/client';
import { createRootComponent } from '../../App';
import { createServices } from '../../src/createServices';
import { createDevCommandGroups } from '../devCommands';
import { createBrowserAdapters, splashScreen } from './browserAdapters';
import DevControls from './DevControls';
import { createReminderCommandGroup } from './reminderCommands';

function openServices() {
  const adapters = createBrowserAdapters();
  const services = createServices(adapters);
  const commandGroups = [
    ...createDevCommandGroups({ services, ...adapters }),
    createReminderCommandGroup(services),
  ];
  createRoot(document.getElementById('dev-controls')).render(
    <DevControls clock={services.clock} commandGroups={commandGroups} />,
  );
  return services;
}

const Root = createRootComponent({ openServices, splashScreen });
createRoot(document.getElementById('app')).render(<Root />);
