import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import { useQuery } from '../../context/useQuery';
import {
  countEarnedMilestones,
  listMilestones,
} from '../../queries/milestones';
import MilestoneTile from './components/MilestoneTile';

const Milestones = () => {
  const { t } = useTranslation();
  const milestones = useQuery(listMilestones);
  const earnedCount = useQuery(countEarnedMilestones);
  return (
    <Screen title={t('milestones.title')}>
      <Card
        tone="tint"
        title={t('milestones.earnedCount', {
          earnedCount,
          totalCount: milestones.length,
        })}
        className="gap-1"
        testID="milestones-summary"
      >
        <AppText color="muted">
          {t('milestones.intro', {
            context: earnedCount === 0 ? 'empty' : undefined,
          })}
        </AppText>
      </Card>
      <View className="flex-row flex-wrap gap-3">
        {milestones.map(milestone => (
          <MilestoneTile key={milestone.id} milestone={milestone} />
        ))}
      </View>
    </Screen>
  );
};

export default Milestones;
