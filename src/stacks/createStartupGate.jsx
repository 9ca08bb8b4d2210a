import { useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import StartupFailure from '../screens/recovery/StartupFailure';

function attemptStartup(openServices) {
  try {
    return { services: openServices() };
  } catch (error) {
    return { error };
  }
}

/** Calls `openServices` at once. @returns A component that shows `App`, or the failure with a retry. */
export function createStartupGate(App, { openServices, splashScreen }) {
  const firstAttempt = attemptStartup(openServices);

  return function StartupGate() {
    const [attempt, setAttempt] = useState(firstAttempt);
    if (attempt.services) {
      return <App services={attempt.services} />;
    }
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StartupFailure
          error={attempt.error}
          isRepeated={attempt !== firstAttempt}
          splashScreen={splashScreen}
          onRetry={() => setAttempt(attemptStartup(openServices))}
        />
      </SafeAreaProvider>
    );
  };
}
