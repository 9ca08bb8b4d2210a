import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Stat from '../../../components/Stat';
import { useQuery } from '../../../context/useQuery';
import { getStreaks } from '../../../queries/plan';

const StatCard = props => (
  <Stat
    variant="title"
    className="min-w-[47%] grow rounded-card bg-card p-4"
    {...props}
  />
);

const PlanStats = ({
  today,
  status: { isSteppingDown, highestCeiling, ceiling },
}) => {
  const { t } = useTranslation();
  const { streakDayCount, zeroDayCount } = useQuery(getStreaks, today);
  return (
    <View className="flex-row flex-wrap gap-3">
      {isSteppingDown ? (
        <StatCard
          value={
            highestCeiling > ceiling
              ? t('plan.stats.ceilingChange', { highestCeiling, ceiling })
              : t('common.sticks', { count: ceiling })
          }
          label={t('plan.stats.ceiling')}
        />
      ) : (
        <StatCard
          value={t('common.days', { count: zeroDayCount })}
          label={t('plan.stats.stickFree')}
          testID="plan-stick-free"
        />
      )}
      <StatCard
        value={t('common.days', { count: streakDayCount })}
        label={t('plan.stats.streak')}
        testID="plan-streak"
      />
    </View>
  );
};

export default PlanStats;
