import { NativeModules } from 'react-native';
import { splashScreen } from '../../../src/device/splashScreen';

test('hides the splash screen with a fade', async () => {
  await splashScreen.hide();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});
