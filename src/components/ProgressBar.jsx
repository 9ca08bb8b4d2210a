import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';

/** @param percent 0 to 100. @param trackColor A token name. */
const ProgressBar = ({ percent, label, height = 10, trackColor = 'soft' }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors.primary}
        unfilledColor={colors[trackColor]}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
};

export default ProgressBar;
