import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { RANGES } from '../../../../protocol/limits';
import ChartFrame from '../../../components/charts/ChartFrame';
import ChartLabel from '../../../components/charts/ChartLabel';
import { createStaircaseScale } from '../../../components/charts/staircaseGeometry';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

const HEIGHT = 168;
const { min: MIN_RATING, max: MAX_RATING } = RANGES.mood;
const AXIS_RATINGS = [MIN_RATING, (MIN_RATING + MAX_RATING) / 2, MAX_RATING];
const AXES_BY_VIEW = {
  month: {
    labelIndexes: [0, 7, 14, 21],
    axisFormat: 'shortDayMonth',
    spokenFormat: 'dayMonth',
  },
  year: {
    labelIndexes: [0, 2, 4, 6, 8, 10],
    axisFormat: 'shortMonth',
    spokenFormat: 'monthYear',
  },
};

/** @param positions `{ x, y }` of the periods that have check-ins. */
const RatingSeries = ({ positions, color, isOutlined = false }) => (
  <>
    <Path
      d={`M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`}
      fill="none"
      stroke={color}
      strokeWidth={isOutlined ? 1.5 : 2}
      strokeDasharray={isOutlined ? '3 4' : undefined}
      strokeLinejoin="round"
    />
    {positions.map(({ x, y }) => (
      <Circle
        key={x}
        cx={x}
        cy={y}
        r={isOutlined ? 5 : 2.5}
        fill={isOutlined ? 'none' : color}
        stroke={color}
        strokeWidth={1.5}
      />
    ))}
  </>
);

/** @param points One per day or month. A period without check-ins gets no mark. */
const RatingsChart = ({ points, view }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { colors } = useTheme();
  const { labelIndexes, axisFormat, spokenFormat } = AXES_BY_VIEW[view];
  const ratedPoints = points
    .map((point, index) => ({ ...point, index }))
    .filter(point => point.checkInCount > 0);
  const describePoint = ({ period, mood, confidence }) =>
    t('insights.ratings.pointLabel', {
      period: formatter.formatDay(period, spokenFormat),
      mood: formatter.formatNumber(mood, 1),
      confidence: formatter.formatNumber(confidence, 1),
    });

  const renderChart = width => {
    const { getX, getY } = createStaircaseScale({
      width,
      height: HEIGHT,
      dayCount: points.length,
      maxCount: MAX_RATING - MIN_RATING,
    });
    const getRatingY = rating => getY(rating - MIN_RATING);
    const listPositions = name =>
      ratedPoints.map(point => ({
        x: getX(point.index + 0.5),
        y: getRatingY(point[name]),
      }));
    return (
      <>
        {AXIS_RATINGS.map(rating => (
          <G key={rating}>
            <Path
              d={`M${getX(0)} ${getRatingY(rating)}H${getX(points.length)}`}
              stroke={colors.line}
            />
            <ChartLabel text={rating} x={8} y={getRatingY(rating) + 4} />
          </G>
        ))}
        {labelIndexes.map(index => (
          <ChartLabel
            key={index}
            text={formatter.formatDay(points[index].period, axisFormat)}
            x={getX(index + 0.5)}
            y={HEIGHT - 4}
            textAnchor="middle"
          />
        ))}
        <RatingSeries
          positions={listPositions('confidence')}
          color={colors.muted}
          isOutlined
        />
        <RatingSeries
          positions={listPositions('mood')}
          color={colors.primary}
        />
      </>
    );
  };

  return (
    <ChartFrame
      label={ratedPoints.map(describePoint).join(' ')}
      height={HEIGHT}
      renderChart={renderChart}
      testID="ratings-chart"
    />
  );
};

export default RatingsChart;
