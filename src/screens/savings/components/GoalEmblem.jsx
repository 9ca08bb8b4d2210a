import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';

const SIZE = 200;
const CENTER = SIZE / 2;
const RAY_ANGLES = Array.from({ length: 16 }, (_, index) => index * 22.5);

/** Reanimated skips the spring when the system asks for reduced motion. */
const GoalEmblem = () => {
  const { colors } = useTheme();
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    scale.value = withSpring(1, { duration: 700, dampingRatio: 0.5 });
  }, [scale]);

  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <Svg width={SIZE} height={SIZE}>
        {RAY_ANGLES.map((angle, index) => (
          <Line
            key={angle}
            x1={CENTER}
            x2={CENTER}
            y1={index % 2 ? 15 : 4}
            y2={18}
            stroke={index % 2 ? colors.warm : colors.primary}
            strokeWidth={5}
            strokeLinecap="round"
            transform={`rotate(${angle} ${CENTER} ${CENTER})`}
          />
        ))}
        <Circle cx={CENTER} cy={CENTER} r={68} fill={colors.tint} />
        <Circle cx={CENTER} cy={CENTER} r={50} fill={colors.primary} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={faCheck} size={44} color="onPrimary" />
      </View>
    </Animated.View>
  );
};

export default GoalEmblem;
