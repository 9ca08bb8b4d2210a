import '@shopify/flash-list/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { deviceState } from './support/deviceState';
import { fillByTestId, pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp } = setUpPhoneApp(() => require('../../index'));

async function openProgress(...testIds) {
  await launchApp({
    history: { getStickCount: () => 1, getCheckInCount: () => 1 },
  });
  for (const testId of ['tab-progress', ...testIds]) {
    await pressByTestId(testId);
  }
}

test('Insights shows a dash for a day without data', async () => {
  await openProgress();
  expect(screen.getByTestId('usage-2027-01-12')).toHaveTextContent('–');
  expect(screen.getByTestId('usage-2027-01-13')).toHaveTextContent('1');
});

test('the Diary edits a time on a 12-hour clock', async () => {
  deviceState.uses24HourClock = false;
  await openProgress(
    'open-diary',
    'diary-stickLog',
    'entry-day',
    'calendar-2027-01-12',
    'entry-meridiem-pm',
  );
  await fillByTestId('field-time', '1157');
  await pressByTestId('entry-save');
  expect(screen.getByTestId('diary-stickLog')).toHaveTextContent(/11:57 PM/);
});

test('the Diary goes to a day from its calendar', async () => {
  await openProgress('open-diary', 'diary-go-to-day', 'calendar-2027-01-12');
  expect(screen.getByTestId('diary-empty')).toHaveTextContent(
    /Nothing on that day/,
  );
});

test('a practice can be finished', async () => {
  await openProgress('open-practices', 'practice-start');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressByTestId('practice-finish');
  expect(screen.getByText('Practice done')).toBeOnTheScreen();
});

test('Milestones shows a badge that was awarded at launch', async () => {
  await openProgress('open-milestones');
  expect(screen.getByTestId('milestone-firstSos')).toHaveTextContent(
    /Earned 13 Jan 2027/,
  );
});

test('the release entry has no Billing and says that purchases are unavailable', async () => {
  await openProgress('open-paywall');
  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('paywall-buy')).toBeNull();
});
