import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createServices } from '../../src/createServices';
import { createDevCommandGroups } from '../devCommands';
import { createBrowserAdapters } from './browserAdapters';
import DevControls from './DevControls';

const adapters = createBrowserAdapters();
const services = createServices(adapters);
const commandGroups = createDevCommandGroups({ services, ...adapters });

createRoot(document.getElementById('app')).render(<App services={services} />);
createRoot(document.getElementById('dev-controls')).render(
  <DevControls clock={services.clock} commandGroups={commandGroups} />,
);
