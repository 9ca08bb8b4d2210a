import { View } from 'react-native';
import { useTapLock } from './useTapLock';

/** Absorbs taps for a moment, so that one aimed at a view that just closed does not hit the control behind it. */
const TapShield = ({ className = 'absolute inset-0' }) =>
  useTapLock() && <View className={className} collapsable={false} />;

export default TapShield;
