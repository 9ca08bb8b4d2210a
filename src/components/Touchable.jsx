import { TouchableOpacity } from 'react-native';

/** The base of every control. Press feedback runs on the native driver, with no re-render. */
const Touchable = ({ role = 'button', ...touchableProps }) => (
  <TouchableOpacity
    activeOpacity={0.7}
    accessibilityRole={role}
    {...touchableProps}
  />
);

export default Touchable;
