import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import TapShield from '../components/TapShield';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useQuery } from '../context/useQuery';
import { getAppPhase } from '../queries/appPhase';
import { ROUTES_BY_PHASE } from './routes';
import { DEFAULT_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ scheme, colors }) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.warm,
    },
  };
}

const RootStack = () => {
  const { splashScreen } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const phase = useQuery(getAppPhase);
  const [launchPhase] = useState(phase);

  // The key discards the navigation history when the phase changes.
  return (
    <NavigationContainer
      key={phase}
      theme={navigationTheme}
      onReady={splashScreen.hide}
    >
      <Stack.Navigator screenOptions={DEFAULT_OPTIONS}>
        {ROUTES_BY_PHASE[phase].map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {phase !== launchPhase && <TapShield />}
    </NavigationContainer>
  );
};

export default RootStack;
