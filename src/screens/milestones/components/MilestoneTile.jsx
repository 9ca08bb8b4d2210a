import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getGoalProgress } from '../../../queries/savings';
import MilestoneBadge from './MilestoneBadge';

function useCaption({ counter, earnedDay, remainingCount, percent }) {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const hasGoal = useQuery(getGoalProgress) !== null;
  if (earnedDay) {
    return t('milestones.earnedOn', {
      day: formatter.formatDay(earnedDay, 'shortDayMonthYear'),
    });
  }
  return counter === 'reachedGoalCount' && hasGoal
    ? t('milestones.goalRemaining', { percent: 100 - percent })
    : t(`milestones.remaining.${counter}`, { count: remainingCount });
}

const MilestoneTile = ({ milestone }) => {
  const { t } = useTranslation();
  const caption = useCaption(milestone);
  const { id, counter, targetCount, earnedDay } = milestone;
  return (
    <View
      accessible
      className="grow items-center rounded-card bg-card px-1 py-4"
      testID={`milestone-${id}`}
    >
      <MilestoneBadge milestone={milestone} />
      <AppText weight="bold" className="pt-2 text-center">
        {t(`milestones.names.${counter}`, { count: targetCount })}
      </AppText>
      <AppText
        variant="small"
        color={earnedDay ? 'primary' : 'muted'}
        className="text-center"
      >
        {caption}
      </AppText>
    </View>
  );
};

export default MilestoneTile;
