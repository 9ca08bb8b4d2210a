import { useEffect } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ServicesProvider } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import './src/localization/i18n';
import RootStack from './src/stacks/RootStack';

const App = ({ services }) => {
  useEffect(() => services.startServices(), [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <ThemeProvider>
          <RootStack />
        </ThemeProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
};

export default App;
