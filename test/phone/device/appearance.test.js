import { Appearance } from 'react-native';
import { appearance } from '../../../src/device/appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the theme %s sets the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  appearance.setTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
