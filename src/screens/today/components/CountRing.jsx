import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';

const SIZE = 120;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** @param fraction The filled part of the ring, from 0 to 1. @param color A token name. */
const CountRing = ({
  count,
  label,
  fraction,
  color = 'primary',
  isCompact,
  testID,
}) => {
  const { colors } = useTheme();
  return (
    <View
      accessible

      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.soft} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
              transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
            />
          )}
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        {' '}
        <AppText
          variant={isCompact ? 'title' : 'figure'}
          weight="black"
          className={isCompact ? 'mb-0' : '-mb-1'}
          testID={testID}
        >
          {count}
        </AppText>
        <AppText
          variant="gridLabel"
          color="muted"
          className="w-[70px] text-center"
        >
          {label}
        </AppText>
      </View>{' '}
    </View>
  );
};

export default CountRing;
