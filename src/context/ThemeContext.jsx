import { vars } from 'nativewind';
import { createContext, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { COLORS } from '../constants/tokens';
import { getThemeSetting } from '../queries/profile';
import { useServices } from './ServicesContext';
import { useQuery } from './useQuery';

function createTheme(scheme) {
  const colors = COLORS[scheme];
  const variables = vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
    ),
  );
  return { scheme, colors, variables };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
const ThemeContext = createContext(THEMES.light);

/** @param setting `system` (default), `light` or `dark`. */
export const ThemeProvider = ({ setting = 'system', children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[setting === 'system' ? systemScheme : setting];
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar
        barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1 bg-page" style={theme.variables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
};

/** A `ThemeProvider` that follows the user's setting. */
export const StoredThemeProvider = ({ children }) => {
  const { appearance } = useServices();
  const setting = useQuery(getThemeSetting);

  useEffect(() => {
    appearance.setTheme(setting);
  }, [appearance, setting]);

  return <ThemeProvider setting={setting}>{children}</ThemeProvider>;
};

/** @returns `{ scheme, colors }`, for SVG and for props that take no class name. */
export function useTheme() {
  return useContext(ThemeContext);
}
