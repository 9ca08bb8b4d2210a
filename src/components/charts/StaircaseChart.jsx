import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../context/useClock';
import ChartFrame from './ChartFrame';
import ChartLabel from './ChartLabel';
import {
  createStaircaseScale,
  createStepPath,
  listAxisCounts,
} from './staircaseGeometry';
import StickBars from './StickBars';

// The room that the "Today" label needs beside the label at either end.
const LABEL_CLEARANCE = 66;

const CountAxis = ({ scale, maxCount, dayCount }) => {
  const { colors } = useTheme();
  return listAxisCounts(maxCount).map(count => (
    <G key={count}>
      <Line
        x1={scale.getX(0)}
        x2={scale.getX(dayCount)}
        y1={scale.getY(count)}
        y2={scale.getY(count)}
        stroke={colors.line}
      />
      <ChartLabel
        text={count}
        x={scale.getX(0) - 6}
        y={scale.getY(count) + 4}
        textAnchor="end"
      />
    </G>
  ));
};

const DayAxis = ({ scale, days, maxCount }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { colors } = useTheme();
  const today = useToday();
  const [startX, endX] = [scale.getX(0), scale.getX(days.length)];
  const todayX = scale.getX(
    Math.max(
      0,
      days.findIndex(({ day }) => day === today),
    ) + 0.5,
  );
  const y = scale.getY(0) + 19;
  return (
    <>
      <Line
        x1={todayX}
        x2={todayX}
        y1={scale.getY(maxCount)}
        y2={scale.getY(0) + 5}
        stroke={colors.muted}
        strokeDasharray="2 4"
      />
      {todayX - startX > LABEL_CLEARANCE && (
        <ChartLabel
          text={formatter.formatDay(days[0].day, 'shortDayMonth')}
          x={startX}
          y={y}
        />
      )}
      <ChartLabel
        text={t('common.today')}
        isStrong
        x={Math.min(todayX, endX - 12)}
        y={endX - todayX > LABEL_CLEARANCE ? y : scale.getY(maxCount) - 5}
        textAnchor="middle"
      />
      <ChartLabel
        text={formatter.formatDay(days[days.length - 1].day, 'shortDayMonth')}
        x={endX}
        y={y}
        textAnchor="end"
      />
    </>
  );
};

/** @param days `{ day, ceiling }` objects, with `stickCount` and `isOver` for bars, and `previousCeiling` for a dashed second line. */
const StaircaseChart = ({
  days,
  quitDate,
  label,
  height = 180,
  onSelectDay,
  testID,
}) => {
  const { colors } = useTheme();
  const maxCount = Math.max(
    1,
    ...days.flatMap(({ ceiling, previousCeiling = 0, stickCount = 0 }) => [
      ceiling,
      previousCeiling,
      stickCount,
    ]),
  );
  const createScale = width =>
    createStaircaseScale({ width, height, dayCount: days.length, maxCount });
  const quitIndex = days.findIndex(({ day }) => day === quitDate);

  const renderChart = width => {
    const scale = createScale(width);
    return (
      <>
        <CountAxis scale={scale} maxCount={maxCount} dayCount={days.length} />
        <DayAxis scale={scale} days={days} maxCount={maxCount} />
        <StickBars scale={scale} days={days} />
        {'previousCeiling' in days[0] && (
          <Path
            d={createStepPath(
              days.map(day => day.previousCeiling),
              scale,
            )}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
            strokeDasharray="3 3"
          />
        )}
        <Path
          d={createStepPath(
            days.map(day => day.ceiling),
            scale,
          )}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {quitIndex >= 0 && (
          <Circle
            cx={scale.getX(quitIndex + 0.5)}
            cy={scale.getY(0)}
            r={4.5}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        )}
      </>
    );
  };

  const handlePress = (x, width) =>
    onSelectDay(days[createScale(width).getDayIndex(x)].day);

  return (
    <ChartFrame
      label={label}
      height={height}
      renderChart={renderChart}
      onPress={onSelectDay && handlePress}
      testID={testID}
    />
  );
};

export default StaircaseChart;
