import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A decorative icon. `color` is a token name. */
const Icon = ({ icon, size = 18, color = 'text' }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
};

export default memo(Icon);
