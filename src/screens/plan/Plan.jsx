import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TabScreen from '../../components/TabScreen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getPlanStatus } from '../../queries/plan';
import ComingSteps from './components/ComingSteps';
import HistoryCalendar from './components/HistoryCalendar';
import PlanLinks from './components/PlanLinks';
import PlanStats from './components/PlanStats';
import SkipsCard from './components/SkipsCard';
import StaircaseCard from './components/StaircaseCard';

const Plan = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const status = useQuery(getPlanStatus, today);
  const { isSteppingDown, plan } = status;
  return (
    <TabScreen
      subtitle={t(`common.modes.${status.mode}`)}
      title={t(isSteppingDown ? 'plan.zeroOn' : 'plan.quitOn', {
        day: formatter.formatDayFrom(
          plan.quitDate,
          today,
          isSteppingDown ? 'dayMonth' : 'shortDayMonth',
        ),
      })}
      titleTestID="plan-quit-date"
      action={
        <Button
          label={t('plan.adjust.open')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('AdjustPlan')}
          testID="plan-adjust"
        />
      }
    >
      {isSteppingDown ? (
        <StaircaseCard today={today} status={status} />
      ) : (
        <HistoryCalendar />
      )}
      <PlanStats today={today} status={status} />
      {isSteppingDown && <ComingSteps today={today} plan={plan} />}
      <SkipsCard isSteppingDown={isSteppingDown} />
      <PlanLinks status={status} />
    </TabScreen>
  );
};

export default Plan;
