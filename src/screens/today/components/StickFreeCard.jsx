import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import SplitRow from '../../../components/SplitRow';
import Stat from '../../../components/Stat';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';
import { getStreaks } from '../../../queries/plan';
import CountRing from './CountRing';
import OverMessage from './OverMessage';
import TodayCount from './TodayCount';

/** Today's card at a ceiling of zero. It leads with the total of stick-free days, which a slip does not lower. */
const StickFreeCard = ({ today }) => {
  const { t } = useTranslation();
  const { stickCount, cravingCount, isOver } = useQuery(getDayOverview, today);
  const { zeroDayCount, consecutiveDayCount } = useQuery(getStreaks, today);
  return (
    <Card>
      <View className="flex-row gap-4">
        {zeroDayCount === 0 ? (
          <IconBadge icon={faFlag} size="large" />
        ) : (
          <CountRing
            count={zeroDayCount}
            label={t('today.stickFreeDays', { count: zeroDayCount })}
            fraction={1}
            isCompact
            testID="stick-free-days"
          />
        )}
        <View className="flex-1 justify-center">
          <AppText variant="small" color="muted">
            {t('today.aim')}
          </AppText>
          <AppText variant="title" className="pb-1" testID="today-ceiling">
            {t('common.sticks', { count: 0 })}
          </AppText>
          <AppText color="muted" testID="consecutive-days">
            {t('today.consecutiveDays', { count: consecutiveDayCount })}
          </AppText>
        </View>
      </View>
      <SplitRow className="border-t border-line pt-3">
        <Stat
          value={cravingCount}
          label={t('today.cravingsToday', { count: cravingCount })}
          testID="today-cravings"
        />
        <Stat
          value={<TodayCount today={today} />}
          label={t('today.sticksToday', { count: stickCount })}
          testID="today-count"
        />
      </SplitRow>
      {isOver && <OverMessage context="atZero" />}
    </Card>
  );
};

export default StickFreeCard;
