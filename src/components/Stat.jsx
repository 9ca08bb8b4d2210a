import { View } from 'react-native';
import AppText from './AppText';

/** A figure above its caption. */
const Stat = ({
  value,
  label,
  variant = 'heading',
  className = 'grow',
  testID,
}) => (
  <View accessible className={`max-w-full ${className}`}>
    <AppText variant={variant} testID={testID}>
      {value}
    </AppText>
    <AppText variant="small" color="muted">
      {label}
    </AppText>
  </View>
);

export default Stat;
