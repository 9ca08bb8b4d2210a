import { useTranslation } from 'react-i18next';
import PlusLock from '../../components/PlusLock';
import TabScreen from '../../components/TabScreen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useHasPlus } from '../../context/usePlus';
import { useQuery } from '../../context/useQuery';
import { getWeekPatterns, getWeekUsage } from '../../queries/insights';
import CheckInsCard from './components/CheckInsCard';
import ProgressLinks from './components/ProgressLinks';
import RatingsCard from './components/RatingsCard';
import TimeOfDayCard from './components/TimeOfDayCard';
import TriggersCard from './components/TriggersCard';
import UsageCard from './components/UsageCard';
import WeeklyInsightCard from './components/WeeklyInsightCard';

const Insights = () => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const hasPlus = useHasPlus();
  const days = useQuery(getWeekUsage, today);
  const { topTriggers, timeBlocks } = useQuery(getWeekPatterns, today);
  return (
    <TabScreen
      subtitle={t('insights.subtitle', {
        firstDay: formatter.formatDay(days[0].day),
        lastDay: formatter.formatDay(today),
      })}
      title={t('tabs.progress')}
    >
      <WeeklyInsightCard today={today} />
      <UsageCard days={days} today={today} />
      <ProgressLinks today={today} hasPlus={hasPlus} />
      <TriggersCard topTriggers={topTriggers} />
      <TimeOfDayCard timeBlocks={timeBlocks} />
      {hasPlus ? (
        <>
          <RatingsCard today={today} />
          <CheckInsCard />
        </>
      ) : (
        <PlusLock
          title={t('insights.locked.title')}
          body={t('insights.locked.body')}
          testID="insights-lock"
        />
      )}
    </TabScreen>
  );
};

export default Insights;
