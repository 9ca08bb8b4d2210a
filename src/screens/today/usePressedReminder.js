import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { shouldOpenToday } from '../../rules/reminders';

/** Opens the day of a pressed reminder, also when the press came before the first render. */
export function usePressedReminder() {
  const navigation = useNavigation();
  const { notifications, clock } = useServices();
  useEffect(() => {
    const { pressedData } = notifications;

    function openReminder(reminder) {
      if (!reminder) {
        return;
      }
      pressedData.setValue(null);
      // A pause in progress matters more than a reminder.
      if (
        navigation
          .getParent()
          .getState()
          .routes.some(({ name }) => name === 'Sos')
      ) {
        return;
      }
      if (shouldOpenToday(reminder, clock.getNow().day)) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      } else {
        navigation.navigate('Day', { day: reminder.day });
      }
    }

    openReminder(pressedData.getValue());
    return pressedData.subscribe(openReminder);
  }, [navigation, notifications, clock]);
}
