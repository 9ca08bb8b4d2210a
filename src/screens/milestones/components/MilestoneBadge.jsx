import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';

const SIZE = 68;
const CENTER = SIZE / 2;
const RING_WIDTH = 4;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};
// Zero-day badges show their number of days instead.
const ICONS_BY_COUNTER = {
  completedSosCount: faWind,
  reachedGoalCount: faBullseye,
  practiceCount: faSeedling,
};

/** A filled disc once earned. Until then, a lock and a ring that shows the progress. */
const MilestoneBadge = ({ milestone }) => {
  const { colors } = useTheme();
  const isEarned = milestone.earnedDay !== null;
  const percent = isEarned ? 100 : milestone.percent;
  const icon = ICONS_BY_COUNTER[milestone.counter];
  const color = isEarned ? 'onPrimary' : 'muted';
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING_PROPS} stroke={colors.soft} />
        {percent > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.primary}
            strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={CENTER - 2 * RING_WIDTH}
          fill={isEarned ? colors.primary : colors.soft}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {icon ? (
          <Icon icon={icon} size={22} color={color} />
        ) : (
          <AppText
            variant="title"
            weight="black"
            color={color}
            allowFontScaling={false}
          >
            {milestone.targetCount}
          </AppText>
        )}
      </View>
      {!isEarned && (
        <View className="absolute -bottom-1 -right-2 h-6 w-6 items-center justify-center">
          <Icon icon={faLock} size={12} color="muted" />
        </View>
      )}
    </View>
  );
};

export default MilestoneBadge;
