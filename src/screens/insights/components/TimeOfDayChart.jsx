import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import ChartFrame from '../../../components/charts/ChartFrame';
import ChartLabel from '../../../components/charts/ChartLabel';
import { createBarsPath } from '../../../components/charts/staircaseGeometry';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { TIME_BLOCKS } from '../../../rules/timeBlocks';
import { createColumnScale } from '../../../components/charts/columnScale';

const HEIGHT = 152;
const BASELINE_Y = 112;
// The distance of each bar from the center of its column, in columns.
const BAR_OFFSET = 0.19;
// Keeps a single log from filling the chart.
const MIN_SCALE_COUNT = 4;

const LabeledBar = ({ scale, columnIndex, count, ...pathProps }) => (
  <>
    {count > 0 && (
      <Path
        d={createBarsPath(
          [{ dayIndex: columnIndex, stickCount: count }],
          scale,
        )}
        {...pathProps}
      />
    )}
    <ChartLabel
      text={String(count)}
      isStrong={count > 0}
      x={scale.getX(columnIndex + 0.5)}
      y={scale.getY(count) - 6}
      textAnchor="middle"
    />
  </>
);

const TimeOfDayChart = ({ timeBlocks }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { colors } = useTheme();
  const maxCount = Math.max(
    MIN_SCALE_COUNT,
    ...timeBlocks.flatMap(block => [block.stickCount, block.cravingCount]),
  );
  const describeBlock = ({ id, stickCount, cravingCount }) =>
    t('insights.timeOfDay.blockLabel', {
      block: t(`coping.timeBlocks.${id}`),
      sticks: t('common.sticks', { count: stickCount }),
      cravings: t('insights.cravingCount', { count: cravingCount }),
    });

  const renderChart = width => {
    const scale = createColumnScale({
      width,
      topY: 20,
      baselineY: BASELINE_Y,
      columnCount: timeBlocks.length,
      maxCount,
    });
    return (
      <>
        <Path d={`M0 ${BASELINE_Y}H${width}`} stroke={colors.line} />
        {timeBlocks.map(({ id, stickCount, cravingCount }, index) => (
          <G key={id}>
            <LabeledBar
              scale={scale}
              columnIndex={index - BAR_OFFSET}
              count={stickCount}
              fill={colors.primary}
            />
            <LabeledBar
              scale={scale}
              columnIndex={index + BAR_OFFSET}
              count={cravingCount}
              fill={colors.soft}
              stroke={colors.muted}
              strokeWidth={1.5}
            />
            <ChartLabel
              text={t(`coping.timeBlocks.${id}`)}
              isStrong
              x={scale.getX(index + 0.5)}
              y={BASELINE_Y + 19}
              textAnchor="middle"
            />
            <ChartLabel
              text={formatter.formatTime(TIME_BLOCKS[id].startMinute)}
              x={scale.getX(index + 0.5)}
              y={BASELINE_Y + 35}
              textAnchor="middle"
            />
          </G>
        ))}
      </>
    );
  };

  return (
    <ChartFrame
      label={timeBlocks.map(describeBlock).join(' ')}
      height={HEIGHT}
      renderChart={renderChart}
      testID="time-of-day-chart"
    />
  );
};

export default TimeOfDayChart;
