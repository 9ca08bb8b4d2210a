import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Overline from '../../../components/Overline';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getWeeklyInsight } from '../../../queries/insights';

const WeeklyInsightCard = ({ today }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { lastDay, trend, current, previous } = useQuery(
    getWeeklyInsight,
    today,
  );
  const formatAverage = ({ average }) =>
    average === null
      ? null
      : formatter.formatNumber(average, Number.isInteger(average) ? 0 : 1);
  const values = {
    lastDay: t(
      lastDay === today ? 'insights.weekly.today' : 'insights.weekly.yesterday',
    ),
    // The plural of a title follows its sticks, or its days if there were no sticks.
    count: current.average || current.dayCount,
    average: formatAverage(current),
    previousAverage: formatAverage(previous),
    days: t('common.days', { count: current.dayCount }),
    previousDays: t('common.days', { count: previous.dayCount }),
  };
  return (
    <Card tone="tint" className="gap-1">
      <Overline>{t('insights.weekly.label')}</Overline>
      <AppText variant="heading" role="heading" testID="weekly-insight">
        {t(`insights.weekly.${trend}.title`, values)}
      </AppText>
      <AppText color="muted">
        {t(`insights.weekly.${trend}.body`, values)}
      </AppText>
    </Card>
  );
};

export default WeeklyInsightCard;
