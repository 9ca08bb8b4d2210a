import { useEffect } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ServicesProvider, useServices } from './src/context/ServicesContext';
import { StoredThemeProvider } from './src/context/ThemeContext';
import './src/localization/i18n';
import { createStartupGate } from './src/stacks/createStartupGate';
import ErrorBoundary from './src/stacks/ErrorBoundary';
import RootStack from './src/stacks/RootStack';

// Services start inside the error boundary, so that it also catches a listener that throws at start.
const RunningApp = () => {
  const { startServices } = useServices();
  useEffect(() => startServices(), [startServices]);
  return <RootStack />;
};

const App = ({ services }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <ServicesProvider services={services}>
      <StoredThemeProvider>
        <ErrorBoundary>
          <RunningApp />
        </ErrorBoundary>
      </StoredThemeProvider>
    </ServicesProvider>
  </SafeAreaProvider>
);

/**
 * The root component of every entry point.
 * @param options.openServices Creates the adapters and returns `createServices(adapters)`. It may throw.
 * @param options.splashScreen The splash screen adapter, which is needed even then.
 */
export function createRootComponent(options) {
  return createStartupGate(App, options);
}
