import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { stepsDownIcon } from '../../../constants/icons';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';
import { getLastStickAt } from '../../../queries/today';
import { getElapsedTime } from '../../../rules/timestamps';
import CardFootnote from './CardFootnote';
import CountRing from './CountRing';

function getStandingKey({ stickCount, isOver }, ceiling) {
  if (stickCount > ceiling) {
    return isOver ? 'today.standing.over' : 'today.standing.beforePlan';
  }
  return stickCount === ceiling ? 'today.standing.at' : 'today.standing.under';
}

const TimeSinceLastStick = () => {
  const { t } = useTranslation();
  const now = useNow();
  const lastStickAt = useQuery(getLastStickAt, now.day);
  if (lastStickAt === null) {
    return null;
  }
  const { hours, minutes } = getElapsedTime(lastStickAt, now);
  return (
    <AppText color="muted">
      {hours > 0
        ? t('today.lastStick.hours', { hours, minutes })
        : t('today.lastStick.minutes', { count: minutes })}
    </AppText>
  );
};

const CeilingCard = ({ today, status: { ceiling, nextDrop } }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const overview = useQuery(getDayOverview, today);
  const { stickCount, isOver } = overview;
  return (
    <Card>
      <View className="flex-row gap-4">
        <CountRing
          count={stickCount}
          label={t('today.logged')}
          fraction={Math.min(1, stickCount / ceiling)}
          color={isOver ? 'warm' : 'primary'}
          testID="today-count"
        />
        <View className="flex-1 justify-center">
          <AppText variant="small" color="muted">
            {t('today.ceiling')}
          </AppText>
          <AppText variant="title" className="pb-1" testID="today-ceiling">
            {t('common.sticks', { count: ceiling })}
          </AppText>
          <AppText color="muted" testID="today-standing">
            {t(getStandingKey(overview, ceiling), {
              difference: Math.abs(ceiling - stickCount),
            })}
          </AppText>
          <TimeSinceLastStick />
        </View>
      </View>
      {isOver && (
        <CardFootnote
          icon={faHeart}
          color="warm"
          text={t('today.overMessage')}
          testID="over-message"
        />
      )}
      <CardFootnote
        icon={stepsDownIcon}
        text={t('today.nextDrop', {
          count: nextDrop.ceiling,
          when: formatter.formatRelativeDay(nextDrop.day, today),
        })}
        testID="next-drop"
      />
    </Card>
  );
};

export default CeilingCard;
