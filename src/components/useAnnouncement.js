import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Like `useAnnouncement`, but silent for the value at mount. */
export function useChangeAnnouncement(message) {
  const lastMessage = useRef(message);
  useEffect(() => {
    if (message !== lastMessage.current) {
      lastMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
