import { getTimeZone } from 'react-native-localize';

export const timeSource = {
  getInstant: () => Date.now(),
  // Asks the operating system at each call. Hermes caches the launch-time zone in `Date`.
  getTimeZone,
};
