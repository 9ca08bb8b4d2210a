import { act, screen } from '@testing-library/react-native';
import { pressDevMenuItem } from './support/nativeEvents';
import { pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp } = setUpPhoneApp(() => require('../../dev/phone/index'));

beforeEach(async () => {
  await launchApp({
    history: { getStickCount: () => 2, getCheckInCount: () => 1 },
  });
  await pressByTestId('tab-progress');
  await pressByTestId('open-paywall');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressByTestId('paywall-buy');
});

test('a purchase shows the paid insights, and every chart draws', async () => {
  await pressByTestId('back');
  for (const testId of ['usage-chart', 'time-of-day-chart', 'ratings-chart']) {
    const chart = screen.getByTestId(testId);
    act(() =>
      chart.props.onLayout({ nativeEvent: { layout: { width: 320 } } }),
    );
    expect(chart.findAllByType('RNSVGPath').length).toBeGreaterThan(1);
  }
});

test('the dev menu lapses a purchase', async () => {
  pressDevMenuItem('Billing: Lapse');
  expect(await screen.findByText('Your Plus has ended')).toBeOnTheScreen();
});
