import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';
import { getLastStickAt } from '../../../queries/today';
import { getElapsedTime } from '../../../rules/timestamps';
import CountRing from './CountRing';
import OverMessage from './OverMessage';
import TodayCount from './TodayCount';

function getStandingKey({ stickCount, isOver }, ceiling) {
  if (stickCount > ceiling) {
    return isOver ? 'today.standing.over' : 'today.standing.beforePlan';
  }
  return stickCount === ceiling ? 'today.standing.at' : 'today.standing.under';
}

const TimeSinceLastStick = memo(() => {
  const { t } = useTranslation();
  const now = useNow();
  const lastStickAt = useQuery(getLastStickAt, now.day);
  if (lastStickAt === null) {
    return null;
  }
  const { hours, minutes } = getElapsedTime(lastStickAt, now);
  return (
    <AppText variant="small" color="muted">
      {hours > 0
        ? t('today.lastStick.hours', { hours, minutes })
        : t('today.lastStick.minutes', { count: minutes })}
    </AppText>
  );
});

const NextDrop = memo(({ drop, today }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  return (
    <AppText variant="small" weight="medium" color="primary" testID="next-drop">
      {t('today.nextDrop', {
        count: drop.ceiling,
        when: formatter.formatRelativeDay(drop.day, today),
      })}
    </AppText>
  );
});

const CeilingCard = ({ today, status: { ceiling, nextDrop } }) => {
  const { t } = useTranslation();
  const overview = useQuery(getDayOverview, today);
  const { stickCount, isOver } = overview;
  return (
    <Card>
      <View className="flex-row gap-4">
        <CountRing
          count={<TodayCount today={today} />}
          isCompact={stickCount >= 100}
          label={t('today.logged')}
          fraction={Math.min(1, stickCount / ceiling)}
          color={isOver ? 'warm' : 'primary'}
          testID="today-count"
        />
        <View className="flex-1 justify-center">
          <AppText variant="small" color="muted">
            {t('today.ceiling')}
          </AppText>
          <AppText variant="title" testID="today-ceiling">
            {t('common.sticks', { count: ceiling })}
          </AppText>
          <AppText className="pb-1" testID="today-standing">
            {t(getStandingKey(overview, ceiling), {
              difference: Math.abs(ceiling - stickCount),
            })}
          </AppText>

          <TimeSinceLastStick />

          <NextDrop drop={nextDrop} today={today} />
        </View>
      </View>
      {isOver && <OverMessage />}
    </Card>
  );
};

export default CeilingCard;
