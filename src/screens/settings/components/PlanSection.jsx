import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { stepsDownIcon } from '../../../constants/icons';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getPlanStatus } from '../../../queries/plan';
import { getProfile } from '../../../queries/profile';
import { getGoalProgress, getPricing } from '../../../queries/savings';

const PlanSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatter } = useServices();
  const today = useToday();
  const status = useQuery(getPlanStatus, today);
  const pricing = useQuery(getPricing, today);
  const goal = useQuery(getGoalProgress)?.goal;
  const profile = useQuery(getProfile);
  return (
    <Section title={t('settings.planSection')}>
      <RowGroup>
        <ListRow
          icon={stepsDownIcon}
          label={t('settings.plan')}
          description={t(`common.modes.${status.mode}`)}
          onPress={() => navigate('AdjustPlan')}
          testID="settings-plan"
        />
        <ListRow
          icon={faCoins}
          label={t('settings.prices')}
          description={t('settings.pricesDescription', {
            baselineDaily: pricing.baselineDaily,
            packSize: pricing.packSize,
            price: formatter.formatMoney(pricing.packPrice, pricing.currency),
          })}
          onPress={() => navigate('Prices')}
          testID="settings-prices"
        />
        <ListRow
          icon={faBullseye}
          label={t('settings.goal')}
          description={goal?.name ?? t('settings.notSet')}
          onPress={() => navigate('GoalForm')}
          testID="settings-goal"
        />
        <ListRow
          icon={faClock}
          label={t('settings.wakingHours.title')}
          description={t('settings.wakingHours.range', {
            wakeTime: formatter.formatTime(profile.wakeMinute),
            sleepTime: formatter.formatTime(profile.sleepMinute),
          })}
          onPress={() => navigate('WakingHoursForm')}
          testID="settings-waking-hours"
        />
      </RowGroup>
    </Section>
  );
};

export default PlanSection;
