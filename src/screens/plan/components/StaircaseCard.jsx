import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StaircaseChart from '../../../components/charts/StaircaseChart';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { listStaircaseDays } from '../../../queries/plan';

const StaircaseCard = ({ today, status: { plan, ceiling } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const days = useQuery(listStaircaseDays, today);
  const overDayCount = days.filter(day => day.isOver).length;
  return (
    <Card className="gap-1">
      <StaircaseChart
        days={days}
        quitDate={plan.quitDate}
        label={t('plan.chart.label', {
          ceiling,
          day: formatter.formatDayFrom(plan.quitDate, today),
          count: overDayCount,
        })}
        onSelectDay={day => navigation.navigate('Day', { day })}
        testID="plan-chart"
      />
      <AppText variant="small" color="muted">
        {t(
          overDayCount > 0 ? 'plan.chart.legendWithOver' : 'plan.chart.legend',
        )}
      </AppText>
    </Card>
  );
};

export default StaircaseCard;
