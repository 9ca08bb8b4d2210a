import { Path } from 'react-native-svg';
import { getDayAccessibilityLabel } from '../../../components/calendar/dayAppearance';
import ChartFrame from '../../../components/charts/ChartFrame';
import { createStepPath } from '../../../components/charts/staircaseGeometry';
import StickBars from '../../../components/charts/StickBars';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { createColumnScale } from '../../../components/charts/columnScale';

const HEIGHT = 124;
// Keeps one stick in a stick-free week from filling the chart.
const MIN_SCALE_COUNT = 10;

/** Bars under the ceiling line. Its columns line up with a row of seven equal cells. */
const UsageChart = ({ days, maxCount }) => {
  const { formatter } = useServices();
  const { colors } = useTheme();
  // Only the leading days can precede setup and lack a ceiling.
  const ceilings = days
    .map(day => day.ceiling)
    .filter(ceiling => ceiling !== null);
  const firstPlanIndex = days.length - ceilings.length;

  const renderChart = width => {
    const scale = createColumnScale({
      width,
      topY: 12,
      baselineY: HEIGHT - 2,
      columnCount: days.length,
      maxCount: Math.max(MIN_SCALE_COUNT, maxCount),
    });
    return (
      <>
        <Path d={`M0 ${scale.getY(0)}H${width}`} stroke={colors.line} />
        <StickBars scale={scale} days={days} />
        {ceilings.length > 0 && (
          <Path
            d={createStepPath(ceilings, {
              ...scale,
              getX: index => scale.getX(firstPlanIndex + index),
            })}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
      </>
    );
  };

  return (
    <ChartFrame
      label={days
        .map(day => getDayAccessibilityLabel(day, formatter))
        .join('. ')}
      height={HEIGHT}
      renderChart={renderChart}
      testID="usage-chart"
    />
  );
};

export default UsageChart;
