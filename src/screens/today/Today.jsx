import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TabScreen from '../../components/TabScreen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getDayOverview } from '../../queries/days';

const Today = () => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const today = useToday();
  const overview = useQuery(getDayOverview, today);
  return (
    <TabScreen
      subtitle={formatter.formatDay(today, 'weekdayDayMonth')}
      title={t('tabs.today')}
    >
      <Card>
        <AppText variant="figure" testID="today-count">
          {overview.stickCount}
        </AppText>
        <AppText variant="title" testID="today-ceiling">
          {t('common.sticks', { count: overview.ceiling })}
        </AppText>
      </Card>
      <Button
        label={t('today.logStick')}
        variant="neutral"
        onPress={() => actions.logStick()}
        testID="log-stick"
      />
    </TabScreen>
  );
};

export default Today;
