import { screen } from '@testing-library/react-native';
import { pressByTestId, setUpPhoneApp } from './support/phoneApp';

jest.mock('../../app.json', () => ({ name: 'Downstep', apiUrl: null }));

const { launchApp } = setUpPhoneApp(() => require('../../index'));

test('a release with no API address says that sync is unavailable', async () => {
  await launchApp({ history: {} });
  await pressByTestId('open-settings');
  await pressByTestId('open-account');
  expect(screen.getByTestId('sync-unavailable')).toBeOnTheScreen();
});
