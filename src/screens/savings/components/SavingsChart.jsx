import { Circle, Path } from 'react-native-svg';
import ChartFrame from '../../../components/charts/ChartFrame';
import ChartLabel from '../../../components/charts/ChartLabel';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getSavingsSeries } from '../../../queries/savingsSeries';
import { fromEpochDay } from '../../../rules/days';

const HEIGHT = 112;
const BASELINE_Y = 92;
const MARGIN = 6;

const SavingsChart = ({ currency, label }) => {
  const { formatter } = useServices();
  const { colors } = useTheme();
  const today = useToday();
  const points = useQuery(getSavingsSeries, currency);
  const [first, last] = [points[0], points[points.length - 1]];
  const formatEpochDay = epochDay =>
    formatter.formatDayFrom(fromEpochDay(epochDay), today, 'shortDayMonth');

  const renderChart = width => {
    const endX = width - MARGIN;
    const getX = ({ epochDay }) =>
      1 +
      ((epochDay - first.epochDay) / (last.epochDay - first.epochDay)) *
        (endX - 1);
    const getY = ({ amount }) =>
      BASELINE_Y - (amount / last.amount) * (BASELINE_Y - MARGIN);
    const linePath = `M${points.map(point => `${getX(point)} ${getY(point)}`).join('L')}`;
    return (
      <>
        <Path d={`${linePath}V${BASELINE_Y}Z`} fill={colors.tint} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={endX} cy={MARGIN} r={4.5} fill={colors.primary} />
        {last.epochDay > first.epochDay + 1 && (
          <ChartLabel
            text={formatEpochDay(first.epochDay + 1)}
            x={0}
            y={HEIGHT - 3}
          />
        )}
        <ChartLabel
          text={formatEpochDay(last.epochDay)}
          x={endX}
          y={HEIGHT - 3}
          textAnchor="end"
        />
      </>
    );
  };

  return <ChartFrame label={label} height={HEIGHT} renderChart={renderChart} />;
};

export default SavingsChart;
