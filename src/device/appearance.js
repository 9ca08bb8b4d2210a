import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `system`, `light` or `dark` to native UI, such as the share sheet. */
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
