import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/TabScreen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getSavings } from '../../queries/savings';
import GoalCard from './components/GoalCard';
import OpenDaysCard from './components/OpenDaysCard';
import ProjectionCard from './components/ProjectionCard';
import ReachedGoals from './components/ReachedGoals';
import SavingsLinks from './components/SavingsLinks';
import TotalCard from './components/TotalCard';

const Savings = () => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const savings = useQuery(getSavings, today);
  return (
    <TabScreen
      subtitle={t('savings.since', {
        day: formatter.formatDayFrom(savings.firstDay, today),
      })}
      title={t('tabs.savings')}
    >
      <TotalCard savings={savings} />
      {savings.confirmedDayCount === 0 && <ProjectionCard today={today} />}
      <GoalCard today={today} />
      <OpenDaysCard today={today} />
      <ReachedGoals today={today} />
      <SavingsLinks today={today} />
    </TabScreen>
  );
};

export default Savings;
