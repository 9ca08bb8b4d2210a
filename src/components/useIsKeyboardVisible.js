import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// The "will" events exist on iOS only.
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(
      ([eventName, value]) =>
        Keyboard.addListener(eventName, () => setIsVisible(value)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
